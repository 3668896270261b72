import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { Card } from "./Card";

export function SkeletonBlock({ width = "100%", height = 14, isOnDark = false, style }) {
	const backgroundColor = isOnDark ? colors.onDarkFill : colors.hairline;
	return <View style={[styles.block, { width, height, backgroundColor }, style]} />;
}

/** The shape of a row with a tile, two lines and a figure. */
export function SkeletonRow() {
	return (
		<View style={styles.row}>
			<SkeletonBlock width={48} height={48} />
			<View style={styles.lines}>
				<SkeletonBlock width="70%" />
				<SkeletonBlock width="45%" height={12} />
			</View>
			<SkeletonBlock width={52} height={20} />
		</View>
	);
}

/** Announces "Loading" for the blocks inside it. */
export function SkeletonGroup({ style, children }) {
	return (
		<View accessible aria-label="Loading" aria-busy style={[styles.group, style]}>
			{children}
		</View>
	);
}

export function SkeletonList({ rowCount = 5 }) {
	return (
		<SkeletonGroup>
			{Array.from({ length: rowCount }, (unused, index) => (
				<Card key={index}>
					<SkeletonRow />
				</Card>
			))}
		</SkeletonGroup>
	);
}

const styles = StyleSheet.create({
	block: { borderRadius: radii.badge },
	row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	lines: { flex: 1, gap: spacing.sm },
	group: { gap: spacing.md },
});
