import * as logger from "firebase-functions/logger";
import { startLoopbackServer } from "../../test/support/loopbackServer.js";
import { createHttpFuturesSource } from "./httpFuturesSource.js";

jest.mock("firebase-functions/logger");

const TOKEN = "feed-test-token";
const SHORT_TIMEOUT_MS = 200;
const ROW = {
	contractMonth: "2027-07",
	price: 14.235,
	change: 0.085,
	quotedAt: "2027-06-07T13:20:00-05:00",
};
const QUOTE = { ...ROW, quotedAt: Date.UTC(2027, 5, 7, 18, 20) };

async function fetchQuotes(handleRequest, options) {
	const url = `${await startLoopbackServer(handleRequest)}/rice?exchange=cbot`;
	return createHttpFuturesSource({ url, token: TOKEN, ...options }).quotes();
}

function fetchRows(rows) {
	return fetchQuotes((request, response) => response.end(JSON.stringify({ quotes: rows })));
}

beforeEach(() => jest.clearAllMocks());

test("gets the configured URL with the bearer token", async () => {
	const requests = [];

	await fetchQuotes((request, response) => {
		requests.push([request.method, request.url, request.headers.authorization]);
		response.end('{ "quotes": [] }');
	});

	expect(requests).toEqual([["GET", "/rice?exchange=cbot", "Bearer feed-test-token"]]);
});

test.each(["2027-06-07T13:20:00-05:00", "2027-06-07T18:20:00.000Z", "2027-06-07T13:20-0500"])(
	"converts quotedAt %s to epoch milliseconds",
	async (quotedAt) => {
		expect(await fetchRows([{ ...ROW, quotedAt }])).toEqual([QUOTE]);
	},
);

test("drops keys that are not in the contract", async () => {
	expect(await fetchRows([{ ...ROW, source: "manual", volume: 212 }])).toEqual([QUOTE]);
});

test("rounds away binary float error", async () => {
	expect(await fetchRows([{ ...ROW, change: 0.08499999999999908 }])).toEqual([QUOTE]);
});

test("returns no quotes for an empty list", async () => {
	expect(await fetchRows([])).toEqual([]);
});

test("keeps the own time of a far month that has not traded for days", async () => {
	const farRow = { ...ROW, contractMonth: "2028-05", quotedAt: "2027-05-27T10:00:00-05:00" };

	expect(await fetchRows([farRow])).toMatchObject([{ quotedAt: Date.UTC(2027, 4, 27, 15) }]);
});

test.each([
	["a row of nulls", { contractMonth: null, price: null, change: null, quotedAt: null }],
	["a null row", null],
	["a price of 0", { ...ROW, price: 0 }],
	["a price in cents", { ...ROW, price: 1423.5 }],
	["a price as text", { ...ROW, price: "14.235" }],
	["a change in cents", { ...ROW, change: 8.5 }],
	["a missing change", { ...ROW, change: undefined }],
	["a month with no contract", { ...ROW, contractMonth: "2027-06" }],
	["a time without an offset", { ...ROW, quotedAt: "2027-06-07T13:20:00" }],
	["a date that does not exist", { ...ROW, quotedAt: "2027-02-30T13:20:00-06:00" }],
	["an hour that does not exist", { ...ROW, quotedAt: "2027-06-07T25:20:00-05:00" }],
])("skips and logs %s, and keeps the valid row", async (description, invalidRow) => {
	expect(await fetchRows([invalidRow, ROW])).toEqual([QUOTE]);
	expect(logger.warn.mock.calls).toEqual([[expect.stringContaining("quotes[0]")]]);
});

test.each([
	[401, '{ "error": "bad token" }', "status 401"],
	[429, "", "status 429"],
	[503, "<html>Service Unavailable</html>", "status 503"],
	[200, "<html>Down for maintenance</html>", "not JSON"],
	[200, '{ "quotes": [{ "contractMonth": "2027-', "not JSON"],
	[200, '{ "error": "plan expired" }', "must be an array"],
	[200, "null", "must be an array"],
])("rejects status %d with the body %j", async (status, body, expectedMessage) => {
	const request = fetchQuotes((unused, response) => response.writeHead(status).end(body));

	await expect(request).rejects.toThrow(expectedMessage);
});

test("rejects more than 500 rows", async () => {
	await expect(fetchRows(Array(501).fill(ROW))).rejects.toThrow("at most 500 rows");
});

test("times out when the feed never answers", async () => {
	const request = fetchQuotes(() => {}, { timeoutMs: SHORT_TIMEOUT_MS });

	await expect(request).rejects.toThrow("TimeoutError");
});

test("times out when the body stalls", async () => {
	const request = fetchQuotes((unused, response) => response.write('{ "quotes": ['), {
		timeoutMs: SHORT_TIMEOUT_MS,
	});

	await expect(request).rejects.toThrow("TimeoutError");
});

test("rejects when the connection drops", async () => {
	await expect(fetchQuotes((request) => request.socket.destroy())).rejects.toThrow(
		"request failed",
	);
});

test("keeps a token that is not a valid header out of the error", async () => {
	const request = fetchQuotes(() => {}, { token: "feed-test\ntoken" });

	await expect(request).rejects.toThrow(/^futures feed request failed with TypeError$/);
});
