import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { GradientCard } from "../ui/GradientCard";
import { SkeletonBlock } from "../ui/Skeleton";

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

export function FigureHeroSkeleton() {
	return (
		<GradientCard style={styles.skeleton}>
			<SkeletonBlock isOnDark width="35%" height={12} />
			<SkeletonBlock isOnDark width="50%" height={34} />
			<SkeletonBlock isOnDark width="60%" />
			<SkeletonBlock isOnDark width="45%" height={12} />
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
	skeleton: { gap: spacing.md },
	footer: { marginTop: spacing.md },
});
