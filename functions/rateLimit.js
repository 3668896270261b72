import { Timestamp } from "firebase-admin/firestore";

/**
 * Takes up to `count` units from the quota `rateLimits/{key}`, which allows `limit` units in each
 * window of `windowMs`. A window starts at its first use. Account deletion finds the quota of an
 * account by `ownerId`.
 *
 * Resolves to `{ grantedCount, resetsAt }`. It writes, so it follows every read of `transaction`.
 */
export async function takeQuotaInTransaction(
	db,
	transaction,
	{ key, limit, windowMs, nowMs, count = 1, ownerId = null },
) {
	const reference = db.doc(`rateLimits/${key}`);
	const stored = (await transaction.get(reference)).data();
	// TTL deletion can take a day, so an expired document may still exist.
	const isWindowOpen = Boolean(stored) && nowMs < stored.expiresAt.toMillis();
	const usedCount = isWindowOpen ? stored.usedCount : 0;
	const resetsAt = isWindowOpen ? stored.expiresAt.toMillis() : nowMs + windowMs;
	const grantedCount = Math.max(0, Math.min(count, limit - usedCount));

	if (grantedCount > 0) {
		transaction.set(reference, {
			ownerId,
			usedCount: usedCount + grantedCount,
			expiresAt: Timestamp.fromMillis(resetsAt),
		});
	}
	return { grantedCount, resetsAt };
}

/** Takes the units in their own transaction, so a later failure of the caller does not return them. */
export function takeQuota(db, quota) {
	return db.runTransaction((transaction) => takeQuotaInTransaction(db, transaction, quota));
}
