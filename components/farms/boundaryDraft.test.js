import { REFERENCE_BOUNDARY } from "../../dev/fixtures/farmFixtures.js";
import { createDraft, getOutline, reduceDraft } from "./boundaryDraft";

const [first, second, third, fourth] = REFERENCE_BOUNDARY;
// One screen point is 0.00002 degrees of latitude.
const VIEWPORT = { center: first, latSpan: 0.008, width: 400, height: 400 };

function tapMap(corners, point, viewport = VIEWPORT) {
	return reduceDraft(createDraft(corners), { type: "mapTapped", point, viewport });
}

test("a tap adds the next corner", () => {
	expect(tapMap([first, second, third], fourth).corners).toEqual(REFERENCE_BOUNDARY);
});

test("a tap 15 screen points from a corner selects it and adds none", () => {
	expect(tapMap(REFERENCE_BOUNDARY, { lat: 34.4997, lon: second.lon })).toMatchObject({
		corners: REFERENCE_BOUNDARY,
		selectedIndex: 1,
	});
});

test("the same tap adds a corner when the map is zoomed in", () => {
	const draft = tapMap(
		REFERENCE_BOUNDARY,
		{ lat: 34.4997, lon: second.lon },
		{ ...VIEWPORT, latSpan: 0.002 },
	);

	expect(draft.corners).toHaveLength(5);
});

test("a tap on an edge inserts a corner between its ends", () => {
	const point = { lat: 34.5001, lon: -91.548 };

	expect(tapMap(REFERENCE_BOUNDARY, point).corners).toEqual([first, point, second, third, fourth]);
});

test("appending the position of the last corner again changes nothing", () => {
	const draft = createDraft([first, second]);

	expect(reduceDraft(draft, { type: "cornerAppended", point: second })).toBe(draft);
});

test("a drag moves the outline and leaves the corners until the drop", () => {
	const draft = reduceDraft(createDraft([first, second, third]), {
		type: "cornerDragged",
		index: 2,
		point: fourth,
	});

	expect(getOutline(draft)).toEqual([first, second, fourth]);
	expect(draft.corners).toEqual([first, second, third]);
});

test("removes the selected corner", () => {
	const actions = [{ type: "cornerSelected", index: 1 }, { type: "selectedCornerRemoved" }];

	expect(actions.reduce(reduceDraft, createDraft(REFERENCE_BOUNDARY)).corners).toEqual([
		first,
		third,
		fourth,
	]);
});

test.each([
	{ type: "cleared" },
	{ type: "cornerDropped", index: 0, point: fourth },
	{ type: "cornerAppended", point: fourth },
])("undo reverts $type", (action) => {
	const draft = createDraft([first, second, third]);

	expect([action, { type: "undone" }].reduce(reduceDraft, draft)).toEqual(draft);
});
