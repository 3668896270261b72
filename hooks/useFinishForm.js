import { useNavigation } from "@react-navigation/native";
import { useToast } from "../components/ui/ToastProvider";
import { useDiscardGuard } from "./useDiscardGuard";

/**
 * Guards an edited form like useDiscardGuard. Returns `finishForm(message)`, which confirms a save
 * and closes the form.
 */
export function useFinishForm(isDirty) {
	const navigation = useNavigation();
	const showToast = useToast();
	const allowLeaving = useDiscardGuard(isDirty);

	return function finishForm(message) {
		showToast(message);
		allowLeaving();
		// The user may have left during the request, and goBack closes whichever screen is on top.
		if (navigation.isFocused()) navigation.goBack();
	};
}
