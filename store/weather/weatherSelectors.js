import { isSameWeatherPoint, unpackJson } from "@levee/domain";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { selectActiveFields, selectFarmGroups } from "../farms/farmSelectors";

export function hasLocation(field) {
	return field.lat !== null;
}

/** Returns whether a forecast for `location` describes `field` where it is now. */
export function isLocationOfField(location, field) {
	return hasLocation(field) ? isSameWeatherPoint(location, field) : location.isDeviceLocation;
}

/** Returns the forecast in a stored entry, or null when the entry is corrupt. */
export const unpackEntry = weakMapMemoize((entry) => {
	try {
		const { location, fetchedAt, packedForecast } = entry;
		const forecast = { ...unpackJson(packedForecast), location, fetchedAt };
		const isValid = location && fetchedAt && forecast.hourly && forecast.daily;
		return isValid ? forecast : null;
	} catch {
		return null;
	}
});

/** Returns the field that Home and Weather show: the chosen one, else the first, else null. */
export const selectSelectedField = createSelector(
	[selectActiveFields, (state) => state.weather.selectedFieldId],
	(fields, fieldId) =>
		fields.find(({ id }) => id === fieldId) ?? fields.find(hasLocation) ?? fields[0] ?? null,
);

/** Returns what to add to the phone's time to compare it with the instants of a forecast. */
export function selectClockSkewMs(state) {
	return state.weather.clockSkewMs;
}

export function selectIsEntryLoaded(state, fieldId) {
	return state.weather.entries[fieldId] !== undefined;
}

/** Returns the forecast of `field` as it was received, or null. One from before a move is null. */
export function selectForecast(state, field) {
	const entry = field && state.weather.entries[field.id];
	return entry && isLocationOfField(entry.location, field) ? unpackEntry(entry) : null;
}

export function selectIsRequestPending(state, fieldId) {
	return fieldId in state.weather.pendingKeys;
}

export function selectIsRefreshingAll(state) {
	return state.weather.isRefreshingAll;
}

/** Returns why the latest refresh of all fields failed, for all of them or for one, or null. */
export function selectRefreshAllError(state) {
	const { refreshAllError, errors } = state.weather;
	const failedField = selectActiveFields(state).find(
		(field) => hasLocation(field) && errors[field.id],
	);
	return refreshAllError ?? errors[failedField?.id] ?? null;
}

export function selectForecastError(state, fieldId) {
	return state.weather.errors[fieldId] ?? null;
}

/** Returns the selected field's forecast or, without one, any other that has been read. */
export function selectAnyForecast(state) {
	const hasForecast = (field) => selectForecast(state, field) !== null;
	return (
		selectForecast(state, selectSelectedField(state)) ??
		selectForecast(state, selectActiveFields(state).find(hasForecast))
	);
}

/** Returns the index record of the stored forecast that describes `field`, or null. */
export function findIndexRecord(entryIndex, field) {
	const record = entryIndex[field.id];
	return record && isLocationOfField(record.location, field) ? record : null;
}

/** Returns `fetchedAt` of the oldest forecast among the fields with a location, or null. */
export const selectOldestFetchedAt = createSelector(
	[selectActiveFields, (state) => state.weather.entryIndex],
	(fields, entryIndex) => {
		const instants = fields
			.filter(hasLocation)
			.flatMap((field) => findIndexRecord(entryIndex, field)?.fetchedAt ?? []);
		return instants.length > 0 ? Math.min(...instants) : null;
	},
);

/** Returns `{ field, farmName, isFirst, isLast }` for each active field, within its farm. */
export const selectFieldRows = createSelector([selectFarmGroups], (groups) =>
	groups.flatMap(({ farm, fields }) =>
		fields.map((field, index) => ({
			field,
			farmName: farm.name,
			isFirst: index === 0,
			isLast: index === fields.length - 1,
		})),
	),
);
