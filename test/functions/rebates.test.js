import { buildProduct } from "../../dev/fixtures/purchaseFixtures.js";
import { createRebateServer, createRefusalMatcher, PROGRAM } from "../support/rebateServer";

let rebate;

beforeEach(async () => {
	rebate = await createRebateServer();
});

describe.each(["saveRebateProgram", "decideClaim", "markClaimPaid"])("%s", (functionName) => {
	test("refuses a grower", async () => {
		await expect(rebate.server.call(functionName, rebate.grower, {})).rejects.toMatchObject(
			createRefusalMatcher("staffOnly"),
		);
	});

	test("refuses a demoted staff member whose token still says staff", async () => {
		await rebate.server.db.doc(`users/${rebate.staff.uid}`).update({ role: "grower" });

		await expect(rebate.server.call(functionName, rebate.staff, {})).rejects.toMatchObject(
			createRefusalMatcher("staffOnly"),
		);
	});
});

test.each(["saveRebateProgram", "saveClaimDraft", "submitClaim", "decideClaim", "markClaimPaid"])(
	"%s refuses a signed-out caller",
	async (functionName) => {
		await expect(rebate.server.call(functionName, null, {})).rejects.toMatchObject({
			code: "unauthenticated",
		});
	},
);

describe("saving a program", () => {
	const saveProgram = (changes) =>
		rebate.server.call("saveRebateProgram", rebate.staff, {
			...PROGRAM,
			id: "program-2",
			...changes,
		});

	beforeEach(() =>
		rebate.server.writeRecords("products", [buildProduct({ id: "product-1", active: false })]),
	);

	test("stores the cleaned values, an inactive product included", async () => {
		await saveProgram({ name: " Spring ", productIds: ["product-1", "product-1"], unit: "gal" });

		expect((await rebate.server.getRecords("rebatePrograms"))[1]).toEqual({
			...PROGRAM,
			id: "program-2",
			name: "Spring",
			syncedAt: expect.anything(),
		});
	});

	test("creates one program when the request repeats", async () => {
		await Promise.all([saveProgram(), saveProgram()]);

		expect((await rebate.server.getRecords("rebatePrograms")).map(({ id }) => id)).toEqual([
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
