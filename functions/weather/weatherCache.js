import { DAY_MS, isSameWeatherPoint, packJson, unpackJson } from "@levee/domain";
import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

// The last day of a cached forecast has ended by then.
const RETENTION_MS = 8 * DAY_MS;

// A forecast here is the result of buildExtendedForecast, with `fetchedAt` and `attribution`.

export function getCacheReference(db, fieldId) {
	return db.doc(`weatherCache/${fieldId}`);
}

/** Returns the forecast in `snapshot`, or null when it is for another owner or other coordinates. */
export function readCachedForecast(snapshot, ownerId, location) {
	const data = snapshot.data();
	if (data?.ownerId !== ownerId || !isSameWeatherPoint(data, location)) return null;
	return {
		fetchedAt: data.fetchedAt,
		attribution: data.attribution,
		timeZone: data.timeZone,
		hourly: unpackJson(data.hourly),
		daily: unpackJson(data.daily),
	};
}

/** Caches each `{ targets, forecast }`. It never rejects: the forecasts are valid without it. */
export async function writeCachedForecasts(db, ownerId, updates) {
	if (updates.length === 0) return;
	const batch = db.batch();
	for (const { targets, forecast } of updates) {
		const data = {
			...forecast,
			ownerId,
			hourly: packJson(forecast.hourly),
			daily: packJson(forecast.daily),
			expiresAt: Timestamp.fromMillis(forecast.fetchedAt + RETENTION_MS),
		};
		for (const { fieldId, location } of targets) {
			const { lat, lon } = location;
			batch.set(getCacheReference(db, fieldId), { ...data, fieldId, lat, lon });
		}
	}
	await batch.commit().catch((error) => logger.warn(`weatherCache write failed: ${error.message}`));
}
