import { useSelector } from "react-redux";
import { useCollections } from "../../hooks/useCollections";
import { selectFarms } from "../../store/farms/farmSelectors";

export const OFFLINE_MESSAGE = "Changes are saved on this phone and sync when you have signal.";

/** Returns the `source` of the farm and field lists. */
export function useFarmSource() {
	const source = useCollections(["farms", "fields"]);
	const hasUnsentFarm = useSelector((state) => selectFarms(state).some((farm) => farm.syncStatus));
	// A farm added offline must show even though `fields` has never been pulled.
	return { ...source, hasCopy: source.hasCopy || hasUnsentFarm };
}
