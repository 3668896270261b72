import { getFarmMoveChanges, getNextSortOrder } from "@levee/domain";
import { deleteRecords, saveRecords } from "../records/recordEdits";
import { selectFarmGroup, selectFarms } from "./farmSelectors";

/** Adds a farm at the end of the list, and resolves to its id. */
export function addFarm(name) {
	return async (dispatch, getState, { createId, getNowMs }) => {
		const id = createId();
		const sortOrder = getNextSortOrder(selectFarms(getState()));
		await dispatch(saveRecords("farms", [{ id, name, sortOrder, createdAt: getNowMs() }]));
		return id;
	};
}

export function renameFarm(id, name) {
	return saveRecords("farms", [{ id, name }]);
}

export function moveFarm(id, toIndex) {
	return (dispatch, getState) => {
		const farms = selectFarms(getState());
		const fromIndex = farms.findIndex((farm) => farm.id === id);
		return dispatch(saveRecords("farms", getFarmMoveChanges(farms, fromIndex, toIndex)));
	};
}

/** Archives the farm's fields first, so that a failed write leaves the farm there to delete again. */
export function deleteFarm(id) {
	return async (dispatch, getState) => {
		const fields = selectFarmGroup(getState(), id)?.fields ?? [];
		await dispatch(
			saveRecords(
				"fields",
				fields.map((field) => ({ id: field.id, archived: true })),
			),
		);
		await dispatch(deleteRecords("farms", [id]));
	};
}

/** `values` holds every key of a field except `id` and `archived`. */
export function addField(values) {
	return (dispatch, getState, { createId }) =>
		dispatch(saveRecords("fields", [{ ...values, id: createId(), archived: false }]));
}

/** Writes nothing for empty `changes`, which would otherwise win over another phone's edit. */
export function updateField(id, changes) {
	return async (dispatch) => {
		if (Object.keys(changes).length > 0)
			await dispatch(saveRecords("fields", [{ ...changes, id }]));
	};
}
