import { valibotResolver } from "@hookform/resolvers/valibot";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useDispatch, useSelector } from "react-redux";
import { getProgramFormValues, programFormSchema } from "../../components/rebates/programForm";
import { ProgramProductsField } from "../../components/rebates/ProgramProductsField";
import { ProgramRewardCard } from "../../components/rebates/ProgramRewardCard";
import { PROGRAM_MESSAGES } from "../../components/rebates/rebateErrorMessages";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { DateField } from "../../components/ui/DateField";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { FormCard } from "../../components/ui/FormCard";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { TextField } from "../../components/ui/TextField";
import { useAction } from "../../hooks/useAction";
import { useCollections } from "../../hooks/useCollections";
import { useFinishForm } from "../../hooks/useFinishForm";
import { useToday } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { selectRecord } from "../../store/records/recordsSelectors";
import { callServer } from "../../store/serverActions";
import { getInvalidFormMessage } from "../../utils/formMessages";

const resolver = valibotResolver(programFormSchema);

export function ProgramEditorScreen({ route }) {
	const dispatch = useDispatch();
	const today = useToday();
	const { createId } = useServices();
	const source = useCollections(["products"]);
	// One id for the life of the form, so that a retry does not create a second program.
	const [programId] = useState(() => route.params?.programId ?? createId());
	const isNew = !route.params?.programId;
	const program = useSelector((state) => selectRecord(state, "rebatePrograms", programId));

	const { control, handleSubmit, formState, getValues, setValue, trigger } = useForm({
		resolver,
		mode: "onTouched",
		// Otherwise a rule across inputs is skipped while any other input is invalid.
		criteriaMode: "all",
		defaultValues: getProgramFormValues(program, today),
	});
	const { isDirty, isSubmitted } = formState;
	const finishForm = useFinishForm(isDirty);

	// Changing one input can clear the error of another, such as a date or the unit.
	const formValues = useWatch({ control });
	useEffect(() => {
		if (isSubmitted) trigger();
	}, [formValues, isSubmitted, trigger]);

	function suggestUnit(product) {
		if (!getValues("unit").trim()) setValue("unit", product.unit);
	}

	const save = useAction(async (values) => {
		await dispatch(
			callServer("saveRebateProgram", { id: programId, ...values }, ["rebatePrograms"]),
		);
		finishForm("Program saved");
	}, PROGRAM_MESSAGES);

	const footer = (
		<>
			<ErrorBanner message={getInvalidFormMessage(formState) ?? save.errorMessage} />
			<Button label="Save program" isBusy={save.isRunning} onPress={handleSubmit(save.run)} />
		</>
	);

	return (
		<Screen footer={source.hasCopy ? footer : null}>
			<ScreenHeader title={isNew ? "New program" : "Edit program"} leading="close" />
			<ScrollPage
				source={source}
				offlineMessage="Saving needs a connection. Your entries stay here."
			>
				{isNew ? null : (
					<Banner tone="info" message="Claims already submitted keep their amounts." />
				)}
				<FormCard>
					<TextField control={control} name="name" label="Program name" autoCapitalize="words" />
					<ProgramProductsField control={control} onAdd={suggestUnit} />
				</FormCard>
				<ProgramRewardCard control={control} />
				<FormCard title="Dates">
					<DateField control={control} name="startDate" label="First day" />
					<DateField
						control={control}
						name="endDate"
						label="Last day"
						hint="Invoices issued on both days count."
					/>
					<DateField
						control={control}
						name="claimDeadline"
						label="Claim deadline"
						hint="Claims close at 11:59 pm Central on this day."
					/>
				</FormCard>
			</ScrollPage>
		</Screen>
	);
}
