import { pickDrillMeasurements } from "@levee/domain";
import { deleteRecords, saveRecords } from "../records/recordEdits";
import { loadCollection } from "../records/recordStorage";
import { selectRecord } from "../records/recordsSelectors";
import { selectDrillRuns } from "./calibrationSelectors";

/**
 * Creates a drill when `values` has no `id`, and restores one that another phone has deleted.
 * Resolves to the saved drill.
 */
export function saveDrill(values) {
	return async (dispatch, getState, { createId }) => {
		const drill = {
			id: values.id ?? createId(),
			name: values.name,
			...pickDrillMeasurements(values),
		};
		await dispatch(saveRecords("drills", [drill]));
		return drill;
	};
}

/** Saves only the `values` that differ from `openedDrill`, so an edit synced since then survives. */
export function updateDrill(openedDrill, values) {
	return (dispatch, getState) => {
		const currentDrill = selectRecord(getState(), "drills", openedDrill.id) ?? openedDrill;
		const changes = Object.entries(values).filter(([key, value]) => value !== openedDrill[key]);
		return dispatch(saveDrill({ ...currentDrill, ...Object.fromEntries(changes) }));
	};
}

/** Deletes a drill and its runs. The runs go first, so a failure leaves the drill to retry from. */
export function deleteDrill(drillId) {
	return async (dispatch, getState) => {
		await dispatch(loadCollection("calibrationRuns"));
		const runIds = selectDrillRuns(getState(), drillId).map((run) => run.id);
		await dispatch(deleteRecords("calibrationRuns", runIds));
		if (selectRecord(getState(), "drills", drillId)) {
			await dispatch(deleteRecords("drills", [drillId]));
		}
	};
}

/** Creates a run when `values` has no `id` and `createdAt`. Resolves to the saved run. */
export function saveCalibrationRun(values) {
	return async (dispatch, getState, { createId, getNowMs }) => {
		const run = { id: createId(), createdAt: getNowMs(), ...values };
		await dispatch(saveRecords("calibrationRuns", [run]));
		return run;
	};
}
