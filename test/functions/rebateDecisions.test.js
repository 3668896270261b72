import {
	createRebateServer,
	createRefusalMatcher,
	LAST_MS_OF_DEADLINE,
	NOW_MS,
	PROGRAM,
} from "../support/rebateServer";

let rebate;

beforeEach(async () => {
	rebate = await createRebateServer();
});

describe("deciding", () => {
	beforeEach(() => rebate.submit());

	test("approves the frozen estimate by default, whatever was bought later", async () => {
		await rebate.writePurchase({ qty: 100 });

		expect((await rebate.approve()).amountApproved).toBe(156);
	});

	test("keeps the frozen estimate when the program's reward changes", async () => {
		await rebate.server.writeRecords("rebatePrograms", [{ ...PROGRAM, rewardValue: 1 }]);

		expect((await rebate.approve()).amountApproved).toBe(156);
	});

	test("approves a different amount that has a note", async () => {
		await rebate.approve({ amountApproved: 150.25, note: "Freight excluded" });

		expect(await rebate.getClaim()).toMatchObject({
			amountApproved: 150.25,
			note: "Freight excluded",
		});
	});

	test("refuses a different amount without a note", async () => {
		await expect(rebate.approve({ amountApproved: 150 })).rejects.toMatchObject(
			createRefusalMatcher("noteRequired"),
		);
	});

	test("refuses a rejection with a blank note", async () => {
		await expect(rebate.reject({ note: "  " })).rejects.toMatchObject(
			createRefusalMatcher("noteRequired"),
		);
	});

	test.each([0, -1, 1.005])("refuses the amount %d", async (amountApproved) => {
		await expect(rebate.approve({ amountApproved, note: "Adjusted" })).rejects.toMatchObject({
			details: { path: "amountApproved" },
		});
	});

	test.each([
		["a void", { id: "invoice-1", qty: 100, status: "void" }],
		["a later return", { qty: -4 }],
	])("refuses approval after %s drops progress below the threshold", async (cause, purchase) => {
		await rebate.writePurchase(purchase);

		await expect(rebate.approve()).rejects.toMatchObject(createRefusalMatcher("belowThreshold"));
	});

	test("approves after the deadline", async () => {
		rebate.server.nowMs = LAST_MS_OF_DEADLINE + 1;

		expect((await rebate.approve()).status).toBe("approved");
	});

	test("keeps one of two simultaneous decisions and refuses the other", async () => {
		const results = await Promise.allSettled([rebate.approve(), rebate.reject()]);

		const { status } = results.find((result) => result.value).value;
		expect(results.filter((result) => result.reason)).toMatchObject([
			{ reason: createRefusalMatcher("illegalTransition") },
		]);
		expect((await rebate.getClaim()).history).toMatchObject([{ status: "submitted" }, { status }]);
	});

	test("refuses a decision on a submission that has been replaced", async () => {
		await rebate.reject();
		await rebate.submit();

		await expect(rebate.approve({ submissionCount: 1 })).rejects.toMatchObject(
			createRefusalMatcher("claimResubmitted"),
		);
	});

	test("refuses a staff member's own claim", async () => {
		await rebate.server.db.doc(`users/${rebate.grower.uid}`).update({ role: "staff" });
		const promotedGrower = { uid: rebate.grower.uid, token: { role: "staff" } };

		await expect(rebate.decide({ decision: "approved" }, promotedGrower)).rejects.toMatchObject(
			createRefusalMatcher("ownClaim"),
		);
	});

	test("refuses an unknown claim", async () => {
		await expect(rebate.approve({ claimId: "claim-9" })).rejects.toMatchObject(
			createRefusalMatcher("claimNotFound"),
		);
	});

	test("records each status once, however often its request repeats", async () => {
		const approveAgain = () => rebate.approve({ submissionCount: 2 });
		for (const request of [rebate.reject, rebate.submit, approveAgain, rebate.markPaid]) {
			await request();
			await request();
		}

		expect((await rebate.getClaim()).history).toEqual([
			{ status: "submitted", at: NOW_MS, note: null },
			{ status: "rejected", at: NOW_MS, note: "Wrong account" },
			{ status: "submitted", at: NOW_MS, note: null },
			{ status: "approved", at: NOW_MS, note: null },
			{ status: "paid", at: NOW_MS, note: null },
		]);
	});

	test("stores no staff member's uid on the claim", async () => {
		await rebate.approve();
		await rebate.markPaid();

		expect(JSON.stringify(await rebate.getClaim())).not.toContain(rebate.staff.uid);
	});
});
