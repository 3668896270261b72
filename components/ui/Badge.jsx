import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../../constants/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** `tone` is a key of `tones`. */
export function Badge({ label, tone = "unknown", icon, style }) {
	const { text, fill } = tones[tone];
	return (
		<View style={[styles.badge, { backgroundColor: fill }, style]}>
			{icon ? <Icon name={icon} size={14} color={text} /> : null}
			<AppText variant="label" color={text} numberOfLines={1} style={styles.label}>
				{label}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		minHeight: 24,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		paddingHorizontal: 9,
		borderRadius: radii.badge,
	},
	label: { flexShrink: 1 },
});
