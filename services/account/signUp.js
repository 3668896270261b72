import { WRONG_CREDENTIAL_CODES } from "../firebase/authService";

/** Sends the verification link if one is due. It never rejects, since Profile can send it again. */
export async function offerEmailVerification({ auth }) {
	try {
		const { email, isEmailVerified } = await auth.getSignInDetails({ shouldRefresh: false });
		if (email && !isEmailVerified) await auth.sendVerificationLink();
	} catch {
		// The account works without a verified address.
	}
}

/** Creates the profile of the current sign-in. */
export async function createProfile(services, { name, businessName, phone }) {
	await services.callFunction("completeSignUp", { name, businessName, phone });
	await offerEmailVerification(services);
}

/** Resolves to the uid. A sign-in that an interrupted attempt already created is reused. */
async function createOrReuseEmailUser(auth, email, password) {
	try {
		return await auth.createEmailUser(email, password);
	} catch (creationError) {
		if (creationError.code !== "email-already-in-use") throw creationError;
		return auth.signInWithEmail(email, password).catch((signInError) => {
			throw WRONG_CREDENTIAL_CODES.includes(signInError.code) ? creationError : signInError;
		});
	}
}

/** Creates an account and resolves to its uid. It is safe to repeat after a failure. */
export async function signUpWithEmail(services, { email, password, ...contactDetails }) {
	const uid = await createOrReuseEmailUser(services.auth, email, password);
	await createProfile(services, contactDetails);
	return uid;
}

/** Creates an account for a proved number and resolves to its uid. It is safe to repeat. */
export async function signUpWithPhone(services, phoneProof, contactDetails) {
	const { customToken } = await services.callFunction("redeemPhoneProof", {
		phone: contactDetails.phone,
		phoneProof,
		purpose: "createAccount",
	});
	const uid = await services.auth.signInWithToken(customToken);
	await createProfile(services, contactDetails);
	return uid;
}

/** Signs in by e-mail, adds the proved number of `verification`, and resolves to the uid. */
export async function signInAndAddPhone(services, { email, password }, verification) {
	const uid = await services.auth.signInWithEmail(email, password);
	try {
		await addVerifiedPhone(services, verification);
	} catch (error) {
		// The screen reports a failure, so the next launch must not open the account.
		await services.auth.signOut();
		throw error;
	}
	return uid;
}

/** Lets a proved number sign in to the current account. */
export function addVerifiedPhone({ callFunction }, { phone, phoneProof }) {
	return callFunction("redeemPhoneProof", { phone, phoneProof, purpose: "addToAccount" });
}
