import { buildForecast, HOUR_MS } from "@levee/domain";
import { buildHours } from "../../dev/fixtures/weatherFixtures.js";
import { describeSprayWindows } from "./reasonText";
import { describeSprayOutlook } from "./sprayWindowText";

const timeZone = "America/Chicago";
const TUESDAY_MS = Date.parse("2027-06-08T00:00:00-05:00");
const WINDY = { windMph: 12 };

/** `getOverrides(hour)` takes the hours since Tuesday midnight. It is 6:20 am on Tuesday. */
function buildMorningForecast(getOverrides, overrides) {
	const nowMs = TUESDAY_MS + (19 / 3) * HOUR_MS;
	const hours = buildHours(TUESDAY_MS - 72 * HOUR_MS, (startsAt) =>
		getOverrides((startsAt - TUESDAY_MS) / HOUR_MS),
	);
	return { ...buildForecast({ timeZone, hours }, nowMs), nowMs, today: "2027-06-08", ...overrides };
}

function createWindow(firstHour, endHour, windowOverrides = {}, otherOverrides = WINDY) {
	return (hour) => (hour >= firstHour && hour < endHour ? windowOverrides : otherOverrides);
}

test.each([
	["Best time to spray: 7–11 am", createWindow(7, 11)],
	["Spray now until 9 am", createWindow(5, 9)],
	["Spray tomorrow 7–10 am", createWindow(31, 34)],
	["Spray Thu 7–10 am", createWindow(55, 58)],
	["With care: 7–11 am", createWindow(7, 11, { windMph: 8 })],
	["No spray window ahead", () => WINDY],
	["No spray window known", () => ({ windMph: null })],
])("leads with %s", (expectedTitle, getOverrides) => {
	expect(describeSprayOutlook(buildMorningForecast(getOverrides)).title).toBe(expectedTitle);
});

test("says what delays today's window", () => {
	const forecast = buildMorningForecast(createWindow(7, 11, {}, { windMph: 2 }));

	expect(describeSprayOutlook(forecast).detail).toBe("Wind from S. Too calm until 7 am.");
});

test("says where the spray drifts in the current window", () => {
	const forecast = buildMorningForecast(createWindow(5, 9, { windDirectionDeg: 225 }));

	expect(describeSprayOutlook(forecast).detail).toBe("Wind from SW, drift toward NE.");
});

test("gives the age of a stale window", () => {
	const staleness = { isStale: true, fetchedAt: TUESDAY_MS + HOUR_MS };
	const forecast = buildMorningForecast(createWindow(7, 11), staleness);

	expect(describeSprayOutlook(forecast).title).toBe("Spray 7–11 am, as of 5 h ago");
});

test("a poor day with a window says both", () => {
	const [day] = buildMorningForecast(createWindow(7, 10)).daily;

	expect(describeSprayWindows(day, timeZone)).toBe("Poor overall; good 7–10 am");
});
