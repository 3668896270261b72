import { useSelector } from "react-redux";
import { useCollections } from "../../hooks/useCollections";
import { MARKET_COLLECTIONS } from "../../store/markets/marketSelectors";
import { selectHasCopy } from "../../store/records/recordsSelectors";

/** useCollections for quotes and cash bids, except that stored quotes show without the bids. */
export function useMarketSource() {
	const source = useCollections(MARKET_COLLECTIONS);
	const hasCopy = useSelector((state) => selectHasCopy(state, "futuresQuotes"));
	return { ...source, hasCopy, isLoading: source.isLoading && !hasCopy };
}
