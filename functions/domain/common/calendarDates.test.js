import {
	addCalendarDays,
	countCalendarDays,
	getCalendarDate,
	getWallClock,
	isCalendarDate,
} from "./calendarDates.js";

test("returns the date in the given time zone", () => {
	expect(getCalendarDate(Date.parse("2027-06-09T04:59:00Z"), "America/Chicago")).toBe("2027-06-08");
});

test("adds days across a clock change", () => {
	expect(addCalendarDays("2027-03-13", 2)).toBe("2027-03-15");
});

test("counts days backward as negative", () => {
	expect(countCalendarDays("2027-01-02", "2026-12-31")).toBe(-2);
});

test.each(["2027-02-30", "2027-2-3", "6/8/2027", ""])("refuses %j as a calendar date", (text) => {
	expect(isCalendarDate(text)).toBe(false);
});

test.each([
	["2027-06-09T05:30:15Z", "America/Chicago", "2027-06-09T00:30:15"],
	["2027-03-14T08:00:00Z", "America/Chicago", "2027-03-14T03:00:00"],
	["2027-11-07T07:00:00Z", "America/Chicago", "2027-11-07T01:00:00"],
	["2027-12-31T19:00:00Z", "Asia/Kolkata", "2028-01-01T00:30:00"],
])("%s in %s reads %s", (instant, timeZone, expected) => {
	expect(getWallClock(Date.parse(instant), timeZone)).toEqual(new Date(`${expected}Z`));
});
