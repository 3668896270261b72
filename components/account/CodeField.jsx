import { extractPhoneCode, PHONE_CODE_LENGTH } from "@levee/domain";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { radii } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { BareTextInput } from "../ui/BareTextInput";
import { getInputBoxStyle, InputFrame } from "../ui/InputFrame";

const LABEL = `${PHONE_CODE_LENGTH}-digit code`;

/** One input over a box for each digit, so that paste and autofill work. A full code submits. */
export function CodeField({ form }) {
	const {
		field: { ref, value, onChange },
		fieldState,
	} = useController({ control: form.control, name: "code" });
	const [isFocused, setIsFocused] = useState(false);
	const error = fieldState.error?.message;

	function handleChangeText(text) {
		// Text entered after a refused code replaces it.
		const isAppended = value.length === PHONE_CODE_LENGTH && text.startsWith(value);
		const code = extractPhoneCode(isAppended ? text.slice(value.length) : text);
		onChange(code);
		form.clearErrors();
		if (code.length === PHONE_CODE_LENGTH) form.submit();
	}

	return (
		<InputFrame label={LABEL} error={error}>
			<View>
				<View aria-hidden style={styles.boxes}>
					{Array.from({ length: PHONE_CODE_LENGTH }, (unused, index) => (
						<View
							key={index}
							style={[
								getInputBoxStyle({ error, isFocused: isFocused && index === value.length }),
								styles.box,
							]}
						>
							<AppText variant="title">{value[index]}</AppText>
						</View>
					))}
				</View>
				<BareTextInput
					ref={ref}
					aria-label={LABEL}
					value={value}
					autoFocus
					inputMode="numeric"
					autoComplete="one-time-code"
					onChangeText={handleChangeText}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					style={[StyleSheet.absoluteFill, styles.input]}
				/>
			</View>
		</InputFrame>
	);
}

const styles = StyleSheet.create({
	boxes: { flexDirection: "row", gap: 6 },
	box: {
		flex: 1,
		minHeight: 58,
		justifyContent: "center",
		paddingHorizontal: 0,
		borderRadius: radii.badge,
	},
	// iOS sends no touches to a view whose opacity is 0.01 or less. The opacity also hides the
	// caret, because `caretHidden` would remove Android's paste menu.
	input: { opacity: 0.011 },
});
