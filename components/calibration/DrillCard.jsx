import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, spacing } from "../../constants/tokens";
import { selectDrillRuns } from "../../store/calibration/calibrationSelectors";
import { formatShortDate, getPhoneDate } from "../../utils/dateFormat";
import { formatMeasure } from "../../utils/units";
import { SyncMarker } from "../sync/SyncMarker";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { formatDrillSummary, formatTrimmedMeasure } from "./calibrationFormat";
import { DeviationBadge } from "./DeviationBadge";

export const DrillCard = memo(function DrillCard({ drill, hasRunsCopy, units, today, onOpen }) {
	const latestRun = useSelector((state) => selectDrillRuns(state, drill.id)[0]);
	return (
		<Card onPress={() => onOpen(drill.id)} style={styles.card}>
			<View style={styles.identity}>
				<IconTile icon="tractor-variant" size={48} />
				<View style={styles.texts}>
					<AppText variant="heading" numberOfLines={2}>
						{drill.name}
					</AppText>
					<AppText variant="secondary">{formatDrillSummary(drill, units)}</AppText>
					<AppText variant="secondary">
						Target {formatTrimmedMeasure(drill.targetRateLbAc, "seedRate", units, 1)}
					</AppText>
					<SyncMarker syncStatus={drill.syncStatus} />
				</View>
				<Icon name="chevron-right" color={colors.textSecondary} />
			</View>
			<Divider />
			{latestRun ? (
				<View style={styles.latestRun}>
					<View>
						<AppText variant="stat">{formatMeasure(latestRun.rateLbAc, "seedRate", units)}</AppText>
						<AppText variant="secondary">
							Last run {formatShortDate(getPhoneDate(latestRun.createdAt), today)}
						</AppText>
					</View>
					<DeviationBadge run={latestRun} />
				</View>
			) : (
				<AppText variant="secondary">
					{hasRunsCopy ? "Not calibrated yet" : "Runs not loaded yet"}
				</AppText>
			)}
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { gap: spacing.md },
	identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	texts: { flex: 1, gap: 1 },
	latestRun: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: spacing.sm,
	},
});
