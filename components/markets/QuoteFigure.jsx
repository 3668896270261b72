import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { formatBushelPrice, formatFuturesPrice, formatQuoteTime } from "./marketFormat";
import { ChangeBadge, DelayedBadge } from "./QuoteBadges";

/** A quote's price and change above its unit and time. `isCompact` omits the percent and $/bu. */
export function QuoteFigure({ quote, nowMs, isCompact = false, isOnDark = false }) {
	const bushelText = isCompact ? "" : ` · ${formatBushelPrice(quote.price)} per bushel`;
	// No-break spaces keep the time on one line when the caption wraps.
	const timeText = formatQuoteTime(quote.quotedAt, nowMs).replaceAll(" ", "\u00a0");
	return (
		<View style={styles.figure}>
			<View style={styles.row}>
				<AppText
					variant="figure"
					color={isOnDark ? colors.onDark : undefined}
					style={isCompact && styles.compactPrice}
				>
					{formatFuturesPrice(quote.price)}
				</AppText>
				<ChangeBadge quote={quote} hasPercent={!isCompact} />
			</View>
			<View style={styles.row}>
				<AppText
					variant="secondary"
					color={isOnDark ? colors.onDarkSecondary : undefined}
					style={styles.caption}
				>
					per cwt{bushelText} · {timeText}
				</AppText>
				<DelayedBadge quote={quote} nowMs={nowMs} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	figure: { gap: 2 },
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: spacing.sm,
		rowGap: spacing.xs,
	},
	compactPrice: { fontSize: 27 },
	caption: { flexShrink: 1 },
});
