import { useState } from "react";
import { useSelector } from "react-redux";
import {
	selectDefaultDrill,
	selectListedDrills,
} from "../../../store/calibration/calibrationSelectors";
import { getFocusNextProps } from "../../../utils/inputProps";
import { FormCard } from "../../ui/FormCard";
import { OptionSheet } from "../../ui/OptionSheet";
import { PickerField } from "../../ui/PickerField";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { formatDrillSummary } from "../calibrationFormat";
import { DrillDrawing } from "../drawings/DrillDrawing";
import { DrillNameField, TargetRateField } from "../DrillFields";
import { GuideCard } from "./GuideCard";

const IS_NEW_OPTIONS = [
	{ value: false, label: "Saved drill" },
	{ value: true, label: "New drill" },
];

export function DrillStep({ wizard }) {
	const { form, units, drill, chooseDrill, goToNextStep } = wizard;
	const defaultDrill = useSelector(selectDefaultDrill);
	return (
		<>
			<GuideCard
				drawing={<DrillDrawing />}
				guidance="You will need the seed you plan to plant, a tape measure, cups and a scale."
			/>
			<FormCard>
				{defaultDrill ? (
					<SegmentedControl
						label="Drill profile"
						options={IS_NEW_OPTIONS}
						value={!drill}
						onChange={(isNew) => chooseDrill(isNew ? null : (drill ?? defaultDrill))}
					/>
				) : null}
				{drill ? (
					<DrillPicker drill={drill} units={units} onChoose={chooseDrill} />
				) : (
					<DrillNameField control={form.control} {...getFocusNextProps(form, "targetRateLbAc")} />
				)}
				<TargetRateField control={form.control} units={units} onSubmitEditing={goToNextStep} />
			</FormCard>
		</>
	);
}

function DrillPicker({ drill, units, onChoose }) {
	const drills = useSelector(selectListedDrills);
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<PickerField
				label="Drill"
				valueText={drill.name}
				hint={formatDrillSummary(drill, units)}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen ? (
				<OptionSheet
					title="Drill"
					options={drills.map((option) => ({
						value: option.id,
						label: option.name,
						description: formatDrillSummary(option, units),
					}))}
					value={drill.id}
					onSelect={(drillId) => onChoose(drills.find(({ id }) => id === drillId))}
					onClose={() => setIsOpen(false)}
				/>
			) : null}
		</>
	);
}
