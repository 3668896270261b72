import { summarizeBalance } from "@levee/domain";
import { useCallback, useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { BalanceCard } from "../../components/purchases/BalanceCard";
import { InvoiceCard } from "../../components/purchases/InvoiceCard";
import { InvoiceFilters } from "../../components/purchases/InvoiceFilters";
import { PurchasesSkeleton } from "../../components/purchases/InvoiceSkeletons";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListPage } from "../../components/ui/ListPage";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { useCollections } from "../../hooks/useCollections";
import { useToday } from "../../hooks/useNow";
import { selectProducts } from "../../store/products/productSelectors";
import { filterInvoices } from "../../store/purchases/invoiceFilter";
import { selectInvoices, selectInvoiceYears } from "../../store/purchases/purchaseSelectors";

const NO_FILTERS = { year: null, status: null, searchText: "" };

export function PurchasesScreen({ navigation }) {
	const source = useCollections(["invoices"]);
	// Product names only widen the search, so the list does not wait for them.
	useCollections(["products"]);
	const invoices = useSelector(selectInvoices);
	const years = useSelector(selectInvoiceYears);
	const products = useSelector(selectProducts);
	const today = useToday();
	const [filters, setFilters] = useState(NO_FILTERS);

	const balanceSummary = useMemo(() => summarizeBalance(invoices, today), [invoices, today]);
	const matches = useMemo(
		() => filterInvoices(invoices, filters, { products, today }),
		[invoices, filters, products, today],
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
				onChange={(change) => setFilters({ ...filters, ...change })}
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
		<Screen>
			<ScreenHeader leading="menu" title="Purchases" subtitle="Invoices from your supplier" />
			<ListPage
				source={source}
				skeleton={<PurchasesSkeleton />}
				header={hasInvoices ? header : null}
				data={matches}
				renderItem={renderInvoice}
				empty={empty}
			/>
		</Screen>
	);
}
