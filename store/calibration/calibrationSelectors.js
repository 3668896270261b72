import { getRunTime, pickDrillMeasurements } from "@levee/domain";
import { createSelector } from "@reduxjs/toolkit";
import { compareNames } from "../../utils/collation";
import { selectEntries, selectHasCopy, selectRecords } from "../records/recordsSelectors";

const NO_RUNS = [];
const UNKNOWN_DRILL_NAME = "Unknown drill";

function sortByName(drills) {
	return [...drills].sort((first, second) => compareNames(first.name, second.name));
}

/** Returns the drills that are not deleted, by name. */
const selectDrills = createSelector([(state) => selectRecords(state, "drills")], sortByName);

const selectRunsByDrillId = createSelector(
	[(state) => selectRecords(state, "calibrationRuns")],
	(runs) => {
		const runsByDrillId = new Map();
		for (const run of [...runs].sort((first, second) => getRunTime(second) - getRunTime(first))) {
			if (!runsByDrillId.has(run.drillId)) runsByDrillId.set(run.drillId, []);
			runsByDrillId.get(run.drillId).push(run);
		}
		return runsByDrillId;
	},
);

/** Uses the tombstone in `entry`, or without an entry the values that `latestRun` copied. */
function buildDeletedDrill(entry, latestRun) {
	const tombstone = entry?.edit?.record ?? entry?.server;
	return {
		id: latestRun.drillId,
		name: tombstone?.name ?? UNKNOWN_DRILL_NAME,
		...pickDrillMeasurements(tombstone ?? latestRun),
		isDeleted: true,
	};
}

/**
 * Returns the drills by name, followed by each deleted drill that still has runs, with `isDeleted`.
 * Such a run was saved on one phone while its drill was deleted on another.
 */
export const selectListedDrills = createSelector(
	[
		selectDrills,
		selectRunsByDrillId,
		(state) => selectEntries(state, "drills"),
		(state) => selectHasCopy(state, "drills"),
	],
	(drills, runsByDrillId, entries, hasDrillsCopy) => {
		if (!hasDrillsCopy) return drills;
		const drillIds = new Set(drills.map((drill) => drill.id));
		const deletedDrills = [...runsByDrillId]
			.filter(([drillId]) => !drillIds.has(drillId))
			.map(([drillId, [latestRun]]) => buildDeletedDrill(entries[drillId], latestRun));
		return [...drills, ...sortByName(deletedDrills)];
	},
);

/** Returns null for an unknown drill, and for a deleted one with no runs. */
export function selectListedDrill(state, drillId) {
	return selectListedDrills(state).find((drill) => drill.id === drillId) ?? null;
}

/** Returns a drill's runs, newest first. */
export function selectDrillRuns(state, drillId) {
	return selectRunsByDrillId(state).get(drillId) ?? NO_RUNS;
}

/** Returns the drill with the newest run, else the first by name, else null. */
export function selectDefaultDrill(state) {
	function getLatestRunTime(drill) {
		const [latestRun] = selectDrillRuns(state, drill.id);
		return latestRun ? getRunTime(latestRun) : 0;
	}

	const drills = [...selectDrills(state)];
	drills.sort((first, second) => getLatestRunTime(second) - getLatestRunTime(first));
	return drills[0] ?? null;
}
