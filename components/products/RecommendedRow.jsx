import { FlatList, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { CardHeader } from "../ui/CardHeader";
import { GradientFill } from "../ui/GradientFill";
import { Touchable } from "../ui/Touchable";
import { CategoryTile } from "./CategoryTile";

/** Scrolls out to the screen's edges, so its parent must have the page gutter as padding. */
export function RecommendedRow({ products, onOpen }) {
	const renderProduct = ({ item: product }) => (
		<Touchable
			aria-label={`Recommended: ${product.name}`}
			onPress={() => onOpen(product.id)}
			style={styles.tile}
		>
			<GradientFill />
			<CategoryTile category={product.category} />
			<View style={styles.texts}>
				<AppText variant="overline" color={colors.accent}>
					{product.category}
				</AppText>
				<AppText variant="heading" color={colors.onDark} numberOfLines={3}>
					{product.name}
				</AppText>
			</View>
		</Touchable>
	);

	return (
		<View style={styles.section}>
			<CardHeader title="Recommended for you" style={styles.header} />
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
	header: { paddingHorizontal: spacing.xs },
	list: { marginHorizontal: -spacing.lg },
	tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
	tile: {
		flexGrow: 1,
		width: 156,
		gap: spacing.md,
		padding: 14,
		borderRadius: radii.card,
		overflow: "hidden",
	},
	texts: { gap: 2 },
});
