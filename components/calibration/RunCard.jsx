import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, spacing } from "../../constants/tokens";
import { selectRecord } from "../../store/records/recordsSelectors";
import { formatMeasure } from "../../utils/units";
import { SyncMarker } from "../sync/SyncMarker";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { formatRunTime, formatTrimmedMeasure } from "./calibrationFormat";
import { DeviationBadge } from "./DeviationBadge";

export const RunCard = memo(function RunCard({ run, units, today, onOpen }) {
	const field = useSelector((state) => selectRecord(state, "fields", run.fieldId));
	const target = formatTrimmedMeasure(run.targetRateLbAc, "seedRate", units, 1);
	const notes = [run.gateSetting && `Gate ${run.gateSetting}`, field?.name].filter(Boolean);
	return (
		<Card onPress={() => onOpen(run.id)} style={styles.card}>
			<View style={styles.texts}>
				<View style={styles.rate}>
					<AppText variant="stat">{formatMeasure(run.rateLbAc, "seedRate", units)}</AppText>
					<DeviationBadge run={run} />
				</View>
				{notes.length > 0 ? <AppText numberOfLines={3}>{notes.join(" · ")}</AppText> : null}
				<AppText variant="secondary">
					{formatRunTime(run, today)} · target {target}
				</AppText>
				<SyncMarker syncStatus={run.syncStatus} />
			</View>
			<Icon name="chevron-right" color={colors.textSecondary} />
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
	texts: { flex: 1, gap: 2 },
	rate: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.sm,
	},
});
