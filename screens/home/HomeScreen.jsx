import { useDispatch, useSelector } from "react-redux";
import { HomeHeader } from "../../components/home/HomeHeader";
import { HomeShortcuts } from "../../components/home/HomeShortcuts";
import { HomePriceCard } from "../../components/markets/HomePriceCard";
import { HomeInvoicesCard } from "../../components/purchases/HomeInvoicesCard";
import { HomeRebateCards } from "../../components/rebates/HomeRebateCards";
import { RejectedEditsBanner } from "../../components/sync/RejectedEditsBanner";
import { Screen } from "../../components/ui/Screen";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { HomeWeatherCard } from "../../components/weather/HomeWeatherCard";
import { useRefresh } from "../../hooks/useRefresh";
import { refreshHome } from "../../store/home/homeThunks";
import { selectIsOnline } from "../../store/sync/syncSlice";

export function HomeScreen() {
	const dispatch = useDispatch();
	const isOnline = useSelector(selectIsOnline);
	const { isRefreshing, refresh } = useRefresh(() => dispatch(refreshHome()));
	// Each card has its own loading and failed states. The page adds only the one Offline banner.
	const source = { hasCopy: true, errorCode: null, isOnline, isRefreshing, refresh };

	return (
		<Screen>
			<HomeHeader />
			<ScrollPage source={source} offlineMessage="Showing what is saved on this phone.">
				<RejectedEditsBanner />
				<HomeWeatherCard />
				<HomeRebateCards />
				<HomePriceCard />
				<HomeInvoicesCard />
				<HomeShortcuts />
			</ScrollPage>
		</Screen>
	);
}
