import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { GradientCard } from "../ui/GradientCard";

/** The navy card that leads a screen: a `label`, one large `figure`, a `title` and a `caption`. */
export function FigureHero({ label, badge, figure, title, caption, children }) {
	return (
		<GradientCard style={styles.card}>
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
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { gap: 2 },
	labelRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: spacing.xs,
	},
	footer: { marginTop: spacing.md },
});
