import { Keyboard, StyleSheet } from "react-native";
import { colors } from "../../constants/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { getInputBoxStyle, InputFrame } from "./InputFrame";
import { Touchable } from "./Touchable";

/** Looks like an input, and opens a picker. */
export function PickerField({
	label,
	hint,
	error,
	valueText,
	placeholder,
	icon = "chevron-down",
	onPress,
}) {
	function openPicker() {
		Keyboard.dismiss();
		onPress();
	}

	return (
		<InputFrame label={label} hint={hint} error={error}>
			<Touchable
				aria-label={`${label}: ${valueText ?? placeholder}`}
				onPress={openPicker}
				style={getInputBoxStyle({ error })}
			>
				<AppText
					variant="input"
					color={valueText ? colors.text : colors.placeholder}
					numberOfLines={1}
					style={styles.value}
				>
					{valueText ?? placeholder}
				</AppText>
				<Icon name={icon} size={20} color={colors.textSecondary} />
			</Touchable>
		</InputFrame>
	);
}

const styles = StyleSheet.create({
	value: { flex: 1 },
});
