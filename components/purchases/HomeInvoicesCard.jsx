import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { spacing } from "../../constants/tokens";
import { useCollections } from "../../hooks/useCollections";
import { useToday } from "../../hooks/useNow";
import { selectInvoices } from "../../store/purchases/purchaseSelectors";
import { openTab } from "../../utils/navigation";
import { AppText } from "../ui/AppText";
import { CardHeader } from "../ui/CardHeader";
import { CardStatus } from "../ui/CardStatus";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowCard } from "../ui/RowCard";
import { SkeletonGroup } from "../ui/Skeleton";
import { TextButton } from "../ui/TextButton";
import { Touchable } from "../ui/Touchable";
import { describeInvoiceDate, describeInvoiceRow } from "./invoiceFormat";
import { InvoiceRowsSkeleton } from "./InvoiceSkeletons";
import { InvoiceStatusBadge } from "./InvoiceStatusBadge";
import { InvoiceTotal } from "./InvoiceTotal";

const INVOICE_COUNT = 3;

/** The newest invoices, for Home. It loads them itself, so a failure blanks no other card. */
export function HomeInvoicesCard() {
	const navigation = useNavigation();
	const source = useCollections(["invoices"]);
	const invoices = useSelector(selectInvoices).slice(0, INVOICE_COUNT);
	const today = useToday();

	const header = (
		<>
			<CardHeader title="Latest invoices" style={styles.header}>
				<TextButton
					label="See all"
					aria-label="See all invoices"
					onPress={() => openTab(navigation, "Purchases")}
				/>
			</CardHeader>
			<CardStatus source={source} subject="invoices" />
		</>
	);
	return (
		<RowCard header={header} style={styles.card}>
			{source.isLoading ? (
				<SkeletonGroup>
					<InvoiceRowsSkeleton rowCount={INVOICE_COUNT} />
				</SkeletonGroup>
			) : null}
			{source.hasCopy && invoices.length === 0 ? (
				<ListRow
					leading={<IconTile icon="receipt-text-outline" />}
					title="No invoices yet"
					subtitle="They show up here when your supplier enters them."
				/>
			) : null}
			{invoices.map((invoice) => (
				<Touchable
					key={invoice.id}
					aria-label={describeInvoiceRow(invoice, today)}
					onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })}
					style={styles.row}
				>
					<View style={styles.texts}>
						<AppText variant="strong">{invoice.number}</AppText>
						<AppText variant="secondary">{describeInvoiceDate(invoice, today)}</AppText>
					</View>
					<View style={styles.figures}>
						<InvoiceStatusBadge invoice={invoice} today={today} />
						<InvoiceTotal invoice={invoice} variant="strong" style={styles.total} />
					</View>
				</Touchable>
			))}
		</RowCard>
	);
}

const styles = StyleSheet.create({
	// The touch target of "See all" supplies the space around the header.
	card: { paddingTop: spacing.xs },
	header: { marginBottom: -spacing.xs },
	// The figures move under a number that leaves them no room.
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: spacing.xs,
		paddingVertical: 10,
	},
	texts: { flexShrink: 1, gap: 1 },
	figures: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginLeft: "auto" },
	total: { minWidth: 84, textAlign: "right" },
});
