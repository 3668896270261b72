import { StyleSheet } from "react-native";
import { spacing } from "../../constants/tokens";
import { SyncMarker } from "../sync/SyncMarker";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { DetailTiles } from "../ui/DetailTiles";
import { formatTrimmedMeasure } from "./calibrationFormat";

export function DrillProfileCard({ drill, units }) {
	const tiles = [
		{ label: "Openers", value: String(drill.openers) },
		{ label: "Row spacing", value: formatTrimmedMeasure(drill.rowSpacingIn, "spacing", units) },
		{ label: "Wheel", value: formatTrimmedMeasure(drill.wheelCircFt, "distance", units) },
		{ label: "Target", value: formatTrimmedMeasure(drill.targetRateLbAc, "seedRate", units, 1) },
	];
	return (
		<Card style={styles.card}>
			<CardHeader title="Drill profile">
				<SyncMarker syncStatus={drill.syncStatus} />
			</CardHeader>
			<DetailTiles tiles={tiles} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.md },
});
