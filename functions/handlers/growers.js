import { createRefusal } from "../callable.js";

function getProfileRefs(db, growerIds) {
	return growerIds.map((growerId) => db.doc(`users/${growerId}`));
}

/** Resolves to the profile of each of `growerIds`. Refuses an id that is not an active grower. */
export async function readGrowerProfiles(db, transaction, growerIds) {
	if (growerIds.length === 0) return [];

	const snapshots = await transaction.getAll(...getProfileRefs(db, growerIds));
	return snapshots.map((snapshot) => {
		const profile = snapshot.data();
		if (profile?.role !== "grower" || profile.deletionStartedAt !== null) {
			throw createRefusal("not-found", "unknownGrower", `users/${snapshot.id} is not a grower`);
		}
		return profile;
	});
}

// A profile is editable, so only an address or number in Firebase Authentication counts as verified.
function buildContact(id, profile, authUser) {
	return {
		id,
		name: profile.name,
		businessName: profile.businessName,
		email: authUser?.email ?? profile.email ?? null,
		isEmailVerified: Boolean(authUser?.email && authUser.emailVerified),
		phone: authUser?.phoneNumber ?? profile.phone,
		isPhoneVerified: Boolean(authUser?.phoneNumber),
	};
}

/** Resolves to the contact details of those of `growerIds` that have a profile. */
export async function readGrowerContacts(db, auth, growerIds) {
	const [snapshots, { users }] = await Promise.all([
		db.getAll(...getProfileRefs(db, growerIds)),
		auth.getUsers(growerIds.map((uid) => ({ uid }))),
	]);
	const authUsers = new Map(users.map((user) => [user.uid, user]));
	return snapshots
		.filter((snapshot) => snapshot.exists)
		.map((snapshot) => buildContact(snapshot.id, snapshot.data(), authUsers.get(snapshot.id)));
}
