import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { AppText } from "./AppText";

const MAX_HALF_WIDTH_LENGTH = 20;

/** A two-column grid inside a Card, where a long value takes a row. `tiles` is `[{ label, value }]`. */
export function DetailTiles({ tiles }) {
	return (
		<View style={styles.grid}>
			{tiles.map(({ label, value }) => (
				<View
					key={label}
					accessible
					aria-label={`${label}: ${value}`}
					style={[styles.tile, value.length > MAX_HALF_WIDTH_LENGTH && styles.fullWidthTile]}
				>
					<AppText variant="secondary">{label}</AppText>
					<AppText variant="heading">{value}</AppText>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
	tile: {
		flexGrow: 1,
		flexBasis: "40%",
		paddingHorizontal: spacing.md,
		paddingVertical: 10,
		borderRadius: radii.tile,
		backgroundColor: colors.inset,
	},
	fullWidthTile: { flexBasis: "100%" },
});
