import { pushEdits } from "../sync/push";
import { addEdit, removeEdit, setEditRejected } from "./entries";
import { changeEntries } from "./recordStorage";

// A save is later than a deletion that arrived while its form was open, so it restores the record.
function mergeRecord(entry, changes, ownerId) {
	const current = entry?.edit?.record ?? entry?.server;
	const { syncStatus, syncedAt, updatedAt, ...record } = { ...current, ...changes };
	return { ...record, ownerId, deletedAt: changes.deletedAt ?? null };
}

/**
 * Saves edits to records of an editable collection. Each item of `changeList` has an `id` and the
 * keys to change: all of them for a new record. Resolves once the edits are in storage, rejects if
 * that write fails, and pushes in the background.
 */
export function saveRecords(collectionName, changeList) {
	return async (dispatch, getState, { uid, getNowMs }) => {
		const times = { editedAt: getNowMs(), lastServerTime: getState().sync.lastServerTime };
		await dispatch(
			changeEntries(collectionName, (entries) =>
				changeList.map((changes) => {
					const entry = entries[changes.id];
					return [changes.id, addEdit(entry, mergeRecord(entry, changes, uid), times)];
				}),
			),
		);
		dispatch(pushEdits());
	};
}

/** Replaces records with tombstones, so that other phones learn of the deletion. */
export function deleteRecords(collectionName, ids) {
	return (dispatch, getState, { getNowMs }) =>
		dispatch(
			saveRecords(
				collectionName,
				ids.map((id) => ({ id, deletedAt: getNowMs() })),
			),
		);
}

/** Does nothing when the edit has been retried, replaced or discarded since it was shown. */
function changeRejectedEntry(collectionName, id, change) {
	return changeEntries(collectionName, (entries) =>
		entries[id]?.edit?.isRejected ? [[id, change(entries[id])]] : [],
	);
}

export function retryRejectedEdit(collectionName, id) {
	return async (dispatch) => {
		await dispatch(
			changeRejectedEntry(collectionName, id, (entry) => setEditRejected(entry, false)),
		);
		await dispatch(pushEdits());
	};
}

/** Goes back to the server's copy, or removes a record that the server never had. */
export function discardEdit(collectionName, id) {
	return changeRejectedEntry(collectionName, id, removeEdit);
}
