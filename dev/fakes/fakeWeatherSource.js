import {
	BUSINESS_TIME_ZONE,
	countCalendarDays,
	getCalendarDate,
	getWallClock,
	HOUR_MS,
} from "@levee/domain";

const FIRST_DAY_OFFSET = -3;
const SUNRISE_HOUR = 6;
const SUNSET_HOUR = 20;

// Rain falls evenly over the hours `from` to `to`.
const STORM = { from: 12, to: 18, inches: 0.9, code: 95 };
const SHOWER = { from: 13, to: 15, inches: 0.06, code: 61 };

// From three days ago to nine ahead. `cloudCode` is the WMO code of the afternoon sky.
const DAYS = [
	{ low: 68, high: 87, wind: 7, direction: 150, chance: 10, cloudCode: 1 },
	{ low: 69, high: 88, wind: 8, direction: 160, chance: 5, cloudCode: 0 },
	{ low: 70, high: 89, wind: 6, direction: 170, chance: 5, cloudCode: 1 },
	{ low: 70, high: 90, wind: 9, direction: 180, chance: 10, cloudCode: 2 },
	{ low: 72, high: 88, wind: 12, direction: 215, chance: 30, cloudCode: 3 },
	{ low: 69, high: 81, wind: 15, direction: 250, chance: 80, cloudCode: 3, rain: STORM },
	{ low: 66, high: 79, wind: 8, direction: 320, chance: 40, cloudCode: 3, rain: SHOWER },
	{ low: 65, high: 84, wind: 5, direction: 10, chance: 5, cloudCode: 0 },
	{ low: 68, high: 89, wind: 5, direction: 80, chance: 0, cloudCode: 0 },
	{ low: 72, high: 93, wind: 7, direction: 140, chance: 15, cloudCode: 2 },
	{ low: 73, high: 92, wind: 9, direction: 170, chance: 20, cloudCode: 2 },
	{ low: 72, high: 90, wind: 8, direction: 190, chance: 20, cloudCode: 2 },
	{ low: 71, high: 89, wind: 7, direction: 200, chance: 10, cloudCode: 1 },
];

// By hour of the day, as a fraction of the day's peak.
// prettier-ignore
const WIND_CURVE = [
	0.2, 0.2, 0.2, 0.18, 0.18, 0.2, 0.22, 0.36, 0.42, 0.45, 0.56, 0.75,
	0.9, 1, 1, 0.92, 0.9, 0.75, 0.66, 0.58, 0.42, 0.33, 0.25, 0.22,
];
// prettier-ignore
const WARMTH_CURVE = [
	0.2, 0.15, 0.1, 0.06, 0.03, 0, 0.05, 0.15, 0.3, 0.45, 0.6, 0.75,
	0.85, 0.93, 0.98, 1, 0.98, 0.92, 0.82, 0.68, 0.53, 0.42, 0.33, 0.26,
];

// Each 0.01° cell takes one of these. Tomorrow's wind is 12 mph in all of them.
const LOCAL_VARIATIONS = [
	{ windFactor: 1, rainFactor: 1, temperatureOffset: 0 },
	{ windFactor: 0.6, rainFactor: 0.6, temperatureOffset: 1 },
	{ windFactor: 1, rainFactor: 1.3, temperatureOffset: -1 },
	{ windFactor: 1.4, rainFactor: 0.4, temperatureOffset: -2 },
	{ windFactor: 0.8, rainFactor: 1, temperatureOffset: 0 },
];

function findVariation(lat, lon) {
	const cellNumber = Math.abs(Math.round(lat * 100) + 2 * Math.round(lon * 100));
	return LOCAL_VARIATIONS[cellNumber % LOCAL_VARIATIONS.length];
}

function roundTo(value, digits) {
	return Number(value.toFixed(digits));
}

function buildHour(startsAt, dayOffset, variation) {
	const { low, high, wind, direction, chance, cloudCode, rain } =
		DAYS[dayOffset - FIRST_DAY_OFFSET];
	const hour = getWallClock(startsAt, BUSINESS_TIME_ZONE).getUTCHours();
	const warmth = WARMTH_CURVE[hour];
	const peakWindMph = dayOffset === 1 ? wind : wind * variation.windFactor;
	// Even a light day has a breeze between mid-morning and evening.
	const breezeMph = hour >= 7 && hour < 19 ? 3.2 : 0;
	const windMph = Math.max(peakWindMph * WIND_CURVE[hour], breezeMph);
	const isRaining = Boolean(rain) && hour >= rain.from && hour < rain.to;
	const dryCode = hour < 9 ? Math.max(cloudCode - 2, 0) : cloudCode;

	return {
		startsAt,
		temperatureF: roundTo(low + (high - low) * warmth + variation.temperatureOffset, 1),
		rainChancePercent: Math.round((chance * warmth ** 2) / 5) * 5,
		rainIn: isRaining
			? roundTo((rain.inches * variation.rainFactor) / (rain.to - rain.from), 3)
			: 0,
		windMph: windMph < 4 ? roundTo(windMph, 1) : Math.round(windMph),
		gustMph: roundTo(windMph * 1.45, 1),
		windDirectionDeg: (direction + 360 + (hour - 8) * 3) % 360,
		humidityPercent: isRaining ? 95 : Math.round(92 - 38 * warmth),
		weatherCode: isRaining ? rain.code : dryCode,
		isDaylight: hour >= SUNRISE_HOUR && hour < SUNSET_HOUR,
	};
}

/** A WeatherSource with an Arkansas summer week that is dated from `getNowMs()`. */
export function createFakeWeatherSource({ getNowMs }) {
	async function forecast(lat, lon) {
		const nowMs = getNowMs();
		const today = getCalendarDate(nowMs, BUSINESS_TIME_ZONE);
		const firstStartsAt = (Math.floor(nowMs / HOUR_MS) + (FIRST_DAY_OFFSET - 2) * 24) * HOUR_MS;
		const variation = findVariation(lat, lon);

		const hours = Array.from({ length: (DAYS.length + 3) * 24 }, (unused, index) => {
			const startsAt = firstStartsAt + index * HOUR_MS;
			const dayOffset = countCalendarDays(today, getCalendarDate(startsAt, BUSINESS_TIME_ZONE));
			return DAYS[dayOffset - FIRST_DAY_OFFSET] ? buildHour(startsAt, dayOffset, variation) : null;
		});
		return { timeZone: BUSINESS_TIME_ZONE, hours: hours.filter(Boolean) };
	}

	return { attribution: { label: "Sample data", url: null }, forecast };
}
