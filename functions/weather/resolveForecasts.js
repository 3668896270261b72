import {
	DAY_MS,
	FORECAST_REUSE_MS,
	getWeatherCellKey,
	hasSprayData,
	MINUTE_MS,
	SECOND_MS,
	trimForecast,
} from "@levee/domain";
import { takeQuota } from "../rateLimit.js";
import { fetchForecasts } from "./fetchForecasts.js";
import { getCacheReference, readCachedForecast, writeCachedForecasts } from "./weatherCache.js";

const SOURCE_TIMEOUT_MS = 8 * SECOND_MS;
const FORCED_REUSE_MS = MINUTE_MS;
const DAILY_REQUEST_LIMIT = 5000;

function findLocation(field, position) {
	if (field.lat !== null) return { lat: field.lat, lon: field.lon, isDeviceLocation: false };
	return position && { ...position, isDeviceLocation: true };
}

/** Resolves to `{ fieldId, location, forecast, failureReason }` per field, from the cache alone. */
async function readTargets(db, { uid, fieldIds, position }) {
	const snapshots = await db.getAll(
		...fieldIds.map((fieldId) => db.doc(`fields/${fieldId}`)),
		...fieldIds.map((fieldId) => getCacheReference(db, fieldId)),
	);
	return fieldIds.map((fieldId, index) => {
		const field = snapshots[index].data();
		const failure = { fieldId, location: null, forecast: null };
		// Another grower's field gets the same answer as one that does not exist.
		if (field?.ownerId !== uid || field.deletedAt !== null) {
			return { ...failure, failureReason: "fieldNotFound" };
		}
		const location = findLocation(field, position);
		if (!location) return { ...failure, failureReason: "noLocation" };

		const forecast = readCachedForecast(snapshots[fieldIds.length + index], uid, location);
		return { fieldId, location, forecast, failureReason: null };
	});
}

function groupByCell(targets) {
	const cells = new Map();
	for (const target of targets) {
		const cellKey = getWeatherCellKey(target.location);
		cells.set(cellKey, [...(cells.get(cellKey) ?? []), target]);
	}
	return [...cells.values()];
}

/** A forecast with no spray data is better than none, and worse than a cached one that has some. */
function canReplace(cachedForecast, forecast, nowMs) {
	if (!forecast) return false;
	if (hasSprayData(forecast) || !cachedForecast) return true;
	return !hasSprayData(trimForecast(cachedForecast, nowMs));
}

/** Resolves to the changes of each target that is due, by field id. */
async function refreshTargets({ db, getWeatherSource }, dueTargets, { uid, nowMs, signal }) {
	const cells = groupByCell(dueTargets);
	const { grantedCount } = await takeQuota(db, {
		key: `weather-${uid}`,
		ownerId: uid,
		limit: DAILY_REQUEST_LIMIT,
		windowMs: DAY_MS,
		count: cells.length,
		nowMs,
	});
	const locations = cells.slice(0, grantedCount).map(([target]) => target.location);
	const forecasts = await fetchForecasts(getWeatherSource(), locations, { nowMs, signal });

	const changes = new Map();
	const cacheUpdates = [];
	for (const [index, cellTargets] of cells.entries()) {
		const forecast = forecasts[index];
		const failureReason = index < grantedCount ? "sourceUnavailable" : "quotaExceeded";
		const targets = cellTargets.filter((target) => canReplace(target.forecast, forecast, nowMs));
		for (const target of cellTargets) {
			changes.set(target.fieldId, targets.includes(target) ? { forecast } : { failureReason });
		}
		if (targets.length > 0) cacheUpdates.push({ targets, forecast });
	}
	await writeCachedForecasts(db, uid, cacheUpdates);
	return changes;
}

/**
 * Resolves to `{ fieldId, location, forecast, failureReason }` for each of `fieldIds`. A result
 * with both a `forecast` and a `failureReason` is the cached copy after a failed refresh.
 */
export async function resolveForecasts(context, { uid, fieldIds, position = null, isForced }) {
	const signal = AbortSignal.timeout(SOURCE_TIMEOUT_MS);
	const nowMs = context.getNowMs();
	const reuseMs = isForced ? FORCED_REUSE_MS : FORECAST_REUSE_MS;

	const targets = await readTargets(context.db, { uid, fieldIds, position });
	const dueTargets = targets.filter(
		({ location, forecast }) => location && (!forecast || nowMs - forecast.fetchedAt >= reuseMs),
	);
	const changes =
		dueTargets.length > 0
			? await refreshTargets(context, dueTargets, { uid, nowMs, signal })
			: new Map();

	return targets.map((target) => {
		const { forecast, ...result } = { ...target, ...changes.get(target.fieldId) };
		return { ...result, forecast: forecast && { ...forecast, ...trimForecast(forecast, nowMs) } };
	});
}
