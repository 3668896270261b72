import { formatQuantity } from "./quantityFormat";

test.each([
	[60, "gal", "60 gal"],
	[1, "bag", "1 bag"],
	[1400, "bag", "1,400 bags"],
	[2, "bags", "2 bags"],
	[-2.5, "case", "−2.5 cases"],
])("formats %d of %s as %s", (qty, unit, expected) => {
	expect(formatQuantity(qty, unit)).toBe(expected);
});
