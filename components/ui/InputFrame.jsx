import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing, tones } from "../../constants/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** The label above an input, and its error or hint beneath. */
export function InputFrame({ label, hint, error, children }) {
	return (
		<View style={styles.frame}>
			<AppText variant="secondary" color={colors.text} style={styles.label}>
				{label}
			</AppText>
			{children}
			{error ? <InputError message={error} /> : null}
			{hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
		</View>
	);
}

export function InputError({ message }) {
	return (
		<View role="alert" aria-live="polite" style={styles.error}>
			<Icon name="alert-circle" size={16} color={tones.poor.text} />
			<AppText variant="secondary" color={tones.poor.text} style={styles.errorText}>
				{message}
			</AppText>
		</View>
	);
}

/** Returns the style of the box around an input's value. */
export function getInputBoxStyle({ error, isFocused = false }) {
	return [styles.box, isFocused && styles.focusedBox, error && styles.invalidBox];
}

const styles = StyleSheet.create({
	frame: { gap: 6 },
	label: { fontWeight: "800" },
	error: { flexDirection: "row", gap: spacing.xs },
	errorText: { flex: 1 },
	box: {
		minHeight: sizes.input,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: 14,
		borderRadius: radii.control,
		borderWidth: 1.5,
		borderColor: colors.hairline,
		backgroundColor: colors.sheet,
	},
	focusedBox: { borderColor: colors.selected, backgroundColor: colors.card },
	invalidBox: { borderColor: tones.poor.text },
});
