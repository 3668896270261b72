import { buildExtendedForecast } from "@levee/domain";
import * as logger from "firebase-functions/logger";
import pLimit from "p-limit";

// Open-Meteo runs two requests at a time for a key. Two more in its queue hide the round trip.
const MAX_CONCURRENT_REQUESTS = 4;

/** Rejects when `signal` aborts, even if `promise` never settles. */
function rejectOnAbort(promise, signal) {
	return new Promise((resolve, reject) => {
		const handleAbort = () => reject(signal.reason);
		signal.addEventListener("abort", handleAbort);
		promise.then(resolve, reject).finally(() => signal.removeEventListener("abort", handleAbort));
	});
}

async function fetchForecast(source, { lat, lon }, { nowMs, signal }) {
	if (signal.aborted) return null;
	try {
		const sourceForecast = await rejectOnAbort(source.forecast(lat, lon, { signal }), signal);
		return {
			fetchedAt: nowMs,
			attribution: source.attribution,
			...buildExtendedForecast(sourceForecast, nowMs),
		};
	} catch (error) {
		logger.warn(`WeatherSource.forecast failed: ${error.message}`);
		return null;
	}
}

/** Resolves to a forecast for each of `locations`, or null for one that failed or was aborted. */
export function fetchForecasts(source, locations, { nowMs, signal }) {
	return pLimit(MAX_CONCURRENT_REQUESTS).map(locations, (location) =>
		fetchForecast(source, location, { nowMs, signal }),
	);
}
