import { MARKET_COLLECTIONS } from "../markets/marketSelectors";
import { REBATE_COLLECTIONS } from "../rebates/rebateSelectors";
import { pullCollections } from "../sync/pull";
import { syncAccount } from "../sync/syncAccount";
import { refreshSelectedForecast } from "../weather/weatherThunks";

// The rebate collections include the invoices.
const HOME_COLLECTIONS = [...MARKET_COLLECTIONS, ...REBATE_COLLECTIONS];

/** Refreshes everything on Home. It never rejects: each card shows its own failure. */
export function refreshHome() {
	return (dispatch) =>
		Promise.all([
			dispatch(refreshSelectedForecast()),
			dispatch(pullCollections(HOME_COLLECTIONS)),
			dispatch(syncAccount()),
		]);
}
