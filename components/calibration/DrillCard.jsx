import { getRunTime } from "@levee/domain";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, spacing } from "../../constants/tokens";
import { selectDrillRuns } from "../../store/calibration/calibrationSelectors";
import { formatShortDate, getPhoneDate } from "../../utils/dateFormat";
import { formatMeasure } from "../../utils/units";
import { SyncMarker } from "../sync/SyncMarker";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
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
					<AppText variant="heading">{drill.name}</AppText>
					<AppText variant="secondary">{formatDrillSummary(drill, units)}</AppText>
					<AppText variant="secondary">
						Target {formatTrimmedMeasure(drill.targetRateLbAc, "seedRate", units, 1)}
					</AppText>
					{drill.isDeleted ? (
						<Badge tone="unknown" icon="trash-can-outline" label="Deleted" style={styles.badge} />
					) : null}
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
							Last run {formatShortDate(getPhoneDate(getRunTime(latestRun)), today)}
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
	badge: { alignSelf: "flex-start", marginTop: spacing.xs },
	latestRun: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: spacing.sm,
	},
});
