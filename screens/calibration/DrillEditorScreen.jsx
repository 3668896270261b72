import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useDispatch, useSelector } from "react-redux";
import { createDrillSchema, getDrillInputs } from "../../components/calibration/calibrationForms";
import {
	DrillNameField,
	OpenersField,
	RowSpacingField,
	TargetRateField,
	WheelCircumferenceField,
} from "../../components/calibration/DrillFields";
import { Button } from "../../components/ui/Button";
import { EqualRow } from "../../components/ui/EqualRow";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { FormCard } from "../../components/ui/FormCard";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { useAction } from "../../hooks/useAction";
import { useFinishForm } from "../../hooks/useFinishForm";
import { selectUnits } from "../../store/account/accountSelectors";
import { selectListedDrill } from "../../store/calibration/calibrationSelectors";
import { saveDrill, updateDrill } from "../../store/calibration/calibrationThunks";
import { getInvalidFormMessage } from "../../utils/formMessages";
import { getFocusNextProps } from "../../utils/inputProps";

/** Edits the drill `route.params.drillId`, or adds one without it. */
export function DrillEditorScreen({ route }) {
	const dispatch = useDispatch();
	// Snapshots, so that a change from another phone does not alter the meaning of typed text.
	const [units] = useState(useSelector(selectUnits));
	const [drill] = useState(useSelector((state) => selectListedDrill(state, route.params?.drillId)));
	const form = useForm({
		mode: "onTouched",
		defaultValues: getDrillInputs(drill, units),
		resolver: valibotResolver(createDrillSchema(drill, units)),
	});
	const { control } = form;
	const finishForm = useFinishForm(form.formState.isDirty);

	const save = useAction(
		form.handleSubmit(async (values) => {
			await dispatch(drill ? updateDrill(drill, values) : saveDrill(values));
			finishForm("Drill saved");
		}),
	);

	return (
		<Screen
			footer={
				<>
					<ErrorBanner message={save.errorMessage ?? getInvalidFormMessage(form.formState)} />
					<Button label="Save drill" isBusy={save.isRunning} onPress={save.run} />
				</>
			}
		>
			<ScreenHeader
				leading="close"
				title={drill ? "Edit drill" : "New drill"}
				subtitle={drill ? "Past runs do not change" : "Measure once, reuse each run"}
			/>
			<ScrollPage>
				<FormCard>
					<DrillNameField control={control} {...getFocusNextProps(form, "targetRateLbAc")} />
					<TargetRateField
						control={control}
						units={units}
						{...getFocusNextProps(form, "openers")}
					/>
				</FormCard>
				<FormCard title="Measurements">
					<EqualRow>
						<OpenersField control={control} {...getFocusNextProps(form, "rowSpacingIn")} />
						<RowSpacingField
							control={control}
							units={units}
							{...getFocusNextProps(form, "wheelCircFt")}
						/>
					</EqualRow>
					<WheelCircumferenceField
						control={control}
						units={units}
						hint="How far the drive wheel rolls in one turn."
						onSubmitEditing={() => save.run()}
					/>
				</FormCard>
			</ScrollPage>
		</Screen>
	);
}
