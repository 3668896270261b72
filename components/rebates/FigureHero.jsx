import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { GradientFill } from "../ui/GradientFill";

/** The navy card that leads a screen: a `label`, one large `figure`, a `title` and a `caption`. */
export function FigureHero({ label, badge, figure, title, caption, children }) {
	return (
		<Card style={styles.card}>
			<GradientFill />
			<View style={styles.labelRow}>
				<AppText variant="overline" color={colors.onDarkSecondary}>
					{label}
				</AppText>
				{badge ? <Badge {...badge} /> : null}
			</View>
			<AppText variant="figure" color={colors.onDark} numberOfLines={1} adjustsFontSizeToFit>
				{figure}
			</AppText>
			<AppText variant="heading" color={colors.onDark}>
				{title}
			</AppText>
			<AppText variant="secondary" color={colors.onDarkSecondary}>
				{caption}
			</AppText>
			{children ? <View style={styles.footer}>{children}</View> : null}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 2, overflow: "hidden", borderWidth: 0 },
	labelRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: spacing.xs,
	},
	footer: { marginTop: spacing.md },
});
