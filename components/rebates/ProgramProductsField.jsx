import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { selectProducts } from "../../store/products/productSelectors";
import { CategoryTile } from "../products/CategoryTile";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { InputFrame } from "../ui/InputFrame";
import { ListRow } from "../ui/ListRow";
import { OptionSheet } from "../ui/OptionSheet";

function describeProduct({ category, unit, active }) {
	return `${category} · by the ${unit}${active ? "" : " · inactive"}`;
}

/** Chooses the `productIds` of a program form. `onAdd` receives each product that is added. */
export function ProgramProductsField({ control, onAdd }) {
	const { field, fieldState } = useController({ control, name: "productIds" });
	const products = useSelector(selectProducts);
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const findProduct = (productId) => products.find((product) => product.id === productId);
	const otherProducts = products.filter((product) => !field.value.includes(product.id));

	function addProduct(productId) {
		field.onChange([...field.value, productId]);
		onAdd(findProduct(productId));
	}

	function renderProduct(productId) {
		const product = findProduct(productId);
		const name = product?.name ?? "Unknown product";
		const removeProduct = () => field.onChange(field.value.filter((id) => id !== productId));
		return (
			<ListRow
				key={productId}
				leading={<CategoryTile category={product?.category ?? "Other"} size={40} />}
				title={name}
				subtitle={product && describeProduct(product)}
				trailing={
					<IconButton
						icon="close"
						label={`Remove ${name}`}
						variant="plain"
						onPress={removeProduct}
					/>
				}
			/>
		);
	}

	return (
		<InputFrame
			label="Products that count"
			hint={products.length === 0 ? "Publish a product first, under Staff." : undefined}
			error={fieldState.error?.message}
		>
			<View>{field.value.map(renderProduct)}</View>
			{otherProducts.length > 0 ? (
				<Button
					isCompact
					label="Add a product"
					icon="plus"
					variant="secondary"
					onPress={() => setIsPickerOpen(true)}
				/>
			) : null}
			{isPickerOpen ? (
				<OptionSheet
					title="Add a product"
					searchLabel="Search products"
					options={otherProducts.map((product) => ({
						value: product.id,
						label: product.name,
						description: describeProduct(product),
					}))}
					onSelect={addProduct}
					onClose={() => setIsPickerOpen(false)}
				/>
			) : null}
		</InputFrame>
	);
}
