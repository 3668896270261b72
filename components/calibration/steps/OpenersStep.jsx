import { useEffect } from "react";
import { getFocusNextProps } from "../../../utils/inputProps";
import { EqualRow } from "../../ui/EqualRow";
import { FormCard } from "../../ui/FormCard";
import { TextField } from "../../ui/TextField";
import { OpenersDrawing } from "../drawings/OpenersDrawing";
import { OpenersField, RowSpacingField } from "../DrillFields";
import { GuideCard } from "./GuideCard";

export function OpenersStep({ wizard }) {
	const { form, units, inputs, goToNextStep } = wizard;
	const { control, getFieldState, trigger } = form;

	// Raising `openers` can resolve an error that is shown on `sampledOpenerCount`.
	useEffect(() => {
		if (getFieldState("sampledOpenerCount").invalid) trigger("sampledOpenerCount");
	}, [inputs.openers, getFieldState, trigger]);

	return (
		<>
			<GuideCard
				drawing={<OpenersDrawing />}
				guidance="Count the openers, and measure from the center of one to the next."
			/>
			<FormCard>
				<EqualRow>
					<OpenersField control={control} {...getFocusNextProps(form, "rowSpacingIn")} />
					<RowSpacingField
						control={control}
						units={units}
						{...getFocusNextProps(form, "sampledOpenerCount")}
					/>
				</EqualRow>
				<TextField
					control={control}
					name="sampledOpenerCount"
					label="Openers caught"
					placeholder="All"
					hint="Leave it blank if you catch seed from them all."
					inputMode="numeric"
					onSubmitEditing={goToNextStep}
				/>
			</FormCard>
		</>
	);
}
