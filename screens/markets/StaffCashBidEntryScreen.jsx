import { valibotResolver } from "@hookform/resolvers/valibot";
import { cashBidSchema } from "@levee/domain";
import { useRef } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { useDispatch } from "react-redux";
import * as v from "valibot";
import { EditableCashBids } from "../../components/markets/EditableCashBids";
import { formatBushelPrice } from "../../components/markets/marketFormat";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { FormCard } from "../../components/ui/FormCard";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { TextField } from "../../components/ui/TextField";
import { useToast } from "../../components/ui/ToastProvider";
import { useAction } from "../../hooks/useAction";
import { useCollections } from "../../hooks/useCollections";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useServices } from "../../hooks/useServices";
import { postCashBid } from "../../store/markets/marketThunks";
import { getFocusNextProps } from "../../utils/inputProps";
import { createDecimalInputSchema } from "../../utils/inputSchemas";

const formSchema = v.object({
	location: cashBidSchema.entries.location,
	price: createDecimalInputSchema(cashBidSchema.entries.price),
});

// Elevators often quote per bushel, and such a price is also a valid price per cwt.
function getPriceHint(priceText) {
	const result = v.safeParse(formSchema.entries.price, priceText);
	if (!result.success) return "Per hundredweight, not per bushel.";
	return `That is ${formatBushelPrice(result.output)} per bushel.`;
}

export function StaffCashBidEntryScreen() {
	const dispatch = useDispatch();
	const showToast = useToast();
	const { createId } = useServices();
	// The form does not wait for the list below it.
	const source = { ...useCollections(["cashBids"]), hasCopy: true };
	const pageRef = useRef(null);
	const unconfirmedBidRef = useRef(null);

	const form = useForm({
		mode: "onTouched",
		resolver: valibotResolver(formSchema),
		defaultValues: { location: "", price: "" },
	});
	const { control, formState, handleSubmit, reset, setFocus, setValue } = form;
	const priceText = useWatch({ control, name: "price" });
	useDiscardGuard(formState.isDirty);

	// A retry keeps its id, so it adds no second bid. Other values get a new id, because a request
	// whose response was lost may have stored its bid, which they must not overwrite.
	function getBidId({ location, price }) {
		const previousBid = unconfirmedBidRef.current;
		const isRetry = previousBid?.location === location && previousBid.price === price;
		return isRetry ? previousBid.id : createId();
	}

	const post = useAction(async (values) => {
		Keyboard.dismiss();
		unconfirmedBidRef.current = { id: getBidId(values), ...values };
		await dispatch(postCashBid(unconfirmedBidRef.current));
		unconfirmedBidRef.current = null;
		reset();
		showToast("Cash bid posted");
	});

	function selectLocation(location) {
		setValue("location", location, { shouldValidate: true });
		setFocus("price");
		pageRef.current.scrollTo({ y: 0 });
	}

	const footer = (
		<>
			<ErrorBanner message={post.errorMessage} />
			<Button label="Post bid" isBusy={post.isRunning} onPress={handleSubmit(post.run)} />
		</>
	);
	return (
		<Screen footer={footer}>
			<ScreenHeader title="Cash bid" subtitle="Every grower sees it" />
			<ScrollPage ref={pageRef} source={source} offlineMessage="Posting a bid needs a connection.">
				<FormCard>
					<TextField
						control={control}
						name="location"
						label="Location"
						hint="A new bid replaces the last one for its location."
						placeholder="Town or elevator"
						autoCapitalize="words"
						autoCorrect={false}
						{...getFocusNextProps(form, "price")}
					/>
					<TextField
						control={control}
						name="price"
						label="Bid"
						hint={getPriceHint(priceText)}
						prefix="$"
						suffix="per cwt"
						keyboardType="decimal-pad"
					/>
				</FormCard>
				<EditableCashBids onSelectLocation={selectLocation} />
			</ScrollPage>
		</Screen>
	);
}
