import { ServiceError } from "../errors";

// docs/architecture.md describes the format. A change to it needs a new version and a migration.
export const STORAGE_KEY_PREFIX = "levee/v1";

function parseStoredValue(text) {
	try {
		return JSON.parse(text);
	} catch {
		return null;
	}
}

/**
 * One account's JSON values in `storage` (AsyncStorage), one key per value:
 * `levee/v1/{uid}/{group}/{id}`. A missing or unparsable value reads as null.
 */
export function createAccountStorage(storage, uid) {
	const accountPrefix = `${STORAGE_KEY_PREFIX}/${uid}/`;
	const getKey = (group, id) => `${accountPrefix}${group}/${id}`;
	let isClosed = false;

	async function findKeys(prefix) {
		return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
	}

	async function runWrite(write) {
		if (isClosed) throw new ServiceError("account-closed", `storage of uid=${uid} is closed`);
		try {
			await write();
		} catch (error) {
			throw new ServiceError("storage-failed", `storage write failed: ${error.message}`);
		}
	}

	return {
		async readValue(group, id) {
			return parseStoredValue(await storage.getItem(getKey(group, id)));
		},

		/** Resolves to `[id, value]` pairs. */
		async readGroup(group) {
			const groupPrefix = getKey(group, "");
			const keys = await findKeys(groupPrefix);
			const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
			return pairs.map(([key, text]) => [key.slice(groupPrefix.length), parseStoredValue(text)]);
		},

		/** Writes `[id, value]` pairs in one storage call. */
		async writeValues(group, pairs) {
			if (pairs.length === 0) return;
			const storedPairs = pairs.map(([id, value]) => [getKey(group, id), JSON.stringify(value)]);
			await runWrite(() => storage.multiSet(storedPairs));
		},

		async removeValues(group, ids) {
			if (ids.length === 0) return;
			await runWrite(() => storage.multiRemove(ids.map((id) => getKey(group, id))));
		},

		/** Refuses later writes, so that a late response stores nothing after sign-out. */
		close() {
			isClosed = true;
		},

		/** Closes the storage and removes every value of the account. */
		async erase() {
			isClosed = true;
			const keys = await findKeys(accountPrefix);
			if (keys.length > 0) await storage.multiRemove(keys);
		},
	};
}
