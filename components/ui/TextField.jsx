import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "./AppText";
import { BareTextInput } from "./BareTextInput";
import { getInputBoxStyle, InputFrame } from "./InputFrame";

/**
 * The text input for `name` of a react-hook-form `control`. `prefix` and `suffix` are units, and
 * `children` go at the end of the box. Other props reach the TextInput.
 */
export function TextField({
	control,
	name,
	label,
	hint,
	prefix,
	suffix,
	multiline = false,
	children,
	...inputProps
}) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control, name });
	const [isFocused, setIsFocused] = useState(false);
	const error = fieldState.error?.message;

	function handleBlur() {
		setIsFocused(false);
		onBlur();
	}

	return (
		<InputFrame label={label} hint={hint} error={error}>
			<View style={getInputBoxStyle({ error, isFocused })}>
				{prefix ? <UnitText>{prefix}</UnitText> : null}
				<BareTextInput
					ref={ref}
					aria-label={label}
					value={value}
					multiline={multiline}
					returnKeyType={multiline ? "default" : "done"}
					onChangeText={onChange}
					onFocus={() => setIsFocused(true)}
					onBlur={handleBlur}
					style={multiline && styles.multiline}
					{...inputProps}
				/>
				{suffix ? <UnitText>{suffix}</UnitText> : null}
				{children}
			</View>
		</InputFrame>
	);
}

function UnitText({ children }) {
	return (
		<AppText variant="strong" color={colors.textSecondary}>
			{children}
		</AppText>
	);
}

const styles = StyleSheet.create({
	multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: "top" },
});
