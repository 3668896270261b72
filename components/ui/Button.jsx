import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, sizes, spacing, tones } from "../../constants/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
	primary: { fill: colors.action, text: colors.onDark },
	secondary: { fill: colors.card, text: colors.action, border: colors.border },
	accent: { fill: colors.accent, text: colors.navy },
	danger: { fill: tones.poor.text, text: colors.onDark },
	dangerSecondary: { fill: colors.card, text: tones.poor.text, border: colors.border },
	onDark: { fill: colors.onDarkFill, text: colors.onDark, border: colors.onDarkHairline },
};

export function Button({
	label,
	icon,
	variant = "primary",
	isCompact = false,
	isBusy = false,
	onPress,
	style,
	...touchableProps
}) {
	const { fill, text, border = fill } = VARIANTS[variant];
	return (
		<Touchable
			aria-label={label}
			aria-busy={isBusy}
			onPress={() => isBusy || onPress()}
			style={[
				styles.button,
				isCompact && styles.compact,
				{ backgroundColor: fill, borderColor: border },
				style,
			]}
			{...touchableProps}
		>
			{isBusy ? (
				<ActivityIndicator color={text} />
			) : (
				icon && <Icon name={icon} size={20} color={text} />
			)}
			<AppText
				variant={isCompact ? "strong" : "heading"}
				color={text}
				isCentered
				style={styles.label}
			>
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: sizes.button,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.lg,
		borderRadius: radii.control,
		borderWidth: 1,
	},
	compact: { minHeight: sizes.touchTarget, borderRadius: radii.round },
	label: { flexShrink: 1 },
});
