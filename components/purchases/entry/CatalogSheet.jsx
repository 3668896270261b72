import { useSelector } from "react-redux";
import { selectProducts } from "../../../store/products/productSelectors";
import { CategoryTile } from "../../products/CategoryTile";
import { OptionSheet } from "../../ui/OptionSheet";

/** Chooses a product. Inactive ones come last, since a grower can still return them. */
export function CatalogSheet({ onSelect, onClose }) {
	const products = useSelector(selectProducts);
	const options = [...products]
		.sort((first, second) => second.active - first.active)
		.map((product) => ({
			value: product.id,
			label: product.name,
			description: `${product.category} · ${product.active ? product.unit : "inactive"}`,
			leading: <CategoryTile category={product.category} size={36} />,
		}));

	return (
		<OptionSheet
			title="Add a product"
			searchLabel="Search the catalog"
			options={options}
			onSelect={(productId) => onSelect(products.find((product) => product.id === productId))}
			onClose={onClose}
		/>
	);
}
