import { summarizeBalance } from "@levee/domain";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { useCollections } from "../../hooks/useCollections";
import { useToday } from "../../hooks/useNow";
import { filterInvoices } from "../../store/purchases/invoiceFilter";
import {
	selectInvoiceIndex,
	selectInvoices,
	selectInvoiceYears,
} from "../../store/purchases/purchaseSelectors";
import { EmptyState } from "../ui/EmptyState";
import { ListPage } from "../ui/ListPage";
import { BalanceCard } from "./BalanceCard";
import { InvoiceCard } from "./InvoiceCard";
import { InvoiceFilters } from "./InvoiceFilters";
import { PurchasesSkeleton } from "./InvoiceSkeletons";

const NO_FILTERS = { year: null, status: null, searchText: "" };

/** The grower's balance and invoices, with their search and filters. */
export function PurchaseList() {
	const navigation = useNavigation();
	const source = useCollections(["invoices"]);
	// Product names only widen the search, so the list does not wait for them.
	useCollections(["products"]);
	const invoices = useSelector(selectInvoices);
	const years = useSelector(selectInvoiceYears);
	const invoiceIndex = useSelector(selectInvoiceIndex);
	const today = useToday();
	const [filters, setFilters] = useState(NO_FILTERS);

	const balanceSummary = useMemo(() => summarizeBalance(invoices, today), [invoices, today]);
	const matches = useMemo(
		() => filterInvoices(invoiceIndex, filters, today),
		[invoiceIndex, filters, today],
	);
	const openInvoice = useCallback(
		(invoiceId) => navigation.navigate("InvoiceDetail", { invoiceId }),
		[navigation],
	);
	const renderInvoice = useCallback(
		({ item }) => <InvoiceCard invoice={item} today={today} onOpen={openInvoice} />,
		[today, openInvoice],
	);

	const hasInvoices = invoices.length > 0;
	const header = (
		<>
			<BalanceCard summary={balanceSummary} today={today} />
			<InvoiceFilters
				filters={filters}
				years={years}
				matchCount={matches.length}
				setFilters={setFilters}
			/>
		</>
	);
	const empty = hasInvoices ? (
		<EmptyState
			icon="magnify"
			title="No invoices match"
			message="Try another number, product, year or status."
			actionLabel="Clear filters"
			onAction={() => setFilters(NO_FILTERS)}
		/>
	) : (
		<EmptyState
			icon="receipt-text-outline"
			title="No invoices yet"
			message="When your supplier enters an invoice for you, it shows up here."
			actionLabel="Browse products"
			onAction={() => navigation.navigate("Products")}
		/>
	);

	return (
		<ListPage
			source={source}
			skeleton={<PurchasesSkeleton />}
			header={hasInvoices ? header : null}
			data={matches}
			renderItem={renderInvoice}
			empty={empty}
		/>
	);
}
