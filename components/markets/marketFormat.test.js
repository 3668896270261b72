import { formatChange, formatFuturesPrice, formatQuoteTime } from "./marketFormat";

test("shows a futures price with three decimals", () => {
	expect(formatFuturesPrice(14.2)).toBe("$14.200");
});

test.each([
	[0.085, "+0.085"],
	[-0.12, "−0.120"],
	[0, "0.000"],
])("shows a change of %d as %s", (change, expected) => {
	expect(formatChange(change)).toBe(expected);
});

test.each([
	["2027-06-08T06:12", "Today 6:12 am"],
	["2027-06-07T13:20", "Mon 1:20 pm"],
	["2027-06-02T13:20", "Wed 1:20 pm"],
	["2027-06-01T13:20", "Jun 1, 1:20 pm"],
	["2026-12-30T13:20", "Dec 30, 2026, 1:20 pm"],
])("on Tuesday, June 8, shows %s as %s", (time, expected) => {
	expect(formatQuoteTime(Date.parse(time), Date.parse("2027-06-08T06:20"))).toBe(expected);
});
