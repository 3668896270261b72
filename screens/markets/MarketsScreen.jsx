import { useSelector } from "react-redux";
import { CashBidsCard } from "../../components/markets/CashBidsCard";
import { ContractsCard } from "../../components/markets/ContractsCard";
import { FeaturedContractCard } from "../../components/markets/FeaturedContractCard";
import { MarketsSkeleton } from "../../components/markets/MarketsSkeleton";
import { PriceDisclaimer } from "../../components/markets/PriceDisclaimer";
import { useMarketSource } from "../../components/markets/useMarketSource";
import { useOpenContracts } from "../../components/markets/useOpenContracts";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { selectIsStaff } from "../../store/account/accountSelectors";

export function MarketsScreen({ navigation }) {
	const source = useMarketSource();
	const isStaff = useSelector(selectIsStaff);
	const { contracts, frontMonth, nowMs } = useOpenContracts();
	const [nearestContract, ...laterContracts] = contracts;

	const openContract = (contractMonth) => navigation.navigate("ContractDetail", { contractMonth });
	const emptyAction = isStaff
		? { actionLabel: "Post a quote", onAction: () => navigation.navigate("StaffQuoteEntry") }
		: { actionLabel: "Check again", onAction: source.refresh, isBusy: source.isRefreshing };

	return (
		<Screen>
			<ScreenHeader leading="menu" title="Markets" subtitle="Rough rice futures and bids" />
			<ScrollPage
				source={source}
				skeleton={<MarketsSkeleton />}
				offlineMessage="Showing the last prices saved on this phone."
			>
				{nearestContract ? (
					<FeaturedContractCard
						contract={nearestContract}
						isFrontMonth={nearestContract.contractMonth === frontMonth}
						nowMs={nowMs}
						onPress={() => openContract(nearestContract.contractMonth)}
					/>
				) : (
					<EmptyState
						icon="chart-line"
						title="No futures prices yet"
						message="Rough rice prices appear here as soon as they are posted."
						{...emptyAction}
					/>
				)}
				<ContractsCard
					title="Later months"
					contracts={laterContracts}
					nowMs={nowMs}
					onPressContract={openContract}
				/>
				<CashBidsCard nowMs={nowMs} />
				<PriceDisclaimer />
			</ScrollPage>
		</Screen>
	);
}
