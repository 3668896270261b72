import { ContractDetailScreen } from "../../screens/markets/ContractDetailScreen";
import { MarketsScreen } from "../../screens/markets/MarketsScreen";
import { StaffCashBidEntryScreen } from "../../screens/markets/StaffCashBidEntryScreen";
import { StaffQuoteEntryScreen } from "../../screens/markets/StaffQuoteEntryScreen";

export const marketRoutes = {
	tab: { Markets: MarketsScreen, ContractDetail: ContractDetailScreen },
	staff: { StaffQuoteEntry: StaffQuoteEntryScreen, StaffCashBidEntry: StaffCashBidEntryScreen },
};
