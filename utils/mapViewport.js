import { wrapLongitude } from "@levee/domain";

// A viewport is `{ center, latSpan, width, height }`: a north-up map of `width` by `height` screen
// points that covers `latSpan` degrees from top to bottom. A position is `{ x, y }` in it. The
// projection is equirectangular, which is accurate at the scale of a farm.

/** Returns the length of a degree of longitude at `lat`, in degrees of latitude. */
export function getLongitudeScale(lat) {
	return Math.cos((lat * Math.PI) / 180);
}

export function projectPoint(point, { center, latSpan, width, height }) {
	const scale = height / latSpan;
	return {
		x: width / 2 + wrapLongitude(point.lon - center.lon) * getLongitudeScale(center.lat) * scale,
		y: height / 2 - (point.lat - center.lat) * scale,
	};
}

export function unprojectPosition({ x, y }, { center, latSpan, width, height }) {
	const scale = height / latSpan;
	return {
		lat: center.lat - (y - height / 2) / scale,
		lon: wrapLongitude(center.lon + (x - width / 2) / scale / getLongitudeScale(center.lat)),
	};
}

function findRange(values) {
	const min = values.reduce((lowest, value) => Math.min(lowest, value));
	const max = values.reduce((highest, value) => Math.max(highest, value));
	return { middle: (min + max) / 2, span: max - min };
}

/** Returns the viewport that centers `points` and leaves `padding` screen points on every side. */
export function fitViewport(points, { width, height, padding, minLatSpan = 0 }) {
	const originLon = points[0].lon;
	const lats = findRange(points.map(({ lat }) => lat));
	const lonOffsets = findRange(points.map(({ lon }) => wrapLongitude(lon - originLon)));
	const degreesPerScreenPoint = Math.max(
		lats.span / (height - 2 * padding),
		(lonOffsets.span * getLongitudeScale(lats.middle)) / (width - 2 * padding),
	);
	return {
		center: { lat: lats.middle, lon: wrapLongitude(originLon + lonOffsets.middle) },
		latSpan: Math.max(degreesPerScreenPoint * height, minLatSpan),
		width,
		height,
	};
}

/** Returns `points` as the `points` attribute of an SVG polygon or polyline. */
export function formatSvgPoints(points, viewport) {
	return points
		.map((point) => projectPoint(point, viewport))
		.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
		.join(" ");
}
