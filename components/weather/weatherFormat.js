import {
	countCalendarDays,
	DAY_MS,
	getCalendarDate,
	HOUR_MS,
	MINUTE_MS,
	WEATHER_THRESHOLDS as THRESHOLDS,
} from "@levee/domain";
import { formatCalendarDate, formatTime } from "../../utils/dateFormat";
import { formatNumber } from "../../utils/numberFormat";
import { formatMeasureValue, getUnitLabel } from "../../utils/units";

const MISSING_VALUE = "–";
const MAX_EXTRA_DIGITS = 2;
const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

// A rating changes when a value is over one of `upper`, or under one of `lower`.
const WIND_LIMITS = {
	upper: [THRESHOLDS.sprayWindLimitMph],
	lower: [THRESHOLDS.sprayCalmWindMph, THRESHOLDS.sprayCautionWindMph],
};
const GUST_LIMITS = { upper: [THRESHOLDS.sprayGustLimitMph], lower: [] };
const RAIN_LIMITS = {
	upper: [0, THRESHOLDS.workRainLimitIn, THRESHOLDS.wetGroundRainIn],
	lower: [
		THRESHOLDS.measurableRainIn,
		THRESHOLDS.irrigateCautionRainIn,
		THRESHOLDS.irrigatePoorRainIn,
	],
};

/** Adds decimals while `value` would read as a limit that it has crossed: 10.4 is not "10". */
function formatRatedValue(value, { measure, units, digits, limits }) {
	const crossedLimits = [
		...limits.upper.filter((limit) => value > limit),
		...limits.lower.filter((limit) => value < limit),
	];
	const format = (number, digitCount) => formatMeasureValue(number, measure, units, digitCount);
	const readsAsLimit = (digitCount) =>
		crossedLimits.some((limit) => format(limit, digitCount) === format(value, digitCount));

	let digitCount = digits;
	while (digitCount < digits + MAX_EXTRA_DIGITS && readsAsLimit(digitCount)) digitCount += 1;
	return format(value, digitCount);
}

export function formatWindValue(windMph, units, limits = WIND_LIMITS) {
	if (windMph === null) return MISSING_VALUE;
	return formatRatedValue(windMph, { measure: "wind", units, digits: 0, limits });
}

export function formatWind(windMph, units, limits) {
	if (windMph === null) return MISSING_VALUE;
	return `${formatWindValue(windMph, units, limits)} ${getUnitLabel("wind", units)}`;
}

export function formatGust(gustMph, units) {
	return formatWind(gustMph, units, GUST_LIMITS);
}

/** Returns `0.90″` or "22.9 mm". */
export function formatRain(rainIn, units) {
	const [digits, suffix] = units === "metric" ? [1, " mm"] : [2, "″"];
	return formatRatedValue(rainIn, { measure: "rain", units, digits, limits: RAIN_LIMITS }) + suffix;
}

export function formatTemperature(temperatureF, units) {
	if (temperatureF === null) return MISSING_VALUE;
	return `${formatMeasureValue(temperatureF, "temperature", units)}°`;
}

/** Returns "High 90° · Low 70°", which can wrap only between the two. */
export function formatHighAndLow({ maxTemperatureF, minTemperatureF }, units) {
	const [high, low] = [maxTemperatureF, minTemperatureF].map((value) =>
		formatTemperature(value, units),
	);
	return `High\u00A0${high}\u00A0· Low\u00A0${low}`;
}

/** Returns "70° to 90°", or null when a temperature of `day` is missing. */
export function formatTemperatureRange({ minTemperatureF, maxTemperatureF }, units) {
	if (minTemperatureF === null) return null;
	return `${formatTemperature(minTemperatureF, units)} to ${formatTemperature(maxTemperatureF, units)}`;
}

/** Delta T is a difference, so its conversion has no offset. */
export function formatDeltaT(deltaTC, units) {
	const value = units === "metric" ? deltaTC : deltaTC * 1.8;
	return `${formatNumber(value, 1)} ${getUnitLabel("temperature", units)}`;
}

export function formatPercent(percent) {
	return percent === null ? MISSING_VALUE : `${Math.floor(percent)}%`;
}

/** Keeps a number on one line with its unit, and with the other end of its range. */
export function preventLineBreaks(text) {
	return text.replace(/([\d%]) /g, "$1\u00A0").replaceAll("–", "–\u2060");
}

export function formatCompassPoint(degrees) {
	return COMPASS_POINTS[Math.round(degrees / 45) % COMPASS_POINTS.length];
}

/** Returns "7 am", with minutes only where hours start at half past. */
export function formatHour(instantMs, timeZone) {
	return formatTime(instantMs, timeZone).replace(":00", "");
}

/** Returns "7–11 am" or "7 am–1 pm". */
export function formatHourRange({ startsAt, endsAt }, timeZone) {
	const start = formatHour(startsAt, timeZone);
	const end = formatHour(endsAt, timeZone);
	const isSamePeriod = start.slice(-2) === end.slice(-2);
	return `${isSamePeriod ? start.slice(0, -3) : start}–${end}`;
}

/** Returns "Today", or `date` in the date-fns `pattern`. */
export function formatDayName(date, today, pattern = "EEE") {
	return date === today ? "Today" : formatCalendarDate(date, pattern);
}

/** Returns "12 min", "5 h" or "3 days". */
export function formatAge(fetchedAt, nowMs) {
	const ageMs = nowMs - fetchedAt;
	if (ageMs < HOUR_MS) return `${Math.max(1, Math.floor(ageMs / MINUTE_MS))} min`;
	if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h`;
	return `${Math.floor(ageMs / DAY_MS)} days`;
}

/** Returns "updated 6:12 am", with the day when that is not today. */
export function formatUpdated(fetchedAt, nowMs, timeZone) {
	const date = getCalendarDate(fetchedAt, timeZone);
	const dayCount = countCalendarDays(date, getCalendarDate(nowMs, timeZone));
	const time = formatTime(fetchedAt, timeZone);
	if (dayCount === 0) return `updated ${time}`;
	return `updated ${formatCalendarDate(date, dayCount < 7 ? "EEE" : "MMM d")} ${time}`;
}
