import { createGrowerSearchTerms } from "@levee/domain";
import { FieldValue } from "firebase-admin/firestore";
import { assertAccountActive, createRefusal } from "../callable.js";
import { ignoreUnknownUser } from "./authUsers.js";

const NEW_PROFILE_DEFAULTS = {
	role: "grower",
	units: "imperial",
	notificationSettings: { rebateDeadlines: true, invoicesDue: true },
	deletionStartedAt: null,
};

/** Creates the caller's profile unless it exists, and sets the role claim from the profile. */
export async function completeSignUp({ auth, db, getNowMs }, uid, contactDetails) {
	const profileRef = db.doc(`users/${uid}`);
	const role = await db.runTransaction(async (transaction) => {
		const stored = (await transaction.get(profileRef)).data();
		// Read second: deleteAccount marks the user before it removes the profile, so one of them shows.
		const user = await ignoreUnknownUser(auth.getUser(uid));
		if (!user || user.customClaims?.isDeleted || stored?.deletionStartedAt) {
			throw createRefusal("permission-denied", "accountDeleted", `account ${uid} is deleted`);
		}
		if (stored) return stored.role;

		const details = { ...contactDetails, email: user.email ?? null };
		transaction.create(profileRef, {
			...NEW_PROFILE_DEFAULTS,
			...details,
			searchTerms: createGrowerSearchTerms(details),
			createdAt: getNowMs(),
			syncedAt: FieldValue.serverTimestamp(),
		});
		return NEW_PROFILE_DEFAULTS.role;
	});
	await auth.setCustomUserClaims(uid, { role });
	return { role };
}

/** Copies the e-mail address of the caller's sign-in to the profile. */
export async function syncProfileEmail({ auth, db }, uid) {
	const profileRef = db.doc(`users/${uid}`);
	const email = (await auth.getUser(uid)).email ?? null;
	await db.runTransaction(async (transaction) => {
		const profile = (await transaction.get(profileRef)).data();
		assertAccountActive(profile, uid);
		transaction.update(profileRef, {
			email,
			searchTerms: createGrowerSearchTerms({ ...profile, email }),
			syncedAt: FieldValue.serverTimestamp(),
		});
	});
	return { email };
}
