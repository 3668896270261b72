import { MAX_LINE_DECIMALS } from "@levee/domain";
import { formatNumber } from "./numberFormat";

// A billing unit is free text. Abbreviations, and words that are not listed, have no plural.
const UNITS_WITH_PLURAL = /^(acre|bag|case|drum|gallon|jug|load|pallet|roll|ton|tote|unit)$/i;

/** Returns "60 gal", "1 bag" or "140 bags". */
export function formatQuantity(qty, unit) {
	const suffix = Math.abs(qty) !== 1 && UNITS_WITH_PLURAL.test(unit) ? "s" : "";
	return `${formatNumber(qty, MAX_LINE_DECIMALS, 0)} ${unit}${suffix}`;
}
