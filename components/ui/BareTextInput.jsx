import { createContext, useContext } from "react";
import { StyleSheet, TextInput } from "react-native";
import { colors, MAX_FONT_SCALE, sizes, typography } from "../../constants/tokens";
import { useServices } from "../../hooks/useServices";

/** True inside a Sheet, which moves above the keyboard only for its own kind of input. */
export const IsInsideSheetContext = createContext(false);

/** A text input with the app's type, and no label or box. */
export function BareTextInput({ style, ...inputProps }) {
	const { views } = useServices();
	const Input = useContext(IsInsideSheetContext) ? views.SheetTextInput : TextInput;
	return (
		<Input
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			placeholderTextColor={colors.placeholder}
			style={[styles.input, style]}
			{...inputProps}
		/>
	);
}

const styles = StyleSheet.create({
	input: {
		...typography.input,
		flex: 1,
		minWidth: 0,
		minHeight: sizes.touchTarget,
		padding: 0,
		color: colors.text,
	},
});
