import { MIN_BOUNDARY_POINT_COUNT, mergeRepeatedPoints, roundPoint } from "@levee/domain";
import { sizes } from "../../constants/tokens";
import { projectPoint } from "../../utils/mapViewport";

// A draft is the state of the boundary editor:
//
//   corners        The committed corners.
//   history        The earlier values of `corners`, oldest first.
//   selectedIndex  The corner that was tapped last, or null.
//   drag           `{ index, point }` while a corner is being dragged, or null.

const CORNER_HIT_DISTANCE = sizes.touchTarget / 2;
const EDGE_HIT_DISTANCE = 14;

export function createDraft(boundary) {
	return { corners: boundary ?? [], history: [], selectedIndex: null, drag: null };
}

function replaceCorner(corners, { index, point }) {
	return corners.map((corner, cornerIndex) => (cornerIndex === index ? roundPoint(point) : corner));
}

/** Returns the corners with the one being dragged at its current position. */
export function getOutline({ corners, drag }) {
	return drag ? replaceCorner(corners, drag) : corners;
}

function commitCorners(draft, corners) {
	return { ...createDraft(corners), history: [...draft.history, draft.corners] };
}

function insertCorner(draft, index, point) {
	const corners = [...draft.corners];
	corners.splice(index, 0, roundPoint(point));
	const isRepeated =
		mergeRepeatedPoints(corners).length <= mergeRepeatedPoints(draft.corners).length;
	return isRepeated ? draft : commitCorners(draft, corners);
}

// A corner's touch target is a square.
function getCornerDistance(tap, corner) {
	return Math.max(Math.abs(tap.x - corner.x), Math.abs(tap.y - corner.y));
}

function getEdgeDistance(tap, start, end) {
	const [dx, dy] = [end.x - start.x, end.y - start.y];
	const projection = ((tap.x - start.x) * dx + (tap.y - start.y) * dy) / (dx * dx + dy * dy || 1);
	const fraction = Math.min(Math.max(projection, 0), 1);
	return Math.hypot(tap.x - (start.x + fraction * dx), tap.y - (start.y + fraction * dy));
}

/** Returns the index of the smallest of `distances`, or -1 when it exceeds `maxDistance`. */
function findNearestIndex(distances, maxDistance) {
	const distance = Math.min(...distances);
	return distance <= maxDistance ? distances.indexOf(distance) : -1;
}

/** A tap selects the corner under it, splits the edge under it, or adds the next corner. */
function applyTap(draft, { point, viewport }) {
	const tap = projectPoint(point, viewport);
	const positions = draft.corners.map((corner) => projectPoint(corner, viewport));

	const cornerDistances = positions.map((position) => getCornerDistance(tap, position));
	const cornerIndex = findNearestIndex(cornerDistances, CORNER_HIT_DISTANCE);
	if (cornerIndex >= 0) return { ...draft, selectedIndex: cornerIndex };

	const edgeDistances = positions.map((start, index) =>
		getEdgeDistance(tap, start, positions[(index + 1) % positions.length]),
	);
	const edgeIndex = findNearestIndex(edgeDistances, EDGE_HIT_DISTANCE);
	const isOnEdge = edgeIndex >= 0 && positions.length >= MIN_BOUNDARY_POINT_COUNT;
	return insertCorner(draft, isOnEdge ? edgeIndex + 1 : positions.length, point);
}

export function reduceDraft(draft, action) {
	switch (action.type) {
		case "mapTapped":
			return applyTap(draft, action);
		case "cornerAppended":
			return insertCorner(draft, draft.corners.length, action.point);
		case "cornerSelected":
			return { ...draft, selectedIndex: action.index };
		case "cornerDragged":
			return { ...draft, drag: { index: action.index, point: action.point } };
		case "cornerDropped":
			return commitCorners(draft, replaceCorner(draft.corners, action));
		case "selectedCornerRemoved":
			return commitCorners(
				draft,
				draft.corners.filter((corner, index) => index !== draft.selectedIndex),
			);
		case "cleared":
			return commitCorners(draft, []);
		case "undone":
			if (draft.history.length === 0) return draft;
			return { ...createDraft(draft.history.at(-1)), history: draft.history.slice(0, -1) };
		default:
			throw new Error(`action.type must be a draft action, received ${action.type}`);
	}
}
