import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Touchable } from "../ui/Touchable";
import { describeSprayOutlook } from "./sprayWindowText";
import { preventLineBreaks } from "./weatherFormat";

function getTileTone(window, isStale) {
	if (!window || isStale) return "unknown";
	return window.rating === "good" ? "accent" : "caution";
}

/** The current or next spray window. It opens that day, or today when there is none. */
export function SprayWindowButton({ forecast, onOpenDay }) {
	const { window, title, detail } = describeSprayOutlook(forecast);
	return (
		<Touchable
			onPress={() => onOpenDay(window?.date ?? forecast.daily[0].date)}
			style={styles.button}
		>
			<IconTile icon="sprinkler-variant" tone={getTileTone(window, forecast.isStale)} />
			<View style={styles.texts}>
				<AppText variant="heading" color={colors.onDark}>
					{preventLineBreaks(title)}
				</AppText>
				<AppText variant="secondary" color={colors.onDark}>
					{preventLineBreaks(detail)}
				</AppText>
			</View>
			<Icon name="chevron-right" color={colors.onDark} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		padding: spacing.md,
		paddingRight: spacing.sm,
		borderRadius: radii.control,
		borderWidth: 1,
		borderColor: colors.onDarkHairline,
		backgroundColor: colors.onDarkFill,
	},
	texts: { flex: 1, gap: 1 },
});
