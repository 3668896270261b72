import { getWallClock } from "@levee/domain";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Returns the phone's calendar date at `instantMs`. */
export function getPhoneDate(instantMs) {
	return format(instantMs, "yyyy-MM-dd");
}

/** Formats a calendar date with a date-fns `pattern`. It reads the same in every time zone. */
export function formatCalendarDate(date, pattern = "MMM d, yyyy") {
	return format(parseISO(date), pattern);
}

/** Returns "Jun 7", with the year when it is not the year of `today`. */
export function formatShortDate(date, today) {
	return formatCalendarDate(date, date.slice(0, 4) === today.slice(0, 4) ? "MMM d" : "MMM d, yyyy");
}

function getHourAndMinute(instantMs, timeZone) {
	if (!timeZone) return [new Date(instantMs).getHours(), new Date(instantMs).getMinutes()];
	const wallClock = getWallClock(instantMs, timeZone);
	return [wallClock.getUTCHours(), wallClock.getUTCMinutes()];
}

/** Returns "6:12 am" in `timeZone`, or in the phone's time zone without one. */
export function formatTime(instantMs, timeZone) {
	const [hour, minute] = getHourAndMinute(instantMs, timeZone);
	return `${hour % 12 || 12}:${String(minute).padStart(2, "0")} ${hour < 12 ? "am" : "pm"}`;
}
