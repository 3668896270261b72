import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { AppText } from "./AppText";

/** A heading, with `caption` text or `children` at its right. */
export function CardHeader({ title, caption, style, children }) {
	return (
		<View style={[styles.header, style]}>
			<AppText variant="heading" role="heading" style={styles.title}>
				{title}
			</AppText>
			{caption ? <AppText variant="secondary">{caption}</AppText> : children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.sm,
	},
	title: { flexShrink: 1 },
});
