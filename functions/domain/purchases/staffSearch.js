import { createSearchTerms, splitSearchWords } from "../common/searchTerms.js";

const PHONE_TEXT = /^\s*(\+\s*1)?[\d\s().-]+$/;
const NATIONAL_NUMBER_LENGTH = 10;

/** Returns an invoice's `searchTerms`. The number is also indexed as one word, as in "inv2041". */
export function createInvoiceSearchTerms({ number, billedName }) {
	return createSearchTerms(`${number} ${splitSearchWords(number).join("")} ${billedName}`);
}

/** Like splitSearchWords, but a phone number in any notation is one word of national digits. */
export function splitGrowerSearchWords(text) {
	if (!PHONE_TEXT.test(text)) return splitSearchWords(text);
	const digits = text.replace(/^\s*\+\s*1|\D/g, "");
	return splitSearchWords(digits.slice(-NATIONAL_NUMBER_LENGTH));
}
