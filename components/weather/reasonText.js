import { addCalendarDays, WEATHER_THRESHOLDS as THRESHOLDS } from "@levee/domain";
import { formatCalendarDate } from "../../utils/dateFormat";
import { formatCount } from "../../utils/numberFormat";
import {
	formatDeltaT,
	formatGust,
	formatHourRange,
	formatPercent,
	formatRain,
	formatWind,
} from "./weatherFormat";

const MISSING_DATA_TEXT = "Wind or rain data is missing.";

/** Returns why an hour has its spray rating. */
export function describeHourReason(reason, units) {
	switch (reason.code) {
		case "highWind":
			return `Wind of ${formatWind(reason.windMph, units)} is over the ${formatWind(THRESHOLDS.sprayWindLimitMph, units)} limit.`;
		case "likelyRain":
			return `${formatPercent(reason.rainChancePercent)} chance of rain.`;
		case "rain":
			return `${formatRain(reason.rainIn, units)} of rain due.`;
		case "rainAhead":
			return `Rain likely in ${formatCount(reason.hourCount, "hour")} could wash it off.`;
		case "calm":
			return `Too calm at ${formatWind(reason.windMph, units)}: risk of an inversion.`;
		case "gusts":
			return `Gusts reach ${formatGust(reason.gustMph, units)}.`;
		case "highDeltaT":
			return `Delta T is ${formatDeltaT(reason.deltaTC, units)}: droplets dry too fast.`;
		case "moderateWind":
			return `Wind of ${formatWind(reason.windMph, units)}: watch for drift.`;
		case "lightWind":
			return `Wind of ${formatWind(reason.windMph, units)} and no rain near.`;
		default:
			return MISSING_DATA_TEXT;
	}
}

function describeRainDue(rainIn, units) {
	return rainIn === 0 ? "No rain due" : `${formatRain(rainIn, units)} of rain due`;
}

function describeIrrigationRain({ rainIn }, date, units) {
	const [firstDay, lastDay] = [date, addCalendarDays(date, 2)].map((value) =>
		formatCalendarDate(value, "EEE"),
	);
	return `${describeRainDue(rainIn, units)} ${firstDay} to ${lastDay}.`;
}

function describePriorRain({ priorRainIn }, activityKey, units) {
	const period = activityKey === "harvest" ? "the day before" : "in the two days before";
	return `${priorRainIn === 0 ? "none" : formatRain(priorRainIn, units)} ${period}`;
}

function describeDayReason(activityKey, { date, badges }, units) {
	const { reason } = badges[activityKey];
	switch (reason.code) {
		case "highWind":
		case "moderateWind":
			return `Wind reaches ${formatWind(reason.maxWindMph, units)}.`;
		case "lightWind":
			return `Wind peaks at only ${formatWind(reason.maxWindMph, units)}.`;
		case "likelyRain":
			return `${formatPercent(reason.rainChancePercent)} chance of rain.`;
		case "heavyRainAhead":
			return `${describeIrrigationRain(reason, date, units)} Save the pumping.`;
		case "someRainAhead":
			return `${describeIrrigationRain(reason, date, units)} Leave room for it.`;
		case "littleRainAhead":
			return describeIrrigationRain(reason, date, units);
		case "wetDay":
		case "lightRain":
			return `${describeRainDue(reason.rainIn, units)}.`;
		case "wetGround":
			return `Still wet from ${describePriorRain(reason, activityKey, units)}.`;
		case "dryDay":
			return `${describeRainDue(reason.rainIn, units)}, and ${describePriorRain(reason, activityKey, units)}.`;
		default:
			return MISSING_DATA_TEXT;
	}
}

/** Returns "Good 7–11 am", "Poor overall; good 7–10 am", or null for a day with no window. */
export function describeSprayWindows({ sprayWindows, badges }, timeZone) {
	if (sprayWindows.length === 0) return null;
	const ranges = sprayWindows.map((window) => formatHourRange(window, timeZone)).join(" and ");
	const label = sprayWindows[0].rating === "good" ? "Good" : "Use caution";
	const isPoorDay = badges.spray.rating === "poor";
	return isPoorDay ? `Poor overall; ${label.toLowerCase()} ${ranges}` : `${label} ${ranges}`;
}

/** Returns why `day` has its badge for one activity. A spray badge adds the day's windows. */
export function describeBadgeReason(activityKey, day, { units, timeZone }) {
	const reasonText = describeDayReason(activityKey, day, units);
	const windowText = activityKey === "spray" && describeSprayWindows(day, timeZone);
	return windowText ? `${reasonText} ${windowText}.` : reasonText;
}

export function describeRecentRain(recentRainIn, units) {
	if (recentRainIn === null) return "No data for the last 3 days";
	if (recentRainIn === 0) return "No rain in the last 3 days";
	return `About ${formatRain(recentRainIn, units)} in the last 3 days`;
}
