import { memo, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { formatCount } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { ChipRow } from "../ui/ChipRow";
import { SearchBar } from "../ui/SearchBar";
import { INVOICE_STATUSES } from "./invoiceFormat";
import { YearFilter } from "./YearFilter";

const STATUS_OPTIONS = [
	{ value: null, label: "All" },
	...Object.entries(INVOICE_STATUSES).map(([value, { label }]) => ({ value, label })),
];

// Memoized, like the balance and the rows, so that a keystroke renders little but the search bar.
const StatusChips = memo(function StatusChips({ value, onChange }) {
	return <ChipRow label="Status" options={STATUS_OPTIONS} value={value} onChange={onChange} />;
});

/** Edits `filters`, as filterInvoices takes them, through its state setter `setFilters`. */
export function InvoiceFilters({ filters, setFilters, years, matchCount }) {
	const setStatus = useCallback(
		(status) => setFilters((current) => ({ ...current, status })),
		[setFilters],
	);
	const setYear = useCallback(
		(year) => setFilters((current) => ({ ...current, year })),
		[setFilters],
	);

	return (
		<>
			<SearchBar
				label="Search number or product"
				value={filters.searchText}
				onChange={(searchText) => setFilters({ ...filters, searchText })}
			/>
			<StatusChips value={filters.status} onChange={setStatus} />
			<View style={styles.resultRow}>
				<YearFilter years={years} value={filters.year} onChange={setYear} />
				<AppText variant="secondary" aria-live="polite">
					{formatCount(matchCount, "invoice")}
				</AppText>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	// The year button's touch target supplies the space above and below this row.
	resultRow: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		marginTop: -spacing.sm,
		marginBottom: -spacing.md,
		paddingHorizontal: spacing.xs,
	},
});
