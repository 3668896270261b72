import * as v from "valibot";
import {
	buildBoundary,
	buildFarm,
	buildField,
	buildMappedField,
	REFERENCE_BOUNDARY,
} from "../../dev/fixtures/farmFixtures.js";
import { createFieldFormSchema, getFieldChanges, getFieldFormValues } from "./fieldForm";

const farm = buildFarm("owner");

function parseForm(field, inputs, units = "imperial") {
	const values = { ...getFieldFormValues(field, { farmId: farm.id, units }), ...inputs };
	return v.safeParse(createFieldFormSchema(field, { farmIds: [farm.id], units }), values);
}

function getChanges(field, inputs, units) {
	return getFieldChanges(field, parseForm(field, inputs, units).output);
}

test.each([0.1, 39.99, 41.2345, 10_000])(
	"an untouched metric form of %d acres changes nothing",
	(acres) => {
		expect(getChanges(buildField(farm, { acres }), {}, "metric")).toEqual({});
	},
);

test("a new name changes only the name, trimmed", () => {
	expect(getChanges(buildMappedField(farm, REFERENCE_BOUNDARY), { name: " 北の田 " })).toEqual({
		name: "北の田",
	});
});

test.each([
	["1,8", 1.8],
	["5,200", 5200],
	[" .5 ", 0.5],
])("reads %j as %d acres", (text, expectedAcres) => {
	expect(getChanges(buildField(farm), { acres: text }).acres).toBe(expectedAcres);
});

test.each([
	["", "Enter a number."],
	["1.2.3", "Enter a number, like 12.5."],
	["12abc", "Enter a number, like 12.5."],
	["0", "Enter 0.1 to 10,000 ac."],
	["10001", "Enter 0.1 to 10,000 ac."],
])("refuses %j acres with %j", (text, expectedMessage) => {
	expect(parseForm(buildField(farm), { acres: text }).issues[0].message).toBe(expectedMessage);
});

test("stores typed hectares as acres", () => {
	expect(getChanges(buildField(farm), { acres: "20" }, "metric").acres).toBeCloseTo(49.421, 3);
});

test("stores the measured acres exactly when the input shows them in hectares", () => {
	const inputs = {
		name: "North 40",
		boundary: REFERENCE_BOUNDARY,
		acres: "16.18",
		automaticAcres: 39.99,
	};

	expect(getChanges(null, inputs, "metric")).toMatchObject({
		acres: 39.99,
		isAcresOverridden: false,
	});
});

test("typed acres on a field with a boundary are an override", () => {
	expect(getChanges(buildMappedField(farm, REFERENCE_BOUNDARY), { acres: "41" })).toMatchObject({
		acres: 41,
		isAcresOverridden: true,
	});
});

test("a new boundary moves the center", () => {
	const boundary = buildBoundary([
		[0, 0],
		[2, 0],
		[2, 2],
		[0, 2],
	]);

	expect(getChanges(buildField(farm), { boundary })).toMatchObject({
		lat: 34.503627,
		lon: -91.54562,
	});
});

test("refuses a farm that no longer exists", () => {
	expect(parseForm(buildField(farm, { farmId: "deleted" }), {}).issues[0].message).toBe(
		"Choose a farm.",
	);
});
