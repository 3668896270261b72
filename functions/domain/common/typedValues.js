const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const COMMA_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const SPACE_GROUPED_NUMBER = /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/;
const DOT_GROUPED_NUMBER = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;
const SIGN_AND_CURRENCY = /^(-\s*\$?|\$\s*-|\+?\s*\$?)\s*/;

function removeGrouping(digits) {
	if (COMMA_GROUPED_NUMBER.test(digits)) return digits.replaceAll(",", "");
	if (SPACE_GROUPED_NUMBER.test(digits)) return digits.replaceAll(" ", "");
	if (DOT_GROUPED_NUMBER.test(digits)) return digits.replaceAll(".", "");
	return digits;
}

/**
 * Returns the number that `text` spells, or null. A comma before exactly three digits groups
 * thousands ("5,200"); any other comma is a decimal separator ("1,8", "0,125").
 */
export function parseDecimal(text) {
	const normalized = text.normalize("NFKC").replace(/[−–]/g, "-").trim();
	const [prefix] = normalized.match(SIGN_AND_CURRENCY);
	const digits = removeGrouping(normalized.slice(prefix.length)).replace(",", ".");
	const magnitude = Number(digits);
	if (!PLAIN_NUMBER.test(digits) || !Number.isFinite(magnitude)) return null;
	return prefix.includes("-") ? 0 - magnitude : magnitude;
}

/** Returns `text` without case, accents, curly apostrophes or extra spaces, for comparison. */
export function normalizeSearchText(text) {
	return text
		.normalize("NFKD")
		.replace(/[\u0300-\u036f]/g, "")
		.replace(/[‘’]/g, "'")
		.replace(/\s+/g, " ")
		.trim()
		.toLowerCase();
}
