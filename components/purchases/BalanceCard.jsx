import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { formatShortDate } from "../../utils/dateFormat";
import { formatCount, formatMoney } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { GradientCard } from "../ui/GradientCard";

function describeUnpaidInvoices({ unpaidCount, nextDueDate }, today) {
	if (unpaidCount === 0) return "No unpaid invoices";
	const countText = formatCount(unpaidCount, "unpaid invoice");
	return nextDueDate ? `${countText} · next due ${formatShortDate(nextDueDate, today)}` : countText;
}

/** `summary` is the result of summarizeBalance. */
export const BalanceCard = memo(function BalanceCard({ summary, today }) {
	const { balance, unpaidCount, overdueBalance } = summary;
	return (
		<GradientCard accessible style={styles.card}>
			<View style={styles.topRow}>
				<AppText variant="overline" color={colors.onDarkSecondary}>
					{balance < 0 ? "Credit balance" : "Balance due"}
				</AppText>
				{overdueBalance > 0 ? (
					<Badge tone="poor" icon="alert-circle" label={`${formatMoney(overdueBalance)} overdue`} />
				) : null}
				{unpaidCount === 0 ? <Badge tone="accent" icon="check-circle" label="All paid up" /> : null}
			</View>
			<AppText variant="figure" color={colors.onDark} numberOfLines={1} adjustsFontSizeToFit>
				{formatMoney(Math.abs(balance))}
			</AppText>
			<AppText variant="secondary" color={colors.onDarkSecondary}>
				{describeUnpaidInvoices(summary, today)}
			</AppText>
		</GradientCard>
	);
});

const styles = StyleSheet.create({
	card: { gap: 2 },
	topRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.sm,
		rowGap: spacing.xs,
	},
});
