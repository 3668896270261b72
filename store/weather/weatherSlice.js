import { isSameWeatherPoint } from "@levee/domain";
import { createSlice } from "@reduxjs/toolkit";

// An entry is what the phone stores for one field: `{ location, fetchedAt, packedForecast }`.

function isOlderEntry(entry, current) {
	return (
		Boolean(current) &&
		isSameWeatherPoint(entry.location, current.location) &&
		entry.fetchedAt < current.fetchedAt
	);
}

export const weatherSlice = createSlice({
	name: "weather",
	initialState: {
		selectedFieldId: null,
		// The server's time minus the phone's, as of the latest response.
		clockSkewMs: 0,
		// `{ location, fetchedAt, refreshedAt }` of each stored entry by field id, so that finding the
		// fields that are due reads no forecast from storage. `refreshedAt` is by the phone's clock, and
		// is null when the server answered with its old copy.
		entryIndex: {},
		// By field id: an entry, null when storage has none, or undefined until storage is read.
		entries: {},
		// By field id: the `requestKey` of the request in flight.
		pendingKeys: {},
		// By field id: `{ code, reason }` of the latest request, when it failed.
		errors: {},
		// `{ code, reason }` of the latest refresh of all fields, when it failed.
		refreshAllError: null,
		isRefreshingAll: false,
	},
	reducers: {
		fieldSelected(state, { payload: fieldId }) {
			state.selectedFieldId = fieldId;
		},
		clockSkewMeasured(state, { payload: clockSkewMs }) {
			state.clockSkewMs = clockSkewMs;
		},
		entryLoaded(state, { payload: { fieldId, entry } }) {
			// A response can arrive while storage is being read.
			state.entries[fieldId] ??= entry;
			if (!state.entries[fieldId]) delete state.entryIndex[fieldId];
		},
		resultsReceived(state, { payload: { results, receivedAt } }) {
			for (const { fieldId, failureReason, ...entry } of results) {
				state.errors[fieldId] = failureReason ? { reason: failureReason } : null;
				if (!entry.packedForecast || isOlderEntry(entry, state.entries[fieldId])) continue;
				const { location, fetchedAt } = entry;
				const refreshedAt = failureReason ? null : receivedAt;
				state.entries[fieldId] = entry;
				state.entryIndex[fieldId] = { location, fetchedAt, refreshedAt };
			}
		},
		entriesDiscarded(state, { payload: fieldIds }) {
			for (const fieldId of fieldIds) {
				state.entries[fieldId] = null;
				delete state.entryIndex[fieldId];
			}
		},
		requestStarted(state, { payload: { fieldId, requestKey } }) {
			state.pendingKeys[fieldId] = requestKey;
		},
		requestFailed(state, { payload: { fieldId, error } }) {
			state.errors[fieldId] = error;
		},
		requestEnded(state, { payload: { fieldId, requestKey } }) {
			if (state.pendingKeys[fieldId] === requestKey) delete state.pendingKeys[fieldId];
		},
		refreshAllStarted(state) {
			state.isRefreshingAll = true;
		},
		refreshAllEnded(state, { payload: error }) {
			state.isRefreshingAll = false;
			state.refreshAllError = error;
		},
	},
});

export const {
	fieldSelected,
	clockSkewMeasured,
	entryLoaded,
	resultsReceived,
	entriesDiscarded,
	requestStarted,
	requestFailed,
	requestEnded,
	refreshAllStarted,
	refreshAllEnded,
} = weatherSlice.actions;

/** The keys that redux-persist stores. Entries have one storage key each. */
export const PERSISTED_WEATHER_KEYS = ["selectedFieldId", "clockSkewMs", "entryIndex"];
