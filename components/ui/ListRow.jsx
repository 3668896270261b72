import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "../../constants/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/**
 * A row inside a Card or Sheet: `leading`, a title and subtitle, then `trailing`. With `onPress` it
 * is a button, and `trailing` defaults to a chevron.
 */
export function ListRow({
	leading,
	title,
	titleColor,
	subtitle,
	trailing,
	onPress,
	style,
	...viewProps
}) {
	const Container = onPress ? Touchable : View;
	const chevron = onPress ? <Icon name="chevron-right" color={colors.textSecondary} /> : null;
	return (
		<Container onPress={onPress} style={[styles.row, style]} {...viewProps}>
			{leading}
			<View style={styles.texts}>
				<AppText variant="strong" color={titleColor} numberOfLines={2} style={styles.title}>
					{title}
				</AppText>
				{subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
			</View>
			{trailing === undefined ? chevron : trailing}
		</Container>
	);
}

const styles = StyleSheet.create({
	row: {
		minHeight: sizes.button,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.md,
		paddingVertical: 10,
	},
	texts: { flex: 1, gap: 1 },
	title: { fontSize: 15 },
});
