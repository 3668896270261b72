import { valibotResolver } from "@hookform/resolvers/valibot";
import {
	approvedAmountSchema,
	claimNoteSchema,
	countClaimDaysLeft,
	getRebateDate,
	isDecisionNoteRequired,
} from "@levee/domain";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useDispatch } from "react-redux";
import * as v from "valibot";
import { FigureHero } from "../../components/rebates/FigureHero";
import { STAFF_CLAIM_MESSAGES } from "../../components/rebates/rebateErrorMessages";
import { describeReward, formatProgress } from "../../components/rebates/rebateText";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { FormCard } from "../../components/ui/FormCard";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { TextField } from "../../components/ui/TextField";
import { useToast } from "../../components/ui/ToastProvider";
import { useAction } from "../../hooks/useAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useServerNow } from "../../hooks/useServerNow";
import { callServer } from "../../store/serverActions";
import { createDecimalInputSchema } from "../../utils/inputSchemas";
import { formatMoney, formatNumber } from "../../utils/numberFormat";

const DECISION_FORMS = {
	approved: {
		title: "Approve claim",
		buttonVariant: "primary",
		entries: { amountApproved: createDecimalInputSchema(approvedAmountSchema) },
		noteRequiredMessage: "Tell the grower why the amount is different.",
	},
	rejected: {
		title: "Reject claim",
		buttonVariant: "danger",
		entries: {},
		noteRequiredMessage: "Tell the grower why the claim is rejected.",
	},
};

function createDecisionSchema(claim, decision) {
	const { entries, noteRequiredMessage } = DECISION_FORMS[decision];
	const hasRequiredNote = ({ amountApproved, note }) =>
		note !== null || !isDecisionNoteRequired(claim, { decision, amountApproved });
	return v.pipe(
		v.object({ ...entries, note: claimNoteSchema }),
		v.forward(v.check(hasRequiredNote, noteRequiredMessage), ["note"]),
	);
}

function getNoteHint(decision, isPastDeadline) {
	if (decision === "approved") return "Needed only if you change the amount.";
	return isPastDeadline
		? "The deadline has passed, so they cannot resubmit."
		: "They can edit and resubmit until the deadline.";
}

/**
 * `route.params` holds the `claim` and `program` as they were reviewed, the `currentAmount` that
 * today's invoices would earn, and the `decision`: "approved" or "rejected".
 */
export function ClaimDecisionScreen({ navigation, route }) {
	const { claim, program, currentAmount, decision } = route.params;
	const { title, buttonVariant } = DECISION_FORMS[decision];
	const isPastDeadline = countClaimDaysLeft(program, getRebateDate(useServerNow())) < 0;
	const dispatch = useDispatch();
	const showToast = useToast();
	// The keyboard leaves a small phone no room for both the amount card and the inputs.
	const isKeyboardVisible = useIsKeyboardVisible();
	const { control, handleSubmit, formState, getFieldState, trigger } = useForm({
		resolver: valibotResolver(createDecisionSchema(claim, decision)),
		mode: "onTouched",
		defaultValues: { amountApproved: formatNumber(claim.amountEstimated, 2), note: "" },
	});
	const allowLeaving = useDiscardGuard(formState.isDirty);

	// The error under the note also depends on the amount.
	const amountText = useWatch({ control, name: "amountApproved" });
	useEffect(() => {
		if (getFieldState("note").invalid) trigger("note");
	}, [amountText, getFieldState, trigger]);

	const decide = useAction(async (values) => {
		const { id: claimId, submissionCount } = claim;
		await dispatch(callServer("decideClaim", { claimId, submissionCount, decision, ...values }));
		showToast(`Claim ${decision}`);
		allowLeaving();
		// Closes the review too, so that the next claim in the queue is one tap away.
		if (navigation.isFocused()) navigation.pop(2);
	}, STAFF_CLAIM_MESSAGES);

	const amountHint =
		currentAmount === claim.amountEstimated
			? undefined
			: `Today's invoices and terms would earn ${formatMoney(currentAmount)}.`;
	const footer = (
		<>
			<ErrorBanner message={decide.errorMessage} />
			<Button
				label={title}
				variant={buttonVariant}
				isBusy={decide.isRunning}
				onPress={handleSubmit(decide.run)}
			/>
		</>
	);

	return (
		<Screen footer={footer}>
			<ScreenHeader title={title} leading="close" />
			<ScrollPage>
				{isKeyboardVisible ? null : (
					<FigureHero
						label="Amount claimed"
						figure={formatMoney(claim.amountEstimated)}
						title={claim.businessName}
						caption={`${describeReward(claim.terms)} on ${formatProgress(claim.terms, claim.progress)}`}
					/>
				)}
				<FormCard>
					{decision === "approved" ? (
						<TextField
							control={control}
							name="amountApproved"
							label="Amount to approve"
							hint={amountHint}
							prefix="$"
							keyboardType="decimal-pad"
						/>
					) : null}
					<TextField
						multiline
						control={control}
						name="note"
						label="Note to the grower"
						hint={getNoteHint(decision, isPastDeadline)}
					/>
				</FormCard>
			</ScrollPage>
		</Screen>
	);
}
