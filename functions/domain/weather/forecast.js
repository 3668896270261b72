import { addCalendarDays, getCalendarDate } from "../common/calendarDates.js";
import { HOUR_MS } from "../common/durations.js";
import { buildDay } from "./days.js";
import { hasSprayValues, rateSprayHour } from "./sprayHours.js";
import {
	FORECAST_DAY_COUNT,
	FORECAST_HOUR_COUNT,
	FORECAST_STALE_MS,
	WEATHER_THRESHOLDS,
} from "./thresholds.js";

const EXTENDED_HOUR_COUNT = FORECAST_HOUR_COUNT + 24;
const EXTENDED_DAY_COUNT = FORECAST_DAY_COUNT + 1;

// From any hour of today, these reach past every day that a badge or the recent rain reads.
const PAST_HOUR_COUNT = 5 * 24;
const FUTURE_HOUR_COUNT = (EXTENDED_DAY_COUNT + 3) * 24;

const MISSING_HOUR = {
	temperatureF: null,
	rainChancePercent: null,
	rainIn: null,
	windMph: null,
	gustMph: null,
	windDirectionDeg: null,
	humidityPercent: null,
	weatherCode: null,
	isDaylight: null,
};

/** Returns consecutive hours around `nowMs`. One that `hours` lacks has only null values. */
function fillHours(hours, nowMs) {
	const hoursByStart = new Map(hours.map((hour) => [hour.startsAt, hour]));
	// Hours start at half past the UTC hour in some time zones.
	const originMs = hours[0]?.startsAt ?? 0;
	const currentStartsAt = originMs + Math.floor((nowMs - originMs) / HOUR_MS) * HOUR_MS;
	return Array.from({ length: PAST_HOUR_COUNT + FUTURE_HOUR_COUNT }, (unused, index) => {
		const startsAt = currentStartsAt + (index - PAST_HOUR_COUNT) * HOUR_MS;
		return { startsAt, ...MISSING_HOUR, ...hoursByStart.get(startsAt) };
	});
}

function addSprayRating(hour, index, hours) {
	const nextHours = hours.slice(index + 1, index + 1 + WEATHER_THRESHOLDS.sprayRainLookaheadHours);
	return { ...hour, spray: rateSprayHour(hour, nextHours) };
}

function groupHoursByDate(hours, timeZone) {
	const hoursByDate = new Map();
	for (const hour of hours) {
		const date = getCalendarDate(hour.startsAt, timeZone);
		if (!hoursByDate.has(date)) hoursByDate.set(date, []);
		hoursByDate.get(date).push(hour);
	}
	return hoursByDate;
}

/**
 * Rates a source's hours one day further than the app shows, so that a cached copy still has 48
 * hours and 7 days when trimForecast is applied later.
 */
export function buildExtendedForecast({ timeZone, hours }, nowMs) {
	const ratedHours = fillHours(hours, nowMs).map(addSprayRating);
	const hoursByDate = groupHoursByDate(ratedHours, timeZone);
	const today = getCalendarDate(nowMs, timeZone);
	return {
		timeZone,
		hourly: ratedHours.slice(PAST_HOUR_COUNT, PAST_HOUR_COUNT + EXTENDED_HOUR_COUNT),
		daily: Array.from({ length: EXTENDED_DAY_COUNT }, (unused, index) =>
			buildDay(addCalendarDays(today, index), hoursByDate),
		),
	};
}

/** Drops the hours, days and windows that have ended, and keeps at most 48 hours and 7 days. */
export function trimForecast({ timeZone, hourly, daily }, nowMs) {
	const today = getCalendarDate(nowMs, timeZone);
	const days = daily
		.filter((day) => day.date >= today)
		.slice(0, FORECAST_DAY_COUNT)
		.map((day) => ({
			...day,
			sprayWindows: day.sprayWindows.filter(({ endsAt }) => endsAt > nowMs),
		}));
	return {
		timeZone,
		hourly: hourly.filter((hour) => hour.startsAt + HOUR_MS > nowMs).slice(0, FORECAST_HOUR_COUNT),
		daily: days,
		recentRainIn: days[0]?.recentRainIn ?? null,
	};
}

/** Returns `{ timeZone, hourly, daily, recentRainIn }` from a WeatherSource's hours. */
export function buildForecast(sourceForecast, nowMs) {
	return trimForecast(buildExtendedForecast(sourceForecast, nowMs), nowMs);
}

/** Returns whether any hour has the values that a spray decision needs. */
export function hasSprayData({ hourly }) {
	return hourly.some(hasSprayValues);
}

/** Returns the current or next window of a trimmed forecast, with its `date`, or null. */
export function findNextSprayWindow({ daily }) {
	const day = daily.find(({ sprayWindows }) => sprayWindows.length > 0);
	return day ? { ...day.sprayWindows[0], date: day.date } : null;
}

export function isForecastStale(fetchedAt, nowMs) {
	return nowMs - fetchedAt > FORECAST_STALE_MS;
}
