import { useSelector } from "react-redux";
import { LinkedProgramsCard } from "../../components/products/LinkedProgramsCard";
import { ProductOverview } from "../../components/products/ProductOverview";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { SkeletonList } from "../../components/ui/Skeleton";
import { useCollections } from "../../hooks/useCollections";
import { selectRecommendedProducts } from "../../store/products/productSelectors";
import { selectRecord } from "../../store/records/recordsSelectors";

export function ProductDetailScreen({ route }) {
	const { productId } = route.params;
	const source = useCollections(["products", "recommendations", "rebatePrograms"]);
	const product = useSelector((state) => selectRecord(state, "products", productId));
	const isRecommended = useSelector(selectRecommendedProducts).includes(product);

	return (
		<Screen>
			<ScreenHeader title="Product" />
			<ScrollPage
				source={{ ...source, hasCopy: source.hasCopy || product !== null }}
				skeleton={<SkeletonList rowCount={3} />}
			>
				{product ? (
					<>
						<ProductOverview product={product} isRecommended={isRecommended} />
						<LinkedProgramsCard productId={productId} />
					</>
				) : (
					<EmptyState
						icon="leaf"
						title="Product not found"
						message="It may not have reached this phone yet."
						actionLabel="Check again"
						isBusy={source.isRefreshing}
						onAction={source.refresh}
					/>
				)}
			</ScrollPage>
		</Screen>
	);
}
