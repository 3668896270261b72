import { DAY_MS, roundToCents } from "@levee/domain";
import { buildCashBid, buildQuoteHistory } from "../fixtures/marketFixtures.js";

// `basis` is the bid minus the front month's price, in dollars per cwt.
const LOCAL_BIDS = [
	{ location: "Stuttgart, AR", basis: -0.63, ageDays: 0 },
	{ location: "Jonesboro, AR", basis: -0.78, ageDays: 1 },
	{ location: "DeWitt, AR", basis: -0.7, ageDays: 2 },
];

export async function seedMarkets(admin, nowMs) {
	const quotes = buildQuoteHistory(nowMs);
	const frontQuote = quotes.findLast((quote) => quote.contractMonth === quotes[0].contractMonth);
	const bids = LOCAL_BIDS.map(({ location, basis, ageDays }, index) =>
		buildCashBid({
			id: `seed-bid-${index + 1}`,
			location,
			price: roundToCents(frontQuote.price + basis),
			postedAt: frontQuote.quotedAt - ageDays * DAY_MS,
		}),
	);
	await admin.writeRecords("futuresQuotes", quotes);
	await admin.writeRecords("cashBids", bids);
}
