import { RATE_TOLERANCE_PERCENT } from "@levee/domain";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../../constants/tokens";
import { AppText } from "../ui/AppText";

const SCALE_LIMIT_PERCENT = 25;
const MARKER_SIZE = 28;

function getScalePosition(deviationPercent) {
	const fraction = Math.min(Math.max(deviationPercent / SCALE_LIMIT_PERCENT, -1), 1);
	return `${50 + 50 * fraction}%`;
}

/** Places a rate on a scale around its target. A rate beyond the scale sits at its end. */
export function RateGauge({ deviationPercent }) {
	return (
		<View style={styles.gauge}>
			<View style={styles.track}>
				<View style={styles.scale}>
					<View style={styles.toleranceBand} />
					<View style={[styles.marker, { left: getScalePosition(deviationPercent) }]} />
				</View>
			</View>
			<View style={styles.labels}>
				<ScaleLabel>−{SCALE_LIMIT_PERCENT}%</ScaleLabel>
				<ScaleLabel>Within {RATE_TOLERANCE_PERCENT}%</ScaleLabel>
				<ScaleLabel>+{SCALE_LIMIT_PERCENT}%</ScaleLabel>
			</View>
		</View>
	);
}

function ScaleLabel({ children }) {
	return (
		<AppText variant="label" color={colors.textSecondary}>
			{children}
		</AppText>
	);
}

const styles = StyleSheet.create({
	gauge: { gap: spacing.md, paddingTop: spacing.sm },
	track: { height: 14, borderRadius: radii.round, backgroundColor: colors.hairline },
	scale: { flex: 1, justifyContent: "center", marginHorizontal: MARKER_SIZE / 2 },
	toleranceBand: {
		position: "absolute",
		left: getScalePosition(-RATE_TOLERANCE_PERCENT),
		right: getScalePosition(-RATE_TOLERANCE_PERCENT),
		height: "100%",
		borderRadius: radii.round,
		backgroundColor: tones.good.solid,
	},
	marker: {
		position: "absolute",
		width: MARKER_SIZE,
		height: MARKER_SIZE,
		marginLeft: -MARKER_SIZE / 2,
		borderRadius: radii.round,
		borderWidth: 5,
		borderColor: colors.action,
		backgroundColor: colors.card,
	},
	labels: { flexDirection: "row", justifyContent: "space-between" },
});
