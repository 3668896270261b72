import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { openTab } from "../../utils/navigation";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { CardStatus } from "../ui/CardStatus";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { SkeletonBlock, SkeletonGroup } from "../ui/Skeleton";
import { Touchable } from "../ui/Touchable";
import { describeQuote, formatContractMonth } from "./marketFormat";
import { QuoteFigure } from "./QuoteFigure";
import { Sparkline } from "./Sparkline";
import { useMarketSource } from "./useMarketSource";
import { useOpenContracts } from "./useOpenContracts";

/** The price of the nearest quoted contract, for Home. It also stores all of Markets for offline use. */
export function HomePriceCard() {
	const navigation = useNavigation();
	const source = useMarketSource();
	const { contracts, nowMs } = useOpenContracts();
	const openMarkets = () => openTab(navigation, "Markets");

	if (source.isLoading) return <PriceSkeleton />;
	return (
		<Card style={styles.card}>
			{contracts.length > 0 ? (
				<ContractPrice contract={contracts[0]} nowMs={nowMs} onPress={openMarkets} />
			) : (
				<ListRow
					leading={<IconTile icon="chart-line" />}
					title="Rough rice"
					subtitle={source.hasCopy ? "No futures prices yet." : "Futures and local bids"}
					onPress={openMarkets}
				/>
			)}
			<CardStatus source={source} subject="prices" />
		</Card>
	);
}

function ContractPrice({ contract: { contractMonth, quotes, latestQuote }, nowMs, onPress }) {
	return (
		<Touchable aria-label={describeQuote(latestQuote, nowMs)} onPress={onPress} style={styles.row}>
			<View style={styles.texts}>
				<AppText variant="overline">Rough rice · {formatContractMonth(contractMonth)}</AppText>
				<QuoteFigure quote={latestQuote} nowMs={nowMs} isCompact />
			</View>
			<Sparkline quotes={quotes} height={46} style={styles.sparkline} />
		</Touchable>
	);
}

function PriceSkeleton() {
	return (
		<Card>
			<SkeletonGroup style={styles.skeleton}>
				<SkeletonBlock width="45%" height={12} />
				<SkeletonBlock width="60%" height={26} />
				<SkeletonBlock width="40%" height={12} />
			</SkeletonGroup>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingVertical: spacing.xs },
	row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
	texts: { flexShrink: 1 },
	sparkline: { flex: 1 },
	skeleton: { gap: spacing.sm },
});
