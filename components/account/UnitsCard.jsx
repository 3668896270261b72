import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { spacing } from "../../constants/tokens";
import { selectUnits } from "../../store/account/accountSelectors";
import { changeSettings } from "../../store/account/accountThunks";
import { getUnitLabel } from "../../utils/units";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { SegmentedControl } from "../ui/SegmentedControl";

const UNIT_OPTIONS = [
	{ value: "imperial", label: "Imperial" },
	{ value: "metric", label: "Metric" },
];
const EXAMPLE_MEASURES = ["seedRate", "temperature", "area", "wind", "rain"];

export function UnitsCard() {
	const dispatch = useDispatch();
	const units = useSelector(selectUnits);
	return (
		<Card style={styles.card}>
			<CardHeader title="Units" />
			<SegmentedControl
				label="Units"
				options={UNIT_OPTIONS}
				value={units}
				onChange={(value) => dispatch(changeSettings({ units: value }))}
			/>
			<AppText variant="secondary" isCentered>
				{EXAMPLE_MEASURES.map((measure) => getUnitLabel(measure, units)).join(" · ")}
			</AppText>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.md },
});
