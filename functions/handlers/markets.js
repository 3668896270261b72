import {
	BUSINESS_TIME_ZONE,
	cashBidSchema,
	findQuoteTimeError,
	futuresQuoteSchema,
	getQuoteId,
	shouldReplaceQuote,
} from "@levee/domain";
import { FieldValue } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { onSchedule } from "firebase-functions/scheduler";
import * as v from "valibot";
import { createRefusal, defineCallable } from "../callable.js";

// Every 10 minutes from 8 am to 10 pm, Sunday to Friday, which covers both sessions.
const FEED_SCHEDULE = { schedule: "*/10 8-21 * * 0-5", timeZone: BUSINESS_TIME_ZONE };

// Without `quotedAt` the quote takes the server's time, which a phone's clock cannot skew.
const manualQuoteSchema = v.partial(futuresQuoteSchema, ["quotedAt"]);

export function createMarketFunctions({ db, getNowMs, getFuturesSource, sourceOptions }) {
	/** Stores `quote` unless its document already has it or a newer one. Resolves to the one kept. */
	function storeQuote(quote) {
		const quoteRef = db.doc(`futuresQuotes/${getQuoteId(quote)}`);
		return db.runTransaction(async (transaction) => {
			const storedQuote = (await transaction.get(quoteRef)).data();
			if (!shouldReplaceQuote(storedQuote, quote)) return storedQuote;
			transaction.set(quoteRef, { ...quote, syncedAt: FieldValue.serverTimestamp() });
			return quote;
		});
	}

	async function fetchFeedQuotes() {
		try {
			return (await getFuturesSource()?.quotes()) ?? [];
		} catch (error) {
			logger.error(`Stored quotes are unchanged: ${error.message}`);
			return [];
		}
	}

	async function refreshFuturesQuotes() {
		for (const quote of await fetchFeedQuotes()) {
			const timeError = findQuoteTimeError(quote, getNowMs());
			if (timeError) logger.warn(`Skipped a feed quote: ${timeError}`, quote);
			else await storeQuote({ ...quote, source: "feed" });
		}
	}

	async function postFuturesQuote({ input }) {
		const nowMs = getNowMs();
		const quote = { ...input, quotedAt: input.quotedAt ?? nowMs, source: "manual" };
		const description = `quotedAt=${quote.quotedAt} for contractMonth=${quote.contractMonth}`;
		const timeError = findQuoteTimeError(quote, nowMs);
		if (timeError) throw createRefusal("invalid-argument", timeError, `${description} is invalid`);

		const keptQuote = await storeQuote(quote);
		if (keptQuote.quotedAt > quote.quotedAt) {
			throw createRefusal(
				"failed-precondition",
				"newerQuoteExists",
				`${description} is before the stored quotedAt=${keptQuote.quotedAt}`,
			);
		}
		return { id: getQuoteId(quote) };
	}

	async function postCashBid({ input: { id, location, price } }) {
		const bidRef = db.doc(`cashBids/${id}`);
		await db.runTransaction(async (transaction) => {
			const storedBid = (await transaction.get(bidRef)).data();
			// A repeated request must not make its bid newer than one posted since.
			if (storedBid?.location === location && storedBid.price === price) return;
			transaction.set(bidRef, {
				location,
				price,
				postedAt: getNowMs(),
				deletedAt: null,
				syncedAt: FieldValue.serverTimestamp(),
			});
		});
		return { id };
	}

	async function removeCashBid({ input: { id } }) {
		const bidRef = db.doc(`cashBids/${id}`);
		if (!(await bidRef.get()).exists) {
			throw createRefusal("not-found", "bidMissing", `cashBids/${id} does not exist`);
		}
		await bidRef.update({ deletedAt: getNowMs(), syncedAt: FieldValue.serverTimestamp() });
		return { id };
	}

	const defineStaffCallable = (schema, handler) =>
		defineCallable({ db, access: "staff", schema }, handler);

	return {
		refreshFuturesQuotes: onSchedule({ ...sourceOptions, ...FEED_SCHEDULE }, refreshFuturesQuotes),
		postFuturesQuote: defineStaffCallable(manualQuoteSchema, postFuturesQuote),
		postCashBid: defineStaffCallable(cashBidSchema, postCashBid),
		removeCashBid: defineStaffCallable(v.pick(cashBidSchema, ["id"]), removeCashBid),
	};
}
