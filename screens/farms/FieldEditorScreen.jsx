import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { AREA_UNIT_NAMES } from "../../components/farms/farmFormat";
import { FieldAreaInput } from "../../components/farms/FieldAreaInput";
import { FieldCropCard } from "../../components/farms/FieldCropCard";
import {
	findAcresMismatch,
	formatAcresInput,
	getFieldChanges,
} from "../../components/farms/fieldForm";
import { FieldLocationInput } from "../../components/farms/FieldLocationInput";
import { useFieldForm } from "../../components/farms/useFieldForm";
import { Button } from "../../components/ui/Button";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { FormCard } from "../../components/ui/FormCard";
import { MissingRecordScreen } from "../../components/ui/MissingRecordScreen";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { SelectField } from "../../components/ui/SelectField";
import { TextField } from "../../components/ui/TextField";
import { useAction } from "../../hooks/useAction";
import { useFinishForm } from "../../hooks/useFinishForm";
import { selectUnits } from "../../store/account/accountSelectors";
import { selectFarms } from "../../store/farms/farmSelectors";
import { addField, updateField } from "../../store/farms/farmThunks";
import { selectRecord } from "../../store/records/recordsSelectors";
import { getInvalidFormMessage } from "../../utils/formMessages";

function getMismatchDialog({ enteredAcres, computedAcres }, units) {
	const formatAcres = (acres) => `${formatAcresInput(acres, units)} ${AREA_UNIT_NAMES[units].noun}`;
	return {
		title: `Use ${formatAcres(enteredAcres)}?`,
		message: `The boundary measures ${formatAcres(computedAcres)}. Your number is more than 10% ${enteredAcres > computedAcres ? "higher" : "lower"}.`,
		confirmLabel: "Use my number",
		cancelLabel: "Keep editing",
	};
}

/**
 * Edits the field `route.params.fieldId`, or adds one to `route.params.farmId`. The boundary editor
 * returns its result in `route.params.drawnBoundary`.
 */
export function FieldEditorScreen({ navigation, route }) {
	const { fieldId, farmId, drawnBoundary } = route.params;
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const farms = useSelector(selectFarms);
	const storedField = useSelector((state) => selectRecord(state, "fields", fieldId));
	const storedUnits = useSelector(selectUnits);
	// The form keeps what it opened with: units synced from another phone would change its meaning.
	const [{ field, units }] = useState({ field: storedField, units: storedUnits });
	const { form, locate, setMeasuredAcres } = useFieldForm({
		field,
		farmId,
		farms,
		units,
		drawnBoundary,
	});
	const finishForm = useFinishForm(form.formState.isDirty);

	async function saveField(values) {
		const changes = getFieldChanges(field, values);
		const mismatch = findAcresMismatch(changes);
		if (mismatch && !(await confirm(getMismatchDialog(mismatch, units)))) return;

		await dispatch(field ? updateField(field.id, changes) : addField(changes));
		finishForm(`${values.name} saved`);
	}

	const save = useAction(() => form.handleSubmit(saveField)());

	function openBoundaryEditor() {
		const values = form.getValues();
		navigation.navigate("BoundaryEditor", {
			fieldId,
			farmId: values.farmId,
			fieldName: values.name.trim() || "New field",
			boundary: values.boundary,
			location: values.location,
		});
	}

	if (fieldId && !(field && storedField)) {
		return (
			<MissingRecordScreen
				screenTitle="Field"
				icon="sprout"
				title="This field is gone"
				message="It is no longer on this phone."
			/>
		);
	}
	const footer = (
		<>
			<ErrorBanner message={save.errorMessage ?? getInvalidFormMessage(form.formState)} />
			<Button
				label="Save field"
				disabled={locate.isRunning}
				isBusy={save.isRunning}
				onPress={save.run}
			/>
		</>
	);
	return (
		<Screen footer={footer}>
			<ScreenHeader
				leading="close"
				title={field ? "Edit field" : "New field"}
				subtitle={field?.name}
			/>
			<ScrollPage>
				<FormCard>
					<TextField
						control={form.control}
						name="name"
						label="Field name"
						autoCapitalize="words"
						autoComplete="off"
					/>
					{farms.length > 0 ? (
						<SelectField
							control={form.control}
							name="farmId"
							label="Farm"
							options={farms.map((farm) => ({ value: farm.id, label: farm.name }))}
						/>
					) : null}
				</FormCard>
				<FormCard title="Location and size">
					<FieldLocationInput form={form} locate={locate} onDrawBoundary={openBoundaryEditor} />
					<FieldAreaInput control={form.control} units={units} onUseMeasured={setMeasuredAcres} />
				</FormCard>
				<FieldCropCard form={form} />
			</ScrollPage>
		</Screen>
	);
}
