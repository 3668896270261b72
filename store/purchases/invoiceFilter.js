import { getInvoiceStatus, normalizeSearchText } from "@levee/domain";
import { weakMapMemoize } from "@reduxjs/toolkit";

const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/g;

/** Holds `text` with and without punctuation, so that "inv2041" finds "INV-2041". */
function addUnpunctuatedCopy(text) {
	return `${text} ${text.replace(ASCII_PUNCTUATION, "")}`;
}

/**
 * Returns `{ invoice, text }` for each invoice, so that a keystroke only compares strings. A line is
 * also indexed by its product's current name, which can differ from its description.
 */
export function createInvoiceIndex(invoices, products) {
	const productNames = new Map(products.map(({ id, name }) => [id, name]));
	// Normalizing is the costly step, and most lines repeat a few products.
	const getLineText = weakMapMemoize((description, productId) =>
		addUnpunctuatedCopy(normalizeSearchText(`${description} ${productNames.get(productId) ?? ""}`)),
	);
	return invoices.map((invoice) => {
		const numberText = addUnpunctuatedCopy(invoice.number.toLowerCase());
		const lineTexts = invoice.lines.map((line) => getLineText(line.description, line.productId));
		return { invoice, text: `${numberText} ${lineTexts.join(" ")}` };
	});
}

/**
 * Returns the invoices of `year` whose shown status is `status` and whose number or products hold
 * every word of `searchText`. A null `year` or `status` matches all.
 */
export function filterInvoices(invoiceIndex, { year, status, searchText }, today) {
	const words = normalizeSearchText(searchText)
		.split(" ")
		.map((word) => word.replace(ASCII_PUNCTUATION, "") || word);
	return invoiceIndex
		.filter(
			({ invoice, text }) =>
				(year === null || invoice.issueDate.startsWith(year)) &&
				(status === null || getInvoiceStatus(invoice, today) === status) &&
				words.every((word) => text.includes(word)),
		)
		.map(({ invoice }) => invoice);
}
