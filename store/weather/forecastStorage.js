import { selectActiveFields } from "../farms/farmSelectors";
import { selectRecord } from "../records/recordsSelectors";
import {
	isLocationOfField,
	selectForecast,
	selectIsEntryLoaded,
	unpackEntry,
} from "./weatherSelectors";
import { entriesDiscarded, entryLoaded, resultsReceived } from "./weatherSlice";

const FORECAST_GROUP = "forecasts";

// A forecast can be downloaded again, so no thunk here rejects when storage fails.
const ignoreStorageError = () => null;

/** Reads the stored forecast of one field into the store, once. */
export function loadForecast(fieldId) {
	return async (dispatch, getState, { accountStorage }) => {
		if (selectIsEntryLoaded(getState(), fieldId)) return;
		const entry = await accountStorage.readValue(FORECAST_GROUP, fieldId).catch(ignoreStorageError);
		dispatch(entryLoaded({ fieldId, entry: unpackEntry(entry) ? entry : null }));
	};
}

/** Returns whether a server result is for other coordinates than the phone has for its field. */
export function isForOtherLocation(state, { fieldId, location }) {
	const field = selectRecord(state, "fields", fieldId);
	return !field || (location !== null && !isLocationOfField(location, field));
}

/** Returns the results to keep in place of `result`: itself, a failure, or none. */
function checkLocation(state, result) {
	if (!isForOtherLocation(state, result)) return [result];
	const { fieldId } = result;
	// A response from before a move can arrive after the forecast for the new location.
	if (selectForecast(state, selectRecord(state, "fields", fieldId))) return [];
	return [{ fieldId, failureReason: "locationMismatch" }];
}

/** Keeps each `{ fieldId, location, fetchedAt, packedForecast, failureReason }` from the server. */
export function storeResults(serverResults) {
	return async (dispatch, getState, { accountStorage, getNowMs }) => {
		const results = serverResults.flatMap((result) => checkLocation(getState(), result));
		dispatch(resultsReceived({ results, receivedAt: getNowMs() }));

		const { entries } = getState().weather;
		const pairs = results
			.filter((result) => result.packedForecast)
			.map(({ fieldId }) => [fieldId, entries[fieldId]]);
		await accountStorage.writeValues(FORECAST_GROUP, pairs).catch(ignoreStorageError);
	};
}

/** Removes the forecasts of fields that were moved, archived or deleted. */
export function discardObsoleteForecasts() {
	return async (dispatch, getState, { accountStorage }) => {
		const fieldsById = new Map(selectActiveFields(getState()).map((field) => [field.id, field]));
		const fieldIds = Object.entries(getState().weather.entryIndex)
			.filter(([fieldId, { location }]) => {
				const field = fieldsById.get(fieldId);
				return !field || !isLocationOfField(location, field);
			})
			.map(([fieldId]) => fieldId);
		if (fieldIds.length === 0) return;

		dispatch(entriesDiscarded(fieldIds));
		await accountStorage.removeValues(FORECAST_GROUP, fieldIds).catch(ignoreStorageError);
	};
}
