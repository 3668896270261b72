import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { GradientCard } from "../ui/GradientCard";
import { CategoryTile } from "./CategoryTile";

/** The name, description and rates of `product`. */
export function ProductOverview({ product, isRecommended }) {
	return (
		<>
			<GradientCard style={styles.hero}>
				<View style={styles.heroTop}>
					<CategoryTile category={product.category} size={56} />
					{isRecommended ? (
						<Badge tone="accent" icon="star" label="Recommended for you" style={styles.badge} />
					) : null}
					{product.active ? null : (
						<Badge icon="eye-off-outline" label="No longer offered" style={styles.badge} />
					)}
				</View>
				<AppText variant="title" role="heading" color={colors.onDark}>
					{product.name}
				</AppText>
				<AppText color={colors.onDarkSecondary}>
					{`${product.category} · priced per ${product.unit}`}
				</AppText>
			</GradientCard>
			{product.description ? (
				<Card style={styles.card}>
					<CardHeader title="About" />
					<AppText style={styles.description}>{product.description}</AppText>
				</Card>
			) : null}
			{product.rateText ? (
				<Card style={styles.card}>
					<CardHeader title="Rates" />
					<View style={styles.rates}>
						<AppText variant="heading" style={styles.rateText}>
							{product.rateText}
						</AppText>
					</View>
					<AppText variant="secondary">Read the product label first. The label decides.</AppText>
				</Card>
			) : null}
		</>
	);
}

const styles = StyleSheet.create({
	hero: { gap: 2 },
	heroTop: {
		flexDirection: "row",
		alignItems: "flex-start",
		justifyContent: "space-between",
		gap: spacing.sm,
		marginBottom: spacing.md,
	},
	badge: { flexShrink: 1 },
	card: { gap: spacing.sm },
	description: { lineHeight: 21 },
	rates: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.inset },
	rateText: { lineHeight: 24 },
});
