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

/** Edits `filters`, as filterInvoices takes them. `onChange` receives the changed key. */
export function InvoiceFilters({ filters, years, matchCount, onChange }) {
	return (
		<>
			<SearchBar
				label="Search number or product"
				value={filters.searchText}
				onChange={(searchText) => onChange({ searchText })}
			/>
			<ChipRow
				label="Status"
				options={STATUS_OPTIONS}
				value={filters.status}
				onChange={(status) => onChange({ status })}
			/>
			<View style={styles.resultRow}>
				<YearFilter years={years} value={filters.year} onChange={(year) => onChange({ year })} />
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
