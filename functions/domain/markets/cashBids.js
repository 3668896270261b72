import * as v from "valibot";
import { createRequiredTextSchema, idSchema } from "../common/schemas.js";
import { normalizeSearchText } from "../common/typedValues.js";
import { createRicePriceSchema } from "./prices.js";

const CASH_BID_DIGITS = 2;

export const cashBidSchema = v.object({
	id: idSchema,
	location: createRequiredTextSchema("Enter the town or the elevator."),
	price: createRicePriceSchema(CASH_BID_DIGITS, "13.60"),
});

// "Stuttgart, AR" and "stuttgart ar." are one location.
function getLocationKey(location) {
	return normalizeSearchText(location).replace(/[\s.,]/g, "");
}

/** Returns the latest bid of each location, newest first. */
export function listLatestCashBids(bids) {
	const bidsByLocation = new Map();
	for (const bid of [...bids].sort((first, second) => second.postedAt - first.postedAt)) {
		const locationKey = getLocationKey(bid.location);
		if (!bidsByLocation.has(locationKey)) bidsByLocation.set(locationKey, bid);
	}
	return [...bidsByLocation.values()];
}
