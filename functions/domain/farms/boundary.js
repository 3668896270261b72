import geographiclib from "geographiclib-geodesic";
import { calculateCentroid, findIntersectingEdges, isCollinear } from "./polygon.js";

export const MIN_BOUNDARY_POINT_COUNT = 3;
export const MAX_BOUNDARY_POINT_COUNT = 500;

const SQUARE_METERS_PER_ACRE = 4046.86;
const MIN_AREA_SQUARE_METERS = 1;
// One grid unit is about 1 cm. Integer coordinates make the intersection tests exact.
const GRID_UNITS_PER_DEGREE = 1e7;
// About half a meter.
const MERGE_DISTANCE_DEGREES = 5e-6;

/** Returns the equivalent of `degrees` from -180 to 180. */
export function wrapLongitude(degrees) {
	return degrees - 360 * Math.round(degrees / 360);
}

/** Rounds `point` to about 1 cm, which halves its size in storage and in a push. */
export function roundPoint({ lat, lon }) {
	return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) };
}

function isValidPoint({ lat, lon }) {
	return [lat, lon].every(Number.isFinite) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

function isSamePoint(first, second) {
	const distanceDegrees = Math.hypot(first.lat - second.lat, wrapLongitude(first.lon - second.lon));
	return distanceDegrees < MERGE_DISTANCE_DEGREES;
}

/** Removes each point that repeats the previous one, and final points that repeat the first. */
export function mergeRepeatedPoints(points) {
	const corners = [];
	for (const point of points) {
		if (corners.length === 0 || !isSamePoint(corners.at(-1), point)) corners.push(point);
	}
	while (corners.length > 1 && isSamePoint(corners.at(-1), corners[0])) corners.pop();
	return corners;
}

// Intersections and the centroid do not depend on the scale of either axis, so none is applied.
function convertToGrid(corners) {
	return corners.map(({ lat, lon }) => ({
		x: Math.round(wrapLongitude(lon - corners[0].lon) * GRID_UNITS_PER_DEGREE),
		y: Math.round((lat - corners[0].lat) * GRID_UNITS_PER_DEGREE),
	}));
}

function convertFromGrid({ x, y }, origin) {
	return roundPoint({
		lat: origin.lat + y / GRID_UNITS_PER_DEGREE,
		lon: wrapLongitude(origin.lon + x / GRID_UNITS_PER_DEGREE),
	});
}

function calculateSquareMeters(corners) {
	const polygon = geographiclib.Geodesic.WGS84.Polygon(false);
	for (const { lat, lon } of corners) polygon.AddPoint(lat, lon);
	return Math.abs(polygon.Compute(false, true).area);
}

/**
 * Measures the polygon through `points`, `[{ lat, lon }]`, in either direction. Returns its geodesic
 * `acres` and its area centroid as `center`, or an `error`: "invalidPoint", "tooFewPoints",
 * "tooManyPoints", "zeroArea", or "crossingEdges" with `crossingEdges`, a list of point pairs.
 */
export function measureBoundary(points) {
	if (!points.every(isValidPoint)) return { error: "invalidPoint" };
	const corners = mergeRepeatedPoints(points);
	if (corners.length < MIN_BOUNDARY_POINT_COUNT) return { error: "tooFewPoints" };
	if (corners.length > MAX_BOUNDARY_POINT_COUNT) return { error: "tooManyPoints" };

	const vertices = convertToGrid(corners);
	if (isCollinear(vertices)) return { error: "zeroArea" };
	const crossingEdges = findIntersectingEdges(vertices).map((index) => [
		corners[index],
		corners[(index + 1) % corners.length],
	]);
	if (crossingEdges.length > 0) return { error: "crossingEdges", crossingEdges };

	const squareMeters = calculateSquareMeters(corners);
	if (squareMeters < MIN_AREA_SQUARE_METERS) return { error: "zeroArea" };
	return {
		acres: squareMeters / SQUARE_METERS_PER_ACRE,
		center: convertFromGrid(calculateCentroid(vertices), corners[0]),
	};
}
