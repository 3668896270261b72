import { HOUR_MS, MINUTE_MS } from "@levee/domain";
import * as logger from "firebase-functions/logger";
import { createTestServer } from "../support/testServer";

jest.mock("firebase-functions/logger");

const CLOSE_MS = Date.parse("2027-06-07T13:20-05:00");
const NOW_MS = CLOSE_MS + HOUR_MS;
const QUOTE = { contractMonth: "2027-07", price: 14.235, change: 0.085, quotedAt: CLOSE_MS };
const BID = { id: "bid-1", location: "Stuttgart, AR", price: 13.6 };

/** Resolves to a server with `runFeed(fetchQuotes)`, which runs the schedule, and `callAsStaff`. */
async function createMarketServer() {
	const source = {};
	const server = createTestServer({ nowMs: NOW_MS, getFuturesSource: () => source });
	const staff = await server.createCaller({ role: "staff" });
	return Object.assign(server, {
		callAsStaff: (name, input) => server.call(name, staff, input),
		runFeed(fetchQuotes) {
			source.quotes = async () => fetchQuotes();
			return server.functions.refreshFuturesQuotes.run({});
		},
	});
}

beforeEach(() => jest.clearAllMocks());

describe("refreshFuturesQuotes", () => {
	test("stores one document per contract and trading date", async () => {
		const server = await createMarketServer();

		await server.runFeed(() => [
			{ ...QUOTE, quotedAt: Date.parse("2027-06-04T13:20-05:00") },
			{ ...QUOTE, quotedAt: Date.parse("2027-06-06T20:00-05:00"), price: 14.1 },
			QUOTE,
			{ ...QUOTE, contractMonth: "2027-09" },
		]);

		expect(await server.getRecords("futuresQuotes")).toMatchObject([
			{ id: "2027-07_2027-06-04" },
			{ id: "2027-07_2027-06-07", ...QUOTE, source: "feed" },
			{ id: "2027-09_2027-06-07" },
		]);
	});

	test("does not write an unchanged quote again", async () => {
		const server = await createMarketServer();
		await server.runFeed(() => [QUOTE]);
		const storedQuotes = await server.getRecords("futuresQuotes");

		server.nowMs += 30 * HOUR_MS;
		await server.runFeed(() => [QUOTE]);

		expect(await server.getRecords("futuresQuotes")).toEqual(storedQuotes);
	});

	test("keeps a newer manual quote", async () => {
		const server = await createMarketServer();
		await server.callAsStaff("postFuturesQuote", { ...QUOTE, price: 14.3 });

		await server.runFeed(() => [{ ...QUOTE, quotedAt: CLOSE_MS - MINUTE_MS }]);

		expect(await server.getRecords("futuresQuotes")).toMatchObject([
			{ price: 14.3, source: "manual" },
		]);
	});

	test("replaces an older manual quote", async () => {
		const server = await createMarketServer();
		await server.callAsStaff("postFuturesQuote", { ...QUOTE, quotedAt: CLOSE_MS - MINUTE_MS });

		await server.runFeed(() => [{ ...QUOTE, price: 14.3 }]);

		expect(await server.getRecords("futuresQuotes")).toMatchObject([
			{ price: 14.3, source: "feed" },
		]);
	});

	test("skips a future time and an expired contract, and keeps the other rows", async () => {
		const server = await createMarketServer();

		await server.runFeed(() => [
			{ ...QUOTE, contractMonth: "2027-09", quotedAt: NOW_MS + 1 },
			{ ...QUOTE, contractMonth: "2027-05" },
			QUOTE,
		]);

		expect(await server.getRecords("futuresQuotes")).toMatchObject([{ contractMonth: "2027-07" }]);
		expect(logger.warn).toHaveBeenCalledTimes(2);
	});

	test("logs a failed feed and leaves the last quotes in place", async () => {
		const server = await createMarketServer();
		await server.runFeed(() => [QUOTE]);
		const storedQuotes = await server.getRecords("futuresQuotes");

		await server.runFeed(() => Promise.reject(new Error("futures feed returned status 503")));

		expect(await server.getRecords("futuresQuotes")).toEqual(storedQuotes);
		expect(logger.error).toHaveBeenCalledWith(expect.stringContaining("status 503"));
	});

	test("does nothing without a configured feed", async () => {
		const server = createTestServer({ getFuturesSource: () => null });

		await server.functions.refreshFuturesQuotes.run({});

		expect(await server.getRecords("futuresQuotes")).toEqual([]);
		expect(logger.error).not.toHaveBeenCalled();
	});

	test("accepts all six contracts of the fake source", async () => {
		const server = createTestServer({ nowMs: NOW_MS });

		await server.functions.refreshFuturesQuotes.run({});

		expect(await server.getRecords("futuresQuotes")).toHaveLength(6);
	});
});

describe("postFuturesQuote", () => {
	test("stores the quote as manual, whatever source the client sends", async () => {
		const server = await createMarketServer();

		await server.callAsStaff("postFuturesQuote", { ...QUOTE, source: "feed" });

		expect(await server.getRecords("futuresQuotes")).toMatchObject([
			{ ...QUOTE, source: "manual" },
		]);
	});

	test("uses the server's clock without quotedAt", async () => {
		const server = await createMarketServer();

		await server.callAsStaff("postFuturesQuote", {
			contractMonth: "2027-07",
			price: 14,
			change: 0,
		});

		expect(await server.getRecords("futuresQuotes")).toMatchObject([{ quotedAt: NOW_MS }]);
	});

	test("succeeds on a repeated request without writing again", async () => {
		const server = await createMarketServer();
		await server.callAsStaff("postFuturesQuote", QUOTE);
		const storedQuotes = await server.getRecords("futuresQuotes");

		await server.callAsStaff("postFuturesQuote", QUOTE);

		expect(await server.getRecords("futuresQuotes")).toEqual(storedQuotes);
	});

	test("refuses a quote older than the one stored for that day", async () => {
		const server = await createMarketServer();
		await server.runFeed(() => [QUOTE]);

		const request = server.callAsStaff("postFuturesQuote", { ...QUOTE, quotedAt: CLOSE_MS - 1 });

		await expect(request).rejects.toMatchObject({ details: { reason: "newerQuoteExists" } });
	});

	test("keeps the newest of simultaneous quotes", async () => {
		const server = await createMarketServer();

		await Promise.allSettled(
			[0, 2, 1].map((ageMs) =>
				server.callAsStaff("postFuturesQuote", { ...QUOTE, quotedAt: CLOSE_MS - ageMs }),
			),
		);

		expect(await server.getRecords("futuresQuotes")).toMatchObject([{ quotedAt: CLOSE_MS }]);
	});

	test.each([
		[{ price: 2.99 }, "invalidInput"],
		[{ price: 60.01 }, "invalidInput"],
		[{ contractMonth: "2027-07/x" }, "invalidInput"],
		[{ quotedAt: NOW_MS + 1 }, "futureTime"],
		[{ contractMonth: "2027-05" }, "contractExpired"],
		[{ contractMonth: "2037-07" }, "contractNotListed"],
	])("refuses %j as %s", async (values, reason) => {
		const server = await createMarketServer();

		const request = server.callAsStaff("postFuturesQuote", { ...QUOTE, ...values });

		await expect(request).rejects.toMatchObject({ details: { reason } });
	});
});

describe("postCashBid", () => {
	test("stores the bid with a trimmed location and the server's time", async () => {
		const server = await createMarketServer();

		await server.callAsStaff("postCashBid", { ...BID, location: " Stuttgart, AR ", postedAt: 1 });

		expect(await server.getRecords("cashBids")).toMatchObject([{ ...BID, postedAt: NOW_MS }]);
	});

	test("does not make a bid newer on a repeated request", async () => {
		const server = await createMarketServer();
		await server.callAsStaff("postCashBid", BID);

		server.nowMs += HOUR_MS;
		await server.callAsStaff("postCashBid", BID);

		expect(await server.getRecords("cashBids")).toMatchObject([{ postedAt: NOW_MS }]);
	});

	test("applies a price that was edited before a retry", async () => {
		const server = await createMarketServer();
		await server.callAsStaff("postCashBid", BID);

		await server.callAsStaff("postCashBid", { ...BID, price: 13.7 });

		expect(await server.getRecords("cashBids")).toMatchObject([{ price: 13.7 }]);
	});

	test.each([
		{ price: 2.99 },
		{ price: 1360 },
		{ price: 13.605 },
		{ location: "  " },
		{ location: "x".repeat(61) },
	])("refuses %j", async (values) => {
		const server = await createMarketServer();

		const request = server.callAsStaff("postCashBid", { ...BID, ...values });

		await expect(request).rejects.toMatchObject({ code: "invalid-argument" });
	});
});

describe("removeCashBid", () => {
	test("leaves a tombstone for phones to pull", async () => {
		const server = await createMarketServer();
		await server.callAsStaff("postCashBid", BID);

		await server.callAsStaff("removeCashBid", { id: BID.id });

		expect(await server.getRecords("cashBids")).toMatchObject([{ deletedAt: NOW_MS }]);
	});

	test("refuses an unknown id", async () => {
		const server = await createMarketServer();

		const request = server.callAsStaff("removeCashBid", { id: "bid-unknown" });

		await expect(request).rejects.toMatchObject({ code: "not-found" });
	});
});

describe.each([
	["postFuturesQuote", QUOTE],
	["postCashBid", BID],
	["removeCashBid", { id: BID.id }],
])("access to %s", (name, input) => {
	test("refuses a signed-out caller", async () => {
		const server = createTestServer({ nowMs: NOW_MS });

		await expect(server.call(name, null, input)).rejects.toMatchObject({ code: "unauthenticated" });
	});

	test("refuses a grower", async () => {
		const server = createTestServer({ nowMs: NOW_MS });

		const request = server.call(name, await server.createCaller(), input);

		await expect(request).rejects.toMatchObject({ details: { reason: "staffOnly" } });
	});

	test("refuses a demoted staff member whose token still has the claim", async () => {
		const server = createTestServer({ nowMs: NOW_MS });
		const staff = await server.createCaller({ role: "staff" });
		await server.db.doc(`users/${staff.uid}`).update({ role: "grower" });

		const request = server.call(name, staff, input);

		await expect(request).rejects.toMatchObject({ details: { reason: "staffOnly" } });
	});
});
