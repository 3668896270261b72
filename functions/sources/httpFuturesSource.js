import { FUTURES_PRICE_DIGITS, futuresQuoteSchema, isCalendarDate, SECOND_MS } from "@levee/domain";
import * as logger from "firebase-functions/logger";
import * as v from "valibot";

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_ROW_COUNT = 500;
// Date.parse would read a time without an offset in the server's time zone.
const TIME_WITH_OFFSET = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:?\d{2})$/;

// A feed that subtracts binary floats sends a change such as 0.08499999999999908.
const dollarsSchema = v.pipe(
	v.number(),
	v.transform((dollars) => Number(dollars.toFixed(FUTURES_PRICE_DIGITS)) + 0),
);

const rowSchema = v.pipe(
	v.object({
		contractMonth: v.string(),
		price: dollarsSchema,
		change: dollarsSchema,
		quotedAt: v.pipe(
			v.string(),
			v.check((text) => TIME_WITH_OFFSET.test(text) && isCalendarDate(text.slice(0, 10))),
			v.transform(Date.parse),
		),
	}),
	futuresQuoteSchema,
);

function parseRow(row, rowIndex) {
	const result = v.safeParse(rowSchema, row, { abortEarly: true });
	if (result.success) return result.output;

	const [issue] = result.issues;
	const key = v.getDotPath(issue) ?? "row";
	logger.warn(`Skipped quotes[${rowIndex}]: ${key} is invalid, received ${issue.received}`);
	return null;
}

async function fetchBody({ url, token, timeoutMs }) {
	let response;
	let text;
	try {
		response = await fetch(url, {
			headers: { accept: "application/json", authorization: `Bearer ${token}` },
			signal: AbortSignal.timeout(timeoutMs),
		});
		text = await response.text();
	} catch (error) {
		// The original message can quote the URL or the token, so it is not passed on.
		throw new Error(`futures feed request failed with ${error.cause?.code ?? error.name}`);
	}
	if (!response.ok) throw new Error(`futures feed returned status ${response.status}`);
	try {
		return JSON.parse(text);
	} catch {
		throw new Error("futures feed returned a body that is not JSON");
	}
}

/**
 * The FuturesSource for the feed contract in docs/markets.md. `quotes()` resolves to the valid
 * rows, with `quotedAt` in epoch milliseconds, and rejects when the response as a whole is unusable.
 */
export function createHttpFuturesSource({ url, token, timeoutMs = DEFAULT_TIMEOUT_MS }) {
	return {
		async quotes() {
			const rows = (await fetchBody({ url, token, timeoutMs }))?.quotes;
			if (!Array.isArray(rows) || rows.length > MAX_ROW_COUNT) {
				throw new Error(
					`futures feed body.quotes must be an array of at most ${MAX_ROW_COUNT} rows`,
				);
			}
			return rows.map(parseRow).filter(Boolean);
		},
	};
}
