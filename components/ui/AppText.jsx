import { StyleSheet, Text } from "react-native";
import { colors, MAX_FONT_SCALE, typography } from "../../constants/tokens";

/** `variant` is a key of `typography`. */
export function AppText({ variant = "body", color, isCentered = false, style, ...textProps }) {
	return (
		<Text
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			style={[
				styles.text,
				typography[variant],
				color && { color },
				isCentered && styles.centered,
				style,
			]}
			{...textProps}
		/>
	);
}

const styles = StyleSheet.create({
	text: { color: colors.text },
	centered: { textAlign: "center" },
});
