import { valibotResolver } from "@hookform/resolvers/valibot";
import { approvedAmountSchema, claimNoteSchema, isDecisionNoteRequired } from "@levee/domain";
import { useForm } from "react-hook-form";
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
import { callServer } from "../../store/serverActions";
import { createDecimalInputSchema } from "../../utils/inputSchemas";
import { formatMoney, formatNumber } from "../../utils/numberFormat";

const DECISION_FORMS = {
	approved: {
		title: "Approve claim",
		buttonVariant: "primary",
		entries: { amountApproved: createDecimalInputSchema(approvedAmountSchema) },
		noteHint: "Needed only if you change the amount.",
		noteRequiredMessage: "Tell the grower why the amount is different.",
	},
	rejected: {
		title: "Reject claim",
		buttonVariant: "danger",
		entries: {},
		noteHint: "They can edit and resubmit until the deadline.",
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

/** `route.params` holds the `claim` as it was reviewed, and the `decision`: "approved" or "rejected". */
export function ClaimDecisionScreen({ navigation, route }) {
	const { claim, decision } = route.params;
	const { title, buttonVariant, noteHint } = DECISION_FORMS[decision];
	const dispatch = useDispatch();
	const showToast = useToast();
	// The keyboard leaves a small phone no room for both the amount card and the inputs.
	const isKeyboardVisible = useIsKeyboardVisible();
	const { control, handleSubmit, formState } = useForm({
		resolver: valibotResolver(createDecisionSchema(claim, decision)),
		mode: "onTouched",
		defaultValues: { amountApproved: formatNumber(claim.amountEstimated, 2), note: "" },
	});
	const allowLeaving = useDiscardGuard(formState.isDirty);

	const decide = useAction(async (values) => {
		const { id: claimId, submissionCount } = claim;
		await dispatch(callServer("decideClaim", { claimId, submissionCount, decision, ...values }));
		showToast(`Claim ${decision}`);
		allowLeaving();
		// Closes the review too, so that the next claim in the queue is one tap away.
		if (navigation.isFocused()) navigation.pop(2);
	}, STAFF_CLAIM_MESSAGES);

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
							prefix="$"
							keyboardType="decimal-pad"
						/>
					) : null}
					<TextField
						multiline
						control={control}
						name="note"
						label="Note to the grower"
						hint={noteHint}
					/>
				</FormCard>
			</ScrollPage>
		</Screen>
	);
}
