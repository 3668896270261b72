// Spaces, punctuation, dashes, and the direction marks that a contacts app adds to a copied number.
const PHONE_SEPARATORS = /[\s().\-/\u200e\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069]/g;
const NORTH_AMERICAN_NUMBER = /^(?:\+?1)?([2-9]\d{2}[2-9]\d{6})$/;

export const PHONE_CODE_LENGTH = 6;
export const PHONE_CODE_LIFETIME_MINUTES = 10;
const SEPARATE_CODE = new RegExp(`\\b\\d{${PHONE_CODE_LENGTH}}\\b`);

/** Returns the E.164 form of a typed North American number, or null. */
export function parsePhoneInput(text) {
	const match = text.normalize("NFKC").replace(PHONE_SEPARATORS, "").match(NORTH_AMERICAN_NUMBER);
	return match ? `+1${match[1]}` : null;
}

/** Returns "(870) 555-0142" for "+18705550142". */
export function formatPhoneNumber(phone) {
	return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");
}

/** Returns the digits of the code in `text`, which may be a whole pasted message. */
export function extractPhoneCode(text) {
	const normalized = text.normalize("NFKC");
	return (
		normalized.match(SEPARATE_CODE)?.[0] ??
		normalized.replace(/\D/g, "").slice(0, PHONE_CODE_LENGTH)
	);
}
