import { getContractSymbol } from "@levee/domain";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { CardHeader } from "../ui/CardHeader";
import { RowCard } from "../ui/RowCard";
import { Touchable } from "../ui/Touchable";
import {
	describeQuote,
	formatContractMonth,
	formatFuturesPrice,
	formatQuoteTime,
} from "./marketFormat";
import { ChangeBadge, DelayedBadge } from "./QuoteBadges";

/** The latest quote of each of `contracts`. Renders nothing without any. */
export function ContractsCard({ title, contracts, nowMs, onPressContract }) {
	if (contracts.length === 0) return null;
	return (
		<RowCard header={<CardHeader title={title} caption="$ per cwt" />}>
			{contracts.map(({ contractMonth, latestQuote }) => (
				<ContractRow
					key={contractMonth}
					quote={latestQuote}
					nowMs={nowMs}
					onPress={() => onPressContract(contractMonth)}
				/>
			))}
		</RowCard>
	);
}

function ContractRow({ quote, nowMs, onPress }) {
	return (
		<Touchable aria-label={describeQuote(quote, nowMs)} onPress={onPress} style={styles.row}>
			<View style={styles.line}>
				<View style={styles.leading}>
					<AppText variant="heading">{formatContractMonth(quote.contractMonth)}</AppText>
					<AppText variant="overline">{getContractSymbol(quote.contractMonth)}</AppText>
				</View>
				<AppText variant="heading">{formatFuturesPrice(quote.price)}</AppText>
			</View>
			<View style={styles.line}>
				<View style={styles.leading}>
					<AppText variant="secondary">{formatQuoteTime(quote.quotedAt, nowMs)}</AppText>
					<DelayedBadge quote={quote} nowMs={nowMs} />
				</View>
				<ChangeBadge quote={quote} />
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { gap: 2, paddingVertical: 10 },
	line: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
	leading: {
		flex: 1,
		minHeight: 24,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		alignContent: "center",
		columnGap: spacing.sm,
		rowGap: spacing.xs,
	},
});
