/** `rating` is "good", "caution", "poor" or "unknown". `values` are the numbers behind `code`. */
export function createRating(rating, code, values) {
	return { rating, reason: { code, ...values } };
}

export const UNKNOWN_RATING = createRating("unknown", "missingData");
