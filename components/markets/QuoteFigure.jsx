import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { formatBushelPrice, formatFuturesPrice, formatQuoteTime } from "./marketFormat";
import { ChangeBadge, DelayedBadge } from "./QuoteBadges";

/** A quote's price and change above its unit and time. `isCompact` omits the percent and $/bu. */
export function QuoteFigure({ quote, nowMs, isCompact = false, isOnDark = false }) {
	const captionProps = {
		variant: "secondary",
		color: isOnDark ? colors.onDarkSecondary : undefined,
	};
	const timeText = formatQuoteTime(quote.quotedAt, nowMs);
	const timeRow = (
		<View style={styles.row}>
			<AppText {...captionProps}>{isCompact ? `per cwt · ${timeText}` : timeText}</AppText>
			<DelayedBadge quote={quote} nowMs={nowMs} />
		</View>
	);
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
			{isCompact ? (
				timeRow
			) : (
				<View style={[styles.row, styles.captions]}>
					<AppText {...captionProps}>per cwt · {formatBushelPrice(quote.price)} per bushel</AppText>
					{timeRow}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	figure: { gap: spacing.xs },
	row: {
		maxWidth: "100%",
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: spacing.sm,
		rowGap: spacing.xs,
	},
	compactPrice: { fontSize: 27 },
	captions: { justifyContent: "space-between" },
});
