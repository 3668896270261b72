import { parsePhoneInput } from "@levee/domain";
import { FieldValue } from "firebase-admin/firestore";

const ROLES = ["staff", "grower"];

function lookUpUser(auth, identifier) {
	if (identifier.includes("@")) return auth.getUserByEmail(identifier.trim().toLowerCase());
	// Authentication holds only verified numbers, so a number typed into a profile matches nothing.
	const phone = parsePhoneInput(identifier);
	if (phone) return auth.getUserByPhoneNumber(phone);
	throw new Error(
		`identifier must be an e-mail address or a US phone number, received "${identifier}"`,
	);
}

async function findUser(auth, identifier) {
	try {
		return await lookUpUser(auth, identifier);
	} catch (error) {
		if (error.code !== "auth/user-not-found") throw error;
		throw new Error(`no account signs in with identifier "${identifier}"`, { cause: error });
	}
}

/**
 * Sets the `role` claim and `users/{uid}.role` of the account that signs in with `identifier`, an
 * e-mail address or a verified phone number. Resolves to `{ uid, name, previousRole }`.
 */
export async function setAccountRole({ auth, db }, identifier, role) {
	if (!ROLES.includes(role)) {
		throw new Error(`role must be ${ROLES.join(" or ")}, received "${role}"`);
	}
	const { uid, emailVerified, customClaims } = await findUser(auth, identifier);
	// Anyone can sign up under someone else's address.
	if (role === "staff" && identifier.includes("@") && !emailVerified) {
		throw new Error(`role "staff" requires a verified address, and "${identifier}" is unverified`);
	}
	const reference = db.doc(`users/${uid}`);
	const profile = (await reference.get()).data();
	if (!profile || profile.deletionStartedAt !== null) {
		throw new Error(`users/${uid} is missing or being deleted, so its role cannot be set`);
	}

	// Staff access needs both to agree. The profile goes first because it makes a demotion immediate.
	await reference.update({ role, syncedAt: FieldValue.serverTimestamp() });
	await auth.setCustomUserClaims(uid, { ...customClaims, role });
	return { uid, name: profile.name, previousRole: profile.role };
}
