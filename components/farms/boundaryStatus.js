import {
	FIELD_ACRES_RANGE,
	MAX_BOUNDARY_POINT_COUNT,
	measureBoundary,
	roundAcres,
} from "@levee/domain";
import { formatArea } from "./farmFormat";

const ERROR_MESSAGES = {
	invalidPoint: "A corner is off the map. Undo it.",
	tooManyPoints: `A boundary can have ${MAX_BOUNDARY_POINT_COUNT} corners. Undo or remove one.`,
	zeroArea: "These corners are in a line. Add one to the side.",
	crossingEdges: "Edges cross. Drag a corner or undo.",
};

function describeRangeError(acres, units) {
	const { min, max } = FIELD_ACRES_RANGE;
	if (acres < min) return `Too small. A field is at least ${formatArea(min, units)}.`;
	if (acres > max) return `Too large. A field is at most ${formatArea(max, units)}.`;
	return null;
}

/**
 * Returns `{ acres, crossingEdges, errorMessage, isUsable }` for the editor. An outline with too few
 * corners is unfinished: not usable, and not an error. `acres` is null without a measurement.
 */
export function getBoundaryStatus(outline, units) {
	const { error, acres = null, crossingEdges = [] } = measureBoundary(outline);
	const errorMessage = error
		? (ERROR_MESSAGES[error] ?? null)
		: describeRangeError(roundAcres(acres), units);
	return { acres, crossingEdges, errorMessage, isUsable: !error && !errorMessage };
}
