import { MINUTE_MS, SECOND_MS } from "@levee/domain";
import { WRONG_CREDENTIAL_CODES } from "../../services/firebase/authService";
import { formatCount } from "../../utils/numberFormat";

// The failures that a retry cannot fix.
const FINAL_MESSAGES = {
	"user-disabled": "This account is turned off. Ask your supplier about it.",
	"requires-recent-login": "For your security, sign out, sign in again, and then repeat this.",
	"provider-already-linked": "This account already has an e-mail address. Profile shows it.",
	accountDeleted: "This account is being deleted. Sign in to finish deleting it.",
	accountInactive: "This account is being deleted.",
	smsUnavailable: "Phone codes are not available. Use your e-mail address and password.",
	dailySendLimit: "Levee cannot send more codes for now. Use your e-mail address and password.",
	proofExpired: "Your phone code has run out. Go back and get a new one.",
	phoneInUse: "That number already signs in to another Levee account.",
};

/** The words for a failure that no single input caused, by `reason` or `code`. */
export const ACCOUNT_MESSAGES = {
	...FINAL_MESSAGES,
	"too-many-requests": "Too many tries. Wait a few minutes and try again.",
	smsFailed: "The text could not be sent. Try again in half a minute.",
};

export function isRetryable({ reason, code }) {
	return !(reason in FINAL_MESSAGES || code in FINAL_MESSAGES);
}

// Each function below returns `{ name, message }` for a failure that belongs beside an input.

export function findEmailError({ code }) {
	const message = {
		"email-already-in-use": "This address already has a Levee account.",
		"invalid-email": "Enter an e-mail address, like name@example.com.",
		"invalid-new-email": "Enter an e-mail address, like name@example.com.",
	}[code];
	return message && { name: "email", message };
}

export function findCredentialError(error) {
	if (WRONG_CREDENTIAL_CODES.includes(error.code)) {
		return { name: "password", message: "The e-mail address or password is not right." };
	}
	if (["weak-password", "password-does-not-meet-requirements"].includes(error.code)) {
		return { name: "password", message: "Choose a longer password that is harder to guess." };
	}
	return findEmailError(error);
}

export function findPhoneError({ reason, details }) {
	const formatWait = (unitMs, unit) => formatCount(Math.ceil(details.retryAfterMs / unitMs), unit);
	const describe = {
		notUsNumber: () => "Codes can be sent only to a working US number.",
		undeliverableNumber: () => "This number cannot receive texts. Use a mobile number.",
		resendTooSoon: () => `Wait ${formatWait(SECOND_MS, "second")} before asking for another code.`,
		hourlySendLimit: () =>
			`Too many codes for this number. Try again in ${formatWait(MINUTE_MS, "minute")}.`,
	}[reason];
	return describe && { name: "phone", message: describe() };
}

export function findCodeError({ reason }) {
	const message = {
		wrongCode: "That code is not right. Check the text and try again.",
		codeExpired: "That code has expired or was already used. Get a new one.",
		attemptLimit: "Too many wrong codes. Get a new one.",
	}[reason];
	return message && { name: "code", message };
}
