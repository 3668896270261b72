import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "../../hooks/useServices";
import { fitViewport } from "../../utils/mapViewport";

// The Grand Prairie of Arkansas, for a first field on a phone that gives no position.
const FALLBACK_CAMERA = { center: { lat: 34.5, lon: -91.55 }, latSpan: 1.5 };
// In degrees of latitude: about 220 m and 1.3 km.
const MIN_BOUNDARY_SPAN = 0.002;
const POINT_SPAN = 0.012;
// Keeps every corner clear of the map buttons on a 320-point screen.
const FRAME_PADDING_RATIO = 0.24;

function frameCamera(points) {
	const minLatSpan = points.length === 1 ? POINT_SPAN : MIN_BOUNDARY_SPAN;
	const { center, latSpan } = fitViewport(points, {
		width: 1,
		height: 1,
		padding: FRAME_PADDING_RATIO,
		minLatSpan,
	});
	return { center, latSpan };
}

/**
 * Returns BoundaryMap's `camera` and `isPositionShown`, and `showPosition(position)`. The camera
 * starts on `initialPoints`, or without any moves to the phone unless drawing has begun by then.
 */
export function useMapCamera(initialPoints, hasCorners) {
	const { location } = useServices();
	const [needsPosition] = useState(initialPoints.length === 0);
	const [state, setState] = useState(() => ({
		camera: needsPosition ? FALLBACK_CAMERA : frameCamera(initialPoints),
		isPositionShown: false,
	}));

	function showPosition(position) {
		setState({ camera: frameCamera([position]), isPositionShown: true });
	}

	const showFirstPosition = useEffectEvent((position) => {
		if (!hasCorners) showPosition(position);
	});
	useEffect(() => {
		if (!needsPosition) return;
		// The fallback camera stays after a failure. The map's location button reports the cause.
		location.getPosition().then(
			(position) => showFirstPosition(position),
			() => {},
		);
	}, [location, needsPosition]);

	return { ...state, showPosition };
}
