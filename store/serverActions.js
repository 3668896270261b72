import { ServiceError } from "../services/errors";
import { pullCollections } from "./sync/pull";
import { selectIsOnline } from "./sync/syncSlice";

/**
 * Calls a Cloud Function and resolves to its result, after pulling `changedCollections` so that
 * lists show the change. Rejects with the code "offline" when there is no connection.
 */
export function callServer(functionName, input, changedCollections = []) {
	return async (dispatch, getState, { callFunction }) => {
		if (!selectIsOnline(getState())) {
			throw new ServiceError("offline", `${functionName} requires a connection`);
		}
		const result = await callFunction(functionName, input);
		await dispatch(pullCollections(changedCollections));
		return result;
	};
}
