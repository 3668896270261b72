import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "./useServices";

/** While `isEnabled` and the screen is focused, Android's back button calls `onBack` and stays. */
export function useBackHandler(onBack, isEnabled = true) {
	const { addBackListener } = useServices();
	const isActive = useIsFocused() && isEnabled;
	const handleBack = useEffectEvent(onBack);

	useEffect(() => {
		if (!isActive) return undefined;
		const subscription = addBackListener(() => {
			handleBack();
			return true;
		});
		return () => subscription.remove();
	}, [addBackListener, isActive]);
}
