import fc from "fast-check";
import { HOUR_MS } from "../common/durations.js";
import {
	getTradingDate,
	isQuoteDelayed,
	isTradingDay,
	listExchangeHolidays,
} from "./tradingCalendar.js";

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };
const instantArbitrary = fc.integer({
	min: Date.parse("2024-01-01"),
	max: Date.parse("2060-01-01"),
});
const createAgeArbitrary = (minHours, maxHours) =>
	fc.integer({ min: minHours * HOUR_MS, max: maxHours * HOUR_MS });

describe("listExchangeHolidays", () => {
	test("lists the ten holidays of 2027", () => {
		expect(listExchangeHolidays(2027)).toEqual([
			"2027-01-01",
			"2027-01-18",
			"2027-02-15",
			"2027-03-26",
			"2027-05-31",
			"2027-06-18",
			"2027-07-05",
			"2027-09-06",
			"2027-11-25",
			"2027-12-24",
		]);
	});

	test.each([
		"2008-03-21",
		"2024-03-29",
		"2025-04-18",
		"2026-04-03",
		"2038-04-23",
		"2049-04-16",
		"2076-04-17",
		"2100-03-26",
	])("includes Good Friday, %s", (date) => {
		expect(listExchangeHolidays(Number(date.slice(0, 4)))).toContain(date);
	});

	test("moves a Sunday New Year to Monday", () => {
		expect(isTradingDay("2034-01-02")).toBe(false);
	});

	test("does not move a Saturday New Year to Friday", () => {
		expect(isTradingDay("2027-12-31")).toBe(true);
	});

	test("lists only weekdays of the year itself, in any year", () => {
		fc.assert(
			fc.property(fc.integer({ min: 2022, max: 2400 }), (year) => {
				for (const date of listExchangeHolidays(year)) {
					expect(new Date(date).getUTCFullYear()).toBe(year);
					expect([1, 2, 3, 4, 5]).toContain(new Date(date).getUTCDay());
				}
			}),
			PROPERTY_OPTIONS,
		);
	});
});

describe("getTradingDate", () => {
	test.each([
		["a day session", "2027-06-07T13:20-05:00", "2027-06-07"],
		["the minute before an evening session", "2027-06-07T18:59-05:00", "2027-06-07"],
		["a Monday evening session", "2027-06-07T19:00-05:00", "2027-06-08"],
		["a Sunday evening session", "2027-06-06T20:00-05:00", "2027-06-07"],
		["a winter evening session", "2027-01-11T19:00-06:00", "2027-01-12"],
		["a Friday evening, which has no session", "2027-06-04T20:00-05:00", "2027-06-04"],
		["a Saturday", "2027-06-05T10:00-05:00", "2027-06-04"],
		["the evening before a holiday", "2027-05-30T20:00-05:00", "2027-05-28"],
		["the evening of a holiday", "2027-05-31T20:00-05:00", "2027-06-01"],
	])("dates %s", (description, time, expected) => {
		expect(getTradingDate(Date.parse(time))).toBe(expected);
	});

	test("returns a trading day that never moves backward", () => {
		fc.assert(
			fc.property(instantArbitrary, createAgeArbitrary(0, 100), (instantMs, laterByMs) => {
				const date = getTradingDate(instantMs);

				expect(isTradingDay(date)).toBe(true);
				expect(getTradingDate(instantMs + laterByMs) >= date).toBe(true);
			}),
			PROPERTY_OPTIONS,
		);
	});
});

describe("isQuoteDelayed", () => {
	test.each([
		["exactly 24 trading hours", "2027-06-07T13:20-05:00", "2027-06-08T13:20-05:00", false],
		["over 24 trading hours", "2027-06-07T13:20-05:00", "2027-06-08T13:21-05:00", true],
		["Friday's close on Sunday", "2027-06-04T13:20-05:00", "2027-06-06T23:00-05:00", false],
		["Friday's close on Monday morning", "2027-06-04T13:20-05:00", "2027-06-07T09:00-05:00", false],
		["Thursday's close on Saturday", "2027-06-03T13:20-05:00", "2027-06-05T08:00-05:00", true],
		["Thanksgiving", "2027-11-24T13:20-06:00", "2027-11-26T13:00-06:00", false],
		["72 hours of a holiday weekend", "2027-05-28T13:20-05:00", "2027-05-31T13:20-05:00", true],
		["71 hours of a holiday weekend", "2027-05-28T13:20-05:00", "2027-05-31T12:20-05:00", false],
		["a spring clock change", "2027-03-12T13:20-06:00", "2027-03-15T13:21-05:00", true],
		[
			"a phone clock that is days behind",
			"2027-06-07T13:20-05:00",
			"2027-06-01T09:00-05:00",
			false,
		],
	])("rates %s", (description, quoteTime, nowTime, expected) => {
		expect(isQuoteDelayed(Date.parse(quoteTime), Date.parse(nowTime))).toBe(expected);
	});

	test("is always true from 72 hours", () => {
		fc.assert(
			fc.property(instantArbitrary, createAgeArbitrary(72, 2000), (quotedAt, ageMs) => {
				expect(isQuoteDelayed(quotedAt, quotedAt + ageMs)).toBe(true);
			}),
			PROPERTY_OPTIONS,
		);
	});

	test("is never true within 24 hours", () => {
		fc.assert(
			fc.property(instantArbitrary, createAgeArbitrary(0, 24), (quotedAt, ageMs) => {
				expect(isQuoteDelayed(quotedAt, quotedAt + ageMs)).toBe(false);
			}),
			PROPERTY_OPTIONS,
		);
	});

	test("stays true as time passes", () => {
		const ageArbitrary = createAgeArbitrary(24, 48);
		fc.assert(
			fc.property(
				instantArbitrary,
				ageArbitrary,
				createAgeArbitrary(0, 24),
				(quotedAt, ageMs, laterByMs) => {
					fc.pre(isQuoteDelayed(quotedAt, quotedAt + ageMs));

					expect(isQuoteDelayed(quotedAt, quotedAt + ageMs + laterByMs)).toBe(true);
				},
			),
			PROPERTY_OPTIONS,
		);
	});
});
