import { formatShortDate } from "../../utils/dateFormat";
import { formatCount } from "../../utils/numberFormat";
import { convertToDisplay, formatMeasureValue } from "../../utils/units";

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
	return `${formatAreaValue(acres, units)} ${AREA_UNIT_NAMES[units].noun}`;
}

/** Returns "Rice · CLL18". */
export function formatCrop({ crop, variety }) {
	return variety ? `${crop} · ${variety}` : crop;
}

export function formatPlanting(plantingDate, today) {
	return `${plantingDate > today ? "Planting" : "Planted"} ${formatShortDate(plantingDate, today)}`;
}

/** Returns "34.50181° N, 91.54781° W". */
export function formatCoordinates({ lat, lon }) {
	const latText = `${Math.abs(lat).toFixed(5)}°\u00a0${lat < 0 ? "S" : "N"}`;
	const lonText = `${Math.abs(lon).toFixed(5)}°\u00a0${lon < 0 ? "W" : "E"}`;
	return `${latText}, ${lonText}`;
}

export function formatFieldCount(fieldCount) {
	return formatCount(fieldCount, "field");
}
