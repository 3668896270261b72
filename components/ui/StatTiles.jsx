import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";

/** A row of figures: `stats` is `[{ label, value, color, onPress }]`. It wraps when they do not fit. */
export function StatTiles({ stats }) {
	return (
		<View style={styles.row}>
			{stats.map(({ label, value, color, onPress }) => (
				<Card
					key={label}
					accessible
					aria-label={`${label}: ${value}`}
					onPress={onPress}
					style={styles.tile}
				>
					<AppText variant="stat" color={color} numberOfLines={1}>
						{value}
					</AppText>
					<AppText variant="secondary" numberOfLines={1}>
						{label}
					</AppText>
				</Card>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
	tile: { flexGrow: 1, minWidth: "29%", padding: spacing.md, borderRadius: radii.control },
});
