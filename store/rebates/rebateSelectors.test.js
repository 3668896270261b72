import { buildInvoice, buildInvoiceLine } from "../../dev/fixtures/purchaseFixtures.js";
import { buildClaim, buildProgram, buildProgramDates } from "../../dev/fixtures/rebateFixtures.js";
import {
	selectRebatesNearDeadline,
	selectRebateSummaries,
	selectRebateTotals,
} from "./rebateSelectors";

const NOW_MS = Date.parse("2027-06-08T17:00:00Z");
const INVOICE = buildInvoice("grower-1", {
	issueDate: "2027-03-01",
	lines: [buildInvoiceLine({ productId: "product-1", qty: 100 })],
});

function createCollection(records) {
	return { entries: Object.fromEntries(records.map((server) => [server.id, { server }])) };
}

/** Builds a state with $5,200 of spend, from `{ id, deadline, claimStatus, ...overrides }` each. */
function createState(specifications) {
	const programs = [];
	const claims = [];
	for (const { deadline, claimStatus, ...overrides } of specifications) {
		const program = buildProgram({ ...buildProgramDates(NOW_MS, { deadline }), ...overrides });
		programs.push(program);
		if (!claimStatus) continue;
		const history = [{ status: claimStatus, at: NOW_MS }];
		claims.push(buildClaim(program, "grower-1", { history, amountApproved: 150 }));
	}
	return {
		records: {
			rebatePrograms: createCollection(programs),
			rebateClaims: createCollection(claims),
			invoices: createCollection([INVOICE]),
		},
	};
}

const listProgramIds = (summaries) => summaries.map(({ program }) => program.id);

test("lists deadlines from 0 to 14 days away", () => {
	const state = createState([-1, 0, 14, 15].map((deadline) => ({ id: `d${deadline}`, deadline })));

	expect(listProgramIds(selectRebatesNearDeadline(state, NOW_MS))).toEqual(["d0", "d14"]);
});

test("puts a rebate that needs action before an earlier deadline that needs none", () => {
	const state = createState([
		{ id: "submitted", deadline: 1, claimStatus: "submitted" },
		{ id: "short", deadline: 2, threshold: 9000 },
		{ id: "claimable", deadline: 12 },
		{ id: "rejected", deadline: 5, claimStatus: "rejected" },
	]);

	expect(listProgramIds(selectRebatesNearDeadline(state, NOW_MS)).slice(0, 2)).toEqual([
		"rejected",
		"claimable",
	]);
});

test("puts programs that have ended below the threshold after those still open", () => {
	const running = buildProgramDates(NOW_MS, { end: 5, deadline: 10 });
	const state = createState([
		{ id: "ended-without-purchases", deadline: 1, productIds: ["product-2"] },
		{ id: "ended-short", deadline: 2, threshold: 9000 },
		{ id: "running-without-purchases", ...running, productIds: ["product-2"] },
		{ id: "running-short", ...running, threshold: 9000 },
	]);

	expect(listProgramIds(selectRebatesNearDeadline(state, NOW_MS))).toEqual([
		"running-short",
		"running-without-purchases",
		"ended-short",
		"ended-without-purchases",
	]);
});

test("puts past programs last", () => {
	const state = createState([
		{ id: "closed", deadline: -1 },
		{ id: "paid", deadline: 3, claimStatus: "paid" },
		{ id: "approved", deadline: -1, claimStatus: "approved" },
	]);

	expect(listProgramIds(selectRebateSummaries(state, NOW_MS))).toEqual([
		"approved",
		"closed",
		"paid",
	]);
});

test("totals what is claimable, in review and approved", () => {
	const state = createState([
		{ id: "claimable" },
		{ id: "draft", claimStatus: "draft" },
		{ id: "closed", deadline: -1 },
		{ id: "submitted", claimStatus: "submitted", rewardValue: 10 },
		{ id: "approved", claimStatus: "approved" },
		{ id: "paid", claimStatus: "paid" },
	]);

	expect(selectRebateTotals(state, NOW_MS)).toEqual({
		claimable: 312,
		submitted: 156,
		approved: 150,
	});
});

test("returns the same array later on the same day", () => {
	const state = createState([{ id: "claimable" }]);

	expect(selectRebateSummaries(state, NOW_MS + 30_000)).toBe(selectRebateSummaries(state, NOW_MS));
});
