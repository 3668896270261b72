import { useCallback } from "react";
import { useSelector } from "react-redux";
import { ProductList } from "../../components/products/ProductList";
import { EmptyState } from "../../components/ui/EmptyState";
import { FloatingButton } from "../../components/ui/FloatingButton";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { useCollections } from "../../hooks/useCollections";
import { selectProducts } from "../../store/products/productSelectors";

export function StaffProductsScreen({ navigation }) {
	const source = useCollections(["products"]);
	const products = useSelector(selectProducts);
	const editProduct = useCallback(
		(productId) => navigation.navigate("StaffProductEditor", { productId }),
		[navigation],
	);
	const addProduct = () => navigation.navigate("StaffProductEditor");

	return (
		<Screen>
			<ScreenHeader title="Products" subtitle="Edit and recommend" />
			<ProductList
				source={source}
				offlineMessage="Saving a product needs a connection."
				products={products}
				onOpen={editProduct}
				hasFloatingButton
				empty={
					<EmptyState
						icon="leaf"
						title="No products yet"
						message="Growers browse what you publish here, and invoices use it."
						actionLabel="Add your first product"
						actionIcon="plus"
						onAction={addProduct}
					/>
				}
			/>
			{products.length > 0 ? <FloatingButton label="Add product" onPress={addProduct} /> : null}
		</Screen>
	);
}
