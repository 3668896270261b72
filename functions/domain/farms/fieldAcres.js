export const FIELD_ACRES_RANGE = { min: 0.1, max: 10_000 };

const OVERRIDE_TOLERANCE_PERCENT = 10;

/** Rounds computed `acres` to the hundredth that a field stores. */
export function roundAcres(acres) {
	return Number(acres.toFixed(2));
}

/** Returns whether `enteredAcres` is more than 10% of `computedAcres` away from it. */
export function needsAcresConfirmation({ enteredAcres, computedAcres }) {
	const differencePercent = (Math.abs(enteredAcres - computedAcres) / computedAcres) * 100;
	// Rounding removes the binary error that would put exactly 10% over the limit.
	return Number(differencePercent.toFixed(6)) > OVERRIDE_TOLERANCE_PERCENT;
}

export function sumAcres(fields) {
	return fields.reduce((total, field) => total + field.acres, 0);
}
