import { needsAcresConfirmation } from "./fieldAcres.js";

test.each([
	[40, 44, false],
	[40, 44.1, true],
	[40, 36, false],
	[40, 35.9, true],
	[0.7, 0.77, false],
])(
	"with %d computed acres, %d entered needs confirmation: %s",
	(computedAcres, enteredAcres, expected) => {
		expect(needsAcresConfirmation({ enteredAcres, computedAcres })).toBe(expected);
	},
);
