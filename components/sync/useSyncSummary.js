import { useSelector } from "react-redux";
import { selectUnsentEdits } from "../../store/records/recordsSelectors";
import { selectRejectedCount, selectSyncStatus } from "../../store/sync/syncSelectors";
import { formatCount } from "../../utils/numberFormat";

/** Returns the sync status as `{ tone, icon, label }`. */
export function useSyncSummary() {
	const status = useSelector(selectSyncStatus);
	const unsentCount = useSelector((state) => selectUnsentEdits(state).length);
	const rejectedCount = useSelector(selectRejectedCount);

	return {
		rejected: {
			tone: "poor",
			icon: "cloud-alert-outline",
			label: `${formatCount(rejectedCount, "change")} not accepted`,
		},
		pushing: { tone: "info", icon: "cloud-sync-outline", label: "Syncing…" },
		pending: {
			tone: "caution",
			icon: "cloud-upload-outline",
			label: `${formatCount(unsentCount, "change")} waiting`,
		},
		offline: { tone: "offline", icon: "cloud-off-outline", label: "Offline, nothing waiting" },
		failed: { tone: "offline", icon: "cloud-question-outline", label: "Levee is not answering" },
		synced: { tone: "good", icon: "cloud-check-outline", label: "Everything is synced" },
	}[status];
}
