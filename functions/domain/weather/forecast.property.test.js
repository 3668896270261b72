import fc from "fast-check";
import { buildHours } from "../../../dev/fixtures/weatherFixtures.js";
import { DAY_MS, HOUR_MS } from "../common/durations.js";
import { buildExtendedForecast, buildForecast, trimForecast } from "./forecast.js";
import { packJson, unpackJson } from "./packedJson.js";

const RUN_OPTIONS = { seed: 20270608, numRuns: 40 };
const HOUR_COUNT = 13 * 24;
const SEVERITIES = { good: 0, caution: 1, poor: 2 };

const hourIndexArbitrary = fc.integer({ min: 0, max: HOUR_COUNT - 1 });

// Sparse changes to good weather, so that every rating occurs.
const weatherArbitrary = fc
	.record({
		timeZone: fc.constantFrom("America/Chicago", "America/Los_Angeles", "Australia/Sydney"),
		hourOfYear: fc.integer({ min: 0, max: 365 * 24 }),
		changes: fc.array(
			fc.tuple(
				hourIndexArbitrary,
				fc.oneof(
					fc.record({ windMph: fc.integer({ min: 0, max: 140 }).map((tenths) => tenths / 10) }),
					fc.record({ rainChancePercent: fc.integer({ min: 0, max: 100 }) }),
					fc.record({ rainIn: fc.integer({ min: 0, max: 60 }).map((count) => count / 100) }),
					fc.constant({ isDaylight: false }),
				),
			),
			{ maxLength: 60, size: "max" },
		),
	})
	.map(({ timeZone, hourOfYear, changes }) => {
		const nowMs = Date.UTC(2027, 0, 1) + hourOfYear * HOUR_MS;
		const hours = buildHours(nowMs - 4 * DAY_MS);
		for (const [index, overrides] of changes) Object.assign(hours[index], overrides);
		return { source: { timeZone, hours }, nowMs };
	});

function listRatings({ hourly, daily }) {
	const badges = daily.flatMap((day) => Object.values(day.badges));
	return [...hourly.map((hour) => hour.spray), ...badges].map(({ rating }) => rating);
}

test("a missing value leaves each rating as it was or makes it unknown", () => {
	const removalsArbitrary = fc.array(
		fc.tuple(hourIndexArbitrary, fc.constantFrom("windMph", "rainChancePercent", "rainIn")),
		{ minLength: 1, maxLength: 30 },
	);
	fc.assert(
		fc.property(weatherArbitrary, removalsArbitrary, ({ source, nowMs }, removals) => {
			const completeRatings = listRatings(buildForecast(source, nowMs));
			const hours = source.hours.map((hour) => ({ ...hour }));
			for (const [index, key] of removals) hours[index][key] = null;

			const changedRatings = listRatings(buildForecast({ ...source, hours }, nowMs)).filter(
				(rating, index) => rating !== "unknown" && rating !== completeRatings[index],
			);

			expect(changedRatings).toEqual([]);
		}),
		RUN_OPTIONS,
	);
});

test("more rain never improves a rating", () => {
	fc.assert(
		fc.property(weatherArbitrary, hourIndexArbitrary, ({ source, nowMs }, wetIndex) => {
			const drierRatings = listRatings(buildForecast(source, nowMs));
			const hours = source.hours.map((hour, index) =>
				index === wetIndex ? { ...hour, rainIn: hour.rainIn + 0.3 } : hour,
			);

			const improvedRatings = listRatings(buildForecast({ ...source, hours }, nowMs)).filter(
				(rating, index) => SEVERITIES[rating] < SEVERITIES[drierRatings[index]],
			);

			expect(improvedRatings).toEqual([]);
		}),
		RUN_OPTIONS,
	);
});

test("every hour of a good window is a good daylight hour", () => {
	fc.assert(
		fc.property(weatherArbitrary, ({ source, nowMs }) => {
			const { hourly, daily } = buildForecast(source, nowMs);
			const windows = daily
				.flatMap((day) => day.sprayWindows)
				.filter(({ rating }) => rating === "good");

			const unsafeHours = hourly
				.filter((hour) =>
					windows.some(
						({ startsAt, endsAt }) => hour.startsAt >= startsAt && hour.startsAt < endsAt,
					),
				)
				.filter((hour) => !hour.isDaylight || hour.spray.rating !== "good");

			expect(unsafeHours).toEqual([]);
		}),
		RUN_OPTIONS,
	);
});

test("a cached forecast trimmed within a day equals one built at that time", () => {
	const ageArbitrary = fc.integer({ min: 0, max: 22 * HOUR_MS });
	fc.assert(
		fc.property(weatherArbitrary, ageArbitrary, ({ source, nowMs }, ageMs) => {
			const cached = buildExtendedForecast(source, nowMs);

			expect(trimForecast(cached, nowMs + ageMs)).toEqual(buildForecast(source, nowMs + ageMs));
		}),
		RUN_OPTIONS,
	);
});

test("unpackJson restores any JSON value", () => {
	fc.assert(
		fc.property(fc.json(), (text) => {
			const value = JSON.parse(text);

			expect(JSON.stringify(unpackJson(packJson(value)))).toBe(JSON.stringify(value));
		}),
		{ ...RUN_OPTIONS, numRuns: 300 },
	);
});
