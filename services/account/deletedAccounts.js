import { MAX_CHECKED_ACCOUNT_COUNT } from "@levee/domain";
import { createAccountStorage, STORAGE_KEY_PREFIX } from "../storage/accountStorage";

const ACCOUNT_KEY_PATTERN = new RegExp(`^${STORAGE_KEY_PREFIX}/([^/]+)/`);

async function findStoredUids(storage) {
	const keys = await storage.getAllKeys();
	return [...new Set(keys.flatMap((key) => key.match(ACCOUNT_KEY_PATTERN)?.[1] ?? []))];
}

/**
 * Erases this phone's copy of each account that was deleted elsewhere. Firebase ends a deleted
 * sign-in and an expired one with the same error, so only the server can tell them apart.
 *
 * The account of `getOpenUid()` is skipped: it follows its own profile, and has none during a sign-up.
 */
export async function eraseDeletedAccounts({ callFunction, storage }, getOpenUid) {
	const isClosed = (uid) => uid !== getOpenUid();
	const closedUids = (await findStoredUids(storage)).filter(isClosed);
	for (let index = 0; index < closedUids.length; index += MAX_CHECKED_ACCOUNT_COUNT) {
		const uids = closedUids.slice(index, index + MAX_CHECKED_ACCOUNT_COUNT);
		const { deletedUids } = await callFunction("findDeletedAccounts", { uids });
		// An account may have opened during the request.
		await Promise.all(
			deletedUids.filter(isClosed).map((uid) => createAccountStorage(storage, uid).erase()),
		);
	}
}
