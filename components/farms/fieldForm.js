import {
	FIELD_ACRES_RANGE,
	fieldDetailsSchema,
	measureBoundary,
	needsAcresConfirmation,
	parseDecimal,
	roundAcres,
} from "@levee/domain";
import * as v from "valibot";
import { createMeasureInputSchema, formatMeasureInput } from "../../utils/inputSchemas";

// Besides the details of a field, the form holds:
//
//   acres           The text of the area input, in the display units.
//   automaticAcres  The value that the app last put in that input, or null. While the input still
//                   shows it, a new boundary replaces it; anything else is the grower's own number.
//   boundary        The corners, or null.
//   location        `{ lat, lon }`, or null. The center of a boundary takes precedence.

const DEFAULT_CROP = "Rice";
const DETAIL_KEYS = Object.keys(fieldDetailsSchema.entries);

export function formatAcresInput(acres, units) {
	return formatMeasureInput(acres, "area", units);
}

/** Returns whether `text` is what the area input shows for `acres`. */
export function isInputOfAcres(text, acres, units) {
	return acres !== null && parseDecimal(text) === parseDecimal(formatAcresInput(acres, units));
}

/** Returns `{ acres, center }` as a field stores them, or null without a valid `boundary`. */
export function measureFieldBoundary(boundary) {
	const { error, acres, center } = measureBoundary(boundary ?? []);
	return error ? null : { acres: roundAcres(acres), center };
}

/** `field` is null for a new field of the farm `farmId`. */
export function getFieldFormValues(field, { farmId, units }) {
	return {
		farmId: field?.farmId ?? farmId,
		name: field?.name ?? "",
		crop: field?.crop ?? DEFAULT_CROP,
		variety: field?.variety ?? "",
		plantingDate: field?.plantingDate ?? null,
		acres: formatAcresInput(field?.acres, units),
		automaticAcres: field && !field.isAcresOverridden ? field.acres : null,
		boundary: field?.boundary ?? null,
		location: field && field.lat !== null ? { lat: field.lat, lon: field.lon } : null,
	};
}

export function createFieldFormSchema(field, { farmIds, units }) {
	return v.lazy(({ acres, automaticAcres }) =>
		v.looseObject({
			...fieldDetailsSchema.entries,
			farmId: v.picklist(farmIds, "Choose a farm."),
			acres: createMeasureInputSchema({
				measure: "area",
				units,
				range: FIELD_ACRES_RANGE,
				storedValue: isInputOfAcres(acres, automaticAcres, units) ? automaticAcres : field?.acres,
			}),
		}),
	);
}

function getGeometry(field, { acres, boundary, location }) {
	const measurement = measureFieldBoundary(boundary);
	const center = measurement?.center ?? location;
	return {
		acres,
		isAcresOverridden: measurement
			? acres !== measurement.acres
			: Boolean(field?.isAcresOverridden),
		boundary,
		lat: center?.lat ?? null,
		lon: center?.lon ?? null,
	};
}

function hasGeometryChanged(field, { acres, boundary, location }) {
	const getFingerprint = (points) => JSON.stringify(points?.map(({ lat, lon }) => [lat, lon]));
	return (
		acres !== field.acres ||
		getFingerprint(boundary) !== getFingerprint(field.boundary) ||
		(location?.lat ?? null) !== field.lat ||
		(location?.lon ?? null) !== field.lon
	);
}

/**
 * Returns the keys to save for the schema's output `values`: all of them when `field` is null, and
 * otherwise those that differ from it, so that an edit synced while the form was open survives. The
 * area, boundary and center depend on each other, and change together.
 */
export function getFieldChanges(field, values) {
	const detailKeys = DETAIL_KEYS.filter((key) => !field || values[key] !== field[key]);
	const details = Object.fromEntries(detailKeys.map((key) => [key, values[key]]));
	if (field && !hasGeometryChanged(field, values)) return details;
	return { ...details, ...getGeometry(field, values) };
}

/** Returns `{ enteredAcres, computedAcres }` when `changes` need a confirmation, or null. */
export function findAcresMismatch({ acres, boundary }) {
	const measurement = measureFieldBoundary(boundary);
	if (!measurement) return null;
	const mismatch = { enteredAcres: acres, computedAcres: measurement.acres };
	return needsAcresConfirmation(mismatch) ? mismatch : null;
}
