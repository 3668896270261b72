import { useMemo, useReducer } from "react";
import { createDraft, getOutline, reduceDraft } from "./boundaryDraft";

/** Returns the draft of `initialBoundary`, its `outline`, and `edits`, which keeps its identity. */
export function useBoundaryDraft(initialBoundary) {
	const [draft, dispatch] = useReducer(reduceDraft, initialBoundary, createDraft);
	const outline = useMemo(() => getOutline(draft), [draft]);
	const edits = useMemo(
		() => ({
			tapMap: (point, viewport) => dispatch({ type: "mapTapped", point, viewport }),
			appendCorner: (point) => dispatch({ type: "cornerAppended", point }),
			selectCorner: (index) => dispatch({ type: "cornerSelected", index }),
			dragCorner: (index, point) => dispatch({ type: "cornerDragged", index, point }),
			dropCorner: (index, point) => dispatch({ type: "cornerDropped", index, point }),
			removeSelectedCorner: () => dispatch({ type: "selectedCornerRemoved" }),
			clear: () => dispatch({ type: "cleared" }),
			undo: () => dispatch({ type: "undone" }),
		}),
		[],
	);
	return { draft, outline, edits };
}
