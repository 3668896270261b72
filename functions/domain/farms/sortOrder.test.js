import fc from "fast-check";
import { getFarmMoveChanges, getNextSortOrder } from "./sortOrder.js";

function buildFarms(sortOrders) {
	return sortOrders.map((sortOrder, index) => ({ id: "abcdefgh"[index], sortOrder }));
}

function applyChanges(farms, changes) {
	return farms
		.map((farm) => ({ ...farm, ...changes.find(({ id }) => id === farm.id) }))
		.sort(
			(first, second) => first.sortOrder - second.sortOrder || first.id.localeCompare(second.id),
		);
}

test("puts the first farm at 1024", () => {
	expect(getNextSortOrder([])).toBe(1024);
});

test("puts a new farm 1024 after the last", () => {
	expect(getNextSortOrder(buildFarms([1024, 1536]))).toBe(2560);
});

test.each([
	["between two others", 0, 1, { id: "a", sortOrder: 2560 }],
	["to the top", 2, 0, { id: "c", sortOrder: 0 }],
	["to the bottom", 0, 2, { id: "a", sortOrder: 4096 }],
])("changes only a farm that moves %s", (description, fromIndex, toIndex, expectedChange) => {
	expect(getFarmMoveChanges(buildFarms([1024, 2048, 3072]), fromIndex, toIndex)).toEqual([
		expectedChange,
	]);
});

test("changes nothing when a farm is dropped at its own index", () => {
	expect(getFarmMoveChanges(buildFarms([1024]), 0, 0)).toEqual([]);
});

test("renumbers when no gap remains", () => {
	expect(getFarmMoveChanges(buildFarms([1024, 1025, 3072]), 2, 1)).toEqual([
		{ id: "c", sortOrder: 2048 },
		{ id: "b", sortOrder: 3072 },
	]);
});

test("any sequence of moves yields the requested order, from tied and adjacent values too", () => {
	const sortOrdersArbitrary = fc.array(fc.integer({ min: -3, max: 6 }), {
		minLength: 2,
		maxLength: 8,
	});
	const movesArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 1, maxLength: 40 });

	fc.assert(
		fc.property(sortOrdersArbitrary, movesArbitrary, (sortOrders, moves) => {
			let farms = applyChanges(buildFarms(sortOrders), []);
			const expectedIds = farms.map(({ id }) => id);
			for (const move of moves) {
				const [fromIndex, toIndex] = move.map((value) => value % sortOrders.length);
				expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));

				farms = applyChanges(farms, getFarmMoveChanges(farms, fromIndex, toIndex));

				expect(farms.map(({ id }) => id)).toEqual(expectedIds);
				expect(farms.every(({ sortOrder }) => Number.isInteger(sortOrder))).toBe(true);
			}
		}),
		{ seed: 1, numRuns: 200 },
	);
});
