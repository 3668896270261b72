import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { syncAccount } from "../store/sync/syncAccount";
import { connectionChanged } from "../store/sync/syncSlice";
import { useResumeEffect } from "./useResumeEffect";
import { useServices } from "./useServices";

/** Tracks the connection, and syncs on start, foreground and reconnect. */
export function useAccountSync() {
	const dispatch = useDispatch();
	const { network } = useServices();

	useEffect(
		() => network.observeOnline((isOnline) => dispatch(connectionChanged(isOnline))),
		[dispatch, network],
	);
	useResumeEffect(() => dispatch(syncAccount()));
}
