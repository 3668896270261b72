import * as v from "valibot";
import { createDecimalLimit } from "../common/decimalLimit.js";
import { calendarDateSchema, createRequiredTextSchema, idSchema } from "../common/schemas.js";
import { billingUnitSchema } from "./productSchemas.js";

export const MAX_INVOICE_LINES = 200;
/** The most decimals in a quantity or a unit price. */
export const MAX_LINE_DECIMALS = 4;

const MAX_NUMBER_LENGTH = 24;
const MAX_DESCRIPTION_LENGTH = 120;
// With these bounds, the cents of any total are exact in a 64-bit float.
const MAX_QUANTITY = 500_000;
const MAX_UNIT_PRICE = 100_000;

function createLineNumberSchema(min, max, rangeMessage) {
	return v.pipe(
		v.number(),
		v.check((value) => value >= min && value <= max, rangeMessage),
		createDecimalLimit(MAX_LINE_DECIMALS),
	);
}

/** It has no `amount`: the server computes that, and drops one that a client sends. */
export const invoiceLineSchema = v.object({
	productId: v.nullish(idSchema, null),
	description: createRequiredTextSchema("Say what was sold.", MAX_DESCRIPTION_LENGTH),
	qty: v.pipe(
		createLineNumberSchema(-MAX_QUANTITY, MAX_QUANTITY, "Enter −500,000 to 500,000."),
		v.check((qty) => qty !== 0, "Enter a quantity other than 0."),
	),
	unit: billingUnitSchema,
	unitPrice: createLineNumberSchema(0, MAX_UNIT_PRICE, "Enter $0 to $100,000."),
});

// One spelling for each number, so that an equality query finds a duplicate.
function normalizeInvoiceNumber(text) {
	return text
		.normalize("NFKC")
		.replace(/[‐–—−]/g, "-")
		.replace(/\s+/g, " ")
		.toUpperCase();
}

const invoiceNumberSchema = v.pipe(
	createRequiredTextSchema("Enter the invoice number.", MAX_NUMBER_LENGTH),
	v.transform(normalizeInvoiceNumber),
	v.regex(/^[\w ./#-]*$/, "Use only letters, digits, spaces and - _ . / #"),
	v.regex(/[A-Z0-9]/, "Include a letter or a digit."),
);

/** The input of `createInvoice`. The form passes a `lineSchema` that reads typed numbers. */
export function createNewInvoiceSchema(lineSchema = invoiceLineSchema) {
	return v.pipe(
		v.object({
			id: idSchema,
			growerId: v.pipe(v.string("Choose a grower."), idSchema),
			number: invoiceNumberSchema,
			issueDate: calendarDateSchema,
			dueDate: calendarDateSchema,
			lines: v.pipe(
				v.array(lineSchema),
				v.minLength(1, "Add at least one line."),
				v.maxLength(MAX_INVOICE_LINES, `An invoice holds up to ${MAX_INVOICE_LINES} lines.`),
			),
		}),
		v.forward(
			v.partialCheck(
				[["issueDate"], ["dueDate"]],
				({ issueDate, dueDate }) => dueDate >= issueDate,
				"The due date cannot be before the issue date.",
			),
			["dueDate"],
		),
	);
}

export const setInvoiceStatusSchema = v.object({
	invoiceId: idSchema,
	status: v.picklist(["paid", "void"]),
});
