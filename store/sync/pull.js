import { SECOND_MS } from "@levee/domain";
import { COLLECTIONS } from "../records/collections";
import { addServerCopy } from "../records/entries";
import { pullFailed, pullSucceeded } from "../records/recordsSlice";
import {
	changeEntries,
	loadCollection,
	readCheckpoint,
	writeCheckpoint,
} from "../records/recordStorage";
import { measureServerClock } from "./serverClock";
import { selectIsOnline } from "./syncSlice";

const PAGE_SIZE = 250;

// Firestore assigns `syncedAt` before a write commits, so a write can become visible after one with
// a later timestamp. The stored cursor stays this far behind the start of the pull.
const COMMIT_DELAY_LIMIT_MS = 10 * SECOND_MS;

function createTimeCursor(instantMs) {
	return { seconds: Math.floor(instantMs / SECOND_MS), nanoseconds: 0, id: null };
}

/** Resolves to the cursor of a first pull: the start of the retained history, or null for all. */
async function findFirstCursor(dispatch, retentionMs, phoneNowMs) {
	if (!retentionMs) return null;
	const clock = await dispatch(measureServerClock()).catch(() => null);
	return createTimeCursor((clock?.serverTime ?? phoneNowMs) - retentionMs);
}

/** Resolves to a cursor before which every write had committed at `startedAt`, or to null. */
async function findCommittedCursor(dispatch, startedAt) {
	try {
		const { skewMs } = await dispatch(measureServerClock());
		return createTimeCursor(startedAt + skewMs - COMMIT_DELAY_LIMIT_MS);
	} catch {
		// The records are still valid. The stored cursor does not advance, so they are pulled again.
		return null;
	}
}

function storePulledRecords(collectionName, records) {
	return changeEntries(collectionName, (entries) =>
		records.map((record) => [record.id, addServerCopy(entries[record.id], record)]),
	);
}

function pullPages(collectionName) {
	return async (dispatch, getState, { accountStorage, database, getNowMs, uid }) => {
		const { ownerKey, retentionMs } = COLLECTIONS[collectionName];
		const filters = ownerKey ? [[ownerKey, "==", uid]] : [];
		const checkpoint = await readCheckpoint(accountStorage, collectionName);
		const startedAt = getNowMs();
		let cursor = checkpoint.cursor ?? (await findFirstCursor(dispatch, retentionMs, startedAt));
		let storedCursor = checkpoint.cursor;
		let committedCursor;
		let isLastPage = false;

		while (!isLastPage) {
			const page = await database.getChangedRecords({
				collectionName,
				filters,
				cursor,
				pageSize: PAGE_SIZE,
			});
			await dispatch(storePulledRecords(collectionName, page.records));
			cursor = page.lastCursor;
			isLastPage = page.records.length < PAGE_SIZE;
			if (isLastPage) dispatch(pullSucceeded({ collectionName }));

			if (cursor) committedCursor ??= await findCommittedCursor(dispatch, startedAt);
			if (cursor && committedCursor) {
				storedCursor = cursor.seconds < committedCursor.seconds ? cursor : committedCursor;
			}
			const hasPulled = isLastPage || checkpoint.hasPulled;
			await writeCheckpoint(accountStorage, collectionName, { cursor: storedCursor, hasPulled });
		}
	};
}

/**
 * Downloads the records that changed since the last pull. Resolves to whether it finished; a
 * failure is recorded in the store and leaves the stored copy in place.
 */
export function pullCollection(collectionName) {
	return (dispatch, getState, { tasks }) =>
		tasks.runCoalesced(`pull/${collectionName}`, async () => {
			try {
				await dispatch(loadCollection(collectionName));
				if (!selectIsOnline(getState()) || tasks.isStopped()) return false;
				await dispatch(pullPages(collectionName));
				return true;
			} catch (error) {
				dispatch(pullFailed({ collectionName, errorCode: error.code ?? "unknown" }));
				return false;
			}
		});
}

export function pullCollections(collectionNames) {
	return async (dispatch) => {
		const results = await Promise.all(
			collectionNames.map((name) => dispatch(pullCollection(name))),
		);
		return results.every(Boolean);
	};
}
