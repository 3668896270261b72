import fc from "fast-check";
import * as v from "valibot";
import { calculateBushelPrice } from "./prices.js";
import {
	buildPriceHistory,
	calculateChangePercent,
	findQuoteTimeError,
	futuresQuoteSchema,
	getQuoteId,
	groupQuotesByContract,
	shouldReplaceQuote,
} from "./quotes.js";

const CLOSE_MS = Date.parse("2027-06-07T13:20-05:00");
const QUOTE = {
	contractMonth: "2027-07",
	price: 14.235,
	change: 0.085,
	quotedAt: CLOSE_MS,
	source: "feed",
};
const buildQuoteAt = (time, overrides) => ({ ...QUOTE, quotedAt: Date.parse(time), ...overrides });

describe("futuresQuoteSchema", () => {
	test.each([{ price: 3 }, { price: 60 }, { change: 0 }, { change: -5 }])(
		"accepts %j",
		(values) => {
			expect(v.is(futuresQuoteSchema, { ...QUOTE, ...values })).toBe(true);
		},
	);

	test.each([
		{ price: 2.995 },
		{ price: 60.005 },
		{ price: 14.2351 },
		{ price: Infinity },
		{ change: 8.5 },
		{ change: null },
		{ contractMonth: "2027-06" },
	])("refuses %p", (values) => {
		expect(v.is(futuresQuoteSchema, { ...QUOTE, ...values })).toBe(false);
	});
});

test.each([
	["2027-07", "2027-06-07T13:20-05:00", null],
	["2027-07", "2027-06-07T13:21-05:00", "futureTime"],
	["2027-05", "2027-05-14T13:25-05:00", null],
	["2027-05", "2027-05-17T09:00-05:00", "contractExpired"],
	["2029-05", "2027-06-07T13:20-05:00", null],
	["2029-07", "2027-06-07T13:20-05:00", "contractNotListed"],
])("a quote for %s at %s has the time error %s", (contractMonth, time, expected) => {
	expect(findQuoteTimeError(buildQuoteAt(time, { contractMonth }), CLOSE_MS)).toBe(expected);
});

test("an evening quote has the next trading date's id", () => {
	expect(getQuoteId(buildQuoteAt("2027-06-07T20:00-05:00"))).toBe("2027-07_2027-06-08");
});

describe("shouldReplaceQuote", () => {
	test.each([
		["feed", "feed", true],
		["feed", "manual", true],
		["manual", "manual", true],
		["manual", "feed", false],
	])("a %s quote corrected at the same time by %s: %s", (storedSource, source, expected) => {
		const correction = { ...QUOTE, price: 14.24, source };

		expect(shouldReplaceQuote({ ...QUOTE, source: storedSource }, correction)).toBe(expected);
	});

	test("keeps the newest quote in any order of arrival and from any source", () => {
		const quotesArbitrary = fc.uniqueArray(
			fc.record({ quotedAt: fc.nat(), price: fc.nat(), source: fc.constantFrom("feed", "manual") }),
			{ selector: (quote) => quote.quotedAt, minLength: 1 },
		);
		fc.assert(
			fc.property(quotesArbitrary, (quotes) => {
				const keptQuote = quotes.reduce((stored, quote) =>
					shouldReplaceQuote(stored, quote) ? quote : stored,
				);

				expect(keptQuote.quotedAt).toBe(Math.max(...quotes.map((quote) => quote.quotedAt)));
			}),
			{ seed: 5 },
		);
	});
});

test.each([
	[14.235, 6.41],
	[13.6, 6.12],
	[13.45, 6.05],
	[13.1, 5.9],
])("$%d per cwt is $%d per bushel", (pricePerCwt, expected) => {
	expect(calculateBushelPrice(pricePerCwt)).toBe(expected);
});

test("measures the percent change against the previous close", () => {
	expect(calculateChangePercent({ price: 11, change: 1 })).toBe(10);
});

test("groups quotes by contract, nearest first, with the latest of each", () => {
	const contracts = groupQuotesByContract([
		buildQuoteAt("2027-06-03T13:20-05:00", { contractMonth: "2027-09", price: 14.5 }),
		buildQuoteAt("2027-06-07T13:20-05:00", { price: 14.2 }),
		buildQuoteAt("2027-06-04T13:20-05:00", { price: 14.1 }),
	]);

	expect(contracts).toMatchObject([
		{ contractMonth: "2027-07", latestQuote: { price: 14.2 } },
		{ contractMonth: "2027-09", latestQuote: { price: 14.5 } },
	]);
});

describe("buildPriceHistory", () => {
	test("covers the 30 days that end today", () => {
		const quotes = [buildQuoteAt("2027-05-10T13:20-05:00"), buildQuoteAt("2027-05-11T13:20-05:00")];

		expect(buildPriceHistory(quotes, "2027-06-09")).toEqual([
			{ date: "2027-05-11", price: 14.235 },
		]);
	});

	test("includes tonight's session under tomorrow's date", () => {
		const history = buildPriceHistory([buildQuoteAt("2027-06-07T20:00-05:00")], "2027-06-07");

		expect(history).toEqual([{ date: "2027-06-08", price: 14.235 }]);
	});
});
