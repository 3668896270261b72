import { calculateRebateProgress, summarizeRebate } from "@levee/domain";
import { buildInvoice, buildInvoiceLine } from "../../dev/fixtures/purchaseFixtures.js";
import { buildClaim, buildProgram } from "../../dev/fixtures/rebateFixtures.js";
import { describeDeadlineRow } from "./deadlineRow";
import { describeNextStep, describeProgramDates } from "./rebateText";

// The program pays 3% on $5,000. It ends on May 31, 2027, and its deadline is June 10.
const PROGRAM = buildProgram({ name: "Spring", claimDeadline: "2027-06-10" });
const BEFORE_END = "2027-05-29";
const AFTER_END = "2027-06-03";

function createSummary(today, spend, claimStatus) {
	const lines = [buildInvoiceLine({ productId: "product-1", qty: 1, unitPrice: spend })];
	const invoices = spend ? [buildInvoice("grower-1", { issueDate: "2027-03-01", lines })] : [];
	const history = [{ status: claimStatus, at: 0 }];
	const claim = claimStatus && buildClaim(PROGRAM, "grower-1", { history });
	const progress = calculateRebateProgress(PROGRAM, invoices);
	return summarizeRebate({ program: PROGRAM, progress, claim }, today);
}

const allowLineBreaks = (text) => text.replaceAll("\u00a0", " ");

test.each([
	[AFTER_END, 5200, null, "Claim about $156.00", "Spring · 7 days left"],
	["2027-06-10", 5200, "draft", "Claim about $156.00", "Spring · Last day"],
	[BEFORE_END, 4200, null, "$800 to go", "Spring · buy by May 31"],
	[AFTER_END, 4200, null, "$800 short", "Spring · ended May 31, claims close Jun 10"],
	[AFTER_END, 0, null, "Nothing to claim", "Spring · ended May 31"],
	[AFTER_END, 5200, "rejected", "Resubmit for about $156.00", "Spring · 7 days left"],
	[AFTER_END, 0, "rejected", "Claim rejected", "Spring · 7 days left"],
	[AFTER_END, 5200, "submitted", "$156.00 in review", "Spring"],
	[AFTER_END, 5200, "paid", "$156.00 paid", "Spring"],
])(
	"on %s, the Home row for spend %d and claim %s reads %j and %j",
	(today, spend, claimStatus, expectedTitle, expectedSubtitle) => {
		const { title, subtitle } = describeDeadlineRow(
			createSummary(today, spend, claimStatus),
			today,
		);

		expect([title, allowLineBreaks(subtitle)]).toEqual([expectedTitle, expectedSubtitle]);
	},
);

test.each([
	[BEFORE_END, 4200, "$800 to go by May 31 · claim by Jun 10"],
	[AFTER_END, 4200, "Ended May 31, $800 short"],
	[AFTER_END, 0, "Ended May 31 with no qualifying purchases"],
	["2027-06-11", 5200, "Claims closed Jun 10"],
])("on %s, the next step for spend %d is %j", (today, spend, expected) => {
	expect(allowLineBreaks(describeNextStep(createSummary(today, spend, null), today))).toBe(
		expected,
	);
});

test.each([
	["2027-01-01", "Jan 1 to May 31"],
	["2026-09-12", "Sep 12, 2026 to May 31, 2027"],
])("a program that starts on %s reads %j", (startDate, expected) => {
	expect(allowLineBreaks(describeProgramDates({ ...PROGRAM, startDate }, AFTER_END))).toBe(
		expected,
	);
});
