import fc from "fast-check";
import { normalizeSearchText, parseDecimal } from "./typedValues.js";

test.each([
	["1,8", 1.8],
	["5,200", 5200],
	["$5,200.00", 5200],
	[" .5 ", 0.5],
	["0,125", 0.125],
	["1.234,56", 1234.56],
	["5\u00a0200", 5200],
	["−2", -2],
	["-$40.41", -40.41],
	["+0.085", 0.085],
	["12.", 12],
	["１２", 12],
])("parses %j as %d", (text, expected) => {
	expect(parseDecimal(text)).toBe(expected);
});

test.each(["1.2.3", "12abc", "", " ", "-", "$", ".", "1e3", "1,2,3", "1 2", "--1"])(
	"returns null for %j",
	(text) => {
		expect(parseDecimal(text)).toBeNull();
	},
);

test("parses any amount formatted as US currency", () => {
	const currency = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });
	fc.assert(
		fc.property(fc.integer(), (cents) => {
			expect(parseDecimal(currency.format(cents / 100))).toBe(cents / 100);
		}),
		{ seed: 1 },
	);
});

test("normalizes case, accents, apostrophes and spaces for search", () => {
	expect(normalizeSearchText("  Peña’s   NORTH ")).toBe("pena's north");
});
