import { CALIBRATION_RANGES } from "./calibrationSchemas.js";

export const RATE_TOLERANCE_PERCENT = 5;
export const MIN_CALIBRATION_AREA_AC = 0.005;
const MAX_PLAUSIBLE_RATE_RATIO = 3;

const INCHES_PER_FOOT = 12;
const SQUARE_FEET_PER_ACRE = 43_560;
// Keeps a value that is exactly on a limit inside it: 15.75 / 15 − 1 is 0.050000000000000044.
const EPSILON = 1e-9;

function assertInRange(name, value, { min, max, isInteger = false }) {
	const isValidNumber = isInteger ? Number.isInteger(value) : Number.isFinite(value);
	if (isValidNumber && value >= min && value <= max) return;
	const type = isInteger ? "an integer" : "a number";
	throw new RangeError(`${name} must be ${type} from ${min} to ${max}, received ${value}`);
}

/** Returns the strip that the sampled openers would seed in `turns` turns of the drive wheel. */
export function measureCalibrationStrip({ sampledOpenerCount, rowSpacingIn, wheelCircFt, turns }) {
	const widthFt = (sampledOpenerCount * rowSpacingIn) / INCHES_PER_FOOT;
	const distanceFt = turns * wheelCircFt;
	return { widthFt, distanceFt, areaAc: (widthFt * distanceFt) / SQUARE_FEET_PER_ACRE };
}

/** Returns the fewest turns that cover the minimum area. The result can exceed the `turns` range. */
export function calculateMinimumTurns({ sampledOpenerCount, rowSpacingIn, wheelCircFt }) {
	const oneTurn = { sampledOpenerCount, rowSpacingIn, wheelCircFt, turns: 1 };
	return Math.ceil(MIN_CALIBRATION_AREA_AC / measureCalibrationStrip(oneTurn).areaAc - EPSILON);
}

/**
 * `deviationPercent` is negative for a rate under the target. `gateChangePercent` is positive to
 * open the gate. `isImplausible` marks a rate that suggests a wrong input, such as lb for g.
 */
export function compareSeedingRate({ rateLbAc, targetRateLbAc }) {
	const ratio = rateLbAc / targetRateLbAc;
	const deviationPercent = (ratio - 1) * 100;
	return {
		deviationPercent,
		gateChangePercent: (1 / ratio - 1) * 100,
		isWithinTarget: Math.abs(deviationPercent) <= RATE_TOLERANCE_PERCENT + EPSILON,
		isImplausible: Math.max(ratio, 1 / ratio) > MAX_PLAUSIBLE_RATE_RATIO,
	};
}

/** `sampledOpenerCount` defaults to `openers`. Throws a RangeError for an input out of range. */
export function calculateCalibration(inputs) {
	const { openers, seedLb, turns, targetRateLbAc } = inputs;
	const sampledOpenerCount = inputs.sampledOpenerCount ?? openers;
	for (const [name, range] of Object.entries(CALIBRATION_RANGES)) {
		assertInRange(name, inputs[name], range);
	}
	assertInRange("sampledOpenerCount", sampledOpenerCount, {
		...CALIBRATION_RANGES.openers,
		max: openers,
	});

	const strip = { ...inputs, sampledOpenerCount };
	const { areaAc } = measureCalibrationStrip(strip);
	const rateLbAc = seedLb / areaAc;
	const { isWithinTarget, gateChangePercent } = compareSeedingRate({ rateLbAc, targetRateLbAc });
	const isAreaBelowMinimum = turns < calculateMinimumTurns(strip);
	return { areaAc, rateLbAc, isWithinTarget, gateChangePercent, isAreaBelowMinimum };
}
