export function createFakeWeatherSource() {
	return {};
}
