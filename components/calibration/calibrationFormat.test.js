import { formatDeviation, formatScaleReading, formatStripArea } from "./calibrationFormat";

test.each([
	[-16.37, "16% under"],
	[5.01, "5.1% over"],
	[1234.4, "1,234% over"],
])("formats a deviation of %d percent as %s", (deviationPercent, expected) => {
	expect(formatDeviation(deviationPercent)).toBe(expected);
});

test("formats the smallest possible area as more than zero", () => {
	expect(formatStripArea(0.00000765, "metric")).toBe("0.000003 ha");
});

test.each([
	["lb", "0.331 lb"],
	["oz", "5.3 oz"],
	["g", "150 g"],
	["kg", "0.15 kg"],
])("formats 0.3307 lb for a scale set to %s", (weightUnit, expected) => {
	expect(formatScaleReading(0.3307, weightUnit)).toBe(expected);
});
