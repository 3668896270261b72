import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../../constants/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";

const TONE_ICONS = {
	offline: "cloud-off-outline",
	poor: "alert-circle-outline",
	caution: "alert-outline",
	good: "check-circle-outline",
	info: "information-outline",
	unknown: "information-outline",
};

/** A notice above content, with a text action or `children` at its right. */
export function Banner({
	tone,
	icon = TONE_ICONS[tone],
	title,
	message,
	actionLabel,
	onAction,
	style,
	children,
}) {
	const { text, fill, solid } = tones[tone];
	const borderColor = tone === "offline" ? solid : colors.hairline;
	return (
		<View
			role="alert"
			aria-live="polite"
			style={[styles.banner, { backgroundColor: fill, borderColor }, style]}
		>
			<Icon name={icon} color={text} />
			<View style={styles.texts}>
				{title ? (
					<AppText variant="strong" color={text}>
						{title}
					</AppText>
				) : null}
				{message ? (
					<AppText variant="secondary" color={text}>
						{message}
					</AppText>
				) : null}
			</View>
			{actionLabel ? <TextButton label={actionLabel} color={text} onPress={onAction} /> : children}
		</View>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: spacing.md,
		borderRadius: radii.control,
		borderWidth: 1,
	},
	texts: { flex: 1, gap: 1, paddingVertical: spacing.md },
});
