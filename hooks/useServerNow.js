import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { measureServerClock } from "../store/sync/serverClock";
import { selectIsOnline } from "../store/sync/syncSlice";
import { useNow } from "./useNow";
import { useResumeEffect } from "./useResumeEffect";

/** Like useNow, but by the server's clock once the server has answered. */
export function useServerNow() {
	const dispatch = useDispatch();
	const isOnline = useSelector(selectIsOnline);
	const isFocused = useIsFocused();
	const [skewMs, setSkewMs] = useState(0);

	async function measureSkew() {
		// After a failure, the previous measurement stands.
		const clock = await dispatch(measureServerClock()).catch(() => null);
		if (clock) setSkewMs(clock.skewMs);
	}

	useResumeEffect(measureSkew, isFocused && isOnline);
	return useNow() + skewMs;
}
