export function createWeatherFunctions() {
	return {};
}
