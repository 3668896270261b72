import { HOUR_MS } from "@levee/domain";
import { formatAge, formatHourRange, formatRain, formatUpdated, formatWind } from "./weatherFormat";

const CHICAGO = "America/Chicago";
const TUESDAY_7_AM = Date.parse("2027-06-08T07:00:00-05:00");

test.each([
	[10, "imperial", "10 mph"],
	[10.4, "imperial", "10.4 mph"],
	[10.04, "imperial", "10.04 mph"],
	[9.6, "imperial", "10 mph"],
	[5.6, "imperial", "5.6 mph"],
	[2.7, "imperial", "2.7 mph"],
	[12.3, "imperial", "12 mph"],
	[10, "metric", "16 km/h"],
	[10.2, "metric", "16.4 km/h"],
])("formats wind of %d mph in %s as %s", (windMph, units, expectedText) => {
	expect(formatWind(windMph, units)).toBe(expectedText);
});

test.each([
	[0.1, "imperial", "0.10″"],
	[0.104, "imperial", "0.104″"],
	[0.249, "imperial", "0.249″"],
	[0.004, "imperial", "0.004″"],
	[0.9, "metric", "22.9 mm"],
])("formats rain of %d in in %s as %s", (rainIn, units, expectedText) => {
	expect(formatRain(rainIn, units)).toBe(expectedText);
});

test.each([
	[4, "7–11 am"],
	[6, "7 am–1 pm"],
])("formats %d hours from 7 am as %s", (hourCount, expectedText) => {
	const window = { startsAt: TUESDAY_7_AM, endsAt: TUESDAY_7_AM + hourCount * HOUR_MS };

	expect(formatHourRange(window, CHICAGO)).toBe(expectedText);
});

test.each([
	[-1, "1 min"],
	[0.5, "30 min"],
	[9, "9 h"],
	[72, "3 days"],
])("formats an age of %d hours as %s", (hourCount, expectedText) => {
	expect(formatAge(0, hourCount * HOUR_MS)).toBe(expectedText);
});

test.each([
	[0.8, "updated 6:12 am"],
	[9, "updated Mon 10:00 pm"],
	[168, "updated Jun 1 7:00 am"],
])("formats an update %d hours before Tuesday 7 am as %s", (hourCount, expectedText) => {
	expect(formatUpdated(TUESDAY_7_AM - hourCount * HOUR_MS, TUESDAY_7_AM, CHICAGO)).toBe(
		expectedText,
	);
});
