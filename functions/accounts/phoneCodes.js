import {
	DAY_MS,
	HOUR_MS,
	MINUTE_MS,
	PHONE_CODE_LENGTH,
	PHONE_CODE_LIFETIME_MINUTES,
	SECOND_MS,
} from "@levee/domain";
import { Timestamp } from "firebase-admin/firestore";
import { createHmac, randomBytes, randomInt, timingSafeEqual } from "node:crypto";
import { createRefusal } from "../callable.js";
import { takeQuotaInTransaction } from "../rateLimit.js";

export const CODE_LIFETIME_MS = PHONE_CODE_LIFETIME_MINUTES * MINUTE_MS;
export const RESEND_DELAY_MS = 30 * SECOND_MS;
const PROOF_LIFETIME_MS = 30 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const MAX_HOURLY_SEND_COUNT = 5;
const DAILY_SEND_QUOTA = { key: "phoneCodes", limit: 1000, windowMs: DAY_MS };

function createSendRefusal(reason, retryAfterMs) {
	const message = `${reason}: retryAfterMs=${retryAfterMs}`;
	return createRefusal("resource-exhausted", reason, message, { retryAfterMs });
}

/** Throws when `sendTimes`, the number's sends in the last hour, allow no send at `nowMs`. */
function assertNumberQuota(sendTimes, nowMs) {
	if (sendTimes.length >= MAX_HOURLY_SEND_COUNT) {
		throw createSendRefusal("hourlySendLimit", sendTimes[0] + HOUR_MS - nowMs);
	}
	const resendAt = sendTimes.length > 0 ? sendTimes.at(-1) + RESEND_DELAY_MS : nowMs;
	if (nowMs < resendAt) throw createSendRefusal("resendTooSoon", resendAt - nowMs);
}

/** The `phoneCodes` collection: one document per number, which holds only keyed hashes. */
export function createPhoneCodeStore({ db, getNowMs, getPhoneCodeKey }) {
	function calculateHash(...parts) {
		return createHmac("sha256", getPhoneCodeKey()).update(parts.join(":")).digest("hex");
	}

	function isHashOf(hash, ...parts) {
		return timingSafeEqual(Buffer.from(hash), Buffer.from(calculateHash(...parts)));
	}

	const getCodeRef = (phone) => db.doc(`phoneCodes/${calculateHash(phone)}`);
	const isCurrent = (secret) => Boolean(secret) && getNowMs() < secret.validUntil;

	/** Takes the send quotas and resolves to a new code, which replaces the number's last one. */
	function issueCode(phone) {
		const nowMs = getNowMs();
		const codeRef = getCodeRef(phone);
		const code = String(randomInt(10 ** PHONE_CODE_LENGTH)).padStart(PHONE_CODE_LENGTH, "0");

		return db.runTransaction(async (transaction) => {
			const stored = await transaction.get(codeRef);
			const sendTimes = (stored.get("sendTimes") ?? []).filter((time) => nowMs - time < HOUR_MS);
			assertNumberQuota(sendTimes, nowMs);
			const quota = await takeQuotaInTransaction(db, transaction, { ...DAILY_SEND_QUOTA, nowMs });
			if (quota.grantedCount === 0)
				throw createSendRefusal("dailySendLimit", quota.resetsAt - nowMs);

			transaction.set(codeRef, {
				code: {
					hash: calculateHash(phone, code),
					validUntil: nowMs + CODE_LIFETIME_MS,
					attemptCount: 0,
				},
				// Anyone can request a code for a number, which must not cancel its owner's sign-up.
				proof: stored.get("proof") ?? null,
				sendTimes: [...sendTimes, nowMs],
				expiresAt: Timestamp.fromMillis(nowMs + HOUR_MS),
			});
			return code;
		});
	}

	/** Counts one attempt. A correct `code` is used up, and resolves to a proof of the number. */
	async function exchangeCode(phone, code) {
		const codeRef = getCodeRef(phone);
		const phoneProof = randomBytes(32).toString("base64url");

		// The refusal is returned, because throwing in the transaction would undo the counted attempt.
		const refusalReason = await db.runTransaction(async (transaction) => {
			const stored = (await transaction.get(codeRef)).get("code");
			if (!isCurrent(stored)) return "codeExpired";
			if (stored.attemptCount >= MAX_ATTEMPT_COUNT) return "attemptLimit";
			if (!isHashOf(stored.hash, phone, code)) {
				transaction.update(codeRef, { "code.attemptCount": stored.attemptCount + 1 });
				return "wrongCode";
			}
			const hash = calculateHash(phone, phoneProof);
			const proof = { hash, validUntil: getNowMs() + PROOF_LIFETIME_MS };
			transaction.update(codeRef, { code: null, proof });
			return null;
		});
		if (refusalReason) {
			throw createRefusal("permission-denied", refusalReason, `data.code: ${refusalReason}`);
		}
		return phoneProof;
	}

	async function assertProof(phone, phoneProof) {
		const proof = (await getCodeRef(phone).get()).get("proof");
		if (!isCurrent(proof) || !isHashOf(proof.hash, phone, phoneProof)) {
			const message = "data.phoneProof is unknown or expired";
			throw createRefusal("permission-denied", "proofExpired", message);
		}
	}

	const deleteCode = (phone) => getCodeRef(phone).delete();

	return { issueCode, exchangeCode, assertProof, deleteCode };
}
