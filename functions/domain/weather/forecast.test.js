import { buildHours } from "../../../dev/fixtures/weatherFixtures.js";
import { DAY_MS, HOUR_MS } from "../common/durations.js";
import { buildForecast, findNextSprayWindow, isForecastStale, trimForecast } from "./forecast.js";

const timeZone = "America/Chicago";

/** `text` is a day and time of June 2027 in Chicago. June 8 is a Tuesday. */
function parseJuneTime(text) {
	return Date.parse(`2027-06-${text}:00-05:00`);
}

/** Builds a forecast of good hours, changed by `changes`, a map from June time to overrides. */
function buildJuneForecast(changes = {}, now = "08T06:20") {
	const overridesByStart = new Map(
		Object.entries(changes).map(([time, overrides]) => [parseJuneTime(time), overrides]),
	);
	const hours = buildHours(parseJuneTime("04T00:00"), (startsAt) => overridesByStart.get(startsAt));
	return buildForecast({ timeZone, hours }, parseJuneTime(now));
}

describe("hours and days", () => {
	test("has 48 hours from the current hour", () => {
		const { hourly } = buildJuneForecast();

		expect(hourly).toHaveLength(48);
		expect(hourly[0].startsAt).toBe(parseJuneTime("08T06:00"));
	});

	test("has 7 days from today in the field's time zone", () => {
		const { daily } = buildJuneForecast({}, "08T23:30");

		expect(daily.map((day) => day.date.slice(-2))).toEqual("08 09 10 11 12 13 14".split(" "));
	});

	test("sums rain from midnight to midnight", () => {
		const { daily } = buildJuneForecast({
			"08T00:00": { rainIn: 0.1 },
			"08T23:00": { rainIn: 0.2 },
			"09T00:00": { rainIn: 0.4 },
		});

		expect(daily[0].rainIn).toBe(0.3);
	});

	test("takes the highest sustained wind, excluding gusts", () => {
		const { daily } = buildJuneForecast({ "08T14:00": { windMph: 9, gustMph: 25 } });

		expect(daily[0].maxWindMph).toBe(9);
	});

	test.each([
		["2027-03-14", 0.023],
		["2027-11-07", 0.025],
	])("counts each hour of the clock change on %s", (date, expectedRainIn) => {
		const nowMs = Date.parse(`${date}T18:00:00Z`);
		const hours = buildHours(nowMs - 4 * DAY_MS, () => ({ rainIn: 0.001 }));

		expect(buildForecast({ timeZone, hours }, nowMs).daily[0].rainIn).toBe(expectedRainIn);
	});

	test("follows hours that start at half past", () => {
		const hours = buildHours(Date.parse("2027-06-04T18:30:00Z"));
		const nowMs = Date.parse("2027-06-08T12:10:00Z");

		const { hourly } = buildForecast({ timeZone: "Asia/Kolkata", hours }, nowMs);

		expect(hourly[0]).toMatchObject({ startsAt: Date.parse("2027-06-08T11:30:00Z"), windMph: 4 });
	});

	test("sums the rain of the three days before today", () => {
		const forecast = buildJuneForecast({
			"04T23:00": { rainIn: 1 },
			"05T00:00": { rainIn: 0.2 },
			"07T23:00": { rainIn: 0.3 },
			"08T00:00": { rainIn: 1 },
		});

		expect(forecast.recentRainIn).toBe(0.5);
	});

	test("gives no total for a day with a missing value", () => {
		expect(buildJuneForecast({ "08T10:00": { rainIn: null } }).daily[0].rainIn).toBeNull();
	});

	test("rates a day unknown when the source lacks some of its hours", () => {
		const hours = buildHours(parseJuneTime("08T06:00"));

		const { daily } = buildForecast({ timeZone, hours }, parseJuneTime("08T06:20"));

		expect(daily[0].badges.spray.rating).toBe("unknown");
	});

	test("looks four hours ahead for rain", () => {
		const { hourly } = buildJuneForecast({ "08T11:00": { rainIn: 0.01 } });

		expect(hourly.slice(0, 2).map((hour) => hour.spray.rating)).toEqual(["good", "caution"]);
	});
});

describe("today's badge", () => {
	test.each([
		["spray", "poor", { "08T14:00": { windMph: 10.1 } }],
		["spray", "poor", { "08T14:00": { rainChancePercent: 50 } }],
		["spray", "caution", { "08T14:00": { windMph: 10 } }],
		["spray", "caution", { "08T14:00": { windMph: 6 } }],
		["spray", "good", { "08T14:00": { windMph: 5.9, rainChancePercent: 49 } }],
		["spray", "unknown", { "08T14:00": { windMph: null } }],
		["spray", "unknown", { "08T14:00": { windMph: 7, rainChancePercent: null } }],
		["spray", "poor", { "08T14:00": { windMph: null }, "08T15:00": { windMph: 12 } }],
		["irrigate", "poor", { "10T23:00": { rainIn: 0.75 } }],
		["irrigate", "caution", { "09T10:00": { rainIn: 0.749 } }],
		[
			"irrigate",
			"caution",
			{ "08T10:00": { rainIn: 0.02 }, "09T10:00": { rainIn: 0.21 }, "10T10:00": { rainIn: 0.02 } },
		],
		["irrigate", "good", { "08T10:00": { rainIn: 0.249 }, "11T00:00": { rainIn: 2 } }],
		["irrigate", "unknown", { "10T10:00": { rainIn: null } }],
		["irrigate", "poor", { "08T10:00": { rainIn: 1 }, "10T10:00": { rainIn: null } }],
		["fieldwork", "poor", { "08T10:00": { rainIn: 0.101 } }],
		["fieldwork", "caution", { "08T10:00": { rainChancePercent: 50 } }],
		["fieldwork", "caution", { "06T00:00": { rainIn: 0.501 } }],
		["fieldwork", "good", { "08T10:00": { rainIn: 0.1 }, "07T10:00": { rainIn: 0.5 } }],
		["fieldwork", "good", { "05T23:00": { rainIn: 2 } }],
		["fieldwork", "unknown", { "06T10:00": { rainIn: null } }],
		["harvest", "poor", { "08T10:00": { rainIn: 0.101 } }],
		["harvest", "caution", { "08T10:00": { rainChancePercent: 50 } }],
		["harvest", "caution", { "08T10:00": { rainIn: 0.01 } }],
		["harvest", "caution", { "07T00:00": { rainIn: 0.501 } }],
		["harvest", "good", { "08T10:00": { rainIn: 0.009 }, "06T23:00": { rainIn: 2 } }],
		["harvest", "unknown", { "08T10:00": { rainChancePercent: null } }],
	])("for %s is %s with %j", (activity, expectedRating, changes) => {
		expect(buildJuneForecast(changes).daily[0].badges[activity].rating).toBe(expectedRating);
	});

	test("has the number behind its rating", () => {
		const { daily } = buildJuneForecast({ "08T14:00": { windMph: 10.4 } });

		expect(daily[0].badges.spray.reason).toEqual({ code: "highWind", maxWindMph: 10.4 });
	});
});

describe("a forecast from Monday 10 pm", () => {
	const cached = buildJuneForecast(
		{ "05T10:00": { rainIn: 0.2 }, "07T10:00": { rainIn: 0.1 }, "08T06:00": { windMph: 12 } },
		"07T22:00",
	);
	const onTuesday = trimForecast(cached, parseJuneTime("08T07:00"));

	test("starts at the current hour on Tuesday 7 am", () => {
		expect(onTuesday.hourly[0].startsAt).toBe(parseJuneTime("08T07:00"));
	});

	test("drops Monday", () => {
		expect(onTuesday.daily[0].date).toBe("2027-06-08");
	});

	test("drops the window that ended at 6 am", () => {
		expect(findNextSprayWindow(onTuesday).startsAt).toBe(parseJuneTime("08T07:00"));
	});

	test("counts Monday as recent rain", () => {
		expect(onTuesday.recentRainIn).toBe(0.3);
	});

	test("has nothing left a week later", () => {
		expect(trimForecast(cached, parseJuneTime("14T00:00"))).toMatchObject({
			hourly: [],
			daily: [],
		});
	});
});

test.each([
	[3 * HOUR_MS, false],
	[3 * HOUR_MS + 1, true],
])("a forecast %d ms old has staleness %s", (ageMs, isStale) => {
	expect(isForecastStale(0, ageMs)).toBe(isStale);
});
