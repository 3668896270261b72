import { createRebateProgramSchema, isUnitProgram, rebateProgramEntries } from "@levee/domain";
import * as v from "valibot";
import { createDecimalInputSchema } from "../../utils/inputSchemas";
import { formatNumber } from "../../utils/numberFormat";

/** Drops a typed percent sign, and the text of the unit input while the form hides it. */
function normalizeFormValues(values) {
	const { rewardType, rewardValue, unit } = values;
	return {
		...values,
		rewardValue: rewardType === "percent" ? rewardValue.replace(/%\s*$/, "") : rewardValue,
		unit: isUnitProgram(values) ? unit : "",
	};
}

export const programFormSchema = v.pipe(
	v.unknown(),
	v.transform(normalizeFormValues),
	createRebateProgramSchema({
		threshold: createDecimalInputSchema(rebateProgramEntries.threshold),
		rewardValue: createDecimalInputSchema(rebateProgramEntries.rewardValue),
	}),
);

/** Returns the form's values for `program`, or for a new program when it is null. */
export function getProgramFormValues(program, today) {
	if (!program) {
		return {
			name: "",
			productIds: [],
			basis: "spend",
			threshold: "",
			rewardType: "percent",
			rewardValue: "",
			unit: "",
			startDate: today,
			endDate: null,
			claimDeadline: null,
		};
	}
	const { id, syncedAt, ...values } = program;
	return {
		...values,
		threshold: formatNumber(program.threshold, 2, 0),
		rewardValue: formatNumber(program.rewardValue, 4, 0),
		unit: program.unit ?? "",
	};
}
