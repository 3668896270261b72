import { createSelector } from "@reduxjs/toolkit";
import { selectRecords } from "../records/recordsSelectors";
import { createInvoiceIndex } from "./invoiceFilter";

function compareNewestFirst(first, second) {
	if (first.issueDate === second.issueDate) return second.createdAt - first.createdAt;
	return first.issueDate < second.issueDate ? 1 : -1;
}

/** Returns the grower's invoices, newest first. */
export const selectInvoices = createSelector(
	[(state) => selectRecords(state, "invoices")],
	(invoices) => [...invoices].sort(compareNewestFirst),
);

/** Returns the years in which the grower has invoices, as strings, newest first. */
export const selectInvoiceYears = createSelector([selectInvoices], (invoices) => [
	...new Set(invoices.map((invoice) => invoice.issueDate.slice(0, 4))),
]);

/** Returns the index that filterInvoices searches, newest first. */
export const selectInvoiceIndex = createSelector(
	[selectInvoices, (state) => selectRecords(state, "products")],
	createInvoiceIndex,
);
