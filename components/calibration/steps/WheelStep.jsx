import { measureCalibrationStrip } from "@levee/domain";
import { getFocusNextProps } from "../../../utils/inputProps";
import { FormCard } from "../../ui/FormCard";
import { TextField } from "../../ui/TextField";
import { formatStripArea, formatTrimmedMeasure } from "../calibrationFormat";
import { WheelDrawing } from "../drawings/WheelDrawing";
import { WheelCircumferenceField } from "../DrillFields";
import { MoreTurnsBanner } from "../MoreTurnsBanner";
import { GuideCard } from "./GuideCard";

function describeStrip(setup, units) {
	if (!setup) return "How many full turns you will give the wheel.";
	const { distanceFt, areaAc } = measureCalibrationStrip(setup);
	const distance = formatTrimmedMeasure(distanceFt, "distance", units);
	return `The same as driving ${distance} and seeding ${formatStripArea(areaAc, units)}.`;
}

export function WheelStep({ wizard }) {
	const { form, units, setup, goToNextStep } = wizard;
	return (
		<>
			<GuideCard
				drawing={<WheelDrawing />}
				guidance="Mark the drive wheel, and measure how far it rolls in one turn."
			/>
			<FormCard>
				<WheelCircumferenceField
					control={form.control}
					units={units}
					{...getFocusNextProps(form, "turns")}
				/>
				<TextField
					control={form.control}
					name="turns"
					label="Wheel turns"
					suffix="turns"
					hint={describeStrip(setup, units)}
					inputMode="numeric"
					onSubmitEditing={goToNextStep}
				/>
				{setup ? <MoreTurnsBanner setup={setup} units={units} /> : null}
			</FormCard>
		</>
	);
}
