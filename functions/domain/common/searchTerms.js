import { normalizeSearchText } from "./typedValues.js";

const MAX_TERM_LENGTH = 12;
const MAX_TERM_COUNT = 200;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~]+/;

/** Splits `text` into the words that createGrowerSearchTerms indexes. */
export function splitSearchWords(text) {
	return normalizeSearchText(text)
		.replaceAll("'", "")
		.split(WORD_SEPARATORS)
		.filter(Boolean)
		.map((word) => [...word].slice(0, MAX_TERM_LENGTH).join(""));
}

function listPrefixes(word) {
	const characters = [...word];
	return characters.map((character, index) => characters.slice(0, index + 1).join(""));
}

/**
 * Returns a profile's `searchTerms`: every prefix of every word. Firestore has no text search, so
 * staff find a grower with an `array-contains` query on these.
 */
export function createGrowerSearchTerms({ name, businessName, email, phone }) {
	const phoneWords = [phone.slice(-10), phone.slice(-7), phone.slice(-4)];
	const words = splitSearchWords([businessName, name, ...phoneWords, email ?? ""].join(" "));
	return [...new Set(words.flatMap(listPrefixes))].slice(0, MAX_TERM_COUNT);
}
