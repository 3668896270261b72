import { getFrontMonth, getLastTradingDate } from "@levee/domain";
import { useSelector } from "react-redux";
import { CashBidsCard } from "../../components/markets/CashBidsCard";
import { ContractPrices } from "../../components/markets/ContractPrices";
import { formatContractMonth } from "../../components/markets/marketFormat";
import { MarketsSkeleton } from "../../components/markets/MarketsSkeleton";
import { PriceDisclaimer } from "../../components/markets/PriceDisclaimer";
import { useMarketSource } from "../../components/markets/useMarketSource";
import { MissingRecordState } from "../../components/ui/MissingRecordState";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { useServerNow } from "../../hooks/useServerNow";
import { selectContract } from "../../store/markets/marketSelectors";
import { formatCalendarDate } from "../../utils/dateFormat";

function describeContract(contractMonth, frontMonth) {
	if (contractMonth < frontMonth) return "Rough rice · trading has ended";
	return contractMonth === frontMonth ? "Rough rice · front month" : "Rough rice futures";
}

export function ContractDetailScreen({ route }) {
	const { contractMonth } = route.params;
	const source = useMarketSource();
	const contract = useSelector((state) => selectContract(state, contractMonth));
	const nowMs = useServerNow();

	return (
		<Screen>
			<ScreenHeader
				title={formatContractMonth(contractMonth)}
				subtitle={describeContract(contractMonth, getFrontMonth(nowMs))}
			/>
			<ScrollPage
				source={source}
				skeleton={<MarketsSkeleton />}
				offlineMessage="Showing the last prices saved on this phone."
			>
				{contract ? (
					<ContractPrices contract={contract} nowMs={nowMs} />
				) : (
					<MissingRecordState
						icon="chart-line"
						title="No price for this month"
						message="It has not been quoted lately."
					/>
				)}
				<CashBidsCard nowMs={nowMs} />
				<PriceDisclaimer>
					Last trading day: {formatCalendarDate(getLastTradingDate(contractMonth))}.
				</PriceDisclaimer>
			</ScrollPage>
		</Screen>
	);
}
