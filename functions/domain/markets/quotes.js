import * as v from "valibot";
import { addCalendarDays } from "../common/calendarDates.js";
import { createDecimalLimit } from "../common/decimalLimit.js";
import {
	getFrontMonth,
	getLastTradingDate,
	isContractMonth,
	listContractMonths,
} from "./contracts.js";
import { createRicePriceSchema } from "./prices.js";
import { getTradingDate } from "./tradingCalendar.js";

export const FUTURES_PRICE_DIGITS = 3;
export const PRICE_HISTORY_DAY_COUNT = 30;

// Above the exchange's daily limits, and below most changes that were sent in cents.
const MAX_CHANGE_PER_CWT = 5;
// Two years of contracts, which is more than the exchange lists.
const MAX_OPEN_CONTRACT_COUNT = 12;

/** A quote as the feed or staff supply it. `quotedAt` is in epoch milliseconds. */
export const futuresQuoteSchema = v.object({
	contractMonth: v.pipe(v.string(), v.check(isContractMonth, "Choose a contract month.")),
	price: createRicePriceSchema(FUTURES_PRICE_DIGITS, "14.235"),
	change: v.pipe(
		v.number(),
		v.check(
			(change) => Math.abs(change) <= MAX_CHANGE_PER_CWT,
			`Enter dollars, from −${MAX_CHANGE_PER_CWT} to ${MAX_CHANGE_PER_CWT}, like −0.085.`,
		),
		createDecimalLimit(FUTURES_PRICE_DIGITS),
	),
	quotedAt: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

/** Returns "futureTime", "contractExpired" or "contractNotListed", or null for a possible quote. */
export function findQuoteTimeError({ contractMonth, quotedAt }, nowMs) {
	if (quotedAt > nowMs) return "futureTime";
	if (getTradingDate(quotedAt) > getLastTradingDate(contractMonth)) return "contractExpired";
	const farthestMonth = listContractMonths(getFrontMonth(quotedAt), MAX_OPEN_CONTRACT_COUNT).at(-1);
	return contractMonth > farthestMonth ? "contractNotListed" : null;
}

/** Returns the id of the one document kept for a contract and trading date. */
export function getQuoteId({ contractMonth, quotedAt }) {
	return `${contractMonth}_${getTradingDate(quotedAt)}`;
}

/**
 * Returns whether `quote` replaces `storedQuote`, which has its id or is undefined. The newest
 * `quotedAt` wins. At the same `quotedAt` other values are a correction, which the feed cannot make
 * to a manual quote.
 */
export function shouldReplaceQuote(storedQuote, quote) {
	if (!storedQuote) return true;
	if (quote.quotedAt !== storedQuote.quotedAt) return quote.quotedAt > storedQuote.quotedAt;
	const isCorrection = quote.price !== storedQuote.price || quote.change !== storedQuote.change;
	return isCorrection && (quote.source === "manual" || storedQuote.source === "feed");
}

/** Returns the change as a percentage of the previous close, or null when that is not positive. */
export function calculateChangePercent({ price, change }) {
	return price > change ? (change / (price - change)) * 100 : null;
}

/** Returns `{ contractMonth, quotes, latestQuote }` per contract. Both lists are in time order. */
export function groupQuotesByContract(quotes) {
	const quotesByMonth = new Map();
	for (const quote of [...quotes].sort((first, second) => first.quotedAt - second.quotedAt)) {
		if (!quotesByMonth.has(quote.contractMonth)) quotesByMonth.set(quote.contractMonth, []);
		quotesByMonth.get(quote.contractMonth).push(quote);
	}
	return [...quotesByMonth.keys()].sort().map((contractMonth) => {
		const contractQuotes = quotesByMonth.get(contractMonth);
		return { contractMonth, quotes: contractQuotes, latestQuote: contractQuotes.at(-1) };
	});
}

/**
 * Returns `{ date, price }` for each trading date of the 30 days that end on `today`, and for a
 * session that has opened since. `quotes` are one contract's, in time order.
 */
export function buildPriceHistory(quotes, today) {
	const firstDate = addCalendarDays(today, 1 - PRICE_HISTORY_DAY_COUNT);
	const pricesByDate = new Map(
		quotes.map((quote) => [getTradingDate(quote.quotedAt), quote.price]),
	);
	return [...pricesByDate]
		.filter(([date]) => date >= firstDate)
		.map(([date, price]) => ({ date, price }));
}
