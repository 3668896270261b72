import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";

export function StepProgress({ stepNumber, stepCount }) {
	return (
		<View
			accessible
			role="progressbar"
			aria-label="Calibration step"
			aria-valuemin={1}
			aria-valuemax={stepCount}
			aria-valuenow={stepNumber}
			style={styles.row}
		>
			{Array.from({ length: stepCount }, (unused, index) => (
				<View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		gap: 6,
		paddingHorizontal: spacing.lg,
		paddingTop: spacing.xs,
		paddingBottom: spacing.sm,
	},
	segment: { flex: 1, height: 8, borderRadius: radii.round, backgroundColor: colors.border },
	reachedSegment: { backgroundColor: colors.selected },
});
