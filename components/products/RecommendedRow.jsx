import { FlatList, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { GradientCard } from "../ui/GradientCard";
import { SectionHeading } from "../ui/SectionHeading";
import { CategoryTile } from "./CategoryTile";

/** Scrolls out to the screen's edges, so its parent must have the page gutter as padding. */
export function RecommendedRow({ products, onOpen }) {
	const renderProduct = ({ item: product }) => (
		<GradientCard
			aria-label={`Recommended: ${product.name}`}
			onPress={() => onOpen(product.id)}
			style={styles.tile}
		>
			<CategoryTile category={product.category} />
			<View style={styles.texts}>
				<AppText variant="overline" color={colors.accent}>
					{product.category}
				</AppText>
				<AppText variant="heading" color={colors.onDark} numberOfLines={3}>
					{product.name}
				</AppText>
			</View>
		</GradientCard>
	);

	return (
		<View style={styles.section}>
			<SectionHeading title="Recommended for you" />
			<FlatList
				horizontal
				data={products}
				renderItem={renderProduct}
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				style={styles.list}
				contentContainerStyle={styles.tiles}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: spacing.sm },
	list: { marginHorizontal: -spacing.lg },
	tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
	// A horizontal list would clip the card's shadow.
	tile: { flexGrow: 1, width: 156, gap: spacing.md, padding: 14, boxShadow: "none" },
	texts: { gap: 2 },
});
