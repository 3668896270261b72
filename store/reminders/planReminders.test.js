import { planReminders } from "./planReminders";

const INVOICE = {
	id: "i1",
	number: "INV-2041",
	status: "open",
	total: 3120,
	dueDate: "2027-07-02",
};
const REBATE = {
	program: { id: "p1", name: "Early Season Herbicide", claimDeadline: "2027-06-15" },
	progress: { estimatedAmount: 156 },
	isClaimOpen: true,
	canSubmit: true,
};

const getLocalMs = (text) => new Date(text).getTime();

function planWith(overrides) {
	return planReminders({
		invoices: [],
		rebateSummaries: [],
		settings: { rebateDeadlines: true, invoicesDue: true },
		nowMs: getLocalMs("2027-05-01T12:00"),
		...overrides,
	});
}

test("reminds of an invoice at 8 am, 3 days before it is due", () => {
	expect(planWith({ invoices: [INVOICE] })).toEqual([
		{
			id: "invoice-i1",
			title: "Invoice due date in 3 days",
			body: "If INV-2041 is still open, $3,120.00 is due Friday, Jul 2.",
			fireAt: getLocalMs("2027-06-29T08:00"),
			route: { name: "InvoiceDetail", params: { invoiceId: "i1" } },
		},
	]);
});

test.each([{ status: "paid" }, { status: "void" }, { total: -40 }])(
	"does not remind of an invoice with %j",
	(overrides) => {
		expect(planWith({ invoices: [{ ...INVOICE, ...overrides }] })).toEqual([]);
	},
);

test("reminds of a rebate deadline 14, 3 and 1 days before", () => {
	expect(planWith({ rebateSummaries: [REBATE] })).toMatchObject([
		{ title: "Rebate deadline in 14 days", fireAt: getLocalMs("2027-06-01T08:00") },
		{ title: "Rebate deadline in 3 days", fireAt: getLocalMs("2027-06-12T08:00") },
		{ title: "Rebate deadline tomorrow", fireAt: getLocalMs("2027-06-14T08:00") },
	]);
});

test.each([
	[true, "Early Season Herbicide: if you have not yet, claim about $156.00 by Tuesday, Jun 15."],
	[false, "Early Season Herbicide: claims close Tuesday, Jun 15. See where you stand."],
])("names the amount only when it can be claimed: canSubmit=%s", (canSubmit, body) => {
	expect(planWith({ rebateSummaries: [{ ...REBATE, canSubmit }] })[0].body).toBe(body);
});

test("does not remind of a rebate whose claim is no longer open", () => {
	expect(planWith({ rebateSummaries: [{ ...REBATE, isClaimOpen: false }] })).toEqual([]);
});

test("leaves out a reminder whose time has passed", () => {
	const reminders = planWith({ rebateSummaries: [REBATE], nowMs: getLocalMs("2027-06-12T08:01") });

	expect(reminders.map(({ id }) => id)).toEqual(["rebate-p1-1"]);
});

test.each([
	[{ rebateDeadlines: false, invoicesDue: true }, ["invoice-i1"]],
	[{ rebateDeadlines: true, invoicesDue: false }, ["rebate-p1-14", "rebate-p1-3", "rebate-p1-1"]],
])("follows the settings %j", (settings, ids) => {
	const reminders = planWith({ invoices: [INVOICE], rebateSummaries: [REBATE], settings });

	expect(reminders.map(({ id }) => id)).toEqual(ids);
});

test("keeps the soonest 64 reminders", () => {
	const invoices = Array.from({ length: 70 }, (unused, index) => ({ ...INVOICE, id: `i${index}` }));
	invoices.push({ ...INVOICE, id: "soonest", dueDate: "2027-05-20" });

	const reminders = planWith({ invoices });

	expect(reminders).toHaveLength(64);
	expect(reminders[0].id).toBe("invoice-soonest");
});
