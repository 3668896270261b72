import Big from "big.js";

/** Rounds a number or Big to cents, half away from zero, and returns dollars as a number. */
export function roundToCents(dollars) {
	// Adding 0 turns -0 into 0.
	return new Big(dollars).round(2, Big.roundHalfUp).toNumber() + 0;
}

/** Adds decimal values without binary rounding error. */
export function sumDecimals(values) {
	return values.reduce((sum, value) => sum.plus(value), new Big(0)).toNumber();
}
