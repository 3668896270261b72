import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../constants/tokens";

/** The dot of a boundary corner, inside a full touch target. */
export function CornerHandle({ isSelected }) {
	return (
		// Android draws a marker from its native child view, which must not be flattened away.
		<View collapsable={false} style={styles.target}>
			<View style={[styles.dot, isSelected && styles.selectedDot]} />
		</View>
	);
}

const styles = StyleSheet.create({
	target: {
		width: sizes.touchTarget,
		height: sizes.touchTarget,
		alignItems: "center",
		justifyContent: "center",
	},
	dot: {
		width: 24,
		height: 24,
		borderRadius: radii.round,
		borderWidth: 5,
		borderColor: colors.onDark,
		backgroundColor: colors.mapBoundary,
	},
	selectedDot: { width: 32, height: 32, backgroundColor: colors.selected },
});
