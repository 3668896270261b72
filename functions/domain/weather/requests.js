import * as v from "valibot";
import { idSchema } from "../common/schemas.js";

const MAX_FIELD_COUNT = 50;
const CELLS_PER_DEGREE = 100;

/** Rounds `{ lat, lon }` to the center of its 0.01° cell. */
export function roundToWeatherCell({ lat, lon }) {
	// Adding 0 turns -0 into 0.
	const roundDegrees = (degrees) => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE + 0;
	return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

export function getWeatherCellKey(point) {
	const { lat, lon } = roundToWeatherCell(point);
	return `${lat},${lon}`;
}

export function isSameWeatherPoint(first, second) {
	return first.lat === second.lat && first.lon === second.lon;
}

const positionSchema = v.pipe(
	v.object({
		lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
		lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
	}),
	v.transform(roundToWeatherCell),
);

const flagSchema = v.nullish(v.boolean(), false);

/**
 * `position` is the phone's, and is used only for a field without a location. `isForced` marks a
 * pull-to-refresh. `shouldPack` asks for the forecast as a packJson string, which is 60% smaller.
 */
export const fieldWeatherRequestSchema = v.object({
	fieldId: idSchema,
	position: v.nullish(positionSchema, null),
	isForced: flagSchema,
	shouldPack: flagSchema,
});

export const weatherForFieldsRequestSchema = v.object({
	fieldIds: v.pipe(v.array(idSchema), v.minLength(1), v.maxLength(MAX_FIELD_COUNT)),
	isForced: flagSchema,
});
