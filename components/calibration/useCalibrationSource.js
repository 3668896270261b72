import { useSelector } from "react-redux";
import { useCollections } from "../../hooks/useCollections";
import { selectListedDrills } from "../../store/calibration/calibrationSelectors";
import { selectHasCopy } from "../../store/records/recordsSelectors";

export const OFFLINE_MESSAGE = "You can still calibrate. Runs sync when you have signal.";

const COLLECTION_NAMES = ["drills", "calibrationRuns"];

/**
 * Returns the `source` of the drills and their runs. Drills show even when the runs cannot be
 * pulled; `hasRunsCopy` then tells an unknown history from an empty one.
 */
export function useCalibrationSource() {
	const source = useCollections(COLLECTION_NAMES);
	const hasDrills = useSelector((state) => selectListedDrills(state).length > 0);
	const hasRunsCopy = useSelector((state) => selectHasCopy(state, "calibrationRuns"));
	return { ...source, hasCopy: source.hasCopy || hasDrills, hasRunsCopy };
}
