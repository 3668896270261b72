import { valibotResolver } from "@hookform/resolvers/valibot";
import { claimNoteSchema, getRebateDate } from "@levee/domain";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useDispatch, useSelector } from "react-redux";
import * as v from "valibot";
import { EvidencePage } from "../../components/rebates/EvidencePage";
import { GROWER_CLAIM_MESSAGES } from "../../components/rebates/rebateErrorMessages";
import { RebateHero } from "../../components/rebates/RebateHero";
import { describeNextStep } from "../../components/rebates/rebateText";
import { RejectionBanner } from "../../components/rebates/RejectionBanner";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { EqualRow } from "../../components/ui/EqualRow";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { FormCard } from "../../components/ui/FormCard";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { TextField } from "../../components/ui/TextField";
import { useAction } from "../../hooks/useAction";
import { useCollections } from "../../hooks/useCollections";
import { useFinishForm } from "../../hooks/useFinishForm";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useToday } from "../../hooks/useNow";
import { useServerNow } from "../../hooks/useServerNow";
import { selectInvoices } from "../../store/purchases/purchaseSelectors";
import { REBATE_COLLECTIONS, selectRebateSummary } from "../../store/rebates/rebateSelectors";
import { sendClaim } from "../../store/rebates/rebateThunks";
import { formatShortDate } from "../../utils/dateFormat";
import { formatMoney } from "../../utils/numberFormat";

const resolver = valibotResolver(v.object({ note: claimNoteSchema }));

/** Opens only from a program that is in the store, and programs are never removed. */
export function ClaimEditorScreen({ route }) {
	const { programId } = route.params;
	const dispatch = useDispatch();
	const confirm = useConfirm();
	// The keyboard leaves a small phone no room for both the amount card and the inputs.
	const isKeyboardVisible = useIsKeyboardVisible();
	const source = useCollections(REBATE_COLLECTIONS);
	const nowMs = useServerNow();
	const today = useToday();
	const summary = useSelector((state) => selectRebateSummary(state, nowMs, programId));
	const invoices = useSelector(selectInvoices);
	const { program, claim } = summary;
	const [isDraftRequest, setIsDraftRequest] = useState(false);

	const { control, handleSubmit, formState } = useForm({
		resolver,
		mode: "onTouched",
		defaultValues: { note: claim?.growerNote ?? "" },
	});
	const finishForm = useFinishForm(formState.isDirty);

	function confirmEarlySubmission() {
		return confirm({
			title: "Submit before the program ends?",
			message: `It runs through ${formatShortDate(program.endDate, today)}, and you can claim only once. Later invoices will be left out. You have until ${formatShortDate(program.claimDeadline, today)} to claim.`,
			confirmLabel: "Submit now",
			cancelLabel: "Wait",
		});
	}

	const send = useAction(async ({ note }, isDraft) => {
		setIsDraftRequest(isDraft);
		const isEarly = !isDraft && getRebateDate(nowMs) <= program.endDate;
		if (isEarly && !(await confirmEarlySubmission())) return;

		const functionName = isDraft ? "saveClaimDraft" : "submitClaim";
		const { amountEstimated } = await dispatch(sendClaim(functionName, { programId, note }));
		finishForm(isDraft ? "Draft saved" : `Claim submitted for ${formatMoney(amountEstimated)}`);
	}, GROWER_CLAIM_MESSAGES);

	const footer = (
		<>
			<ErrorBanner message={send.errorMessage} />
			<EqualRow>
				<Button
					label="Save draft"
					variant="secondary"
					isBusy={send.isRunning && isDraftRequest}
					onPress={handleSubmit((values) => send.run(values, true))}
				/>
				<Button
					label="Submit"
					isBusy={send.isRunning && !isDraftRequest}
					onPress={handleSubmit((values) => send.run(values, false))}
				/>
			</EqualRow>
		</>
	);
	const header = (
		<>
			{isKeyboardVisible ? null : <RebateHero summary={summary} />}
			<RejectionBanner claim={claim} />
			{summary.canSubmit ? null : <Banner tone="info" message={describeNextStep(summary, today)} />}
			<FormCard>
				<TextField
					multiline
					control={control}
					name="note"
					label="Note to your supplier (optional)"
					hint="The invoices below are attached."
				/>
			</FormCard>
		</>
	);

	return (
		<Screen footer={footer}>
			<ScreenHeader title="Your claim" leading="close" />
			<EvidencePage
				source={source}
				offlineMessage="Claims need a connection. You can still write your note."
				program={program}
				invoices={invoices}
				invoiceRoute="InvoiceDetail"
				header={header}
				// On Android, clipping the header detaches the note input and closes its keyboard.
				removeClippedSubviews={false}
			/>
		</Screen>
	);
}
