import { getFrontMonth } from "@levee/domain";
import { useSelector } from "react-redux";
import { useServerNow } from "../../hooks/useServerNow";
import { selectOpenContracts } from "../../store/markets/marketSelectors";

/** Returns the quoted `contracts` that still trade at `nowMs`. The `frontMonth` may have no quote. */
export function useOpenContracts() {
	const nowMs = useServerNow();
	const frontMonth = getFrontMonth(nowMs);
	const contracts = useSelector((state) => selectOpenContracts(state, frontMonth));
	return { contracts, frontMonth, nowMs };
}
