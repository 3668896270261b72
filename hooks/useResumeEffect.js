import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useSelector } from "react-redux";
import { selectIsOnline } from "../store/sync/syncSlice";

/**
 * Runs `effect` on mount, when the connection changes, when the app comes to the foreground, and
 * when `isEnabled` turns true or `key` changes.
 */
export function useResumeEffect(effect, isEnabled = true, key = null) {
	const isOnline = useSelector(selectIsOnline);
	const runEffect = useEffectEvent(effect);

	useEffect(() => {
		if (!isEnabled) return undefined;
		runEffect();
		const subscription = AppState.addEventListener("change", (appState) => {
			if (appState === "active") runEffect();
		});
		return () => subscription.remove();
	}, [isEnabled, isOnline, key]);
}
