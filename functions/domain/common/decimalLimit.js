import * as v from "valibot";

/** Returns a valibot action that accepts a number with at most `maxDigits` decimals. */
export function createDecimalLimit(maxDigits) {
	return v.check(
		(value) => Number(value.toFixed(maxDigits)) === value,
		`Use ${maxDigits} decimals or fewer.`,
	);
}
