import { useDispatch } from "react-redux";
import { describeError } from "../utils/errorMessages";
import { useToast } from "../components/ui/ToastProvider";

/**
 * Returns `save(thunk, successMessage)` for an edit that has no form. It shows the outcome in a
 * toast, and resolves to whether the edit was stored.
 */
export function useToastedSave() {
	const dispatch = useDispatch();
	const showToast = useToast();

	return async function save(thunk, successMessage) {
		try {
			await dispatch(thunk);
			showToast(successMessage);
			return true;
		} catch (error) {
			showToast(describeError(error), { isError: true });
			return false;
		}
	};
}
