import { selectUnsentEdits } from "../records/recordsSelectors";
import { selectIsOnline } from "./syncSlice";

export function selectRejectedCount(state) {
	return selectUnsentEdits(state).filter(({ record }) => record.syncStatus === "rejected").length;
}

/** Returns "rejected", "pushing", "pending", "offline", "failed" or "synced": the first that holds. */
export function selectSyncStatus(state) {
	if (selectRejectedCount(state) > 0) return "rejected";
	if (state.sync.isPushing) return "pushing";
	if (selectUnsentEdits(state).length > 0) return "pending";
	if (!selectIsOnline(state)) return "offline";
	return state.records.farms.pullErrorCode ? "failed" : "synced";
}
