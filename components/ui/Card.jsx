import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, spacing } from "../../constants/tokens";
import { Touchable } from "./Touchable";

/** With `onPress`, the whole card is a button, and must contain no other button. */
export function Card({ onPress, style, ...viewProps }) {
	if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...viewProps} />;
	return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
	card: {
		padding: spacing.lg,
		borderRadius: radii.card,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.card,
		boxShadow: shadows.card,
	},
});
