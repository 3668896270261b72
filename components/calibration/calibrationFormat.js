import { convertSeedWeightFromLb, getRunTime } from "@levee/domain";
import { formatShortDate, formatTime, getPhoneDate } from "../../utils/dateFormat";
import { formatCount, formatNumber } from "../../utils/numberFormat";
import { convertToDisplay, formatMeasure, getUnitLabel } from "../../utils/units";

const SCALE_DIGITS = { lb: 2, oz: 1, g: 0, kg: 3 };

/** Returns "7.5 in" or "500 ft": up to `maxDigits` decimals, without trailing zeros. */
export function formatTrimmedMeasure(storedValue, measure, units, maxDigits = 2) {
	const value = formatNumber(convertToDisplay(storedValue, measure, units), maxDigits, 0);
	return `${value} ${getUnitLabel(measure, units)}`;
}

/** Returns "0.1435 ac". A very small area gets two more decimals, so it never reads as zero. */
export function formatStripArea(areaAc, units) {
	return formatMeasure(areaAc, "area", units, areaAc < 0.001 ? 6 : 4);
}

/** Returns `seedLb` as a scale set to `weightUnit` shows it: "150 g". */
export function formatScaleReading(seedLb, weightUnit) {
	const weight = convertSeedWeightFromLb(seedLb, weightUnit);
	const maxDigits = weight < 1 ? 3 : SCALE_DIGITS[weightUnit];
	return `${formatNumber(weight, maxDigits, 0)} ${weightUnit}`;
}

/** Returns "20 openers · 7.5 in rows". */
export function formatDrillSummary({ openers, rowSpacingIn }, units) {
	return `${formatCount(openers, "opener")} · ${formatTrimmedMeasure(rowSpacingIn, "spacing", units)} rows`;
}

/** Returns "16% under" or "5.1% over". A rate outside the tolerance never reads as "5%". */
export function formatDeviation(deviationPercent) {
	const magnitude = Math.abs(deviationPercent);
	const percent = magnitude < 6 ? Math.ceil(magnitude * 10) / 10 : Math.round(magnitude);
	return `${formatNumber(percent, 1, 0)}% ${deviationPercent < 0 ? "under" : "over"}`;
}

/** Returns "Jun 7, 6:12 am". */
export function formatRunTime(run, today) {
	const timeMs = getRunTime(run);
	return `${formatShortDate(getPhoneDate(timeMs), today)}, ${formatTime(timeMs)}`;
}
