import { syncProfile } from "../account/accountThunks";
import { EDITABLE_COLLECTION_NAMES } from "../records/collections";
import { pullCollections } from "./pull";
import { pushEdits } from "./push";

/** Exchanges the profile and the grower's own records with the server. It never rejects. */
export function syncAccount() {
	return (dispatch) =>
		Promise.all([
			dispatch(syncProfile()),
			dispatch(pushEdits()),
			dispatch(pullCollections(EDITABLE_COLLECTION_NAMES)),
		]);
}
