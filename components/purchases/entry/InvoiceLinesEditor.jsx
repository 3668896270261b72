import { MAX_INVOICE_LINES } from "@levee/domain";
import { useCallback, useState } from "react";
import { useFieldArray, useFormState } from "react-hook-form";
import { Keyboard } from "react-native";
import { useSelector } from "react-redux";
import { useCollections } from "../../../hooks/useCollections";
import { selectProducts } from "../../../store/products/productSelectors";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { CardStatus } from "../../ui/CardStatus";
import { useConfirm } from "../../ui/ConfirmProvider";
import { FormCard } from "../../ui/FormCard";
import { InputError } from "../../ui/InputFrame";
import { CatalogSheet } from "./CatalogSheet";
import { createLineValues } from "./invoiceForm";
import { InvoiceLineFields } from "./InvoiceLineFields";

/** Adds, edits and removes the `lines` of `form`, the invoice's useForm. */
export function InvoiceLinesEditor({ form: { control, getValues, setFocus } }) {
	const confirm = useConfirm();
	const catalogSource = useCollections(["products"]);
	const hasProducts = useSelector(selectProducts).length > 0;
	const { fields, append, remove } = useFieldArray({ control, name: "lines" });
	const { errors } = useFormState({ control, name: "lines" });
	const [isCatalogOpen, setIsCatalogOpen] = useState(false);
	const errorMessage = errors.lines?.root?.message ?? errors.lines?.message;
	const isFull = fields.length >= MAX_INVOICE_LINES;

	function openCatalog() {
		Keyboard.dismiss();
		setIsCatalogOpen(true);
	}

	function addLine(product) {
		const focusName = `lines.${fields.length}.${product ? "qty" : "description"}`;
		append(createLineValues(product), { focusName });
	}

	const removeLine = useCallback(
		async (index) => {
			const { description, qty, unitPrice } = getValues(`lines.${index}`);
			const shouldRemove =
				!(qty || unitPrice) ||
				(await confirm({
					title: `Remove line ${index + 1}?`,
					message: `What you entered for ${description.trim() || "this line"} will be lost.`,
					confirmLabel: "Remove line",
					isDestructive: true,
				}));
			if (shouldRemove) remove(index);
		},
		[confirm, getValues, remove],
	);

	return (
		<>
			{fields.map((field, index) => (
				<InvoiceLineFields
					key={field.id}
					control={control}
					setFocus={setFocus}
					index={index}
					onRemove={removeLine}
				/>
			))}
			<FormCard title="Add a line">
				<AppText variant="secondary">
					{isFull
						? `An invoice holds up to ${MAX_INVOICE_LINES} lines. Put the rest on another.`
						: "Only catalog products count toward rebates. A negative quantity is a return."}
				</AppText>
				<CardStatus source={catalogSource} subject="products" />
				{errorMessage ? <InputError message={errorMessage} /> : null}
				<Button
					label="From the catalog"
					icon="leaf"
					variant="secondary"
					isCompact
					disabled={isFull || !hasProducts}
					onPress={openCatalog}
				/>
				<Button
					label="Other item"
					icon="pencil-outline"
					variant="secondary"
					isCompact
					disabled={isFull}
					onPress={() => addLine(null)}
				/>
			</FormCard>
			{isCatalogOpen ? (
				<CatalogSheet onSelect={addLine} onClose={() => setIsCatalogOpen(false)} />
			) : null}
		</>
	);
}
