import {
	addCalendarDays,
	BUSINESS_TIME_ZONE,
	countCalendarDays,
	getCalendarDate,
	getWallClock,
} from "../common/calendarDates.js";
import { DAY_MS, HOUR_MS } from "../common/durations.js";

const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;
const SATURDAY = 6;

const EVENING_SESSION_START_HOUR = 19;
const MAX_TRADING_AGE_MS = 24 * HOUR_MS;
const DELAYED_AGE_MS = 72 * HOUR_MS;

function getWeekday(date) {
	return new Date(date).getUTCDay();
}

function findWeekdayOnOrAfter(weekday, date) {
	return addCalendarDays(date, (weekday - getWeekday(date) + 7) % 7);
}

/** Gauss's Easter algorithm for the Gregorian calendar, in Lichtenberg's form. */
function calculateEasterDate(year) {
	const century = Math.floor(year / 100);
	const solarCorrection = Math.floor((3 * century + 3) / 4);
	const lunarCorrection = Math.floor((8 * century + 13) / 25);
	const metonicYear = year % 19;
	const moonOffset = (19 * metonicYear + 15 + solarCorrection - lunarCorrection) % 30;
	const adjustment = Math.floor((moonOffset + Math.floor(metonicYear / 11)) / 29);
	const fullMoonDate = addCalendarDays(`${year}-03-21`, moonOffset - adjustment);
	return findWeekdayOnOrAfter(SUNDAY, addCalendarDays(fullMoonDate, 1));
}

function getObservedDate(date) {
	if (getWeekday(date) === SUNDAY) return addCalendarDays(date, 1);
	return getWeekday(date) === SATURDAY ? addCalendarDays(date, -1) : date;
}

/** Returns the weekdays of `year` on which the exchange is closed, in order. */
export function listExchangeHolidays(year) {
	const holidays = {
		newYear: getObservedDate(`${year}-01-01`),
		king: findWeekdayOnOrAfter(MONDAY, `${year}-01-15`),
		presidents: findWeekdayOnOrAfter(MONDAY, `${year}-02-15`),
		goodFriday: addCalendarDays(calculateEasterDate(year), -2),
		memorial: findWeekdayOnOrAfter(MONDAY, `${year}-05-25`),
		juneteenth: getObservedDate(`${year}-06-19`),
		independence: getObservedDate(`${year}-07-04`),
		labor: findWeekdayOnOrAfter(MONDAY, `${year}-09-01`),
		thanksgiving: findWeekdayOnOrAfter(THURSDAY, `${year}-11-22`),
		christmas: getObservedDate(`${year}-12-25`),
	};
	// A Saturday New Year does not move into the previous year: it is not observed.
	return Object.values(holidays).filter((date) => date >= `${year}-01-01`);
}

const holidaysByYear = new Map();

export function isTradingDay(date) {
	const year = Number(date.slice(0, 4));
	if (!holidaysByYear.has(year)) holidaysByYear.set(year, listExchangeHolidays(year));
	return ![SATURDAY, SUNDAY].includes(getWeekday(date)) && !holidaysByYear.get(year).includes(date);
}

export function getPreviousTradingDay(date) {
	const previousDate = addCalendarDays(date, -1);
	return isTradingDay(previousDate) ? previousDate : getPreviousTradingDay(previousDate);
}

/** Returns the trading days from `fromDate` to `toDate`, both inclusive. */
export function listTradingDays(fromDate, toDate) {
	const dayCount = countCalendarDays(fromDate, toDate) + 1;
	return Array.from({ length: dayCount }, (unused, index) =>
		addCalendarDays(fromDate, index),
	).filter(isTradingDay);
}

/**
 * Returns the trading date that `instantMs` belongs to. An evening session belongs to the next day,
 * and the rest of a weekend or holiday to the trading day before it.
 */
export function getTradingDate(instantMs) {
	const date = getCalendarDate(instantMs, BUSINESS_TIME_ZONE);
	const nextDate = addCalendarDays(date, 1);
	const hour = getWallClock(instantMs, BUSINESS_TIME_ZONE).getUTCHours();
	if (hour >= EVENING_SESSION_START_HOUR && isTradingDay(nextDate)) return nextDate;
	return isTradingDay(date) ? date : getPreviousTradingDay(date);
}

// Clocks change on Sundays, so on a trading day wall clock time equals elapsed time.
function measureTradingDayMs(fromMs, toMs) {
	const fromWallMs = getWallClock(fromMs, BUSINESS_TIME_ZONE).getTime();
	const toWallMs = getWallClock(toMs, BUSINESS_TIME_ZONE).getTime();
	return listTradingDays(
		getCalendarDate(fromMs, BUSINESS_TIME_ZONE),
		getCalendarDate(toMs, BUSINESS_TIME_ZONE),
	)
		.map((date) => Date.parse(date))
		.map((startMs) => Math.min(startMs + DAY_MS, toWallMs) - Math.max(startMs, fromWallMs))
		.reduce((totalMs, durationMs) => totalMs + durationMs, 0);
}

/** Returns whether a quote is 72 hours old, or over 24 hours old counting only trading days. */
export function isQuoteDelayed(quotedAtMs, nowMs) {
	if (nowMs - quotedAtMs >= DELAYED_AGE_MS) return true;
	return measureTradingDayMs(quotedAtMs, nowMs) > MAX_TRADING_AGE_MS;
}
