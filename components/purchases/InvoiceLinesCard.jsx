import { summarizeInvoiceLines } from "@levee/domain";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { formatCount, formatMoney } from "../../utils/numberFormat";
import { formatQuantity } from "../../utils/quantityFormat";
import { AppText } from "../ui/AppText";
import { CardHeader } from "../ui/CardHeader";
import { RowCard } from "../ui/RowCard";
import { Touchable } from "../ui/Touchable";
import { formatUnitPrice } from "./invoiceFormat";
import { InvoiceTotal } from "./InvoiceTotal";

/** The lines and totals of `invoice`. A line from the catalog calls `onOpenProduct(productId)`. */
export function InvoiceLinesCard({ invoice, onOpenProduct }) {
	const { charges, returns } = summarizeInvoiceLines(invoice.lines);
	return (
		<RowCard
			header={<CardHeader title="Items" caption={formatCount(invoice.lines.length, "line")} />}
		>
			{invoice.lines.map((line, index) => (
				<LineRow key={index} line={line} onOpenProduct={onOpenProduct} />
			))}
			<View style={styles.totals}>
				{returns < 0 ? <SubtotalRow label="Charges" amount={charges} /> : null}
				{returns < 0 ? <SubtotalRow label="Returns" amount={returns} /> : null}
				<View accessible style={styles.totalRow}>
					<AppText variant="heading">Total</AppText>
					<InvoiceTotal invoice={invoice} variant="stat" />
				</View>
			</View>
		</RowCard>
	);
}

function LineRow({ line, onOpenProduct }) {
	const Container = line.productId ? Touchable : View;
	const prefix = line.qty < 0 ? "Return · " : "";
	return (
		<Container
			accessible
			onPress={line.productId ? () => onOpenProduct(line.productId) : undefined}
			style={styles.line}
		>
			<View style={styles.lineTexts}>
				<AppText variant="strong" color={line.productId ? colors.selected : colors.text}>
					{line.description}
				</AppText>
				<AppText variant="secondary">
					{`${prefix}${formatQuantity(line.qty, line.unit)} × ${formatUnitPrice(line)}`}
				</AppText>
			</View>
			<AppText variant="strong">{formatMoney(line.amount)}</AppText>
		</Container>
	);
}

function SubtotalRow({ label, amount }) {
	return (
		<View accessible style={styles.totalRow}>
			<AppText color={colors.textSecondary}>{label}</AppText>
			<AppText>{formatMoney(amount)}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
	lineTexts: { flex: 1, gap: 1 },
	totals: { gap: 6, paddingVertical: spacing.md },
	totalRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
