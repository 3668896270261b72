import { createSelector } from "@reduxjs/toolkit";
import { compareNames } from "../../utils/collation";
import { selectRecords } from "../records/recordsSelectors";

const NO_RUNS = [];

/** Returns the drills by name. */
export const selectDrills = createSelector([(state) => selectRecords(state, "drills")], (drills) =>
	[...drills].sort((first, second) => compareNames(first.name, second.name)),
);

const selectRunsByDrillId = createSelector(
	[(state) => selectRecords(state, "calibrationRuns")],
	(runs) => {
		const runsByDrillId = new Map();
		for (const run of [...runs].sort((first, second) => second.createdAt - first.createdAt)) {
			if (!runsByDrillId.has(run.drillId)) runsByDrillId.set(run.drillId, []);
			runsByDrillId.get(run.drillId).push(run);
		}
		return runsByDrillId;
	},
);

/** Returns a drill's runs, newest first. */
export function selectDrillRuns(state, drillId) {
	return selectRunsByDrillId(state).get(drillId) ?? NO_RUNS;
}

/** Returns the drill with the newest run, else the first by name, else null. */
export function selectDefaultDrill(state) {
	const getLatestRunTime = (drill) => selectDrillRuns(state, drill.id)[0]?.createdAt ?? 0;
	const drills = [...selectDrills(state)];
	drills.sort((first, second) => getLatestRunTime(second) - getLatestRunTime(first));
	return drills[0] ?? null;
}
