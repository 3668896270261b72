import * as v from "valibot";
import { createOptionalTextSchema, createRequiredTextSchema } from "../common/schemas.js";

/** The inclusive range of each input, in stored units. firestore.rules accepts all of each. */
export const CALIBRATION_RANGES = {
	openers: { min: 1, max: 96, isInteger: true },
	rowSpacingIn: { min: 4, max: 30 },
	wheelCircFt: { min: 1, max: 30 },
	targetRateLbAc: { min: 1, max: 500 },
	turns: { min: 1, max: 200, isInteger: true },
	seedLb: { min: 0.001, max: 1000 },
};

function createCountSchema({ min, max }, pluralNoun) {
	const rangeMessage = `Enter ${min} to ${max} ${pluralNoun}.`;
	return v.pipe(
		v.number(),
		v.minValue(min, rangeMessage),
		v.maxValue(max, rangeMessage),
		v.integer(`Enter a whole number of ${pluralNoun}.`),
	);
}

export const openerCountSchema = createCountSchema(CALIBRATION_RANGES.openers, "openers");

export const wheelTurnCountSchema = createCountSchema(CALIBRATION_RANGES.turns, "turns");

export const drillNameSchema = createRequiredTextSchema("Enter a name for the drill.");

export const gateSettingSchema = createOptionalTextSchema();
