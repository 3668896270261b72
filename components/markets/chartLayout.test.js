import { listTradingDays } from "@levee/domain";
import fc from "fast-check";
import { findNearestPoint, layOutPriceChart } from "./chartLayout";

const BOUNDS = { left: 0, right: 300, top: 0, bottom: 100 };
const DATES = listTradingDays("2027-05-10", "2027-06-08");
const buildHistory = (prices) => prices.map((price, index) => ({ date: DATES[index], price }));

test("centers a single point", () => {
	const [point] = layOutPriceChart(buildHistory([14.235]), BOUNDS).points;

	expect([point.x, Math.round(point.y)]).toEqual([150, 50]);
});

test("draws a flat line at half height", () => {
	const { points } = layOutPriceChart(buildHistory([14, 14, 14]), BOUNDS);

	expect(points.map((point) => Math.round(point.y))).toEqual([50, 50, 50]);
});

test("leaves space for a trading day without a price, and none for a weekend", () => {
	const history = ["2027-06-04", "2027-06-07", "2027-06-09"].map((date) => ({ date, price: 14 }));

	expect(layOutPriceChart(history, BOUNDS).points.map((point) => point.x)).toEqual([0, 100, 300]);
});

test("labels the price axis at round prices", () => {
	const { ticks } = layOutPriceChart(buildHistory([13.42, 14.3]), BOUNDS);

	expect(ticks.map((tick) => tick.price)).toEqual([13.5, 13.75, 14, 14.25]);
});

test("keeps every point and two to six ticks inside the bounds, for any prices", () => {
	const pricesArbitrary = fc
		.tuple(fc.integer({ min: 600, max: 11_000 }), fc.constantFrom(1, 20, 200, 1000))
		.chain(([min, span]) =>
			fc.array(fc.integer({ min, max: min + span }), { minLength: 1, maxLength: DATES.length }),
		)
		.map((tickCounts) => tickCounts.map((tickCount) => tickCount / 200));
	fc.assert(
		fc.property(pricesArbitrary, (prices) => {
			const { points, ticks } = layOutPriceChart(buildHistory(prices), BOUNDS);

			expect([2, 3, 4, 5, 6]).toContain(ticks.length);
			for (const { y } of [...points, ...ticks]) expect(Math.abs(y - 50)).toBeLessThan(50.001);
		}),
		{ seed: 5, numRuns: 500 },
	);
});

test.each([
	[-40, 0],
	[60, 100],
	[900, 300],
])("the point nearest to x = %d is at %d", (x, expectedX) => {
	expect(findNearestPoint([{ x: 0 }, { x: 100 }, { x: 300 }], x).x).toBe(expectedX);
});
