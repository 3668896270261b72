// WMO weather codes, `from` to `to`. `art` is a drawing of SkyIcon.
const SKIES = [
	{ from: 0, to: 0, label: "Clear", art: "clear" },
	{ from: 1, to: 1, label: "Mostly clear", art: "clear" },
	{ from: 2, to: 2, label: "Partly cloudy", art: "partlyCloudy" },
	{ from: 3, to: 3, label: "Overcast", art: "overcast" },
	{ from: 45, to: 48, label: "Fog", art: "fog" },
	{ from: 51, to: 57, label: "Drizzle", art: "rain", isWet: true },
	{ from: 61, to: 67, label: "Rain", art: "rain", isWet: true },
	{ from: 71, to: 77, label: "Snow", art: "snow", isWet: true },
	{ from: 80, to: 82, label: "Showers", art: "rain", isWet: true },
	{ from: 85, to: 86, label: "Snow showers", art: "snow", isWet: true },
	{ from: 95, to: 99, label: "Thunderstorms", art: "thunderstorm", isWet: true },
];
const UNKNOWN_SKY = { label: "No sky data", art: "unknown" };

export function getSky(weatherCode) {
	if (weatherCode === null) return UNKNOWN_SKY;
	return SKIES.find(({ from, to }) => weatherCode >= from && weatherCode <= to) ?? UNKNOWN_SKY;
}

/** Returns the key of `gradients` for a forecast from useCurrentForecast, or for none. */
export function getSkyGradient(forecast) {
	if (forecast?.isStale) return "stale";
	const hour = forecast?.hourly[0];
	if (!hour) return "day";
	if (getSky(hour.weatherCode).isWet) return "rain";
	return hour.isDaylight === false ? "night" : "day";
}
