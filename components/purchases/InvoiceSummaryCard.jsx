import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { formatCalendarDate } from "../../utils/dateFormat";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { EqualRow } from "../ui/EqualRow";
import { describePaymentState } from "./invoiceFormat";
import { InvoiceStatusBadge } from "./InvoiceStatusBadge";
import { InvoiceTotal } from "./InvoiceTotal";

export function InvoiceSummaryCard({ invoice, today }) {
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
			<EqualRow>
				<Fact label="Issued" value={formatCalendarDate(invoice.issueDate)} />
				<Fact label="Due" value={formatCalendarDate(invoice.dueDate)} />
			</EqualRow>
			<Fact label="Billed to" value={invoice.billedName} />
		</Card>
	);
}

function Fact({ label, value }) {
	return (
		<View accessible style={styles.fact}>
			<AppText variant="secondary">{label}</AppText>
			<AppText variant="strong">{value}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.sm },
	figure: { marginBottom: spacing.xs },
	statusRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
	number: { flex: 1 },
	fact: {
		flexGrow: 1,
		gap: 1,
		paddingHorizontal: spacing.md,
		paddingVertical: 10,
		borderRadius: radii.tile,
		backgroundColor: colors.inset,
	},
});
