import {
	CALIBRATION_RANGES,
	calculateCalibration,
	convertSeedWeightFromLb,
	convertSeedWeightToLb,
	drillNameSchema,
	gateSettingSchema,
	openerCountSchema,
	pickDrillMeasurements,
	wheelTurnCountSchema,
} from "@levee/domain";
import * as v from "valibot";
import {
	createDecimalInputSchema,
	createMeasureInputSchema,
	formatMeasureInput,
} from "../../utils/inputSchemas";
import { formatNumber } from "../../utils/numberFormat";

// `inputs` is a form's typed text. `drill` is the saved drill that the form started from, or null.

/** The units that a scale can be read in, default first. */
export const WEIGHT_UNITS = { imperial: ["lb", "oz", "g"], metric: ["g", "kg", "lb", "oz"] };

const openersInputSchema = createDecimalInputSchema(openerCountSchema);

// A blank input outputs null, which means all openers.
const sampledOpenersInputSchema = v.pipe(
	v.string(),
	v.transform((text) => text.trim() || null),
	v.nullable(openersInputSchema),
);

function createDrillEntries(drill, units) {
	const createEntry = (key, measure) =>
		createMeasureInputSchema({
			measure,
			units,
			range: CALIBRATION_RANGES[key],
			storedValue: drill?.[key],
		});
	return {
		name: drillNameSchema,
		openers: openersInputSchema,
		rowSpacingIn: createEntry("rowSpacingIn", "spacing"),
		wheelCircFt: createEntry("wheelCircFt", "distance"),
		targetRateLbAc: createEntry("targetRateLbAc", "seedRate"),
	};
}

function createSeedWeightSchema(weightUnit) {
	const { min, max } = CALIBRATION_RANGES.seedLb;
	// Rounded inward, so that typing either bound is accepted.
	const minWeight = Math.ceil(convertSeedWeightFromLb(min, weightUnit) * 1000) / 1000;
	const maxWeight = Math.floor(convertSeedWeightFromLb(max, weightUnit));
	return createDecimalInputSchema(
		v.pipe(
			v.number(),
			v.transform((weight) => convertSeedWeightToLb(weight, weightUnit)),
			v.check(
				(seedLb) => seedLb >= min && seedLb <= max,
				`Enter ${formatNumber(minWeight, 3)} to ${formatNumber(maxWeight)} ${weightUnit}.`,
			),
		),
	);
}

export function createDrillSchema(drill, units) {
	return v.object(createDrillEntries(drill, units));
}

/** Returns the schema of each wizard step, in step order. */
export function createWizardSchemas({ drill, units, weightUnit }) {
	const { name, openers, rowSpacingIn, wheelCircFt, targetRateLbAc } = createDrillEntries(
		drill,
		units,
	);
	return {
		drill: v.object(drill ? { targetRateLbAc } : { name, targetRateLbAc }),
		openers: v.pipe(
			v.object({ openers, rowSpacingIn, sampledOpenerCount: sampledOpenersInputSchema }),
			v.forward(
				v.check(
					(values) => (values.sampledOpenerCount ?? values.openers) <= values.openers,
					({ input }) => `Enter ${input.openers} or fewer. That is all the drill has.`,
				),
				["sampledOpenerCount"],
			),
		),
		wheel: v.object({ wheelCircFt, turns: createDecimalInputSchema(wheelTurnCountSchema) }),
		weight: v.object({ seedLb: createSeedWeightSchema(weightUnit) }),
		result: v.object({ fieldId: v.nullable(v.string()), gateSetting: gateSettingSchema }),
	};
}

export function getDrillInputs(drill, units) {
	return {
		name: drill?.name ?? "",
		openers: drill ? String(drill.openers) : "",
		rowSpacingIn: formatMeasureInput(drill?.rowSpacingIn, "spacing", units),
		wheelCircFt: formatMeasureInput(drill?.wheelCircFt, "distance", units),
		targetRateLbAc: formatMeasureInput(drill?.targetRateLbAc, "seedRate", units),
	};
}

/** The `seedLb` input is text in `weightUnit`, as every measure input is text in the user's units. */
export function getWizardInputs(drill, units) {
	return {
		...getDrillInputs(drill, units),
		sampledOpenerCount: "",
		turns: "",
		seedLb: "",
		weightUnit: WEIGHT_UNITS[units][0],
		fieldId: null,
		gateSetting: "",
		shouldUpdateDrill: false,
	};
}

/** Returns the drill's measurements, `sampledOpenerCount` and `turns`, or null if any is invalid. */
export function parseRunSetup(schemas, inputs) {
	const results = [schemas.drill, schemas.openers, schemas.wheel].map((schema) =>
		v.safeParse(schema, inputs),
	);
	if (!results.every((result) => result.success)) return null;
	const values = Object.assign({}, ...results.map((result) => result.output));
	return {
		...pickDrillMeasurements(values),
		sampledOpenerCount: values.sampledOpenerCount ?? values.openers,
		turns: values.turns,
	};
}

/** Returns the setup with `seedLb`, `areaAc` and `rateLbAc`, or null if any input is invalid. */
export function parseRunMeasurements(schemas, inputs) {
	const setup = parseRunSetup(schemas, inputs);
	const weight = v.safeParse(schemas.weight, inputs);
	if (!setup || !weight.success) return null;
	const { seedLb } = weight.output;
	const { areaAc, rateLbAc } = calculateCalibration({ ...setup, seedLb });
	return { ...setup, seedLb, areaAc, rateLbAc };
}
