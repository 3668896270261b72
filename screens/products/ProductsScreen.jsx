import { useCallback } from "react";
import { useSelector } from "react-redux";
import { ProductList } from "../../components/products/ProductList";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { useCollections } from "../../hooks/useCollections";
import {
	selectActiveProducts,
	selectRecommendedProducts,
} from "../../store/products/productSelectors";
import { selectHasCopy } from "../../store/records/recordsSelectors";

export function ProductsScreen({ navigation }) {
	// Programs are pulled here too, so that a product first opened offline lists its rebates.
	const source = useCollections(["products", "recommendations", "rebatePrograms"]);
	const hasCopy = useSelector((state) => selectHasCopy(state, "products"));
	const products = useSelector(selectActiveProducts);
	const recommendedProducts = useSelector(selectRecommendedProducts);
	const openProduct = useCallback(
		(productId) => navigation.navigate("ProductDetail", { productId }),
		[navigation],
	);

	return (
		<Screen>
			<ScreenHeader title="Products" subtitle="Seed and crop inputs" />
			<ProductList
				source={{ ...source, hasCopy }}
				products={products}
				recommendedProducts={recommendedProducts}
				onOpen={openProduct}
				empty={
					<EmptyState
						icon="leaf"
						title="No products yet"
						message="Your supplier has not published its catalog."
						actionLabel="Check again"
						isBusy={source.isRefreshing}
						onAction={source.refresh}
					/>
				}
			/>
		</Screen>
	);
}
