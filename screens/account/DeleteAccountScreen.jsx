import { useDispatch } from "react-redux";
import { StatementCard } from "../../components/account/StatementCard";
import { Button } from "../../components/ui/Button";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { useAction } from "../../hooks/useAction";
import { deleteAccount } from "../../store/account/accountThunks";

const DELETED_STATEMENTS = [
	{
		icon: "sprout-outline",
		title: "Farms and fields",
		text: "With their boundaries and forecasts.",
	},
	{ icon: "tune-vertical", title: "Drills", text: "With every calibration run." },
	{ icon: "tag-outline", title: "Rebate claims", text: "Including any that are not paid yet." },
	{
		icon: "account-outline",
		title: "Your profile and sign-in",
		text: "And the copy on this phone. Your other phones clear when they next connect.",
	},
];

const KEPT_STATEMENTS = [
	{
		icon: "receipt-text-outline",
		title: "Invoices",
		text: "You will no longer see them in Levee, so share any PDFs that you need first.",
	},
];

export function DeleteAccountScreen() {
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const { run, isRunning, errorMessage } = useAction(() => dispatch(deleteAccount()));

	async function confirmDeletion() {
		const isConfirmed = await confirm({
			title: "Delete your account?",
			message: "Your farms, fields, drills, runs and rebate claims are deleted for good.",
			confirmLabel: "Delete everything",
			cancelLabel: "Keep my account",
			isDestructive: true,
		});
		if (isConfirmed) await run();
	}

	return (
		<Screen
			footer={
				<>
					<ErrorBanner message={errorMessage} onRetry={run} />
					<Button
						label={isRunning ? "Deleting…" : "Delete my account"}
						variant="danger"
						isBusy={isRunning}
						onPress={confirmDeletion}
					/>
				</>
			}
		>
			<ScreenHeader title="Delete account" subtitle="This cannot be undone" />
			<ScrollPage>
				<StatementCard title="Deleted for good" tone="poor" statements={DELETED_STATEMENTS} />
				<StatementCard title="Kept by your supplier" statements={KEPT_STATEMENTS} />
			</ScrollPage>
		</Screen>
	);
}
