import { compareSeedingRate, measureCalibrationStrip } from "@levee/domain";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { DetailTiles } from "../ui/DetailTiles";
import { formatStripArea, formatTrimmedMeasure } from "./calibrationFormat";
import { GateAdviceCard } from "./GateAdviceCard";
import { MoreTurnsBanner } from "./MoreTurnsBanner";
import { RateCard } from "./RateCard";

/** The cards of a result. `run` is a saved run, or the wizard's measurements. */
export function RunResult({ run, units }) {
	const { widthFt, distanceFt } = measureCalibrationStrip(run);
	return (
		<>
			<RateCard run={run} units={units} />
			{compareSeedingRate(run).isImplausible ? (
				<Banner
					tone="caution"
					title="That is far from the target"
					message="Check the weight, its unit and the openers caught before you move the gate."
				/>
			) : null}
			<MoreTurnsBanner setup={run} units={units} />
			<GateAdviceCard run={run} />
			<Card>
				<DetailTiles
					tiles={[
						{ label: "Width", value: formatTrimmedMeasure(widthFt, "distance", units) },
						{ label: "Distance", value: formatTrimmedMeasure(distanceFt, "distance", units) },
						{ label: "Area", value: formatStripArea(run.areaAc, units) },
						{ label: "Seed caught", value: formatTrimmedMeasure(run.seedLb, "weight", units, 3) },
					]}
				/>
			</Card>
		</>
	);
}
