import { getGreeting } from "./greeting";

test.each([
	["04:30", "Good morning"],
	["11:59", "Good morning"],
	["12:00", "Good afternoon"],
	["16:59", "Good afternoon"],
	["17:00", "Good evening"],
	["23:59", "Good evening"],
])("greets at %s with %s", (time, expected) => {
	expect(getGreeting(Date.parse(`2027-06-08T${time}`))).toBe(expected);
});
