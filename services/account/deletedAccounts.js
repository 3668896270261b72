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
 */
export async function eraseDeletedAccounts({ callFunction, storage }) {
	const storedUids = await findStoredUids(storage);
	for (let index = 0; index < storedUids.length; index += MAX_CHECKED_ACCOUNT_COUNT) {
		const uids = storedUids.slice(index, index + MAX_CHECKED_ACCOUNT_COUNT);
		const { deletedUids } = await callFunction("findDeletedAccounts", { uids });
		await Promise.all(deletedUids.map((uid) => createAccountStorage(storage, uid).erase()));
	}
}
