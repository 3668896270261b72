import { getInvoiceStatus, normalizeSearchText } from "@levee/domain";
import { weakMapMemoize } from "@reduxjs/toolkit";

const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/g;

/** Holds `text` with and without punctuation, so that "inv2041" finds "INV-2041". */
function createSearchText(text) {
	const normalized = normalizeSearchText(text);
	return `${normalized} ${normalized.replace(ASCII_PUNCTUATION, "")}`;
}

// Memoized per record, so that a keystroke only compares strings.
const getInvoiceSearchText = weakMapMemoize(({ number, lines }) =>
	createSearchText([number, ...lines.map((line) => line.description)].join(" ")),
);
const getProductSearchText = weakMapMemoize((product) => createSearchText(product.name));

// A line also matches by its product's current name, which can differ from its description.
function createWordMatcher(typedWord, products) {
	const word = typedWord.replace(ASCII_PUNCTUATION, "") || typedWord;
	const productIds = new Set(
		products.filter((product) => getProductSearchText(product).includes(word)).map(({ id }) => id),
	);
	return (invoice) =>
		getInvoiceSearchText(invoice).includes(word) ||
		invoice.lines.some((line) => productIds.has(line.productId));
}

/**
 * Returns the invoices of `year` whose shown status is `status` and whose number or products hold
 * every word of `searchText`. A null `year` or `status` matches all.
 */
export function filterInvoices(invoices, { year, status, searchText }, { products, today }) {
	const words = normalizeSearchText(searchText).split(" ").filter(Boolean);
	const wordMatchers = words.map((word) => createWordMatcher(word, products));
	return invoices.filter(
		(invoice) =>
			(year === null || invoice.issueDate.startsWith(year)) &&
			(status === null || getInvoiceStatus(invoice, today) === status) &&
			wordMatchers.every((matchesWord) => matchesWord(invoice)),
	);
}
