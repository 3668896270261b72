import * as v from "valibot";
import { createDecimalLimit } from "../common/decimalLimit.js";
import {
	calendarDateSchema,
	createOptionalTextSchema,
	createRequiredTextSchema,
	idSchema,
} from "../common/schemas.js";
import { isUnitProgram } from "./rebateProgress.js";

const MAX_PROGRAM_PRODUCT_COUNT = 100;
const MAX_UNIT_LENGTH = 20;
const MAX_NOTE_LENGTH = 500;
const MAX_REWARD_PERCENT = 100;

function createPositiveDecimalSchema({ max, maxDigits }) {
	return v.pipe(
		v.number("Enter a number."),
		v.gtValue(0, "Enter more than 0."),
		v.maxValue(max, () => `Enter ${max.toLocaleString("en-US")} or less.`),
		createDecimalLimit(maxDigits),
	);
}

export const rebateProgramEntries = {
	name: createRequiredTextSchema("Enter a name."),
	productIds: v.pipe(
		v.array(idSchema),
		v.nonEmpty("Choose at least one product."),
		v.maxLength(
			MAX_PROGRAM_PRODUCT_COUNT,
			`Choose ${MAX_PROGRAM_PRODUCT_COUNT} products or fewer.`,
		),
		v.transform((productIds) => [...new Set(productIds)]),
	),
	basis: v.picklist(["spend", "units"]),
	threshold: createPositiveDecimalSchema({ max: 100_000_000, maxDigits: 2 }),
	rewardType: v.picklist(["percent", "perUnit"]),
	rewardValue: createPositiveDecimalSchema({ max: 10_000, maxDigits: 4 }),
	unit: createOptionalTextSchema(MAX_UNIT_LENGTH),
	startDate: calendarDateSchema,
	endDate: calendarDateSchema,
	claimDeadline: calendarDateSchema,
};

/** Checks the entries `keys` together, and reports `message` on the last of them. */
function checkEntries(keys, isValid, message) {
	const paths = keys.map((key) => [key]);
	return v.forward(v.partialCheck(paths, isValid, message), paths.at(-1));
}

/** `entryOverrides` add entries, or replace some of `rebateProgramEntries` for a form's text. */
export function createRebateProgramSchema(entryOverrides) {
	return v.pipe(
		v.object({ ...rebateProgramEntries, ...entryOverrides }),
		checkEntries(
			["rewardType", "rewardValue"],
			({ rewardType, rewardValue }) =>
				rewardType !== "percent" || rewardValue <= MAX_REWARD_PERCENT,
			`Enter ${MAX_REWARD_PERCENT}% or less.`,
		),
		checkEntries(
			["basis", "rewardType", "unit"],
			(program) => !isUnitProgram(program) || program.unit !== null,
			"Enter the unit that invoices use, like gal.",
		),
		checkEntries(
			["startDate", "endDate"],
			({ startDate, endDate }) => startDate <= endDate,
			"Choose a day on or after the first day.",
		),
		checkEntries(
			["endDate", "claimDeadline"],
			({ endDate, claimDeadline }) => endDate <= claimDeadline,
			"Choose a day on or after the last day.",
		),
		v.transform((program) => (isUnitProgram(program) ? program : { ...program, unit: null })),
	);
}

export const claimNoteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

export const approvedAmountSchema = createPositiveDecimalSchema({ max: 100_000_000, maxDigits: 2 });
