import { tzOffset } from "@date-fns/tz/tzOffset";
import { DAY_MS, MINUTE_MS } from "./durations.js";

// A calendar date is a `YYYY-MM-DD` string. Such strings sort and compare as dates do.

/** The time zone of the exchange and of rebate deadlines. */
export const BUSINESS_TIME_ZONE = "America/Chicago";

/** Returns a Date whose UTC fields are the wall clock in `timeZone` at `instantMs`. */
export function getWallClock(instantMs, timeZone) {
	return new Date(instantMs + tzOffset(timeZone, new Date(instantMs)) * MINUTE_MS);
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
