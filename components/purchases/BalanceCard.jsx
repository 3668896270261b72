import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { formatShortDate } from "../../utils/dateFormat";
import { formatCount, formatMoney } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { GradientFill } from "../ui/GradientFill";

function describeUnpaidInvoices({ unpaidCount, nextDueDate }, today) {
	if (unpaidCount === 0) return "No unpaid invoices";
	const countText = formatCount(unpaidCount, "unpaid invoice");
	return nextDueDate ? `${countText} · next due ${formatShortDate(nextDueDate, today)}` : countText;
}

/** `summary` is the result of summarizeBalance. */
export const BalanceCard = memo(function BalanceCard({ summary, today }) {
	const { balance, unpaidCount, overdueBalance } = summary;
	return (
		<View accessible style={styles.card}>
			<GradientFill />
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
		</View>
	);
});

const styles = StyleSheet.create({
	card: { gap: 2, padding: spacing.lg, borderRadius: radii.card, overflow: "hidden" },
	topRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.sm,
		rowGap: spacing.xs,
	},
});
