import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// Only iOS reports the start of the animation, which is when KeyboardAvoidingView moves.
const EVENT_PREFIX = Platform.OS === "ios" ? "keyboardWill" : "keyboardDid";

export function useIsKeyboardVisible() {
	const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());

	useEffect(() => {
		const subscriptions = [
			Keyboard.addListener(`${EVENT_PREFIX}Show`, () => setIsVisible(true)),
			Keyboard.addListener(`${EVENT_PREFIX}Hide`, () => setIsVisible(false)),
			// Covers a mount during the closing animation on iOS.
			Keyboard.addListener("keyboardDidHide", () => setIsVisible(false)),
		];
		return () => subscriptions.forEach((subscription) => subscription.remove());
	}, []);

	return isVisible;
}
