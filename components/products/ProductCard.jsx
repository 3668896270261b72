import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { CategoryTile } from "./CategoryTile";

export const ProductCard = memo(function ProductCard({ product, onOpen }) {
	const [firstRate] = product.rateText?.split("\n") ?? [];
	return (
		<Card onPress={() => onOpen(product.id)} style={styles.card}>
			<CategoryTile category={product.category} size={52} />
			<View style={styles.texts}>
				<AppText variant="overline">{product.category}</AppText>
				<AppText variant="heading">{product.name}</AppText>
				{firstRate ? (
					<AppText variant="secondary" numberOfLines={1}>
						{firstRate}
					</AppText>
				) : null}
				{product.active ? null : (
					<Badge label="Inactive" icon="eye-off-outline" style={styles.badge} />
				)}
			</View>
			<Icon name="chevron-right" color={colors.textSecondary} />
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
	texts: { flex: 1, gap: 1 },
	badge: { alignSelf: "flex-start", marginTop: spacing.xs },
});
