import { DAY_MS, isSameWeatherPoint, packJson, unpackJson } from "@levee/domain";
import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { assertAccountActive } from "../callable.js";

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

function buildDocuments(ownerId, { targets, forecast }) {
	const sharedData = {
		...forecast,
		ownerId,
		hourly: packJson(forecast.hourly),
		daily: packJson(forecast.daily),
		expiresAt: Timestamp.fromMillis(forecast.fetchedAt + RETENTION_MS),
	};
	return targets.map(({ fieldId, location: { lat, lon } }) => ({
		...sharedData,
		fieldId,
		lat,
		lon,
	}));
}

/** Caches each `{ targets, forecast }`. It never rejects: the forecasts are valid without it. */
export async function writeCachedForecasts(db, ownerId, updates) {
	const documents = updates.flatMap((update) => buildDocuments(ownerId, update));
	if (documents.length === 0) return;
	try {
		await db.runTransaction(async (transaction) => {
			// The account's deletion can start while the source is answering.
			assertAccountActive((await transaction.get(db.doc(`users/${ownerId}`))).data(), ownerId);
			for (const data of documents) transaction.set(getCacheReference(db, data.fieldId), data);
		});
	} catch (error) {
		logger.warn(`weatherCache write failed: ${error.message}`);
	}
}
