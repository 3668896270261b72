import { addCalendarDays, findNextSprayWindow } from "@levee/domain";
import { formatCalendarDate } from "../../utils/dateFormat";
import { formatAge, formatCompassPoint, formatHour, formatHourRange } from "./weatherFormat";

// What holds spraying up, by the reason code of the hour before a window.
const DELAY_LABELS = {
	calm: "Too calm",
	highWind: "Too windy",
	moderateWind: "Breezy",
	gusts: "Gusty",
	highDeltaT: "Too dry",
	likelyRain: "Rain likely",
	rain: "Rain",
};

// `forecast` is a result of useCurrentForecast.

/** Returns "now until 11 am", "7–11 am", "tomorrow 7–11 am" or "Thu 7–11 am". */
function formatWindowTime(window, { timeZone, today, nowMs }) {
	if (window.startsAt <= nowMs) return `now until ${formatHour(window.endsAt, timeZone)}`;
	const range = formatHourRange(window, timeZone);
	if (window.date === today) return range;
	if (window.date === addCalendarDays(today, 1)) return `tomorrow ${range}`;
	return `${formatCalendarDate(window.date, "EEE")} ${range}`;
}

function describeDelay(window, { hourly, timeZone, today }) {
	const codes = hourly
		.filter((hour) => hour.startsAt < window.startsAt)
		.map((hour) => hour.spray.reason.code);
	const hasOneCause = window.date === today && new Set(codes).size === 1;
	const label = hasOneCause && DELAY_LABELS[codes[0]];
	return label ? `${label} until ${formatHour(window.startsAt, timeZone)}.` : null;
}

function describeWindowWind(window, forecast) {
	const { windDirectionDeg } = window;
	const delayText = describeDelay(window, forecast);
	if (windDirectionDeg === null) return delayText ?? "Check the wind direction in the field.";
	const fromText = `Wind from ${formatCompassPoint(windDirectionDeg)}`;
	if (delayText) return `${fromText}. ${delayText}`;
	return `${fromText}, drift toward ${formatCompassPoint(windDirectionDeg + 180)}.`;
}

function describeNoWindow({ daily }) {
	if (daily.some((day) => day.badges.spray.rating === "unknown")) {
		return { title: "No spray window known", detail: "Part of the forecast is missing." };
	}
	return { title: "No spray window ahead", detail: "No two daylight hours in a row are safe." };
}

/** Returns the lead of Weather: `{ window, title, shortTitle, detail }`. `window` may be null. */
export function describeSprayOutlook(forecast) {
	const window = findNextSprayWindow(forecast);
	if (!window) {
		const texts = describeNoWindow(forecast);
		return { window, shortTitle: texts.title, ...texts };
	}

	const time = formatWindowTime(window, forecast);
	const isGood = window.rating === "good";
	const shortTitle = isGood ? `Spray ${time}` : `With care: ${time}`;
	if (forecast.isStale) {
		const title = `${shortTitle}, as of ${formatAge(forecast.fetchedAt, forecast.nowMs)} ago`;
		return { window, title, shortTitle, detail: "Check the wind before you start" };
	}
	const isLaterToday = window.date === forecast.today && window.startsAt > forecast.nowMs;
	const title = isGood && isLaterToday ? `Best time to spray: ${time}` : shortTitle;
	return { window, title, shortTitle, detail: describeWindowWind(window, forecast) };
}
