import fc from "fast-check";
import * as v from "valibot";
import {
	createDrillSchema,
	createWizardSchemas,
	getDrillInputs,
	getWizardInputs,
	parseRunMeasurements,
} from "./calibrationForms";

const VALID_INPUTS = {
	...getWizardInputs(null, "imperial"),
	name: "Box drill",
	targetRateLbAc: "15",
	openers: "20",
	rowSpacingIn: "7.5",
	wheelCircFt: "10",
	turns: "50",
	seedLb: "1.8",
};

function prepareForm(overrides, units) {
	const inputs = { ...VALID_INPUTS, ...overrides };
	const schemas = createWizardSchemas({ drill: null, units, weightUnit: inputs.weightUnit });
	return { inputs, schemas };
}

function parseInputs(overrides, units = "imperial") {
	const { inputs, schemas } = prepareForm(overrides, units);
	return parseRunMeasurements(schemas, inputs);
}

/** Returns `[inputName, message]` for the first issue of each step. */
function getErrors(overrides, units = "imperial") {
	const { inputs, schemas } = prepareForm(overrides, units);
	return Object.values(schemas)
		.flatMap((schema) => v.safeParse(schema, inputs, { abortEarly: true }).issues ?? [])
		.map((issue) => [v.getDotPath(issue), issue.message]);
}

test.each([
	["1,8", 1.8],
	[" .5 ", 0.5],
	["1,000", 1000],
])("reads the weight %j as %d lb", (seedLb, expected) => {
	expect(parseInputs({ seedLb }).seedLb).toBe(expected);
});

test.each([
	["oz", "28.8"],
	["g", "816.466"],
	["kg", "0,816466"],
])("converts a weight in %s to lb", (weightUnit, seedLb) => {
	expect(parseInputs({ weightUnit, seedLb }).seedLb).toBeCloseTo(1.8, 5);
});

test("samples every opener when the sampled count is blank", () => {
	expect(parseInputs({ sampledOpenerCount: " " }).sampledOpenerCount).toBe(20);
});

test("converts metric inputs to stored units", () => {
	const run = parseInputs({ rowSpacingIn: "19,05", wheelCircFt: "3.048" }, "metric");

	expect(run).toMatchObject({ rowSpacingIn: 7.5, wheelCircFt: 10 });
});

test.each([
	["name", "  ", "Enter a name for the drill."],
	["name", "x".repeat(61), "Use 60 characters or fewer."],
	["targetRateLbAc", "0", "Enter 1 to 500 lb/ac."],
	["targetRateLbAc", "5,200", "Enter 1 to 500 lb/ac."],
	["openers", "", "Enter a number."],
	["openers", "97", "Enter 1 to 96 openers."],
	["openers", "20.5", "Enter a whole number of openers."],
	["sampledOpenerCount", "0", "Enter 1 to 96 openers."],
	["sampledOpenerCount", "21", "Enter 20 or fewer. That is all the drill has."],
	["rowSpacingIn", "1.2.3", "Enter a number, like 12.5."],
	["rowSpacingIn", "3.99", "Enter 4 to 30 in."],
	["wheelCircFt", "30.01", "Enter 1 to 30 ft."],
	["turns", "12abc", "Enter a number, like 12.5."],
	["turns", "201", "Enter 1 to 200 turns."],
	["seedLb", "0", "Enter 0.001 to 1,000 lb."],
	["seedLb", "-1.8", "Enter 0.001 to 1,000 lb."],
	["seedLb", "1000.1", "Enter 0.001 to 1,000 lb."],
	["gateSetting", "x".repeat(61), "Use 60 characters or fewer."],
])("refuses %s of %j with its reason", (inputName, text, message) => {
	expect(getErrors({ [inputName]: text })).toEqual([[inputName, message]]);
});

test("states the weight range in the scale's unit", () => {
	expect(getErrors({ weightUnit: "g", seedLb: "0" })).toEqual([
		["seedLb", "Enter 0.454 to 453,592 g."],
	]);
});

test.each([
	["oz", "0.016"],
	["oz", "16,000"],
	["g", "0.454"],
	["g", "453,592"],
	["kg", "0.001"],
	["kg", "453"],
])("accepts the stated %s bound of %s", (weightUnit, seedLb) => {
	expect(getErrors({ weightUnit, seedLb })).toEqual([]);
});

test("returns no measurements while an input is invalid", () => {
	expect(parseInputs({ turns: "0" })).toBeNull();
});

test("an untouched drill form outputs the stored drill exactly, in either units", () => {
	const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
	const drills = fc.record(
		{
			name: fc.constant("Box drill"),
			openers: fc.integer({ min: 1, max: 96 }),
			rowSpacingIn: generateNumber(4, 30),
			wheelCircFt: generateNumber(1, 30),
			targetRateLbAc: generateNumber(1, 500),
		},
		{ noNullPrototype: true },
	);

	fc.assert(
		fc.property(drills, fc.constantFrom("imperial", "metric"), (drill, units) => {
			expect(v.parse(createDrillSchema(drill, units), getDrillInputs(drill, units))).toEqual(drill);
		}),
		{ seed: 1 },
	);
});
