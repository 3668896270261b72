import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { getUnitLabel } from "../../utils/units";
import { TextButton } from "../ui/TextButton";
import { TextField } from "../ui/TextField";
import { AREA_UNIT_NAMES } from "./farmFormat";
import { formatAcresInput, isInputOfAcres, measureFieldBoundary } from "./fieldForm";

function getHint(measurement, isOverridden) {
	if (!measurement) return "Type it, or draw the boundary to measure it.";
	if (isOverridden) return "Your number is used everywhere in Levee.";
	return "Measured. You can type your own.";
}

/** The area input of the field form. `onUseMeasured` receives the acres of the boundary. */
export function FieldAreaInput({ control, units, onUseMeasured }) {
	const [acresText, boundary] = useWatch({ control, name: ["acres", "boundary"] });
	const measurement = useMemo(() => measureFieldBoundary(boundary), [boundary]);
	const isOverridden = measurement && !isInputOfAcres(acresText, measurement.acres, units);
	const unitLabel = getUnitLabel("area", units);

	return (
		<View>
			<TextField
				control={control}
				name="acres"
				label={AREA_UNIT_NAMES[units].label}
				hint={getHint(measurement, isOverridden)}
				suffix={unitLabel}
				keyboardType="decimal-pad"
			/>
			{isOverridden ? (
				<TextButton
					label={`Use the measured ${formatAcresInput(measurement.acres, units)} ${unitLabel}`}
					onPress={() => onUseMeasured(measurement.acres)}
					style={styles.reset}
				/>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	reset: { alignSelf: "flex-start", marginBottom: -10 },
});
