export function HomeWeatherCard() {
	return null;
}
