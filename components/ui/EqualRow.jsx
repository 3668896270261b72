import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";

/** Lays out buttons or inputs side by side at equal widths. */
export function EqualRow({ style, children }) {
	return (
		<View style={[styles.row, style]}>
			{Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: spacing.sm },
	cell: { flex: 1 },
});
