import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useDispatch } from "react-redux";
import {
	createInvoiceValues,
	invoiceFormSchema,
} from "../../components/purchases/entry/invoiceForm";
import { InvoiceHeaderFields } from "../../components/purchases/entry/InvoiceHeaderFields";
import { InvoiceLinesEditor } from "../../components/purchases/entry/InvoiceLinesEditor";
import { RunningTotal } from "../../components/purchases/entry/RunningTotal";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { useAction } from "../../hooks/useAction";
import { useFinishForm } from "../../hooks/useFinishForm";
import { useToday } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { createInvoice } from "../../store/purchases/purchaseThunks";
import { getInvalidFormMessage } from "../../utils/formMessages";

/** The refusals that concern one input, by `reason`. */
const INPUT_ERRORS = {
	duplicateNumber: { name: "number", message: "Another invoice already has this number." },
	unknownGrower: { name: "growerId", message: "This grower no longer has an account." },
};
const ERROR_MESSAGES = {
	alreadySaved:
		"Your earlier try went through, without these changes. Find that invoice in the list, and void it if it is wrong.",
};

export function StaffInvoiceEntryScreen() {
	const dispatch = useDispatch();
	const { createId } = useServices();
	const today = useToday();
	const [defaultValues] = useState(() => createInvoiceValues(createId(), today));
	const form = useForm({
		defaultValues,
		mode: "onTouched",
		// Otherwise the resolver skips the comparison of the dates while any other input is invalid.
		criteriaMode: "all",
		resolver: valibotResolver(invoiceFormSchema),
	});
	const finishForm = useFinishForm(form.formState.isDirty);

	async function saveInvoice(invoice) {
		try {
			await dispatch(createInvoice(invoice));
		} catch (error) {
			const inputError = INPUT_ERRORS[error.reason];
			if (!inputError) throw error;
			form.setError(inputError.name, { message: inputError.message }, { shouldFocus: true });
			return;
		}
		finishForm(`Invoice ${invoice.number} saved`);
	}
	const saving = useAction(form.handleSubmit(saveInvoice), ERROR_MESSAGES);

	return (
		<Screen
			footer={
				<>
					<ErrorBanner message={saving.errorMessage ?? getInvalidFormMessage(form.formState)} />
					<RunningTotal control={form.control} />
					<Button label="Save invoice" isBusy={saving.isRunning} onPress={saving.run} />
				</>
			}
		>
			<ScreenHeader leading="close" title="New invoice" subtitle="The grower sees it once saved" />
			<ScrollPage>
				<InvoiceHeaderFields form={form} />
				<InvoiceLinesEditor form={form} />
			</ScrollPage>
		</Screen>
	);
}
