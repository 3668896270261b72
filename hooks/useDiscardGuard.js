import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirm } from "../components/ui/ConfirmProvider";

/**
 * Asks before the user leaves an edited form by any route: button, gesture or Android's back.
 * Returns `allowLeaving`, to call after a successful save and before navigating.
 */
export function useDiscardGuard(isDirty) {
	const navigation = useNavigation();
	const confirm = useConfirm();
	const isLeavingAllowedRef = useRef(false);

	usePreventRemove(isDirty, async ({ data }) => {
		const shouldLeave =
			isLeavingAllowedRef.current ||
			(await confirm({
				title: "Discard your changes?",
				message: "What you entered here has not been saved.",
				confirmLabel: "Discard",
				cancelLabel: "Keep editing",
				isDestructive: true,
			}));
		if (shouldLeave) navigation.dispatch(data.action);
	});

	return function allowLeaving() {
		isLeavingAllowedRef.current = true;
	};
}
