import * as v from "valibot";
import { createOptionalTextSchema, createRequiredTextSchema, idSchema } from "../common/schemas.js";

export const PRODUCT_CATEGORIES = [
	"Seed",
	"Herbicide",
	"Fungicide",
	"Insecticide",
	"Fertilizer",
	"Other",
];

/** The most growers that one save adds to a product's recommendations, or removes from them. */
const MAX_RECOMMENDATION_CHANGES = 200;

const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_RATE_TEXT_LENGTH = 300;
const MAX_UNIT_LENGTH = 20;

/** The unit in which a product is billed, such as "gal" or "bag". */
export const billingUnitSchema = createRequiredTextSchema("Enter a unit.", MAX_UNIT_LENGTH);

const growerIdsSchema = v.optional(
	v.pipe(
		v.array(idSchema),
		v.maxLength(
			MAX_RECOMMENDATION_CHANGES,
			`Save after adding or removing ${MAX_RECOMMENDATION_CHANGES} growers.`,
		),
	),
	[],
);

/** Recommendations are sent as changes, so two staff members do not undo each other's. */
export const saveProductSchema = v.object({
	id: idSchema,
	name: createRequiredTextSchema("Enter the product's name."),
	category: v.picklist(PRODUCT_CATEGORIES, "Choose a category."),
	unit: billingUnitSchema,
	description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
	rateText: createOptionalTextSchema(MAX_RATE_TEXT_LENGTH),
	active: v.boolean(),
	addedGrowerIds: growerIdsSchema,
	removedGrowerIds: growerIdsSchema,
});
