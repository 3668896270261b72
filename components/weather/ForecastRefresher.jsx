export function ForecastRefresher() {
	return null;
}
