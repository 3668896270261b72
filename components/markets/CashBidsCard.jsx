import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, spacing } from "../../constants/tokens";
import { selectLatestCashBids } from "../../store/markets/marketSelectors";
import { formatMoney } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { CardHeader } from "../ui/CardHeader";
import { Icon } from "../ui/Icon";
import { RowCard } from "../ui/RowCard";
import { ListSheet } from "../ui/Sheet";
import { TextButton } from "../ui/TextButton";
import { Touchable } from "../ui/Touchable";
import { formatBushelPrice, formatDateAndTime } from "./marketFormat";

const TITLE = "Local cash bids";
const MAX_ROW_COUNT = 5;

/** The latest bid of each location. Renders nothing without any. `onPressBid` is optional. */
export function CashBidsCard({ nowMs, onPressBid }) {
	const bids = useSelector(selectLatestCashBids);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	if (bids.length === 0) return null;

	function selectBid(bid) {
		setIsSheetOpen(false);
		onPressBid(bid);
	}

	const renderBid = (bid) => (
		<CashBidRow
			key={bid.id}
			bid={bid}
			nowMs={nowMs}
			onPress={onPressBid && (() => selectBid(bid))}
		/>
	);
	return (
		<>
			<RowCard header={<CardHeader title={TITLE} caption="$ per cwt" />}>
				{bids.slice(0, MAX_ROW_COUNT).map(renderBid)}
				{bids.length > MAX_ROW_COUNT ? (
					<TextButton
						label={`See all ${bids.length} locations`}
						onPress={() => setIsSheetOpen(true)}
					/>
				) : null}
			</RowCard>
			{isSheetOpen ? (
				<ListSheet
					title={TITLE}
					subtitle="$ per cwt, newest first"
					data={bids}
					keyExtractor={(bid) => bid.id}
					renderItem={({ item }) => <RowCard>{renderBid(item)}</RowCard>}
					onClose={() => setIsSheetOpen(false)}
				/>
			) : null}
		</>
	);
}

// Not a ListRow, whose two-line title would cut off the words that tell two terminals apart.
function CashBidRow({ bid, nowMs, onPress }) {
	const Container = onPress ? Touchable : View;
	return (
		<Container accessible onPress={onPress} style={styles.row}>
			<View style={styles.texts}>
				<AppText variant="heading">{bid.location}</AppText>
				<AppText variant="secondary">{formatDateAndTime(bid.postedAt, nowMs)}</AppText>
			</View>
			<View style={styles.prices}>
				<AppText variant="heading">{formatMoney(bid.price)}</AppText>
				<AppText variant="secondary">{formatBushelPrice(bid.price)}/bu</AppText>
			</View>
			{onPress ? <Icon name="dots-vertical" color={colors.textSecondary} /> : null}
		</Container>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 10 },
	texts: { flex: 1, gap: 1 },
	prices: { alignItems: "flex-end", gap: 1 },
});
