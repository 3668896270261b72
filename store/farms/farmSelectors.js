import { createSelector } from "@reduxjs/toolkit";
import { compareNames } from "../../utils/collation";
import { selectRecords } from "../records/recordsSelectors";

/** Returns the farms in the grower's order. */
export const selectFarms = createSelector([(state) => selectRecords(state, "farms")], (farms) =>
	// The id settles a tie the same way on every phone.
	[...farms].sort(
		(first, second) => first.sortOrder - second.sortOrder || compareNames(first.id, second.id),
	),
);

const selectSortedFields = createSelector([(state) => selectRecords(state, "fields")], (fields) =>
	[...fields].sort((first, second) => compareNames(first.name, second.name)),
);

/** Returns `{ farm, fields }` for each farm, with its fields that are not archived, by name. */
export const selectFarmGroups = createSelector(
	[selectFarms, selectSortedFields],
	(farms, fields) => {
		const groups = new Map(farms.map((farm) => [farm.id, { farm, fields: [] }]));
		for (const field of fields) {
			if (!field.archived) groups.get(field.farmId)?.fields.push(field);
		}
		return [...groups.values()];
	},
);

/** Returns the fields that are not archived and whose farm exists, by farm and then by name. */
export const selectActiveFields = createSelector([selectFarmGroups], (groups) =>
	groups.flatMap((group) => group.fields),
);

/** Returns `{ farm, fields }`, or null for an unknown or deleted farm. */
export function selectFarmGroup(state, farmId) {
	return selectFarmGroups(state).find((group) => group.farm.id === farmId) ?? null;
}

/**
 * Returns the fields that are not active, by name. That includes a field that was added on one phone
 * while its farm was deleted on another.
 */
export const selectArchivedFields = createSelector(
	[selectFarms, selectSortedFields],
	(farms, fields) => {
		const farmIds = new Set(farms.map((farm) => farm.id));
		return fields.filter((field) => field.archived || !farmIds.has(field.farmId));
	},
);

export const selectArchivedFieldsOfFarm = createSelector(
	[selectArchivedFields, (state, farmId) => farmId],
	(fields, farmId) => fields.filter((field) => field.farmId === farmId),
);
