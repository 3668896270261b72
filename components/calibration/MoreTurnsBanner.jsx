import { CALIBRATION_RANGES, calculateMinimumTurns, MIN_CALIBRATION_AREA_AC } from "@levee/domain";
import { Banner } from "../ui/Banner";
import { formatTrimmedMeasure } from "./calibrationFormat";

/** Renders nothing when `setup` covers the minimum area. */
export function MoreTurnsBanner({ setup, units }) {
	const minimumTurns = calculateMinimumTurns(setup);
	if (setup.turns >= minimumTurns) return null;

	const minimumArea = formatTrimmedMeasure(MIN_CALIBRATION_AREA_AC, "area", units, 3);
	const maxTurns = CALIBRATION_RANGES.turns.max;
	const remedy =
		minimumTurns <= maxTurns
			? `Use at least ${minimumTurns} turns.`
			: `That takes ${minimumTurns} turns and a run allows ${maxTurns}, so catch more openers if you can.`;
	return (
		<Banner
			tone="caution"
			title="Run more turns"
			message={`A reliable rate needs ${minimumArea}. ${remedy}`}
		/>
	);
}
