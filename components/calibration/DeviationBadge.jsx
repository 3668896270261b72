import { compareSeedingRate } from "@levee/domain";
import { Badge } from "../ui/Badge";
import { formatDeviation } from "./calibrationFormat";

/** Says how the rate of `run` compares with the target that it was measured against. */
export function DeviationBadge({ run }) {
	const { isWithinTarget, deviationPercent } = compareSeedingRate(run);
	if (isWithinTarget) return <Badge tone="good" icon="check-circle" label="Within target" />;
	return <Badge tone="caution" icon="alert" label={formatDeviation(deviationPercent)} />;
}
