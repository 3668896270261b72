/** Returns the values that a run copies from its drill, given either record. */
export function pickDrillMeasurements({ openers, rowSpacingIn, wheelCircFt, targetRateLbAc }) {
	return { openers, rowSpacingIn, wheelCircFt, targetRateLbAc };
}
