import { formatNumber } from "./numberFormat";

// Values are stored imperial. Metric is `stored × factor + offset`; `digits` is for display.
const MEASURES = {
	area: {
		imperial: { unit: "ac", digits: 1 },
		metric: { unit: "ha", digits: 1, factor: 0.404686 },
	},
	temperature: {
		imperial: { unit: "°F", digits: 0 },
		metric: { unit: "°C", digits: 0, factor: 5 / 9, offset: -160 / 9 },
	},
	wind: {
		imperial: { unit: "mph", digits: 0 },
		metric: { unit: "km/h", digits: 0, factor: 1.609344 },
	},
	rain: { imperial: { unit: "in", digits: 2 }, metric: { unit: "mm", digits: 1, factor: 25.4 } },
	spacing: { imperial: { unit: "in", digits: 1 }, metric: { unit: "cm", digits: 1, factor: 2.54 } },
	distance: {
		imperial: { unit: "ft", digits: 1 },
		metric: { unit: "m", digits: 2, factor: 0.3048 },
	},
	weight: {
		imperial: { unit: "lb", digits: 2 },
		metric: { unit: "kg", digits: 3, factor: 0.45359237 },
	},
	seedRate: {
		imperial: { unit: "lb/ac", digits: 1 },
		metric: { unit: "kg/ha", digits: 1, factor: 0.45359237 / 0.404686 },
	},
};

export function getUnitLabel(measure, units) {
	return MEASURES[measure][units].unit;
}

export function convertToDisplay(storedValue, measure, units) {
	const { factor = 1, offset = 0 } = MEASURES[measure][units];
	return storedValue * factor + offset;
}

export function convertToStored(displayValue, measure, units) {
	const { factor = 1, offset = 0 } = MEASURES[measure][units];
	return (displayValue - offset) / factor;
}

/** Returns the number alone: "16.2". */
export function formatMeasureValue(
	storedValue,
	measure,
	units,
	digits = MEASURES[measure][units].digits,
) {
	return formatNumber(convertToDisplay(storedValue, measure, units), digits);
}

/** Returns the number and its unit: "16.2 ha". */
export function formatMeasure(storedValue, measure, units, digits) {
	return `${formatMeasureValue(storedValue, measure, units, digits)} ${getUnitLabel(measure, units)}`;
}
