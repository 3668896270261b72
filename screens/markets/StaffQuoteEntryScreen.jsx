import { valibotResolver } from "@hookform/resolvers/valibot";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { useDispatch } from "react-redux";
import { ContractsCard } from "../../components/markets/ContractsCard";
import { formatContractMonth } from "../../components/markets/marketFormat";
import { createQuoteFormSchema, QUOTE_TIME_MESSAGES } from "../../components/markets/quoteForm";
import { QuoteFormFields } from "../../components/markets/QuoteFormFields";
import { useOpenContracts } from "../../components/markets/useOpenContracts";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { useToast } from "../../components/ui/ToastProvider";
import { useAction } from "../../hooks/useAction";
import { useCollections } from "../../hooks/useCollections";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useServices } from "../../hooks/useServices";
import { postFuturesQuote } from "../../store/markets/marketThunks";
import { getPhoneDate } from "../../utils/dateFormat";

export function StaffQuoteEntryScreen() {
	const dispatch = useDispatch();
	const showToast = useToast();
	const { getNowMs } = useServices();
	// The form does not wait for the list below it.
	const source = { ...useCollections(["futuresQuotes"]), hasCopy: true };
	const { contracts, frontMonth, nowMs } = useOpenContracts();
	const pageRef = useRef(null);

	const form = useForm({
		mode: "onTouched",
		resolver: valibotResolver(createQuoteFormSchema(getNowMs)),
		defaultValues: {
			contractMonth: frontMonth,
			price: "",
			change: "",
			timing: "now",
			date: getPhoneDate(nowMs),
			time: "",
		},
	});
	const { dirtyFields } = form.formState;
	useDiscardGuard(Boolean(dirtyFields.price || dirtyFields.change));

	// The screen stays open with its time kept, because staff post several months in a row.
	const post = useAction(async (quote) => {
		Keyboard.dismiss();
		await dispatch(postFuturesQuote(quote));
		form.reset({ ...form.getValues(), price: "", change: "" });
		showToast(`${formatContractMonth(quote.contractMonth)} quote posted`);
	}, QUOTE_TIME_MESSAGES);

	function selectContract(contractMonth) {
		form.setValue("contractMonth", contractMonth);
		form.setFocus("price");
		pageRef.current.scrollTo({ y: 0 });
	}

	const footer = (
		<>
			<ErrorBanner message={post.errorMessage} />
			<Button label="Post quote" isBusy={post.isRunning} onPress={form.handleSubmit(post.run)} />
		</>
	);
	return (
		<Screen footer={footer}>
			<ScreenHeader title="Futures quote" subtitle="Every grower sees it" />
			<ScrollPage
				ref={pageRef}
				source={source}
				offlineMessage="Posting a quote needs a connection."
			>
				<QuoteFormFields
					form={form}
					frontMonth={frontMonth}
					quotedMonths={contracts.map((contract) => contract.contractMonth)}
				/>
				<ContractsCard
					title="Showing now"
					contracts={contracts}
					nowMs={nowMs}
					onPressContract={selectContract}
				/>
			</ScrollPage>
		</Screen>
	);
}
