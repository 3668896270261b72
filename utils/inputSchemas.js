import { parseDecimal } from "@levee/domain";
import * as v from "valibot";
import { formatNumber } from "./numberFormat";
import { convertToDisplay, convertToStored, getUnitLabel } from "./units";

const MEASURE_INPUT_DIGITS = 2;

const decimalTextSchema = v.pipe(
	v.string(),
	v.trim(),
	v.nonEmpty("Enter a number."),
	v.transform(parseDecimal),
	v.number("Enter a number, like 12.5."),
);

/** Reads typed text as a number, and then applies the domain's `numberSchema` to it. */
export function createDecimalInputSchema(numberSchema) {
	return v.pipe(decimalTextSchema, numberSchema);
}

/** Returns the text that a measure input starts with. */
export function formatMeasureInput(storedValue, measure, units) {
	if (storedValue === null || storedValue === undefined) return "";
	return formatNumber(convertToDisplay(storedValue, measure, units), MEASURE_INPUT_DIGITS, 0);
}

// Rounded inward, so that typing either bound is accepted.
function describeRange({ min, max }, measure, units) {
	const scale = 10 ** MEASURE_INPUT_DIGITS;
	const formatBound = (bound, round) => {
		const scaledBound = Number((convertToDisplay(bound, measure, units) * scale).toFixed(6));
		return formatNumber(round(scaledBound) / scale, MEASURE_INPUT_DIGITS, 0);
	};
	return `Enter ${formatBound(min, Math.ceil)} to ${formatBound(max, Math.floor)} ${getUnitLabel(measure, units)}.`;
}

/**
 * Reads text typed in the user's `units` as an imperial value within `range`, `{ min, max }`.
 * Text that still shows `storedValue` outputs that value exactly, so an untouched input in metric
 * does not drift.
 */
export function createMeasureInputSchema({ measure, units, range, storedValue }) {
	const untouchedValue = parseDecimal(formatMeasureInput(storedValue, measure, units));
	const convertInput = (value) =>
		value === untouchedValue
			? storedValue
			: Number(convertToStored(value, measure, units).toPrecision(12));

	return v.pipe(
		decimalTextSchema,
		v.transform(convertInput),
		v.check(
			(value) => value >= range.min && value <= range.max,
			describeRange(range, measure, units),
		),
	);
}
