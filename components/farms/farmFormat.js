import { formatShortDate } from "../../utils/dateFormat";
import { formatCount } from "../../utils/numberFormat";
import { convertToDisplay, formatMeasureValue } from "../../utils/units";

const NO_BREAK_SPACE = "\u00a0";

/** The area unit in words, within a sentence and as a label. */
export const AREA_UNIT_NAMES = {
	imperial: { noun: "acres", label: "Acres" },
	metric: { noun: "hectares", label: "Hectares" },
};

/** Returns "40.0". A small plot gets two decimals, so that 0.1 acres is not "0.0" hectares. */
export function formatAreaValue(acres, units) {
	const isSmall = acres > 0 && convertToDisplay(acres, "area", units) < 1;
	return formatMeasureValue(acres, "area", units, isSmall ? 2 : 1);
}

/** Returns "40.0 acres". */
export function formatArea(acres, units) {
	return `${formatAreaValue(acres, units)}${NO_BREAK_SPACE}${AREA_UNIT_NAMES[units].noun}`;
}

/** Returns "Rice · CLL18". */
export function formatCrop({ crop, variety }) {
	return variety ? `${crop} · ${variety}` : crop;
}

export function formatPlanting(plantingDate, today) {
	const dateText = formatShortDate(plantingDate, today).replaceAll(" ", NO_BREAK_SPACE);
	return `${plantingDate > today ? "Planting" : "Planted"} ${dateText}`;
}

/** Returns "34.50181° N, 91.54781° W". */
export function formatCoordinates({ lat, lon }) {
	const latText = `${Math.abs(lat).toFixed(5)}°${NO_BREAK_SPACE}${lat < 0 ? "S" : "N"}`;
	const lonText = `${Math.abs(lon).toFixed(5)}°${NO_BREAK_SPACE}${lon < 0 ? "W" : "E"}`;
	return `${latText}, ${lonText}`;
}

export function formatFieldCount(fieldCount) {
	return formatCount(fieldCount, "field");
}
