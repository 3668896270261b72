import { REBATE_COLLECTIONS } from "../rebates/rebateSelectors";
import { pullCollections } from "../sync/pull";
import { syncAccount } from "../sync/syncAccount";
import { refreshSelectedForecast } from "../weather/weatherThunks";

const HOME_COLLECTIONS = [...new Set(["futuresQuotes", "invoices", ...REBATE_COLLECTIONS])];

/** Refreshes everything on Home. It never rejects: each card shows its own failure. */
export function refreshHome() {
	return (dispatch) =>
		Promise.all([
			dispatch(refreshSelectedForecast()),
			dispatch(pullCollections(HOME_COLLECTIONS)),
			dispatch(syncAccount()),
		]);
}
