import * as v from "valibot";
import { COLLECTIONS } from "./collections";
import { isValidEntry } from "./entries";
import { selectEntries } from "./recordsSelectors";
import { collectionLoaded, entriesChanged } from "./recordsSlice";

const CHECKPOINT_GROUP = "checkpoints";

const cursorSchema = v.object({
	seconds: v.number(),
	nanoseconds: v.number(),
	id: v.nullable(v.string()),
});

// A missing or corrupt checkpoint starts the pull over.
const checkpointSchema = v.fallback(
	v.object({ cursor: v.nullable(cursorSchema), hasPulled: v.boolean() }),
	{ cursor: null, hasPulled: false },
);

/** Resolves to `{ cursor, hasPulled }`: how far the collection has been pulled. */
export async function readCheckpoint(accountStorage, collectionName) {
	return v.parse(
		checkpointSchema,
		await accountStorage.readValue(CHECKPOINT_GROUP, collectionName),
	);
}

export function writeCheckpoint(accountStorage, collectionName, checkpoint) {
	return accountStorage.writeValues(CHECKPOINT_GROUP, [[collectionName, checkpoint]]);
}

function findExpiredIds(pairs, retentionMs = Infinity) {
	const getSyncedAt = ([, entry]) => entry.server?.syncedAt ?? 0;
	const newestSyncedAt = pairs.reduce((newest, pair) => Math.max(newest, getSyncedAt(pair)), 0);
	return pairs.filter((pair) => newestSyncedAt - getSyncedAt(pair) > retentionMs).map(([id]) => id);
}

async function readCollection(accountStorage, collectionName) {
	const [pairs, checkpoint] = await Promise.all([
		accountStorage.readGroup(collectionName),
		readCheckpoint(accountStorage, collectionName),
	]);
	const validPairs = pairs.filter(([id, entry]) => isValidEntry(entry, id));
	const corruptIds = pairs.filter(([id, entry]) => !isValidEntry(entry, id)).map(([id]) => id);
	const expiredIds = findExpiredIds(validPairs, COLLECTIONS[collectionName].retentionMs);
	const entries = Object.fromEntries(validPairs);
	for (const id of expiredIds) delete entries[id];

	try {
		// Without its checkpoint, the next pull downloads the corrupt records again.
		if (corruptIds.length > 0)
			await accountStorage.removeValues(CHECKPOINT_GROUP, [collectionName]);
		await accountStorage.removeValues(collectionName, [...corruptIds, ...expiredIds]);
	} catch {
		// The valid records must open even on a full disk. The next launch repeats the removal.
	}
	return { entries, hasPulled: corruptIds.length === 0 && checkpoint.hasPulled };
}

/** Reads the stored copy of a collection into the store, once. */
export function loadCollection(collectionName) {
	return (dispatch, getState, { accountStorage, tasks }) =>
		tasks.runExclusive(`entries/${collectionName}`, async () => {
			if (getState().records[collectionName].isLoaded) return;
			const stored = await readCollection(accountStorage, collectionName);
			dispatch(collectionLoaded({ collectionName, ...stored }));
		});
}

/**
 * The only way to change entries. `getChanges(entries)` returns `[id, entry]` pairs, with null to
 * remove one. The store changes only after storage has, and one change runs at a time.
 */
export function changeEntries(collectionName, getChanges) {
	return async (dispatch, getState, { accountStorage, tasks }) => {
		await dispatch(loadCollection(collectionName));
		await tasks.runExclusive(`entries/${collectionName}`, async () => {
			const entries = selectEntries(getState(), collectionName);
			const changes = getChanges(entries).filter(([id, entry]) => entry !== entries[id]);
			if (changes.length === 0) return;

			const removedIds = changes.filter(([, entry]) => !entry).map(([id]) => id);
			await accountStorage.writeValues(
				collectionName,
				changes.filter(([, entry]) => entry),
			);
			await accountStorage.removeValues(collectionName, removedIds);
			dispatch(entriesChanged({ collectionName, changes }));
		});
	};
}
