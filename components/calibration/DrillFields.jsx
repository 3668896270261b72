import { convertToDisplay, getUnitLabel } from "../../utils/units";
import { TextField } from "../ui/TextField";

// The inputs that the drill editor and the wizard share. Other props reach the TextField.

const HYBRID_RATES_LB_AC = [22, 24];
const VARIETY_RATES_LB_AC = [70, 80];

function formatRateRange(ratesLbAc, units) {
	return ratesLbAc
		.map((rate) => Math.round(convertToDisplay(rate, "seedRate", units)))
		.join(" to ");
}

export function DrillNameField(fieldProps) {
	return (
		<TextField
			name="name"
			label="Drill name"
			placeholder="Such as Box drill"
			autoComplete="off"
			{...fieldProps}
		/>
	);
}

export function TargetRateField({ units, ...fieldProps }) {
	const unit = getUnitLabel("seedRate", units);
	return (
		<TextField
			name="targetRateLbAc"
			label="Target rate"
			suffix={unit}
			hint={`Usual for rice: ${formatRateRange(HYBRID_RATES_LB_AC, units)} ${unit} for hybrids, ${formatRateRange(VARIETY_RATES_LB_AC, units)} for varieties.`}
			inputMode="decimal"
			{...fieldProps}
		/>
	);
}

export function OpenersField(fieldProps) {
	return <TextField name="openers" label="Openers" inputMode="numeric" {...fieldProps} />;
}

export function RowSpacingField({ units, ...fieldProps }) {
	return (
		<TextField
			name="rowSpacingIn"
			label="Row spacing"
			suffix={getUnitLabel("spacing", units)}
			inputMode="decimal"
			{...fieldProps}
		/>
	);
}

export function WheelCircumferenceField({ units, ...fieldProps }) {
	return (
		<TextField
			name="wheelCircFt"
			label="Wheel circumference"
			suffix={getUnitLabel("distance", units)}
			inputMode="decimal"
			{...fieldProps}
		/>
	);
}
