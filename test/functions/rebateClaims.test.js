import {
	createRebateServer,
	createRefusalMatcher,
	LAST_MS_OF_DEADLINE,
} from "../support/rebateServer";

let rebate;

beforeEach(async () => {
	rebate = await createRebateServer();
});

describe("submitting", () => {
	test("computes the claim and ignores what the client sends for it", async () => {
		await rebate.submit({
			amountEstimated: 9999,
			invoiceIds: ["x"],
			status: "paid",
			growerId: rebate.staff.uid,
		});

		expect(await rebate.getClaim()).toMatchObject({
			growerId: rebate.grower.uid,
			status: "submitted",
			progress: 5200,
			amountEstimated: 156,
			amountApproved: null,
			invoiceIds: ["invoice-1"],
		});
	});

	test("counts no invoice of another grower", async () => {
		await rebate.writePurchase({ qty: 500, growerId: "other-grower" });

		expect((await rebate.submit()).amountEstimated).toBe(156);
	});

	test("counts invoices issued on the first and last days", async () => {
		await rebate.writePurchase({ qty: 50, issueDate: "2027-01-01" });
		await rebate.writePurchase({ qty: 50, issueDate: "2027-05-31" });

		expect((await rebate.submit()).amountEstimated).toBe(312);
	});

	test("is refused below the threshold", async () => {
		await rebate.writePurchase({ qty: -4 });

		await expect(rebate.submit()).rejects.toMatchObject(createRefusalMatcher("belowThreshold"));
	});

	test("is refused for an unknown program", async () => {
		await expect(rebate.submit({ programId: "program-9" })).rejects.toMatchObject(
			createRefusalMatcher("programNotFound"),
		);
	});

	test("is accepted in the last millisecond of the deadline in Chicago", async () => {
		rebate.server.nowMs = LAST_MS_OF_DEADLINE;

		expect((await rebate.submit()).status).toBe("submitted");
	});

	test("is refused at midnight in Chicago", async () => {
		rebate.server.nowMs = LAST_MS_OF_DEADLINE + 1;

		await expect(rebate.submit()).rejects.toMatchObject(createRefusalMatcher("deadlinePassed"));
	});

	test("creates one claim from a double tap", async () => {
		await Promise.all([rebate.submit(), rebate.submit()]);

		expect(await rebate.server.getRecords("rebateClaims")).toMatchObject([
			{ submissionCount: 1, history: [{ status: "submitted" }] },
		]);
	});

	test("keeps the frozen amount when the request repeats after a later invoice", async () => {
		await rebate.submit();
		await rebate.writePurchase({ qty: 100 });

		expect((await rebate.submit()).amountEstimated).toBe(156);
	});

	test("recomputes the amount of a draft", async () => {
		await rebate.saveDraft();
		await rebate.writePurchase({ qty: 100 });

		expect((await rebate.submit()).amountEstimated).toBe(312);
	});

	test("refuses a note over 500 characters", async () => {
		await expect(rebate.submit({ note: "x".repeat(501) })).rejects.toMatchObject({
			details: { path: "note" },
		});
	});

	test("replaces the invoices, flag and note of a rejected claim", async () => {
		await rebate.submit();
		await rebate.reject();
		await rebate.updateClaim({ hasVoidedInvoice: true });
		await rebate.writePurchase({ id: "invoice-1", qty: 100, status: "void" });
		await rebate.writePurchase({ id: "invoice-2", qty: 110 });

		await rebate.submit();

		expect(await rebate.getClaim()).toMatchObject({
			invoiceIds: ["invoice-2"],
			amountEstimated: 171.6,
			hasVoidedInvoice: false,
			note: null,
		});
	});

	test("is refused for a rejected claim after the deadline", async () => {
		await rebate.writeClaim("rejected");
		rebate.server.nowMs = LAST_MS_OF_DEADLINE + 1;

		await expect(rebate.submit()).rejects.toMatchObject(createRefusalMatcher("deadlinePassed"));
	});
});

test("saving a draft twice records one history entry and the later note", async () => {
	await rebate.saveDraft({ note: "First" });
	await rebate.saveDraft({ note: " Second " });

	expect(await rebate.getClaim()).toMatchObject({
		growerNote: "Second",
		history: [{ status: "draft" }],
	});
});

describe("status changes", () => {
	// Each note differs from the stored one, so that no request is a repeat.
	const requests = {
		draft: () => rebate.saveDraft({ note: "New" }),
		submitted: () => rebate.submit({ note: "New" }),
		approved: () => rebate.approve({ note: "New" }),
		rejected: () => rebate.reject({ note: "New" }),
		paid: () => rebate.markPaid(),
	};

	test.each([
		["draft", "draft"],
		["draft", "submitted"],
		["submitted", "approved"],
		["submitted", "rejected"],
		["rejected", "draft"],
		["rejected", "submitted"],
		["approved", "paid"],
	])("allows %s to %s", async (status, nextStatus) => {
		await rebate.writeClaim(status);

		await requests[nextStatus]();

		expect((await rebate.getClaim()).status).toBe(nextStatus);
	});

	const illegalChanges = Object.entries({
		draft: ["approved", "rejected", "paid"],
		submitted: ["draft", "submitted", "paid"],
		approved: ["draft", "submitted", "approved", "rejected"],
		rejected: ["approved", "rejected", "paid"],
		paid: ["draft", "submitted", "approved", "rejected"],
	}).flatMap(([status, nextStatuses]) => nextStatuses.map((nextStatus) => [status, nextStatus]));

	test.each(illegalChanges)("refuses %s to %s", async (status, nextStatus) => {
		await rebate.writeClaim(status);

		await expect(requests[nextStatus]()).rejects.toMatchObject(
			createRefusalMatcher("illegalTransition"),
		);
	});
});
