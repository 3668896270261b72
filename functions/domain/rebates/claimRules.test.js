import { buildProgram } from "../../../dev/fixtures/rebateFixtures.js";
import { getRebateDate, summarizeRebate } from "./claimRules.js";

// The program runs from January 1 to May 31, 2027, and its deadline is June 15.
function createSummary(rebateDate, isThresholdMet, claimStatus) {
	const claim = claimStatus && { status: claimStatus };
	return summarizeRebate(
		{ program: buildProgram(), progress: { isThresholdMet }, claim },
		rebateDate,
	);
}

test.each([
	["2026-12-31", false, null, "upcoming", false],
	["2027-01-01", false, null, "running", false],
	["2027-05-31", false, null, "running", false],
	["2027-06-01", false, null, "ended", false],
	["2027-03-01", true, null, "claimable", true],
	["2027-06-15", true, null, "claimable", true],
	["2027-06-16", true, null, "closed", false],
	["2027-06-15", true, "draft", "draft", true],
	["2027-03-01", false, "draft", "running", false],
	["2027-06-16", true, "draft", "closed", false],
	["2027-06-15", true, "rejected", "rejected", true],
	["2027-06-15", false, "rejected", "rejected", false],
	["2027-06-16", true, "rejected", "rejected", false],
	["2027-06-15", true, "submitted", "submitted", false],
	["2027-06-16", false, "approved", "approved", false],
	["2027-06-15", true, "paid", "paid", false],
])(
	"on %s with threshold met %s and claim %s, status is %s and canSubmit is %s",
	(rebateDate, isThresholdMet, claimStatus, status, canSubmit) => {
		expect(createSummary(rebateDate, isThresholdMet, claimStatus)).toMatchObject({
			status,
			canSubmit,
		});
	},
);

test.each([
	["2027-06-08", 7],
	["2027-06-15", 0],
	["2027-06-16", -1],
])("on %s the days left are %d", (rebateDate, daysLeft) => {
	expect(createSummary(rebateDate, true, null).daysLeft).toBe(daysLeft);
});

test.each([
	["2027-06-16T04:59:59.999Z", "2027-06-15"],
	["2027-06-16T05:00:00.000Z", "2027-06-16"],
	["2027-01-16T05:59:59.999Z", "2027-01-15"],
	["2027-01-16T06:00:00.000Z", "2027-01-16"],
])("the rebate date at %s is %s", (instant, expectedDate) => {
	expect(getRebateDate(Date.parse(instant))).toBe(expectedDate);
});
