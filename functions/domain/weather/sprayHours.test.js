import { buildHour } from "../../../dev/fixtures/weatherFixtures.js";
import { HOUR_MS } from "../common/durations.js";
import { calculateWetBulbC, findSprayWindows, rateSprayHour } from "./sprayHours.js";

const DRY_HOURS = Array.from({ length: 4 }, () => buildHour());

function findWindowsOf(hourOverrides) {
	const hours = hourOverrides.map((overrides, index) =>
		buildHour({ startsAt: index * HOUR_MS, ...overrides }),
	);
	return findSprayWindows(
		hours.map((hour) => ({ ...hour, spray: rateSprayHour(hour, DRY_HOURS) })),
	);
}

test.each([
	[20, 50, 13.7],
	[35, 45, 25.58],
])("the wet-bulb temperature at %d °C and %d%% is %d °C", (temperatureC, humidity, expectedC) => {
	expect(calculateWetBulbC(temperatureC, humidity)).toBeCloseTo(expectedC, 2);
});

test.each([
	[{ windMph: 10.1 }, "poor", "highWind"],
	[{ rainChancePercent: 50 }, "poor", "likelyRain"],
	[{ rainIn: 0.01 }, "poor", "rain"],
	[{ windMph: 10 }, "caution", "moderateWind"],
	[{ windMph: 6 }, "caution", "moderateWind"],
	[{ windMph: 2.9 }, "caution", "calm"],
	[{ gustMph: 15.1 }, "caution", "gusts"],
	[{ temperatureF: 95, humidityPercent: 45 }, "caution", "highDeltaT"],
	[{ windMph: 3 }, "good", "lightWind"],
	[{ windMph: 5.9, gustMph: 15, rainChancePercent: 49, rainIn: 0.009 }, "good", "lightWind"],
	[{ gustMph: null, humidityPercent: null }, "good", "lightWind"],
	[{ windMph: null }, "unknown", "missingData"],
	[{ rainChancePercent: null }, "unknown", "missingData"],
	[{ rainIn: null }, "unknown", "missingData"],
	[{ windMph: 12, rainChancePercent: null }, "poor", "highWind"],
])("an hour with %j is %s for %s", (overrides, rating, code) => {
	expect(rateSprayHour(buildHour(overrides), DRY_HOURS)).toMatchObject({
		rating,
		reason: { code },
	});
});

test("an hour is caution when a following hour is rainy", () => {
	const nextHours = [buildHour(), buildHour(), buildHour({ rainChancePercent: 50 }), buildHour()];

	expect(rateSprayHour(buildHour(), nextHours)).toEqual({
		rating: "caution",
		reason: { code: "rainAhead", hourCount: 3 },
	});
});

test("an hour is unknown when the rain of a following hour is missing", () => {
	expect(rateSprayHour(buildHour(), [buildHour({ rainIn: null })]).rating).toBe("unknown");
});

describe("findSprayWindows", () => {
	test("joins two consecutive good hours", () => {
		expect(findWindowsOf([{ windMph: 2 }, {}, {}, { windMph: 12 }])).toEqual([
			{ startsAt: 3_600_000, endsAt: 10_800_000, rating: "good", windDirectionDeg: 180 },
		]);
	});

	test("ignores a single good hour", () => {
		expect(findWindowsOf([{ windMph: 12 }, {}, { windMph: 12 }])).toEqual([]);
	});

	test("ignores good hours at night", () => {
		expect(findWindowsOf([{ isDaylight: false }, { isDaylight: false }, {}])).toEqual([]);
	});

	test("offers a run of moderate wind as caution when no window is good", () => {
		expect(findWindowsOf([{}, { windMph: 7 }, { windMph: 10 }])).toMatchObject([
			{ startsAt: 0, endsAt: 10_800_000, rating: "caution" },
		]);
	});

	test("offers no caution run beside a good window", () => {
		const windows = findWindowsOf([{}, {}, { windMph: 12 }, { windMph: 7 }, { windMph: 7 }]);

		expect(windows).toMatchObject([{ rating: "good" }]);
	});

	test("offers no run of moderate wind that also gusts", () => {
		const gustyHour = { windMph: 7, gustMph: 18 };

		expect(findWindowsOf([gustyHour, gustyHour])).toEqual([]);
	});

	test("averages wind directions across north", () => {
		const [window] = findWindowsOf([{ windDirectionDeg: 350 }, { windDirectionDeg: 10 }]);

		expect(window.windDirectionDeg).toBe(0);
	});
});
