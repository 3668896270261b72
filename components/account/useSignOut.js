import { useDispatch } from "react-redux";
import { useSession } from "../../hooks/useSession";
import { countUnsentEdits } from "../../store/account/accountThunks";
import { formatCount } from "../../utils/numberFormat";
import { useConfirm } from "../ui/ConfirmProvider";

function describeSignOut(unsentCount) {
	if (unsentCount === 0) {
		return {
			title: "Sign out?",
			message: "Reminders stop on this phone. You will need signal to sign in again.",
		};
	}
	return {
		title: `Sign out with ${formatCount(unsentCount, "change")} not synced?`,
		message:
			"What has not synced stays on this phone only, and is sent the next time you sign in here.",
		isDestructive: true,
	};
}

/** Returns a function that signs out after a confirmation, which counts the unsent records. */
export function useSignOut() {
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const session = useSession();

	return async function confirmSignOut() {
		const description = describeSignOut(await dispatch(countUnsentEdits()));
		if (await confirm({ ...description, confirmLabel: "Sign out" })) await session.signOut();
	};
}
