import fc from "fast-check";
import * as v from "valibot";
import { createMeasureInputSchema, formatMeasureInput } from "./inputSchemas";

const ACRES = { measure: "area", range: { min: 0.1, max: 10000 } };

function getMessage(schema, text) {
	return v.safeParse(schema, text).issues[0].message;
}

test("converts typed hectares to acres", () => {
	const schema = createMeasureInputSchema({ ...ACRES, units: "metric" });

	expect(v.parse(schema, "16,2")).toBeCloseTo(40.031, 3);
});

test("returns the stored value exactly for an untouched metric input", () => {
	fc.assert(
		fc.property(fc.double({ min: 0.1, max: 10000, noNaN: true }), (storedValue) => {
			const schema = createMeasureInputSchema({ ...ACRES, units: "metric", storedValue });

			expect(v.parse(schema, formatMeasureInput(storedValue, "area", "metric"))).toBe(storedValue);
		}),
		{ seed: 1 },
	);
});

test("states the range in the user's units", () => {
	const schema = createMeasureInputSchema({ ...ACRES, units: "metric" });

	expect(getMessage(schema, "5000")).toBe("Enter 0.05 to 4,046.86 ha.");
});

test("accepts the stated upper bound", () => {
	const schema = createMeasureInputSchema({ ...ACRES, units: "metric" });

	expect(v.parse(schema, "4,046.86")).toBe(10000);
});

test("explains text that is not a number", () => {
	const schema = createMeasureInputSchema({ ...ACRES, units: "imperial" });

	expect(getMessage(schema, "1.2.3")).toBe("Enter a number, like 12.5.");
});
