import { FieldValue } from "firebase-admin/firestore";
import { ignoreUnknownUser } from "./authUsers.js";
import { createPhoneCodeStore } from "./phoneCodes.js";

const DELETE_BATCH_SIZE = 500;

// The key that holds the uid, by collection. Invoices are the supplier's records, and stay.
const OWNER_KEYS = {
	farms: "ownerId",
	fields: "ownerId",
	drills: "ownerId",
	calibrationRuns: "ownerId",
	weatherCache: "ownerId",
	rateLimits: "ownerId",
	rebateClaims: "growerId",
	recommendations: "growerId",
};

/** Once this commits, the rules and the callables refuse every write of the account. */
function markDeletionStarted({ db, getNowMs }, profileRef) {
	return db.runTransaction(async (transaction) => {
		const profile = (await transaction.get(profileRef)).data();
		if (!profile || profile.deletionStartedAt !== null) return;
		transaction.update(profileRef, {
			deletionStartedAt: getNowMs(),
			syncedAt: FieldValue.serverTimestamp(),
		});
	});
}

async function deleteOwnedRecords(db, collectionName, uid) {
	const pageQuery = db
		.collection(collectionName)
		.where(OWNER_KEYS[collectionName], "==", uid)
		.select()
		.limit(DELETE_BATCH_SIZE);
	let page = await pageQuery.get();
	while (!page.empty) {
		const batch = db.batch();
		page.forEach((snapshot) => batch.delete(snapshot.ref));
		await batch.commit();
		page = await pageQuery.get();
	}
}

// Never pass the profile's number: anyone can type one there, and would so reset its send limits.
async function deletePhoneCode(context, verifiedPhone) {
	// Without a gateway there are no codes, and no key to find one by.
	if (!verifiedPhone || !context.getSmsGateway()) return;
	await createPhoneCodeStore(context).deleteCode(verifiedPhone);
}

/** Every step can be repeated, and the sign-in goes last, so the owner can retry after a failure. */
export async function deleteAccount(context, uid) {
	const { auth, db } = context;
	const profileRef = db.doc(`users/${uid}`);
	await markDeletionStarted(context, profileRef);
	await Promise.all(Object.keys(OWNER_KEYS).map((name) => deleteOwnedRecords(db, name, uid)));

	const user = await ignoreUnknownUser(auth.getUser(uid));
	await deletePhoneCode(context, user?.phoneNumber);
	// completeSignUp reads this claim, which stands in for `deletionStartedAt` once the profile is gone.
	await ignoreUnknownUser(auth.setCustomUserClaims(uid, { isDeleted: true }));
	await profileRef.delete();
	await ignoreUnknownUser(auth.deleteUser(uid));
	return {};
}

/** Resolves to `{ deletedUids }`: those of `uids` whose profile is gone or is being deleted. */
export async function findDeletedAccounts({ db }, uids) {
	const profiles = await db.getAll(...uids.map((uid) => db.doc(`users/${uid}`)));
	const deleted = profiles.filter((profile) => !profile.exists || profile.get("deletionStartedAt"));
	return { deletedUids: deleted.map((profile) => profile.id) };
}
