import { valibotResolver } from "@hookform/resolvers/valibot";
import { saveProductSchema } from "@levee/domain";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useDispatch, useSelector } from "react-redux";
import { ProductFields } from "../../components/products/ProductFields";
import { RecommendationsCard } from "../../components/products/RecommendationsCard";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { useAction } from "../../hooks/useAction";
import { useFinishForm } from "../../hooks/useFinishForm";
import { useServices } from "../../hooks/useServices";
import { saveProduct } from "../../store/products/productThunks";
import { selectRecord } from "../../store/records/recordsSelectors";
import { getInvalidFormMessage } from "../../utils/formMessages";

const ERROR_MESSAGES = {
	unknownGrower: "A grower you added no longer has an account. Remove them and save again.",
};

function getFormValues(product, createId) {
	return {
		id: product?.id ?? createId(),
		name: product?.name ?? "",
		category: product?.category ?? null,
		unit: product?.unit ?? "",
		description: product?.description ?? "",
		rateText: product?.rateText ?? "",
		active: product?.active ?? true,
		addedGrowerIds: [],
		removedGrowerIds: [],
	};
}

/** Edits the product `productId`, or adds one when the route has no params. */
export function StaffProductEditorScreen({ route }) {
	const dispatch = useDispatch();
	const { createId } = useServices();
	const product = useSelector((state) => selectRecord(state, "products", route.params?.productId));
	const [defaultValues] = useState(() => getFormValues(product, createId));
	const form = useForm({
		defaultValues,
		mode: "onTouched",
		resolver: valibotResolver(saveProductSchema),
	});
	const finishForm = useFinishForm(form.formState.isDirty);

	const saving = useAction(
		form.handleSubmit(async (values) => {
			await dispatch(saveProduct(values));
			finishForm(`${values.name} saved`);
		}),
		ERROR_MESSAGES,
	);

	return (
		<Screen
			footer={
				<>
					<ErrorBanner message={saving.errorMessage ?? getInvalidFormMessage(form.formState)} />
					<Button label="Save product" isBusy={saving.isRunning} onPress={saving.run} />
				</>
			}
		>
			<ScreenHeader
				leading="close"
				title={product ? "Edit product" : "New product"}
				subtitle={product?.name}
			/>
			<ScrollPage>
				<ProductFields control={form.control} />
				<RecommendationsCard form={form} />
			</ScrollPage>
		</Screen>
	);
}
