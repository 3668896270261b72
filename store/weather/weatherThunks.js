import { FORECAST_REUSE_MS, HOUR_MS, isSameWeatherPoint, roundToWeatherCell } from "@levee/domain";
import { selectActiveFields } from "../farms/farmSelectors";
import { selectRecord } from "../records/recordsSelectors";
import { pushEdits } from "../sync/push";
import { selectIsOnline } from "../sync/syncSlice";
import { discardObsoleteForecasts, loadForecast } from "./forecastStorage";
import { requestBatch, requestFieldForecast, splitIntoBatches } from "./weatherRequests";
import {
	findIndexRecord,
	hasLocation,
	selectClockSkewMs,
	selectForecast,
	selectForecastError,
	selectSelectedField,
} from "./weatherSelectors";
import {
	refreshAllEnded,
	refreshAllStarted,
	requestEnded,
	requestFailed,
	requestStarted,
} from "./weatherSlice";

const REFRESH_ALL_INTERVAL_MS = HOUR_MS;

function serializeError({ code = "unknown", reason = null }) {
	return { code, reason };
}

// The absolute value covers a phone clock that was set back.
function isWithinDuration(durationMs, instantMs, nowMs) {
	return Math.abs(nowMs - instantMs) < durationMs;
}

/** The server reads a field's coordinates from its own copy, so a pending field goes first. */
function pushPendingFields(fields) {
	return async (dispatch) => {
		if (fields.some((field) => field.syncStatus === "pending")) await dispatch(pushEdits());
	};
}

/** Reads the one forecast that the first screen shows. The others load when they are shown. */
export function loadSelectedForecast() {
	return async (dispatch, getState) => {
		const field = selectSelectedField(getState());
		if (field) await dispatch(loadForecast(field.id));
	};
}

function requestForecastIfDue(field, { isForced, shouldPrompt }) {
	return async (dispatch, getState, { getNowMs, location }) => {
		const position = hasLocation(field)
			? null
			: roundToWeatherCell(await location.getPosition({ shouldPrompt }));

		const forecast = selectForecast(getState(), field);
		const nowMs = getNowMs() + selectClockSkewMs(getState());
		const isReusable =
			forecast &&
			!selectForecastError(getState(), field.id) &&
			isSameWeatherPoint(forecast.location, position ?? field) &&
			isWithinDuration(FORECAST_REUSE_MS, forecast.fetchedAt, nowMs);
		if (isReusable && !isForced) return;

		await dispatch(pushPendingFields([field]));
		await dispatch(requestFieldForecast(field.id, { position, isForced }));
	};
}

/**
 * Loads one field's stored forecast, and requests a new one when that is due or `isForced`. Only
 * with `shouldPrompt` can a field without a location ask for the location permission. It never
 * rejects: a failure is recorded in the store.
 */
export function refreshForecast(fieldId, { isForced = false, shouldPrompt = false } = {}) {
	return async (dispatch, getState, { tasks }) => {
		await dispatch(loadForecast(fieldId));
		const field = selectRecord(getState(), "fields", fieldId);
		if (!field || !selectIsOnline(getState()) || tasks.isStopped()) return;

		const requestKey = `forecast/${fieldId}/${field.lat},${field.lon}`;
		const isPending = getState().weather.pendingKeys[fieldId] === requestKey;
		// An empty task ends when the request in flight does.
		if (isPending && !isForced) return tasks.runExclusive(requestKey, () => {});

		dispatch(requestStarted({ fieldId, requestKey }));
		try {
			await tasks.runExclusive(requestKey, () =>
				dispatch(requestForecastIfDue(field, { isForced, shouldPrompt })),
			);
		} catch (error) {
			dispatch(requestFailed({ fieldId, error: serializeError(error) }));
		}
		dispatch(requestEnded({ fieldId, requestKey }));
	};
}

function findDueFields(state, { isForced, nowMs }) {
	const isDue = (field) => {
		const refreshedAt = findIndexRecord(state.weather.entryIndex, field)?.refreshedAt;
		return !refreshedAt || !isWithinDuration(REFRESH_ALL_INTERVAL_MS, refreshedAt, nowMs);
	};
	return selectActiveFields(state).filter(
		(field) => hasLocation(field) && (isForced || isDue(field)),
	);
}

function requestDueForecasts(dueFields, isForced) {
	return async (dispatch, getState, { tasks }) => {
		const selectedField = selectSelectedField(getState());
		const otherFields = dueFields.filter((field) => field !== selectedField);
		if (otherFields.length < dueFields.length) {
			await dispatch(refreshForecast(selectedField.id, { isForced }));
		}
		await dispatch(pushPendingFields(otherFields));
		for (const fieldIds of splitIntoBatches(otherFields)) {
			if (!selectIsOnline(getState()) || tasks.isStopped()) return;
			await dispatch(requestBatch(fieldIds, isForced));
		}
	};
}

/**
 * Refreshes each active field that has a location, the selected one first, and each at most hourly
 * unless `isForced` or its refresh failed. It never rejects: a failure is recorded in the store.
 */
export function refreshAllForecasts({ isForced = false } = {}) {
	return (dispatch, getState, { getNowMs, tasks }) =>
		tasks.runCoalesced(`forecasts/isForced=${isForced}`, async () => {
			await dispatch(discardObsoleteForecasts());
			const dueFields = findDueFields(getState(), { isForced, nowMs: getNowMs() });
			if (dueFields.length === 0 || !selectIsOnline(getState())) return;

			dispatch(refreshAllStarted());
			try {
				await dispatch(requestDueForecasts(dueFields, isForced));
				dispatch(refreshAllEnded(null));
			} catch (error) {
				dispatch(refreshAllEnded(serializeError(error)));
			}
		});
}

/** Pull-to-refresh for the selected field. It never rejects and never prompts. */
export function refreshSelectedForecast() {
	return async (dispatch, getState) => {
		const field = selectSelectedField(getState());
		if (field) await dispatch(refreshForecast(field.id, { isForced: true }));
	};
}
