export function loadSelectedForecast() {
	return async () => {};
}
