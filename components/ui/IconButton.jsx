import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../constants/tokens";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
	light: colors.text,
	onDark: colors.onDark,
	onMap: colors.onDark,
	plain: colors.textSecondary,
};

/** `label` is what a screen reader says. `variant` is "light", "onDark", "onMap" or "plain". */
export function IconButton({ icon, label, variant = "light", style, ...touchableProps }) {
	return (
		<Touchable
			aria-label={label}
			style={[styles.button, styles[variant], style]}
			{...touchableProps}
		>
			<Icon name={icon} color={ICON_COLORS[variant]} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		width: sizes.touchTarget,
		height: sizes.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.tile,
	},
	light: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
	onDark: {
		backgroundColor: colors.onDarkFill,
		borderWidth: 1,
		borderColor: colors.onDarkHairline,
	},
	onMap: { backgroundColor: colors.mapControl, borderRadius: radii.round },
});
