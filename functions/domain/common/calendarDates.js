import { DAY_MS, MINUTE_MS } from "./durations.js";

// A calendar date is a `YYYY-MM-DD` string. Such strings sort and compare as dates do.

/** The time zone of the exchange and of rebate deadlines. */
export const BUSINESS_TIME_ZONE = "America/Chicago";

const wallClockFormats = new Map();

function getWallClockFormat(timeZone) {
	// Constructing an Intl.DateTimeFormat costs far more than using one.
	if (!wallClockFormats.has(timeZone)) {
		const dateOptions = { year: "numeric", month: "numeric", day: "numeric" };
		const timeOptions = { hour: "numeric", minute: "numeric", hour12: false };
		wallClockFormats.set(
			timeZone,
			new Intl.DateTimeFormat("en-US", { timeZone, ...dateOptions, ...timeOptions }),
		);
	}
	return wallClockFormats.get(timeZone);
}

/** Returns a Date whose UTC fields are the wall clock in `timeZone` at `instantMs`. */
export function getWallClock(instantMs, timeZone) {
	// Hermes lacks the "longOffset" time zone name that @date-fns/tz reads, so the digits are parsed.
	const text = getWallClockFormat(timeZone).format(instantMs);
	const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
	// With `hour12: false`, some engines write midnight as 24.
	return new Date(Date.UTC(year, month - 1, day, hour % 24, minute) + (instantMs % MINUTE_MS));
}

function formatUtcDate(date) {
	return date.toISOString().slice(0, 10);
}

export function getCalendarDate(instantMs, timeZone) {
	return formatUtcDate(getWallClock(instantMs, timeZone));
}

export function addCalendarDays(date, dayCount) {
	return formatUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Returns a negative count when `toDate` is before `fromDate`. */
export function countCalendarDays(fromDate, toDate) {
	return Math.round((Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS);
}

export function isCalendarDate(text) {
	const instantMs = Date.parse(text);
	return !Number.isNaN(instantMs) && formatUtcDate(new Date(instantMs)) === text;
}
