import {
	calculateBushelPrice,
	countCalendarDays,
	FUTURES_PRICE_DIGITS,
	isQuoteDelayed,
} from "@levee/domain";
import {
	formatCalendarDate,
	formatShortDate,
	formatTime,
	getPhoneDate,
} from "../../utils/dateFormat";
import { formatMoney, formatNumber } from "../../utils/numberFormat";

// After six days a weekday's name would be ambiguous.
const MAX_WEEKDAY_AGE_DAYS = 6;

/** Returns "Jul 2027" for "2027-07". */
export function formatContractMonth(contractMonth) {
	return formatCalendarDate(`${contractMonth}-01`, "MMM yyyy");
}

export function formatFuturesPrice(pricePerCwt) {
	return formatMoney(pricePerCwt, FUTURES_PRICE_DIGITS);
}

export function formatBushelPrice(pricePerCwt) {
	return formatMoney(calculateBushelPrice(pricePerCwt));
}

/** Returns "+0.085", "−0.085" or "0.000". */
export function formatChange(change) {
	return `${change > 0 ? "+" : ""}${formatNumber(change, FUTURES_PRICE_DIGITS)}`;
}

/** Returns a change as a screen reader says it: "up $0.085". */
function describeChange(change) {
	if (change === 0) return "unchanged";
	return `${change > 0 ? "up" : "down"} ${formatFuturesPrice(Math.abs(change))}`;
}

/** Returns "Jun 7, 2:05 pm" or "Today 2:05 pm", in the phone's time zone. */
export function formatDateAndTime(instantMs, nowMs) {
	const date = getPhoneDate(instantMs);
	const today = getPhoneDate(nowMs);
	const dateText = date === today ? "Today" : `${formatShortDate(date, today)},`;
	return `${dateText} ${formatTime(instantMs)}`;
}

/** Like formatDateAndTime, but "Mon 1:20 pm" for the six days before today. */
export function formatQuoteTime(quotedAtMs, nowMs) {
	const date = getPhoneDate(quotedAtMs);
	const ageDays = countCalendarDays(date, getPhoneDate(nowMs));
	if (ageDays < 1 || ageDays > MAX_WEEKDAY_AGE_DAYS) return formatDateAndTime(quotedAtMs, nowMs);
	return `${formatCalendarDate(date, "EEE")} ${formatTime(quotedAtMs)}`;
}

/** Returns the accessibility label of a control that shows `quote`. */
export function describeQuote({ contractMonth, price, change, quotedAt }, nowMs) {
	return [
		`Rough rice ${formatContractMonth(contractMonth)}`,
		`${formatFuturesPrice(price)} per hundredweight`,
		describeChange(change),
		formatQuoteTime(quotedAt, nowMs),
		...(isQuoteDelayed(quotedAt, nowMs) ? ["delayed"] : []),
	].join(", ");
}
