import * as v from "valibot";
import { buildProgram } from "../../dev/fixtures/rebateFixtures.js";
import { getProgramFormValues, programFormSchema } from "./programForm";

function parseForm(changes) {
	return v.safeParse(programFormSchema, { ...getProgramFormValues(buildProgram()), ...changes });
}

test("an untouched form outputs the program unchanged", () => {
	const { id, ...program } = buildProgram({
		basis: "units",
		threshold: 1250.5,
		rewardType: "perUnit",
		rewardValue: 0.125,
		unit: "lb",
	});

	expect(v.parse(programFormSchema, getProgramFormValues(program))).toEqual(program);
});

test.each(["5200", "5,200", " $5,200.00 "])("reads the threshold %j as 5200", (threshold) => {
	expect(parseForm({ threshold }).output.threshold).toBe(5200);
});

test.each(["2.5", "2,5", "2.5%", " 2.5 % "])("reads the percent %j as 2.5", (rewardValue) => {
	expect(parseForm({ rewardValue }).output.rewardValue).toBe(2.5);
});

test("ignores the text of the hidden unit input", () => {
	expect(parseForm({ unit: "x".repeat(21) })).toMatchObject({
		success: true,
		output: { unit: null },
	});
});

test("accepts a program whose three dates are the same day", () => {
	expect(parseForm({ endDate: "2027-01-01", claimDeadline: "2027-01-01" }).success).toBe(true);
});

test.each([
	[{ name: "  " }, "name", "Enter a name."],
	[{ productIds: [] }, "productIds", "Choose at least one product."],
	[{ threshold: "" }, "threshold", "Enter a number."],
	[{ threshold: "1.2.3" }, "threshold", "Enter a number, like 12.5."],
	[{ threshold: "0" }, "threshold", "Enter more than 0."],
	[{ threshold: "100000001" }, "threshold", "Enter 100,000,000 or less."],
	[{ threshold: "10.005" }, "threshold", "Use 2 decimals or fewer."],
	[{ rewardValue: "101" }, "rewardValue", "Enter 100% or less."],
	[
		{ rewardType: "perUnit", unit: "gal", rewardValue: "3%" },
		"rewardValue",
		"Enter a number, like 12.5.",
	],
	[{ basis: "units" }, "unit", "Enter the unit that invoices use, like gal."],
	[{ rewardType: "perUnit" }, "unit", "Enter the unit that invoices use, like gal."],
	[{ endDate: null }, "endDate", "Choose a date."],
	[{ endDate: "2026-12-31" }, "endDate", "Choose a day on or after the first day."],
	[{ claimDeadline: "2027-05-30" }, "claimDeadline", "Choose a day on or after the last day."],
])("reports %j beside %s", (changes, path, message) => {
	const { issues } = parseForm(changes);

	expect(issues.map((issue) => [v.getDotPath(issue), issue.message])).toEqual([[path, message]]);
});
