import { normalizeSearchText } from "./typedValues.js";

const MAX_TERM_LENGTH = 12;
const MAX_TERM_COUNT = 200;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~]+/;

/** Splits `text` into the words that createSearchTerms indexes. */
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
 * Returns every prefix of every word of `text`. Firestore has no text search, so staff find a
 * document with an `array-contains` query on its `searchTerms`.
 */
export function createSearchTerms(text) {
	return [...new Set(splitSearchWords(text).flatMap(listPrefixes))].slice(0, MAX_TERM_COUNT);
}

export function createGrowerSearchTerms({ name, businessName, email, phone }) {
	const phoneWords = [phone.slice(-10), phone.slice(-7), phone.slice(-4)];
	return createSearchTerms([businessName, name, ...phoneWords, email ?? ""].join(" "));
}
