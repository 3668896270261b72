import { valibotResolver } from "@hookform/resolvers/valibot";
import { cashBidSchema } from "@levee/domain";
import { useRef, useState } from "react";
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
	// Kept until a post succeeds, so that a retry cannot create a second bid.
	const [bidId, setBidId] = useState(() => createId());

	const form = useForm({
		mode: "onTouched",
		resolver: valibotResolver(formSchema),
		defaultValues: { location: "", price: "" },
	});
	const { control, formState, handleSubmit, reset, setFocus, setValue } = form;
	const priceText = useWatch({ control, name: "price" });
	useDiscardGuard(formState.isDirty);

	const post = useAction(async (bid) => {
		Keyboard.dismiss();
		await dispatch(postCashBid({ id: bidId, ...bid }));
		setBidId(createId());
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
