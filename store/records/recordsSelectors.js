import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { COLLECTION_NAMES, EDITABLE_COLLECTION_NAMES } from "./collections";

// Memoized per entry, so an unchanged record keeps its identity and its row does not render again.
const getVisibleRecord = weakMapMemoize(({ server, edit }) => {
	if (!edit) return server;
	return { ...edit.record, syncStatus: edit.isRejected ? "rejected" : "pending" };
});

export function selectEntries(state, collectionName) {
	return state.records[collectionName].entries;
}

const recordListSelectors = Object.fromEntries(
	COLLECTION_NAMES.map((collectionName) => [
		collectionName,
		createSelector([(state) => selectEntries(state, collectionName)], (entries) =>
			Object.values(entries)
				.map(getVisibleRecord)
				.filter((record) => !record.deletedAt),
		),
	]),
);

/**
 * Returns the records that are not deleted, in no set order. One with an unsent edit has a
 * `syncStatus` of "pending" or "rejected".
 */
export function selectRecords(state, collectionName) {
	return recordListSelectors[collectionName](state);
}

/** Returns null for an unknown or deleted record. */
export function selectRecord(state, collectionName, id) {
	const entry = selectEntries(state, collectionName)[id];
	const record = entry && getVisibleRecord(entry);
	return record && !record.deletedAt ? record : null;
}

/** Returns whether there is a copy to show: records, or a finished pull that found none. */
export function selectHasCopy(state, collectionName) {
	const { isLoaded, hasPulled } = state.records[collectionName];
	return isLoaded && (hasPulled || selectRecords(state, collectionName).length > 0);
}

/** Returns `{ collectionName, record }` for each edit that the server has not accepted. */
export const selectUnsentEdits = createSelector(
	EDITABLE_COLLECTION_NAMES.map((name) => (state) => selectEntries(state, name)),
	(...entryMaps) =>
		entryMaps.flatMap((entries, index) =>
			Object.values(entries)
				.filter((entry) => entry.edit)
				.map((entry) => ({
					collectionName: EDITABLE_COLLECTION_NAMES[index],
					record: getVisibleRecord(entry),
				})),
		),
);
