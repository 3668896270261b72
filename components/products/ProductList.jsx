import { normalizeSearchText, PRODUCT_CATEGORIES } from "@levee/domain";
import { useState } from "react";
import { formatCount } from "../../utils/numberFormat";
import { ChipRow } from "../ui/ChipRow";
import { EmptyState } from "../ui/EmptyState";
import { ListPage } from "../ui/ListPage";
import { SearchBar } from "../ui/SearchBar";
import { SectionHeading } from "../ui/SectionHeading";
import { ProductCard } from "./ProductCard";
import { RecommendedRow } from "./RecommendedRow";

const NO_FILTERS = { category: null, searchText: "" };
const CATEGORY_OPTIONS = [
	{ value: null, label: "All" },
	...PRODUCT_CATEGORIES.map((category) => ({ value: category, label: category })),
];

function filterProducts(products, { category, searchText }) {
	const words = normalizeSearchText(searchText).split(" ");
	return products.filter((product) => {
		const text = normalizeSearchText(`${product.name} ${product.category}`);
		const isInCategory = category === null || product.category === category;
		return isInCategory && words.every((word) => text.includes(word));
	});
}

/** The catalog under a search bar and category chips. `empty` shows when there are no `products`. */
export function ProductList({ products, recommendedProducts = [], empty, onOpen, ...pageProps }) {
	const [filters, setFilters] = useState(NO_FILTERS);
	const matches = filterProducts(products, filters);
	const recommendedMatches = filterProducts(recommendedProducts, filters);

	const header = (
		<>
			<SearchBar
				label="Search products"
				value={filters.searchText}
				onChange={(searchText) => setFilters({ ...filters, searchText })}
			/>
			<ChipRow
				label="Category"
				options={CATEGORY_OPTIONS}
				value={filters.category}
				onChange={(category) => setFilters({ ...filters, category })}
			/>
			{recommendedMatches.length > 0 ? (
				<RecommendedRow products={recommendedMatches} onOpen={onOpen} />
			) : null}
			{matches.length > 0 ? (
				<SectionHeading
					title={filters.category ?? "All products"}
					caption={formatCount(matches.length, "product")}
				/>
			) : null}
		</>
	);
	const noMatch = (
		<EmptyState
			icon="magnify"
			title="No products match"
			message="Try another name or category."
			actionLabel="Show all products"
			onAction={() => setFilters(NO_FILTERS)}
		/>
	);

	return (
		<ListPage
			header={products.length > 0 ? header : null}
			data={matches}
			renderItem={({ item }) => <ProductCard product={item} onOpen={onOpen} />}
			empty={products.length > 0 ? noMatch : empty}
			{...pageProps}
		/>
	);
}
