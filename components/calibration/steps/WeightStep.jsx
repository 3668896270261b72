import { measureCalibrationStrip } from "@levee/domain";
import { formatCount } from "../../../utils/numberFormat";
import { formatMeasure } from "../../../utils/units";
import { Banner } from "../../ui/Banner";
import { FormCard } from "../../ui/FormCard";
import { InputFrame } from "../../ui/InputFrame";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { TextField } from "../../ui/TextField";
import { formatScaleReading } from "../calibrationFormat";
import { WEIGHT_UNITS } from "../calibrationForms";
import { ScaleDrawing } from "../drawings/ScaleDrawing";
import { MoreTurnsBanner } from "../MoreTurnsBanner";
import { GuideCard } from "./GuideCard";

export function WeightStep({ wizard }) {
	const { form, units, inputs, setup, previousRun, goToNextStep } = wizard;
	const { weightUnit } = inputs;
	const targetSeedLb = setup.targetRateLbAc * measureCalibrationStrip(setup).areaAc;

	function changeWeightUnit(unit) {
		form.setValue("weightUnit", unit);
		if (inputs.seedLb) form.trigger("seedLb");
	}

	return (
		<>
			<MoreTurnsBanner setup={setup} units={units} />
			<GuideCard
				drawing={<ScaleDrawing />}
				guidance={`Give the wheel ${formatCount(setup.turns, "turn")}, then weigh the seed from ${formatCount(setup.sampledOpenerCount, "opener")}.`}
			/>
			<FormCard>
				<InputFrame label="Your scale reads in">
					<SegmentedControl
						label="Weight unit"
						options={WEIGHT_UNITS[units].map((unit) => ({ value: unit, label: unit }))}
						value={weightUnit}
						onChange={changeWeightUnit}
					/>
				</InputFrame>
				<TextField
					control={form.control}
					name="seedLb"
					label="Seed weight"
					suffix={weightUnit}
					hint={`On target, you would catch about ${formatScaleReading(targetSeedLb, weightUnit)}.`}
					inputMode="decimal"
					onSubmitEditing={goToNextStep}
				/>
			</FormCard>
			{previousRun ? (
				<Banner
					tone="info"
					icon="history"
					title={`Last run: ${formatScaleReading(previousRun.seedLb, weightUnit)}, or ${formatMeasure(previousRun.rateLbAc, "seedRate", units)}`}
					message="Empty the cups before the next run."
				/>
			) : null}
		</>
	);
}
