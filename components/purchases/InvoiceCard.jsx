import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import {
	describeInvoiceDate,
	describeInvoiceRow,
	summarizeLineDescriptions,
} from "./invoiceFormat";
import { InvoiceStatusBadge } from "./InvoiceStatusBadge";
import { InvoiceTotal } from "./InvoiceTotal";

/** A row of an invoice list. With `showsGrower`, the billed name replaces the products. */
export const InvoiceCard = memo(function InvoiceCard({ invoice, today, showsGrower, onOpen }) {
	const subject = showsGrower ? invoice.billedName : summarizeLineDescriptions(invoice.lines);
	return (
		<Card
			aria-label={`${describeInvoiceRow(invoice, today)}, ${subject}`}
			onPress={() => onOpen(invoice.id)}
			style={styles.card}
		>
			<View style={styles.row}>
				<AppText variant="heading" style={styles.leftText}>
					{invoice.number}
				</AppText>
				<InvoiceTotal invoice={invoice} />
			</View>
			<View style={styles.row}>
				<View style={styles.leftText}>
					<AppText variant="secondary" color={colors.text} numberOfLines={1}>
						{subject}
					</AppText>
					<AppText variant="secondary">{describeInvoiceDate(invoice, today)}</AppText>
				</View>
				<InvoiceStatusBadge invoice={invoice} today={today} />
			</View>
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { gap: spacing.xs, paddingVertical: 14 },
	row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	leftText: { flex: 1, gap: 1 },
});
