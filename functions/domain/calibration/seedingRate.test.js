import fc from "fast-check";
import { calculateCalibration, calculateMinimumTurns, compareSeedingRate } from "./seedingRate.js";
import { convertSeedWeightToLb } from "./seedWeight.js";

const BOX_DRILL_RUN = {
	openers: 20,
	rowSpacingIn: 7.5,
	wheelCircFt: 10,
	turns: 50,
	seedLb: 1.8,
	targetRateLbAc: 15,
};

describe("calculateCalibration", () => {
	test("uses every opener for the width by default", () => {
		expect(calculateCalibration(BOX_DRILL_RUN).areaAc).toBeCloseTo(0.1435, 4);
	});

	test("divides the seed weight by the area", () => {
		expect(calculateCalibration(BOX_DRILL_RUN).rateLbAc).toBeCloseTo(12.545, 3);
	});

	test("uses the sampled openers for the width", () => {
		const { rateLbAc } = calculateCalibration({
			openers: 24,
			sampledOpenerCount: 5,
			rowSpacingIn: 7.5,
			wheelCircFt: 8,
			turns: 25,
			seedLb: convertSeedWeightToLb(150, "g"),
			targetRateLbAc: 23,
		});

		expect(rateLbAc).toBeCloseTo(23.05, 2);
	});

	test("suggests opening the gate for a rate under the target", () => {
		expect(calculateCalibration(BOX_DRILL_RUN).gateChangePercent).toBeCloseTo(19.57, 2);
	});

	test("suggests closing the gate for a rate over the target", () => {
		const { gateChangePercent } = calculateCalibration({ ...BOX_DRILL_RUN, targetRateLbAc: 10 });

		expect(gateChangePercent).toBeCloseTo(-20.29, 2);
	});

	test.each([
		[21.77, true],
		[21.78, false],
	])("sets isAreaBelowMinimum for 10 ft by %d ft to %s", (wheelCircFt, expected) => {
		const run = { ...BOX_DRILL_RUN, rowSpacingIn: 6, turns: 1, wheelCircFt };

		expect(calculateCalibration(run).isAreaBelowMinimum).toBe(expected);
	});

	test.each([
		[{ turns: 201 }, "turns must be an integer from 1 to 200, received 201"],
		[{ openers: 2.5 }, "openers must be an integer from 1 to 96, received 2.5"],
		[{ seedLb: NaN }, "seedLb must be a number from 0.001 to 1000, received NaN"],
		[{ sampledOpenerCount: 21 }, "sampledOpenerCount must be an integer from 1 to 20, received 21"],
	])("throws for %j", (overrides, message) => {
		expect(() => calculateCalibration({ ...BOX_DRILL_RUN, ...overrides })).toThrow(message);
	});
});

describe("compareSeedingRate", () => {
	test.each([
		[14.24, false],
		[14.25, true],
		[15.75, true],
		[15.76, false],
	])("sets isWithinTarget for %d against 15 to %s", (rateLbAc, expected) => {
		expect(compareSeedingRate({ rateLbAc, targetRateLbAc: 15 }).isWithinTarget).toBe(expected);
	});

	test.each([
		[4.9, true],
		[5.1, false],
		[45, false],
		[45.1, true],
	])("sets isImplausible for %d against 15 to %s", (rateLbAc, expected) => {
		expect(compareSeedingRate({ rateLbAc, targetRateLbAc: 15 }).isImplausible).toBe(expected);
	});
});

test("calculates the turns that one opener needs to cover the minimum area", () => {
	expect(calculateMinimumTurns({ sampledOpenerCount: 1, rowSpacingIn: 7.5, wheelCircFt: 8 })).toBe(
		44,
	);
});

describe("for any inputs in range", () => {
	const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
	const runs = fc.record({
		openers: fc.integer({ min: 1, max: 96 }),
		rowSpacingIn: generateNumber(4, 30),
		wheelCircFt: generateNumber(1, 30),
		turns: fc.integer({ min: 1, max: 200 }),
		seedLb: generateNumber(0.001, 1000),
		targetRateLbAc: generateNumber(1, 500),
	});
	const OPTIONS = { seed: 1, numRuns: 500 };

	test("the suggested gate change reaches the target", () => {
		fc.assert(
			fc.property(runs, (run) => {
				const { rateLbAc, gateChangePercent } = calculateCalibration(run);

				expect(rateLbAc * (1 + gateChangePercent / 100)).toBeCloseTo(run.targetRateLbAc, 5);
			}),
			OPTIONS,
		);
	});

	test("one opener's share of the seed gives the rate of all openers", () => {
		fc.assert(
			fc.property(runs, generateNumber(0.001, 10), (run, openerSeedLb) => {
				const whole = calculateCalibration({ ...run, seedLb: openerSeedLb * run.openers });
				const sample = calculateCalibration({
					...run,
					sampledOpenerCount: 1,
					seedLb: openerSeedLb,
				});

				expect(sample.rateLbAc / whole.rateLbAc).toBeCloseTo(1, 10);
			}),
			OPTIONS,
		);
	});

	test("isAreaBelowMinimum holds exactly when the area is under 0.005 ac", () => {
		fc.assert(
			fc.property(runs, (run) => {
				const { areaAc, isAreaBelowMinimum } = calculateCalibration(run);

				expect(isAreaBelowMinimum).toBe(areaAc < 0.005);
			}),
			OPTIONS,
		);
	});
});
