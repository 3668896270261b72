import {
	contactDetailsSchema,
	idSchema,
	MAX_CHECKED_ACCOUNT_COUNT,
	phoneCodeSchema,
	phoneNumberSchema,
	phoneProofSchema,
} from "@levee/domain";
import * as v from "valibot";
import { deleteAccount, findDeletedAccounts } from "../accounts/deletion.js";
import { redeemPhoneProof, requestPhoneCode, verifyPhoneCode } from "../accounts/phoneSignIn.js";
import { completeSignUp, syncProfileEmail } from "../accounts/profiles.js";
import { defineCallable } from "../callable.js";

const DELETION_TIMEOUT_SECONDS = 540;

const uidListSchema = v.object({
	uids: v.pipe(v.array(idSchema), v.nonEmpty(), v.maxLength(MAX_CHECKED_ACCOUNT_COUNT)),
});

export function createAccountFunctions(context) {
	const { db, sourceOptions } = context;
	const phoneSettings = { db, access: "public", options: sourceOptions };
	const deletionOptions = { ...sourceOptions, timeoutSeconds: DELETION_TIMEOUT_SECONDS };

	return {
		completeSignUp: defineCallable(
			{ db, access: "signedIn", schema: contactDetailsSchema },
			({ uid, input }) => completeSignUp(context, uid, input),
		),
		syncProfileEmail: defineCallable({ db, access: "account" }, ({ uid }) =>
			syncProfileEmail(context, uid),
		),
		requestPhoneCode: defineCallable({ ...phoneSettings, schema: phoneNumberSchema }, ({ input }) =>
			requestPhoneCode(context, input),
		),
		verifyPhoneCode: defineCallable({ ...phoneSettings, schema: phoneCodeSchema }, ({ input }) =>
			verifyPhoneCode(context, input),
		),
		redeemPhoneProof: defineCallable(
			{ ...phoneSettings, schema: phoneProofSchema },
			({ uid, input }) => redeemPhoneProof(context, uid, input),
		),
		// "signedIn", because a retry comes from an account that is no longer active.
		deleteAccount: defineCallable({ db, access: "signedIn", options: deletionOptions }, ({ uid }) =>
			deleteAccount(context, uid),
		),
		// "public", because the phone of a deleted account has lost its sign-in.
		findDeletedAccounts: defineCallable(
			{ db, access: "public", schema: uidListSchema },
			({ input }) => findDeletedAccounts(context, input.uids),
		),
	};
}
