import { useIsFocused } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { selectHasCopy } from "../store/records/recordsSelectors";
import { pullCollections } from "../store/sync/pull";
import { pushEdits } from "../store/sync/push";
import { selectIsOnline } from "../store/sync/syncSlice";
import { useRefresh } from "./useRefresh";
import { useResumeEffect } from "./useResumeEffect";

/**
 * Loads the collections that a screen shows, and pulls them on focus, foreground and reconnect.
 * Pass the result to ListPage or ScrollPage as `source`.
 *
 * - `hasCopy`: every collection has a copy to show.
 * - `isLoading`: there is no copy yet, and one may still arrive.
 * - `errorCode`: why the latest pull failed, or null.
 */
export function useCollections(collectionNames) {
	const dispatch = useDispatch();
	const isOnline = useSelector(selectIsOnline);
	const isLoaded = useSelector((state) =>
		collectionNames.every((name) => state.records[name].isLoaded),
	);
	const hasCopy = useSelector((state) =>
		collectionNames.every((name) => selectHasCopy(state, name)),
	);
	const errorCode = useSelector(
		(state) =>
			collectionNames.map((name) => state.records[name].pullErrorCode).find(Boolean) ?? null,
	);

	const pull = () => dispatch(pullCollections(collectionNames));
	useResumeEffect(pull, useIsFocused());
	const { isRefreshing, refresh } = useRefresh(() => Promise.all([pull(), dispatch(pushEdits())]));

	const isLoading = !hasCopy && !errorCode && (isOnline || !isLoaded);
	return { hasCopy, isLoading, isOnline, errorCode, isRefreshing, refresh };
}
