import { createSelector } from "@reduxjs/toolkit";
import { compareNames } from "../../utils/collation";
import { selectRecords } from "../records/recordsSelectors";

/** Returns every product by name, inactive ones included. */
export const selectProducts = createSelector(
	[(state) => selectRecords(state, "products")],
	(products) => [...products].sort((first, second) => compareNames(first.name, second.name)),
);

export const selectActiveProducts = createSelector([selectProducts], (products) =>
	products.filter((product) => product.active),
);

/** Returns the active products that staff recommend to this grower. */
export const selectRecommendedProducts = createSelector(
	[selectActiveProducts, (state) => selectRecords(state, "recommendations")],
	// The phone holds at most one record of recommendations: the account's own.
	(products, [recommendation]) =>
		products.filter((product) => recommendation?.productIds.includes(product.id)),
);

/** Returns the rebate programs that count `productId`, latest deadline first. */
export const selectLinkedPrograms = createSelector(
	[(state) => selectRecords(state, "rebatePrograms"), (state, productId) => productId],
	(programs, productId) =>
		programs
			.filter((program) => program.productIds.includes(productId))
			.sort((first, second) => compareNames(second.claimDeadline, first.claimDeadline)),
);
