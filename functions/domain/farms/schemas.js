import * as v from "valibot";
import {
	calendarDateSchema,
	createOptionalTextSchema,
	createRequiredTextSchema,
} from "../common/schemas.js";

// The limits match isFarm and isField in firestore.rules.

export const farmDetailsSchema = v.object({
	name: createRequiredTextSchema("Enter a name for the farm."),
});

/** The keys of a field that do not depend on its boundary or on the display units. */
export const fieldDetailsSchema = v.object({
	farmId: createRequiredTextSchema("Choose a farm.", 64),
	name: createRequiredTextSchema("Enter a name for the field."),
	crop: createRequiredTextSchema("Enter the crop, like Rice."),
	variety: createOptionalTextSchema(),
	plantingDate: v.nullable(calendarDateSchema),
});
