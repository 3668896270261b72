import { createSlice } from "@reduxjs/toolkit";
import { COLLECTION_NAMES } from "./collections";

const initialCollection = {
	entries: {},
	// Whether the stored copy has been read.
	isLoaded: false,
	// Whether a pull has ever finished, so that no records means an empty collection.
	hasPulled: false,
	pullErrorCode: null,
};

export const recordsSlice = createSlice({
	name: "records",
	initialState: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, initialCollection])),
	reducers: {
		collectionLoaded(state, { payload: { collectionName, entries, hasPulled } }) {
			Object.assign(state[collectionName], { entries, hasPulled, isLoaded: true });
		},
		entriesChanged(state, { payload: { collectionName, changes } }) {
			const { entries } = state[collectionName];
			for (const [id, entry] of changes) {
				if (entry) entries[id] = entry;
				else delete entries[id];
			}
		},
		pullSucceeded(state, { payload: { collectionName } }) {
			Object.assign(state[collectionName], { hasPulled: true, pullErrorCode: null });
		},
		pullFailed(state, { payload: { collectionName, errorCode } }) {
			state[collectionName].pullErrorCode = errorCode;
		},
	},
});

export const { collectionLoaded, entriesChanged, pullSucceeded, pullFailed } = recordsSlice.actions;
