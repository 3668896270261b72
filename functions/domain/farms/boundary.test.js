import fc from "fast-check";
import {
	buildBoundary,
	buildCircularBoundary,
	REFERENCE_BOUNDARY,
} from "../../../dev/fixtures/farmFixtures.js";
import { measureBoundary } from "./boundary.js";

const [first, second, third, fourth] = REFERENCE_BOUNDARY;

test("measures the reference field as 39.99 acres", () => {
	expect(measureBoundary(REFERENCE_BOUNDARY).acres).toBeCloseTo(39.99, 2);
});

test("measures the reference field the same in the other direction", () => {
	expect(measureBoundary([fourth, third, second, first]).acres).toBeCloseTo(39.99, 2);
});

test("refuses the reference corners in the order 1, 3, 2, 4, and returns the crossing edges", () => {
	expect(measureBoundary([first, third, second, fourth])).toEqual({
		error: "crossingEdges",
		crossingEdges: [
			[first, third],
			[second, fourth],
		],
	});
});

test.each([
	[
		"a corner on another edge",
		[
			[0, 0],
			[2, 0],
			[2, 2],
			[1, 0],
			[0, 2],
		],
	],
	[
		"an edge that doubles back",
		[
			[0, 0],
			[2, 0],
			[1, 0],
			[1, 1],
		],
	],
	[
		"two loops through one corner",
		[
			[0, 0],
			[1, 0],
			[1, 1],
			[0, 0],
			[-1, 0],
			[-1, -1],
		],
	],
])("refuses %s as crossing", (description, offsets) => {
	expect(measureBoundary(buildBoundary(offsets)).error).toBe("crossingEdges");
});

test("accepts separate edges on one line", () => {
	const uShape = buildBoundary([
		[0, 0],
		[1, 0],
		[1, 1],
		[2, 1],
		[2, 0],
		[3, 0],
		[3, 2],
		[0, 2],
	]);

	expect(measureBoundary(uShape).acres).toBeCloseTo(200, 0);
});

test("uses the area centroid, which extra corners on one edge do not move", () => {
	const square = buildBoundary([
		[0, 0],
		[0.25, 0],
		[0.5, 0],
		[1, 0],
		[1, 1],
		[0, 1],
	]);

	expect(measureBoundary(square).center).toEqual({ lat: 34.5018135, lon: -91.54781 });
});

test("merges repeated taps", () => {
	const nearSecond = { lat: 34.500001, lon: -91.545621 };

	expect(measureBoundary([first, second, second, nearSecond, third, fourth]).acres).toBeCloseTo(
		39.99,
		2,
	);
});

test("merges a repeated first point", () => {
	expect(measureBoundary([...REFERENCE_BOUNDARY, first]).acres).toBeCloseTo(39.99, 2);
});

test.each([[[]], [[first, second]], [[first, second, first]]])(
	"refuses fewer than three distinct points: %j",
	(points) => {
		expect(measureBoundary(points)).toEqual({ error: "tooFewPoints" });
	},
);

test.each([
	[
		"a parallel",
		[
			[0, 0],
			[4, 0],
			[8, 0],
		],
	],
	[
		"a diagonal",
		[
			[0, 0],
			[1, 1],
			[3, 3],
			[2, 2],
		],
	],
])("refuses points along %s as zero area", (description, offsets) => {
	expect(measureBoundary(buildBoundary(offsets))).toEqual({ error: "zeroArea" });
});

test("accepts 500 points", () => {
	expect(measureBoundary(buildCircularBoundary(500)).acres).toBeCloseTo(125.6, 1);
});

test("refuses 501 points", () => {
	expect(measureBoundary(buildCircularBoundary(501))).toEqual({ error: "tooManyPoints" });
});

test.each([
	{ lat: NaN, lon: 0 },
	{ lat: 91, lon: 0 },
	{ lat: 0, lon: -181 },
	{ lat: null, lon: 0 },
])("refuses the point %j", (point) => {
	expect(measureBoundary([first, second, point])).toEqual({ error: "invalidPoint" });
});

test("centers a field that spans the antimeridian inside it", () => {
	const points = [
		{ lat: -16.8, lon: 179.999 },
		{ lat: -16.8, lon: -179.997 },
		{ lat: -16.796, lon: -179.997 },
		{ lat: -16.796, lon: 179.999 },
	];

	expect(measureBoundary(points).center).toEqual({ lat: -16.798, lon: -179.999 });
});

describe("for any star-shaped polygon", () => {
	const OPTIONS = { seed: 1, numRuns: 200 };
	const offsetsArbitrary = fc
		.array(fc.integer({ min: 20, max: 200 }), { minLength: 4, maxLength: 40 })
		.map((radii) =>
			radii.map((radius, index) => {
				const angle = (2 * Math.PI * index) / radii.length;
				return [(radius / 100) * Math.cos(angle), (radius / 100) * Math.sin(angle)];
			}),
		);

	test("the acres are within 0.1% of the shoelace formula", () => {
		fc.assert(
			fc.property(offsetsArbitrary, (offsets) => {
				const squareCount = offsets.reduce((sum, [x, y], index) => {
					const [nextX, nextY] = offsets[(index + 1) % offsets.length];
					return sum + (x * nextY - nextX * y) / 2;
				}, 0);

				const { acres } = measureBoundary(buildBoundary(offsets));

				expect(Math.abs(acres / (squareCount * 39.9927) - 1)).toBeLessThan(0.001);
			}),
			OPTIONS,
		);
	});

	test("the starting corner and the direction do not change the result", () => {
		fc.assert(
			fc.property(offsetsArbitrary, fc.nat(), (offsets, shift) => {
				const points = buildBoundary(offsets);
				const startIndex = shift % points.length;
				const expected = measureBoundary(points);

				const actual = measureBoundary(
					[...points.slice(startIndex), ...points.slice(0, startIndex)].reverse(),
				);

				expect(actual.acres).toBeCloseTo(expected.acres, 4);
				expect(actual.center.lat).toBeCloseTo(expected.center.lat, 6);
				expect(actual.center.lon).toBeCloseTo(expected.center.lon, 6);
			}),
			OPTIONS,
		);
	});
});

test("swapping two adjacent corners of any regular polygon makes edges cross", () => {
	fc.assert(
		fc.property(fc.integer({ min: 4, max: 60 }), fc.nat(), (pointCount, shift) => {
			const points = buildCircularBoundary(pointCount);
			const index = shift % (pointCount - 1);
			[points[index], points[index + 1]] = [points[index + 1], points[index]];

			expect(measureBoundary(points).error).toBe("crossingEdges");
		}),
		{ seed: 1 },
	);
});
