import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { colors } from "../../constants/tokens";
import { selectLatestCashBids } from "../../store/markets/marketSelectors";
import { formatMoney } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { CardHeader } from "../ui/CardHeader";
import { Divider } from "../ui/Divider";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { RowCard } from "../ui/RowCard";
import { ListSheet } from "../ui/Sheet";
import { TextButton } from "../ui/TextButton";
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
					renderItem={({ item }) => renderBid(item)}
					ItemSeparatorComponent={Divider}
					onClose={() => setIsSheetOpen(false)}
				/>
			) : null}
		</>
	);
}

function CashBidRow({ bid, nowMs, onPress }) {
	const trailing = (
		<>
			<View style={styles.prices}>
				<AppText variant="heading">{formatMoney(bid.price)}</AppText>
				<AppText variant="secondary">{formatBushelPrice(bid.price)}/bu</AppText>
			</View>
			{onPress ? <Icon name="dots-vertical" color={colors.textSecondary} /> : null}
		</>
	);
	return (
		<ListRow
			accessible
			title={bid.location}
			subtitle={formatDateAndTime(bid.postedAt, nowMs)}
			trailing={trailing}
			onPress={onPress}
		/>
	);
}

const styles = StyleSheet.create({
	prices: { alignItems: "flex-end", gap: 1 },
});
