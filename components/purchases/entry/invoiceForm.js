import {
	addCalendarDays,
	calculateInvoiceTotal,
	createNewInvoiceSchema,
	invoiceLineSchema,
} from "@levee/domain";
import * as v from "valibot";
import { createDecimalInputSchema } from "../../../utils/inputSchemas";

const DEFAULT_TERM_DAYS = 30;

const typedAmountSchema = v.object({
	qty: createDecimalInputSchema(invoiceLineSchema.entries.qty),
	unitPrice: createDecimalInputSchema(invoiceLineSchema.entries.unitPrice),
});

export const invoiceFormSchema = createNewInvoiceSchema(
	v.object({ ...invoiceLineSchema.entries, ...typedAmountSchema.entries }),
);

/** `id` lasts as long as the form, so a repeated save creates one invoice. */
export function createInvoiceValues(id, today) {
	const dueDate = addCalendarDays(today, DEFAULT_TERM_DAYS);
	return { id, growerId: null, number: "", issueDate: today, dueDate, lines: [] };
}

/** Returns a line for `product`, or a free-text line without one. */
export function createLineValues(product) {
	return {
		productId: product?.id ?? null,
		description: product?.name ?? "",
		qty: "",
		unit: product?.unit ?? "",
		unitPrice: "",
	};
}

/** Returns the total of those typed `lines` that have a valid quantity and unit price so far. */
export function calculateRunningTotal(lines) {
	const results = lines.map((line) => v.safeParse(typedAmountSchema, line));
	return calculateInvoiceTotal(
		results.filter(({ success }) => success).map(({ output }) => output),
	);
}
