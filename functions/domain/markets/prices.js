import Big from "big.js";
import * as v from "valibot";
import { createDecimalLimit } from "../common/decimalLimit.js";
import { roundToCents } from "../common/money.js";

const MIN_PRICE_PER_CWT = 3;
const MAX_PRICE_PER_CWT = 60;
const CWT_PER_BUSHEL = 0.45;

/** A rough rice price in dollars per cwt. `example` shows the unit in the range message. */
export function createRicePriceSchema(maxDigits, example) {
	const rangeMessage = `Enter $${MIN_PRICE_PER_CWT} to $${MAX_PRICE_PER_CWT} per cwt, like ${example}.`;
	return v.pipe(
		v.number(),
		v.minValue(MIN_PRICE_PER_CWT, rangeMessage),
		v.maxValue(MAX_PRICE_PER_CWT, rangeMessage),
		createDecimalLimit(maxDigits),
	);
}

/** Converts dollars per cwt to dollars per 45 lb bushel, rounded to cents. */
export function calculateBushelPrice(pricePerCwt) {
	return roundToCents(new Big(pricePerCwt).times(CWT_PER_BUSHEL));
}
