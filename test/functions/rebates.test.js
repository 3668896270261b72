import {
	buildInvoice,
	buildInvoiceLine,
	buildProduct,
} from "../../dev/fixtures/purchaseFixtures.js";
import { buildClaim, buildProgram } from "../../dev/fixtures/rebateFixtures.js";
import { createTestServer } from "../support/testServer";

const NOW_MS = Date.parse("2027-06-08T17:00:00Z");
const LAST_MS_OF_DEADLINE = Date.parse("2027-06-15T23:59:59.999-05:00");
const PROGRAM = buildProgram();

let server;
let grower;
let staff;
let claimId;

function writePurchase({ qty, growerId = grower.uid, ...overrides }) {
	const lines = [buildInvoiceLine({ productId: "product-1", qty, unitPrice: 52 })];
	const invoice = buildInvoice(growerId, { issueDate: "2027-03-01", lines, ...overrides });
	return server.writeRecords("invoices", [invoice]);
}

function writeClaim(status) {
	const history = [{ status, at: 1 }];
	const claim = buildClaim(PROGRAM, grower.uid, { history, submissionCount: 1 });
	return server.writeRecords("rebateClaims", [claim]);
}

const saveDraft = (data) =>
	server.call("saveClaimDraft", grower, { programId: PROGRAM.id, ...data });
const submit = (data) => server.call("submitClaim", grower, { programId: PROGRAM.id, ...data });
const decide = (data, caller = staff) =>
	server.call("decideClaim", caller, { claimId, submissionCount: 1, ...data });
const approve = (data) => decide({ decision: "approved", ...data });
const reject = (data) => decide({ decision: "rejected", note: "Wrong account", ...data });
const markPaid = () => server.call("markClaimPaid", staff, { claimId });
const getClaim = async () => (await server.db.doc(`rebateClaims/${claimId}`).get()).data();
const createRefusalMatcher = (reason) => ({ details: { reason } });

// A grower with $5,200 of qualifying spend, a week before the deadline.
beforeEach(async () => {
	server = createTestServer({ nowMs: NOW_MS });
	[grower, staff] = await Promise.all([
		server.createCaller(),
		server.createCaller({ role: "staff" }),
	]);
	claimId = `program-1_${grower.uid}`;
	await Promise.all([
		server.writeRecords("rebatePrograms", [PROGRAM]),
		writePurchase({ id: "invoice-1", qty: 100 }),
	]);
});

describe.each(["saveRebateProgram", "decideClaim", "markClaimPaid"])("%s", (functionName) => {
	test("refuses a grower", async () => {
		await expect(server.call(functionName, grower, {})).rejects.toMatchObject(
			createRefusalMatcher("staffOnly"),
		);
	});

	test("refuses a demoted staff member whose token still says staff", async () => {
		await server.db.doc(`users/${staff.uid}`).update({ role: "grower" });

		await expect(server.call(functionName, staff, {})).rejects.toMatchObject(
			createRefusalMatcher("staffOnly"),
		);
	});
});

test.each(["saveRebateProgram", "saveClaimDraft", "submitClaim", "decideClaim", "markClaimPaid"])(
	"%s refuses a signed-out caller",
	async (functionName) => {
		await expect(server.call(functionName, null, {})).rejects.toMatchObject({
			code: "unauthenticated",
		});
	},
);

describe("saving a program", () => {
	const saveProgram = (changes) =>
		server.call("saveRebateProgram", staff, { ...PROGRAM, id: "program-2", ...changes });

	beforeEach(() =>
		server.writeRecords("products", [buildProduct({ id: "product-1", active: false })]),
	);

	test("stores the cleaned values, an inactive product included", async () => {
		await saveProgram({ name: " Spring ", productIds: ["product-1", "product-1"], unit: "gal" });

		expect((await server.getRecords("rebatePrograms"))[1]).toEqual({
			...PROGRAM,
			id: "program-2",
			name: "Spring",
			syncedAt: expect.anything(),
		});
	});

	test("creates one program when the request repeats", async () => {
		await Promise.all([saveProgram(), saveProgram()]);

		expect((await server.getRecords("rebatePrograms")).map(({ id }) => id)).toEqual([
			"program-1",
			"program-2",
		]);
	});

	test("refuses an unknown product", async () => {
		await expect(saveProgram({ productIds: ["product-9"] })).rejects.toMatchObject(
			createRefusalMatcher("productNotFound"),
		);
	});

	test.each([
		[{ endDate: "2026-12-31" }, "endDate"],
		[{ claimDeadline: "2027-05-30" }, "claimDeadline"],
		[{ startDate: "2027-02-30" }, "startDate"],
		[{ basis: "units" }, "unit"],
		[{ rewardValue: 101 }, "rewardValue"],
		[{ threshold: Infinity }, "threshold"],
	])("refuses %o", async (changes, path) => {
		await expect(saveProgram(changes)).rejects.toMatchObject({ details: { path } });
	});
});

describe("submitting", () => {
	test("computes the claim and ignores what the client sends for it", async () => {
		await submit({ amountEstimated: 9999, invoiceIds: ["x"], status: "paid", growerId: staff.uid });

		expect(await getClaim()).toMatchObject({
			growerId: grower.uid,
			status: "submitted",
			progress: 5200,
			amountEstimated: 156,
			amountApproved: null,
			invoiceIds: ["invoice-1"],
		});
	});

	test("counts no invoice of another grower", async () => {
		await writePurchase({ qty: 500, growerId: "other-grower" });

		expect((await submit()).amountEstimated).toBe(156);
	});

	test("counts invoices issued on the first and last days", async () => {
		await writePurchase({ qty: 50, issueDate: "2027-01-01" });
		await writePurchase({ qty: 50, issueDate: "2027-05-31" });

		expect((await submit()).amountEstimated).toBe(312);
	});

	test("is refused below the threshold", async () => {
		await writePurchase({ qty: -4 });

		await expect(submit()).rejects.toMatchObject(createRefusalMatcher("belowThreshold"));
	});

	test("is refused for an unknown program", async () => {
		await expect(submit({ programId: "program-9" })).rejects.toMatchObject(
			createRefusalMatcher("programNotFound"),
		);
	});

	test("is accepted in the last millisecond of the deadline in Chicago", async () => {
		server.nowMs = LAST_MS_OF_DEADLINE;

		expect((await submit()).status).toBe("submitted");
	});

	test("is refused at midnight in Chicago", async () => {
		server.nowMs = LAST_MS_OF_DEADLINE + 1;

		await expect(submit()).rejects.toMatchObject(createRefusalMatcher("deadlinePassed"));
	});

	test("creates one claim from a double tap", async () => {
		await Promise.all([submit(), submit()]);

		expect(await server.getRecords("rebateClaims")).toMatchObject([
			{ submissionCount: 1, history: [{ status: "submitted" }] },
		]);
	});

	test("keeps the frozen amount when the request repeats after a later invoice", async () => {
		await submit();
		await writePurchase({ qty: 100 });

		expect((await submit()).amountEstimated).toBe(156);
	});

	test("recomputes the amount of a draft", async () => {
		await saveDraft();
		await writePurchase({ qty: 100 });

		expect((await submit()).amountEstimated).toBe(312);
	});

	test("refuses a note over 500 characters", async () => {
		await expect(submit({ note: "x".repeat(501) })).rejects.toMatchObject({
			details: { path: "note" },
		});
	});

	test("replaces the invoices, flag and note of a rejected claim", async () => {
		await submit();
		await reject();
		await server.db.doc(`rebateClaims/${claimId}`).update({ hasVoidedInvoice: true });
		await writePurchase({ id: "invoice-1", qty: 100, status: "void" });
		await writePurchase({ id: "invoice-2", qty: 110 });

		await submit();

		expect(await getClaim()).toMatchObject({
			invoiceIds: ["invoice-2"],
			amountEstimated: 171.6,
			hasVoidedInvoice: false,
			note: null,
		});
	});

	test("is refused for a rejected claim after the deadline", async () => {
		await writeClaim("rejected");
		server.nowMs = LAST_MS_OF_DEADLINE + 1;

		await expect(submit()).rejects.toMatchObject(createRefusalMatcher("deadlinePassed"));
	});
});

test("saving a draft twice records one history entry and the later note", async () => {
	await saveDraft({ note: "First" });
	await saveDraft({ note: " Second " });

	expect(await getClaim()).toMatchObject({ growerNote: "Second", history: [{ status: "draft" }] });
});

describe("deciding", () => {
	beforeEach(() => submit());

	test("approves the frozen estimate by default, whatever was bought later", async () => {
		await writePurchase({ qty: 100 });

		expect((await approve()).amountApproved).toBe(156);
	});

	test("keeps the frozen estimate when the program's reward changes", async () => {
		await server.writeRecords("rebatePrograms", [{ ...PROGRAM, rewardValue: 1 }]);

		expect((await approve()).amountApproved).toBe(156);
	});

	test("approves a different amount that has a note", async () => {
		await approve({ amountApproved: 150.25, note: "Freight excluded" });

		expect(await getClaim()).toMatchObject({ amountApproved: 150.25, note: "Freight excluded" });
	});

	test("refuses a different amount without a note", async () => {
		await expect(approve({ amountApproved: 150 })).rejects.toMatchObject(
			createRefusalMatcher("noteRequired"),
		);
	});

	test("refuses a rejection with a blank note", async () => {
		await expect(reject({ note: "  " })).rejects.toMatchObject(
			createRefusalMatcher("noteRequired"),
		);
	});

	test.each([0, -1, 1.005])("refuses the amount %d", async (amountApproved) => {
		await expect(approve({ amountApproved, note: "Adjusted" })).rejects.toMatchObject({
			details: { path: "amountApproved" },
		});
	});

	test.each([
		["a void", { id: "invoice-1", qty: 100, status: "void" }],
		["a later return", { qty: -4 }],
	])("refuses approval after %s drops progress below the threshold", async (cause, purchase) => {
		await writePurchase(purchase);

		await expect(approve()).rejects.toMatchObject(createRefusalMatcher("belowThreshold"));
	});

	test("approves after the deadline", async () => {
		server.nowMs = LAST_MS_OF_DEADLINE + 1;

		expect((await approve()).status).toBe("approved");
	});

	test("keeps one of two simultaneous decisions and refuses the other", async () => {
		const results = await Promise.allSettled([approve(), reject()]);

		const { status } = results.find((result) => result.value).value;
		expect(results.filter((result) => result.reason)).toMatchObject([
			{ reason: createRefusalMatcher("illegalTransition") },
		]);
		expect((await getClaim()).history).toMatchObject([{ status: "submitted" }, { status }]);
	});

	test("refuses a decision on a submission that has been replaced", async () => {
		await reject();
		await submit();

		await expect(approve({ submissionCount: 1 })).rejects.toMatchObject(
			createRefusalMatcher("claimResubmitted"),
		);
	});

	test("refuses a staff member's own claim", async () => {
		await server.db.doc(`users/${grower.uid}`).update({ role: "staff" });
		const promotedGrower = { uid: grower.uid, token: { role: "staff" } };

		await expect(decide({ decision: "approved" }, promotedGrower)).rejects.toMatchObject(
			createRefusalMatcher("ownClaim"),
		);
	});

	test("refuses an unknown claim", async () => {
		await expect(approve({ claimId: "claim-9" })).rejects.toMatchObject(
			createRefusalMatcher("claimNotFound"),
		);
	});

	test("records each status once, however often its request repeats", async () => {
		const approveAgain = () => approve({ submissionCount: 2 });
		for (const request of [reject, submit, approveAgain, markPaid]) {
			await request();
			await request();
		}

		expect((await getClaim()).history).toEqual([
			{ status: "submitted", at: NOW_MS, note: null },
			{ status: "rejected", at: NOW_MS, note: "Wrong account" },
			{ status: "submitted", at: NOW_MS, note: null },
			{ status: "approved", at: NOW_MS, note: null },
			{ status: "paid", at: NOW_MS, note: null },
		]);
	});

	test("stores no staff member's uid on the claim", async () => {
		await approve();
		await markPaid();

		expect(JSON.stringify(await getClaim())).not.toContain(staff.uid);
	});
});

describe("status changes", () => {
	// Each note differs from the stored one, so that no request is a repeat.
	const requests = {
		draft: () => saveDraft({ note: "New" }),
		submitted: () => submit({ note: "New" }),
		approved: () => approve({ note: "New" }),
		rejected: () => reject({ note: "New" }),
		paid: markPaid,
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
		await writeClaim(status);

		await requests[nextStatus]();

		expect((await getClaim()).status).toBe(nextStatus);
	});

	const illegalChanges = Object.entries({
		draft: ["approved", "rejected", "paid"],
		submitted: ["draft", "submitted", "paid"],
		approved: ["draft", "submitted", "approved", "rejected"],
		rejected: ["approved", "rejected", "paid"],
		paid: ["draft", "submitted", "approved", "rejected"],
	}).flatMap(([status, nextStatuses]) => nextStatuses.map((nextStatus) => [status, nextStatus]));

	test.each(illegalChanges)("refuses %s to %s", async (status, nextStatus) => {
		await writeClaim(status);

		await expect(requests[nextStatus]()).rejects.toMatchObject(
			createRefusalMatcher("illegalTransition"),
		);
	});
});
