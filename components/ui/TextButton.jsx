import { StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export function TextButton({ label, color = colors.selected, style, ...touchableProps }) {
	return (
		<Touchable style={[styles.button, style]} {...touchableProps}>
			<AppText variant="strong" color={color} isCentered>
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});
