import { extractPhoneCode, formatPhoneNumber, parsePhoneInput } from "./phoneNumbers.js";

test.each([
	"(870) 555-0142",
	"+1 870 555 0142",
	"870.555.0142",
	" 1-870-555-0142 ",
	"\u202d+1 (870) 555\u20110142\u202c",
	"８７０５５５０１４２",
])("reads %j as +18705550142", (text) => {
	expect(parsePhoneInput(text)).toBe("+18705550142");
});

test.each(["", "555-0142", "+44 20 7946 0958", "+8705550142", "070 555 0142", "870 555 0142 x3"])(
	"reads no number in %j",
	(text) => {
		expect(parsePhoneInput(text)).toBeNull();
	},
);

test("formats a number with its area code in parentheses", () => {
	expect(formatPhoneNumber("+18705550142")).toBe("(870) 555-0142");
});

test.each([
	["004217", "004217"],
	["004 217", "004217"],
	["In 10 minutes, code 004217 expires.", "004217"],
	["004", "004"],
])("extracts from %j the code %j", (text, code) => {
	expect(extractPhoneCode(text)).toBe(code);
});
