import { splitSearchWords } from "@levee/domain";
import { useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { InvoiceCard } from "../../components/purchases/InvoiceCard";
import { ChipRow } from "../../components/ui/ChipRow";
import { DebouncedSearchBar } from "../../components/ui/DebouncedSearchBar";
import { EmptyState } from "../../components/ui/EmptyState";
import { FloatingButton } from "../../components/ui/FloatingButton";
import { ListPage } from "../../components/ui/ListPage";
import { LoadMoreButton } from "../../components/ui/LoadMoreButton";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { spacing } from "../../constants/tokens";
import { useToday } from "../../hooks/useNow";
import { usePagedSearch } from "../../hooks/usePagedSearch";
import { buildInvoiceListQuery } from "../../store/purchases/staffQueries";

const STATUS_OPTIONS = [
	{ value: null, label: "All" },
	{ value: "open", label: "Unpaid" },
	{ value: "overdue", label: "Overdue" },
	{ value: "paid", label: "Paid" },
	{ value: "void", label: "Void" },
];

export function StaffInvoicesScreen({ navigation }) {
	const today = useToday();
	const [status, setStatus] = useState(null);
	const [searchText, setSearchText] = useState("");
	const words = splitSearchWords(searchText);
	const query = useMemo(() => buildInvoiceListQuery(status, today), [status, today]);
	const source = usePagedSearch(query, words);
	const openInvoice = useCallback(
		(invoiceId) => navigation.navigate("StaffInvoiceDetail", { invoiceId }),
		[navigation],
	);

	const empty =
		status || words.length > 0 ? (
			<EmptyState
				icon="magnify"
				title={source.hasMore ? "No match so far" : "No invoices match"}
				message="Try another number, business name or status."
			/>
		) : (
			<EmptyState
				icon="receipt-text-outline"
				title="No invoices yet"
				message="Enter one, and it shows up in that grower's Purchases."
			/>
		);

	return (
		<Screen>
			<ScreenHeader title="Invoices" subtitle="All growers" />
			{/* Outside the list, whose header is hidden while each search loads. */}
			<View style={styles.filters}>
				<DebouncedSearchBar label="Search number or business" onSearch={setSearchText} />
				<ChipRow label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
			</View>
			<ListPage
				source={source}
				offlineMessage="This list may be out of date. Changes need a connection."
				data={source.records}
				renderItem={({ item }) => (
					<InvoiceCard invoice={item} today={today} showsGrower onOpen={openInvoice} />
				)}
				empty={empty}
				footer={<LoadMoreButton source={source} />}
				hasFloatingButton
			/>
			<FloatingButton
				label="New invoice"
				onPress={() => navigation.navigate("StaffInvoiceEntry")}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	filters: {
		gap: spacing.md,
		paddingHorizontal: spacing.lg,
		paddingTop: spacing.xs,
		paddingBottom: spacing.sm,
	},
});
