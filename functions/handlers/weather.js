import { fieldWeatherRequestSchema, packJson, weatherForFieldsRequestSchema } from "@levee/domain";
import { createRefusal, defineCallable } from "../callable.js";
import { resolveForecasts } from "../weather/resolveForecasts.js";

const REFUSAL_CODES = {
	fieldNotFound: "not-found",
	noLocation: "failed-precondition",
	quotaExceeded: "resource-exhausted",
	sourceUnavailable: "unavailable",
};

/** Sends each distinct forecast once, packed, since neighboring fields share one. */
function packResults(results) {
	const packedForecasts = [];
	const packedResults = results.map(({ forecast, ...result }) => {
		if (!forecast) return { ...result, fetchedAt: null, forecastIndex: null };
		const { fetchedAt, ...content } = forecast;
		const packedForecast = packJson(content);
		if (!packedForecasts.includes(packedForecast)) packedForecasts.push(packedForecast);
		return { ...result, fetchedAt, forecastIndex: packedForecasts.indexOf(packedForecast) };
	});
	return { results: packedResults, packedForecasts };
}

export function createWeatherFunctions(context) {
	const settings = { db: context.db, access: "account", options: context.sourceOptions };

	const getFieldWeather = defineCallable(
		{ ...settings, schema: fieldWeatherRequestSchema },
		async ({ input: { fieldId, position, isForced, shouldPack }, uid }) => {
			const request = { uid, fieldIds: [fieldId], position, isForced };
			const [{ location, forecast, failureReason }] = await resolveForecasts(context, request);
			if (!forecast) {
				const message = `no forecast for fieldId=${fieldId}: ${failureReason}`;
				throw createRefusal(REFUSAL_CODES[failureReason], failureReason, message);
			}
			const { fetchedAt, ...content } = forecast;
			const body = shouldPack ? { packedForecast: packJson(content) } : content;
			const servedAt = context.getNowMs();
			return { fieldId, location, failureReason, fetchedAt, servedAt, ...body };
		},
	);

	const getWeatherForFields = defineCallable(
		{ ...settings, schema: weatherForFieldsRequestSchema },
		async ({ input: { fieldIds, isForced }, uid }) => {
			const request = { uid, fieldIds: [...new Set(fieldIds)], isForced };
			const results = await resolveForecasts(context, request);
			return { ...packResults(results), servedAt: context.getNowMs() };
		},
	);

	return { getFieldWeather, getWeatherForFields };
}
