import { getWeatherCellKey, MINUTE_MS } from "@levee/domain";
import { pullCollection } from "../sync/pull";
import { isForOtherLocation, storeResults } from "./forecastStorage";
import { clockSkewMeasured } from "./weatherSlice";

// Half of the server's limit, so that a response of 250 kB at most can cross a weak signal in time.
const BATCH_FIELD_COUNT = 25;
const BATCH_TIMEOUT_MS = MINUTE_MS;

/**
 * Returns the smallest error of the phone's clock that explains `servedAt`. It is 0 when `servedAt`
 * is within the request, so a slow response does not make a forecast look newer.
 */
export function calculateClockSkewMs({ sentAt, servedAt, receivedAt }) {
	return servedAt - Math.min(Math.max(servedAt, sentAt), receivedAt);
}

function callWeatherFunction(functionName, input, options) {
	return async (dispatch, getState, { callFunction, getNowMs }) => {
		const sentAt = getNowMs();
		const { servedAt, ...result } = await callFunction(functionName, input, options);
		dispatch(clockSkewMeasured(calculateClockSkewMs({ sentAt, servedAt, receivedAt: getNowMs() })));
		return result;
	};
}

/** Requests and stores the forecast of one field. `position` is null when it has a location. */
export function requestFieldForecast(fieldId, { position, isForced }) {
	return async (dispatch, getState) => {
		const input = { fieldId, position, isForced, shouldPack: true };
		const result = await dispatch(callWeatherFunction("getFieldWeather", input));
		// Another phone may have moved the field.
		if (isForOtherLocation(getState(), result)) await dispatch(pullCollection("fields"));
		await dispatch(storeResults([result]));
	};
}

/** Keeps the fields of one cell together, since they share an upstream request only in one call. */
export function splitIntoBatches(fields) {
	const fieldIds = fields
		.map((field) => ({ id: field.id, cellKey: getWeatherCellKey(field) }))
		.sort((first, second) => first.cellKey.localeCompare(second.cellKey))
		.map(({ id }) => id);
	return Array.from({ length: Math.ceil(fieldIds.length / BATCH_FIELD_COUNT) }, (unused, index) =>
		fieldIds.slice(index * BATCH_FIELD_COUNT, (index + 1) * BATCH_FIELD_COUNT),
	);
}

/** Requests and stores the forecasts of one result of splitIntoBatches. */
export function requestBatch(fieldIds, isForced) {
	return async (dispatch) => {
		const options = { timeoutMs: BATCH_TIMEOUT_MS };
		const { results, packedForecasts } = await dispatch(
			callWeatherFunction("getWeatherForFields", { fieldIds, isForced }, options),
		);
		const fieldResults = results.map(({ forecastIndex, ...result }) => ({
			...result,
			packedForecast: packedForecasts[forecastIndex] ?? null,
		}));
		await dispatch(storeResults(fieldResults));
	};
}
