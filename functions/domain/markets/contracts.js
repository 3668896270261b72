import { BUSINESS_TIME_ZONE, getWallClock } from "../common/calendarDates.js";
import { getPreviousTradingDay } from "./tradingCalendar.js";

// A contract month is a `YYYY-MM` string. Such strings sort and compare as months do.

const MONTH_CODES = new Map([
	["01", "F"],
	["03", "H"],
	["05", "K"],
	["07", "N"],
	["09", "U"],
	["11", "X"],
]);

/** The end of the day session, by Chicago's wall clock. */
export const SESSION_CLOSE_TIME = "13:20";

export function isContractMonth(text) {
	return /^\d{4}-\d{2}$/.test(text) && MONTH_CODES.has(text.slice(5));
}

/** Returns the exchange's symbol: "ZRN27" for "2027-07". */
export function getContractSymbol(contractMonth) {
	return `ZR${MONTH_CODES.get(contractMonth.slice(5))}${contractMonth.slice(2, 4)}`;
}

export function getLastTradingDate(contractMonth) {
	return getPreviousTradingDay(`${contractMonth}-15`);
}

/** Returns `contractCount` consecutive contract months, starting with `firstMonth`. */
export function listContractMonths(firstMonth, contractCount) {
	const months = [...MONTH_CODES.keys()];
	const firstYear = Number(firstMonth.slice(0, 4));
	const firstIndex = months.indexOf(firstMonth.slice(5));
	return Array.from({ length: contractCount }, (unused, offset) => {
		const index = firstIndex + offset;
		return `${firstYear + Math.floor(index / months.length)}-${months[index % months.length]}`;
	});
}

/** Returns the nearest contract that still trades: each does until its last day session closes. */
export function getFrontMonth(nowMs) {
	const wallClock = getWallClock(nowMs, BUSINESS_TIME_ZONE);
	return listContractMonths(`${wallClock.getUTCFullYear()}-01`, MONTH_CODES.size + 1).find(
		(contractMonth) =>
			wallClock <= new Date(`${getLastTradingDate(contractMonth)}T${SESSION_CLOSE_TIME}Z`),
	);
}
