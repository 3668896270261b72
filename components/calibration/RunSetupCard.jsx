import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { spacing } from "../../constants/tokens";
import { selectRecord } from "../../store/records/recordsSelectors";
import { SyncMarker } from "../sync/SyncMarker";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { DetailTiles } from "../ui/DetailTiles";
import { formatTrimmedMeasure } from "./calibrationFormat";

/** The values that a saved run copied from its drill, with its field and gate setting. */
export function RunSetupCard({ run, units }) {
	const field = useSelector((state) => selectRecord(state, "fields", run.fieldId));
	const tiles = [
		{ label: "Gate setting", value: run.gateSetting ?? "Not noted" },
		{ label: "Field", value: field?.name ?? "No field" },
		{ label: "Openers caught", value: `${run.sampledOpenerCount} of ${run.openers}` },
		{ label: "Row spacing", value: formatTrimmedMeasure(run.rowSpacingIn, "spacing", units) },
		{ label: "Wheel", value: formatTrimmedMeasure(run.wheelCircFt, "distance", units) },
		{ label: "Turns", value: String(run.turns) },
	];
	return (
		<Card style={styles.card}>
			<CardHeader title="Setup for this run">
				<SyncMarker syncStatus={run.syncStatus} />
			</CardHeader>
			<DetailTiles tiles={tiles} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.md },
});
