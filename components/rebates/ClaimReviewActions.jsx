import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";
import { useAction } from "../../hooks/useAction";
import { callServer } from "../../store/serverActions";
import { formatMoney } from "../../utils/numberFormat";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/ConfirmProvider";
import { EqualRow } from "../ui/EqualRow";
import { ErrorBanner } from "../ui/ErrorBanner";
import { useToast } from "../ui/ToastProvider";
import { STAFF_CLAIM_MESSAGES } from "./rebateErrorMessages";

/** `progress` is measured from today's invoices. */
export function DecisionButtons({ claim, program, progress }) {
	const navigation = useNavigation();
	const openDecision = (decision) =>
		navigation.navigate("ClaimDecision", {
			claim,
			program,
			decision,
			currentAmount: progress.estimatedAmount,
		});
	return (
		<EqualRow>
			<Button label="Reject" variant="dangerSecondary" onPress={() => openDecision("rejected")} />
			<Button
				label="Approve"
				disabled={!progress.isThresholdMet}
				onPress={() => openDecision("approved")}
			/>
		</EqualRow>
	);
}

export function MarkPaidButton({ claim, onPaid }) {
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const showToast = useToast();

	const markPaid = useAction(async () => {
		const warning = claim.hasVoidedInvoice ? "An invoice on this claim has been voided. " : "";
		const isConfirmed = await confirm({
			title: `Mark ${formatMoney(claim.amountApproved)} as paid?`,
			message: `${warning}${claim.businessName} will see this rebate as paid. This cannot be undone.`,
			confirmLabel: "Mark paid",
		});
		if (!isConfirmed) return;
		await dispatch(callServer("markClaimPaid", { claimId: claim.id }));
		showToast("Marked as paid");
		await onPaid();
	}, STAFF_CLAIM_MESSAGES);

	return (
		<>
			<ErrorBanner message={markPaid.errorMessage} />
			<Button
				label="Mark paid"
				icon="cash-check"
				isBusy={markPaid.isRunning}
				onPress={markPaid.run}
			/>
		</>
	);
}
