const TIMEOUT_MESSAGE = "Levee took too long to answer. Check your signal and try again.";

const COMMON_MESSAGES = {
	offline: "This needs a connection. Try again when you have signal.",
	unreachable: "Levee could not be reached. Check your signal and try again.",
	timeout: TIMEOUT_MESSAGE,
	"deadline-exceeded": TIMEOUT_MESSAGE,
	"storage-failed": "This phone could not save it. Free up some storage and try again.",
	"permission-denied": "This account is not allowed to do that.",
	staffOnly: "Only staff can do that, and this account is no longer staff.",
	signedOut: "You have been signed out. Sign in and try again.",
	invalidInput: "Something you entered was not accepted. Check it and try again.",
};

/** Returns the user's words for a ServiceError. `messages` adds words by `reason` or `code`. */
export function describeError({ reason, code }, messages = {}) {
	const allMessages = { ...COMMON_MESSAGES, ...messages };
	return allMessages[reason] ?? allMessages[code] ?? "Something went wrong. Try again.";
}
