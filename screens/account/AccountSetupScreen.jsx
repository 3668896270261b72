import { useDispatch, useSelector } from "react-redux";
import { AccountDeletion } from "../../components/account/AccountDeletion";
import { AccountLoading } from "../../components/account/AccountLoading";
import { ResumeSignUp } from "../../components/account/ResumeSignUp";
import { SetupFailure } from "../../components/account/SetupFailure";
import { useSignOut } from "../../components/account/useSignOut";
import { useRefresh } from "../../hooks/useRefresh";
import { syncAccount } from "../../store/sync/syncAccount";
import { selectIsOnline } from "../../store/sync/syncSlice";
import { describeError } from "../../utils/errorMessages";

/** Shown while a signed-in account has no tabs: it is opening, half signed up, or being deleted. */
export function AccountSetupScreen() {
	const dispatch = useDispatch();
	const { profile, deletionStatus, isProfileMissing, errorCode } = useSelector(
		(state) => state.account,
	);
	const isOnline = useSelector(selectIsOnline);
	const { isRefreshing, refresh } = useRefresh(() => dispatch(syncAccount()));
	const confirmSignOut = useSignOut();

	if (deletionStatus) return <AccountDeletion deletionStatus={deletionStatus} />;
	if (isProfileMissing) return <ResumeSignUp />;
	if (profile || (isOnline && !errorCode))
		return <AccountLoading message="Opening your account…" />;
	return (
		<SetupFailure
			tone={isOnline ? "poor" : "offline"}
			title={isOnline ? "Could not open your account" : "Offline"}
			message={
				isOnline
					? describeError({ code: errorCode })
					: "Levee needs signal the first time it opens your account."
			}
			isRetrying={isRefreshing}
			onRetry={refresh}
			onSignOut={confirmSignOut}
		/>
	);
}
