import { STORAGE_KEY_PREFIX } from "../storage/accountStorage";

// Firebase queues a sign-out behind its restore of the stored sign-in, which can take a minute on a
// weak signal. This key lets the next launch finish a sign-out that was still queued.
const SIGN_OUT_PENDING_KEY = `${STORAGE_KEY_PREFIX}/isSignOutPending`;

export async function isSignOutPending({ storage }) {
	return (await storage.getItem(SIGN_OUT_PENDING_KEY)) !== null;
}

/** Never rejects, because a full disk must not prevent a sign-out. */
export function markSignOutPending({ storage }) {
	return storage.setItem(SIGN_OUT_PENDING_KEY, "true").catch(() => {});
}

export async function finishSignOut({ auth, storage }) {
	await auth.signOut();
	// If the key stays, the next launch only repeats the sign-out.
	await storage.removeItem(SIGN_OUT_PENDING_KEY).catch(() => {});
}
