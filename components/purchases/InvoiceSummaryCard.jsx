import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { formatCalendarDate } from "../../utils/dateFormat";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { DetailTiles } from "../ui/DetailTiles";
import { describePaymentState } from "./invoiceFormat";
import { InvoiceStatusBadge } from "./InvoiceStatusBadge";
import { InvoiceTotal } from "./InvoiceTotal";

export function InvoiceSummaryCard({ invoice, today }) {
	const tiles = [
		{ label: "Issued", value: formatCalendarDate(invoice.issueDate) },
		{ label: "Due", value: formatCalendarDate(invoice.dueDate) },
		{ label: "Billed to", value: invoice.billedName },
	];
	return (
		<Card style={styles.card}>
			<View style={styles.figure}>
				<View style={styles.statusRow}>
					<AppText variant="heading" style={styles.number}>
						{invoice.number}
					</AppText>
					<InvoiceStatusBadge invoice={invoice} today={today} />
				</View>
				<InvoiceTotal invoice={invoice} variant="figure" numberOfLines={1} adjustsFontSizeToFit />
				<AppText variant="secondary">{describePaymentState(invoice, today)}</AppText>
			</View>
			<DetailTiles tiles={tiles} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.sm },
	figure: { marginBottom: spacing.xs },
	statusRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
	number: { flex: 1 },
});
