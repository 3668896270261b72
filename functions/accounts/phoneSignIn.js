import { PHONE_CODE_LIFETIME_MINUTES, SECOND_MS } from "@levee/domain";
import * as logger from "firebase-functions/logger";
import { parsePhoneNumberFromString } from "libphonenumber-js";
import { assertAccountActive, createRefusal } from "../callable.js";
import { ignoreUnknownUser } from "./authUsers.js";
import { CODE_LIFETIME_MS, createPhoneCodeStore, RESEND_DELAY_MS } from "./phoneCodes.js";

// +1 also covers Canada and the Caribbean.
function assertUsNumber(phone) {
	const number = parsePhoneNumberFromString(phone);
	if (number?.country !== "US" || !number.isValid()) {
		throw createRefusal("invalid-argument", "notUsNumber", "data.phone is not a US number");
	}
}

async function sendCode(smsGateway, phone, code) {
	const outcome = await smsGateway
		.sendText({
			to: phone,
			body: `${code} is your Levee code. It expires in ${PHONE_CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
			validitySeconds: CODE_LIFETIME_MS / SECOND_MS,
		})
		.catch((error) => {
			logger.error(`SMS gateway request failed: ${error.message}`);
			throw createRefusal("unavailable", "smsFailed", "SMS gateway request failed");
		});
	if (outcome === "undeliverable") {
		throw createRefusal("invalid-argument", "undeliverableNumber", "data.phone cannot receive SMS");
	}
}

/** Sends a code. It does not look the number up, so known and unknown numbers get one response. */
export async function requestPhoneCode(context, { phone }) {
	const smsGateway = context.getSmsGateway();
	if (!smsGateway) {
		throw createRefusal("failed-precondition", "smsUnavailable", "no SMS gateway is configured");
	}
	assertUsNumber(phone);
	await sendCode(smsGateway, phone, await createPhoneCodeStore(context).issueCode(phone));
	return { resendAfterMs: RESEND_DELAY_MS };
}

/**
 * Resolves to `{ customToken, phoneProof }`. `customToken` is null for a number that no account has
 * verified; no sign-in is created for it until redeemPhoneProof.
 */
export async function verifyPhoneCode(context, { phone, code }) {
	const { auth } = context;
	const phoneProof = await createPhoneCodeStore(context).exchangeCode(phone, code);
	const user = await ignoreUnknownUser(auth.getUserByPhoneNumber(phone));
	return { customToken: user && (await auth.createCustomToken(user.uid)), phoneProof };
}

async function createPhoneUser({ auth }, phone) {
	const user =
		(await ignoreUnknownUser(auth.getUserByPhoneNumber(phone))) ??
		(await auth.createUser({ phoneNumber: phone }));
	return { customToken: await auth.createCustomToken(user.uid) };
}

async function addPhoneToUser({ auth, db }, uid, phone) {
	if (!uid) throw createRefusal("unauthenticated", "signedOut", "request.auth is missing");
	const profile = (await db.doc(`users/${uid}`).get()).data();
	// An e-mail sign-up that was interrupted has no profile yet, and can still take the number.
	if (profile) assertAccountActive(profile, uid);

	const holder = await ignoreUnknownUser(auth.getUserByPhoneNumber(phone));
	if (holder && holder.uid !== uid) {
		const isUnfinishedSignUp = !holder.email && !(await db.doc(`users/${holder.uid}`).get()).exists;
		if (!isUnfinishedSignUp) {
			throw createRefusal("already-exists", "phoneInUse", "data.phone belongs to another account");
		}
		await auth.deleteUser(holder.uid);
	}
	await auth.updateUser(uid, { phoneNumber: phone });
	return { customToken: null };
}

/** Gives a proved number to a new sign-in or to the caller, `uid`, according to `purpose`. */
export async function redeemPhoneProof(context, uid, { phone, phoneProof, purpose }) {
	await createPhoneCodeStore(context).assertProof(phone, phoneProof);
	return purpose === "createAccount"
		? createPhoneUser(context, phone)
		: addPhoneToUser(context, uid, phone);
}
