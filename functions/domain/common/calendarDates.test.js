import {
	addCalendarDays,
	countCalendarDays,
	getCalendarDate,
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
