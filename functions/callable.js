import { HttpsError, onCall } from "firebase-functions/https";
import * as v from "valibot";

/**
 * Returns the error for a request that a rule refuses. `message` is for programmers; the app
 * chooses the user's words from `reason`.
 */
export function createRefusal(code, reason, message, details = {}) {
	return new HttpsError(code, message, { reason, ...details });
}

/** Throws unless `profile`, the data of `users/{uid}`, exists and its deletion has not started. */
export function assertAccountActive(profile, uid) {
	if (!profile || profile.deletionStartedAt !== null) {
		throw createRefusal(
			"permission-denied",
			"accountInactive",
			`users/${uid} is missing or being deleted`,
		);
	}
}

/** Returns the caller's profile, or null where `access` does not need one. */
async function authorizeCaller(db, caller, access) {
	if (access === "public") return null;
	if (!caller) throw createRefusal("unauthenticated", "signedOut", "request.auth is missing");
	if (access === "signedIn") return null;

	const profile = (await db.doc(`users/${caller.uid}`).get()).data();
	assertAccountActive(profile, caller.uid);
	// The claim outlives a demotion by up to an hour, so the profile must agree with it.
	const isStaff = caller.token.role === "staff" && profile.role === "staff";
	if (access !== "account" && !isStaff) {
		throw createRefusal(
			"permission-denied",
			"staffOnly",
			`users/${caller.uid} lacks the staff role`,
		);
	}
	return profile;
}

function parseInput(schema, data) {
	const result = v.safeParse(schema, data ?? {}, { abortEarly: true });
	if (result.success) return result.output;

	const path = v.getDotPath(result.issues[0]);
	throw createRefusal("invalid-argument", "invalidInput", `data.${path} is invalid`, { path });
}

/**
 * Defines a callable function with its authorization and input validation.
 *
 * `access` is "public" (anyone), "signedIn" (a token, perhaps no profile), "account" (an active
 * profile) or "staff". `handler` receives `{ input, uid, token, profile }`.
 */
export function defineCallable({ db, access, schema = v.object({}), options = {} }, handler) {
	return onCall(options, async ({ auth: caller, data }) => {
		const profile = await authorizeCaller(db, caller, access);
		const input = parseInput(schema, data);
		return handler({ input, uid: caller?.uid, token: caller?.token, profile });
	});
}
