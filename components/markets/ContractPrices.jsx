import { buildPriceHistory, PRICE_HISTORY_DAY_COUNT } from "@levee/domain";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { useToday } from "../../hooks/useNow";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { StatTiles } from "../ui/StatTiles";
import { getPriceRange } from "./chartLayout";
import { formatFuturesPrice } from "./marketFormat";
import { PriceChart } from "./PriceChart";
import { QuoteFigure } from "./QuoteFigure";

/** A contract's latest quote with its chart, and the range that the chart covers. */
export function ContractPrices({ contract: { quotes, latestQuote }, nowMs }) {
	const today = useToday();
	const history = useMemo(() => buildPriceHistory(quotes, today), [quotes, today]);
	return (
		<>
			<Card style={styles.card}>
				<QuoteFigure quote={latestQuote} nowMs={nowMs} />
				{history.length > 0 ? <PriceChart history={history} /> : <NoHistory />}
			</Card>
			{history.length > 1 ? <RangeTiles {...getPriceRange(history)} /> : null}
		</>
	);
}

function NoHistory() {
	return (
		<View style={styles.noHistory}>
			<Icon name="chart-line" size={32} color={colors.textSecondary} />
			<AppText variant="secondary" isCentered>
				No prices in the last {PRICE_HISTORY_DAY_COUNT} days.
			</AppText>
		</View>
	);
}

function RangeTiles({ low, high }) {
	return (
		<StatTiles
			stats={[
				{ label: `${PRICE_HISTORY_DAY_COUNT}-day high`, value: formatFuturesPrice(high) },
				{ label: `${PRICE_HISTORY_DAY_COUNT}-day low`, value: formatFuturesPrice(low) },
			]}
		/>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.md },
	noHistory: {
		alignItems: "center",
		gap: spacing.sm,
		padding: spacing.xl,
		borderRadius: radii.control,
		backgroundColor: colors.inset,
	},
});
