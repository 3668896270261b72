import { useEffect, useEffectEvent } from "react";
import { useDispatch } from "react-redux";
import { useAction } from "../../hooks/useAction";
import { useSession } from "../../hooks/useSession";
import { deleteAccount } from "../../store/account/accountThunks";
import { useToast } from "../ui/ToastProvider";
import { AccountLoading } from "./AccountLoading";
import { SetupFailure } from "./SetupFailure";

/** Finishes a deletion that has started on any phone, then erases this one and signs out. */
export function AccountDeletion({ deletionStatus }) {
	const dispatch = useDispatch();
	const session = useSession();
	const showToast = useToast();
	const deletion = useAction(() => dispatch(deleteAccount()));
	const eraseAndSignOut = () => session.signOut({ shouldErase: true });

	const continueDeletion = useEffectEvent(async (status) => {
		if (status === "started") {
			await deletion.run();
			return;
		}
		await eraseAndSignOut();
		showToast("Your account has been deleted");
	});
	useEffect(() => {
		continueDeletion(deletionStatus);
	}, [deletionStatus]);

	if (!deletion.errorMessage) return <AccountLoading message="Deleting your account…" />;
	return (
		<SetupFailure
			title="Your account is not fully deleted yet"
			message={`${deletion.errorMessage} If you sign out, this phone is cleared, and the rest is deleted when you next sign in.`}
			onRetry={deletion.run}
			onSignOut={eraseAndSignOut}
		/>
	);
}
