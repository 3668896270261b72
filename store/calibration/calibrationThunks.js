import { pickDrillMeasurements } from "@levee/domain";
import { deleteRecords, saveRecords } from "../records/recordEdits";
import { loadCollection } from "../records/recordStorage";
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
			deletedAt: null,
		};
		await dispatch(saveRecords("drills", [drill]));
		return drill;
	};
}

/** Deletes a drill and its runs. The runs go first, so a failure leaves the drill to retry from. */
export function deleteDrill(drillId) {
	return async (dispatch, getState) => {
		await dispatch(loadCollection("calibrationRuns"));
		const runIds = selectDrillRuns(getState(), drillId).map((run) => run.id);
		await dispatch(deleteRecords("calibrationRuns", runIds));
		await dispatch(deleteRecords("drills", [drillId]));
	};
}

/** Creates a run when `values` has no `id` and `createdAt`. Resolves to the saved run. */
export function saveCalibrationRun(values) {
	return async (dispatch, getState, { createId, getNowMs }) => {
		const run = { id: createId(), createdAt: getNowMs(), ...values, deletedAt: null };
		await dispatch(saveRecords("calibrationRuns", [run]));
		return run;
	};
}
