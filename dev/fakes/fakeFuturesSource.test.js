import { findQuoteTimeError, futuresQuoteSchema } from "@levee/domain";
import fc from "fast-check";
import * as v from "valibot";
import { createFakeFuturesSource } from "./fakeFuturesSource.js";

test("has a month of quotes that the server would accept, at any time", () => {
	const instantArbitrary = fc.integer({
		min: Date.parse("2026-01-01"),
		max: Date.parse("2036-01-01"),
	});
	fc.assert(
		fc.property(instantArbitrary, (nowMs) => {
			const quotes = createFakeFuturesSource({ getNowMs: () => nowMs }).listHistory();
			const invalidQuotes = quotes.filter(
				(quote) => !v.is(futuresQuoteSchema, quote) || findQuoteTimeError(quote, nowMs),
			);

			expect(quotes.length).toBeGreaterThan(90);
			expect(invalidQuotes).toEqual([]);
		}),
		{ seed: 5, numRuns: 20 },
	);
});
