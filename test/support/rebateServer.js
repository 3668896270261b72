import { buildInvoice, buildInvoiceLine } from "../../dev/fixtures/purchaseFixtures.js";
import { buildClaim, buildProgram } from "../../dev/fixtures/rebateFixtures.js";
import { createTestServer } from "./testServer";

export const NOW_MS = Date.parse("2027-06-08T17:00:00Z");
export const LAST_MS_OF_DEADLINE = Date.parse("2027-06-15T23:59:59.999-05:00");
export const PROGRAM = buildProgram();

export function createRefusalMatcher(reason) {
	return { details: { reason } };
}

/**
 * Creates a test server a week before the deadline of PROGRAM, with a staff member and a grower who
 * has $5,200 of qualifying spend. Resolves to them, and to the steps that act on that grower's claim.
 */
export async function createRebateServer() {
	const server = createTestServer({ nowMs: NOW_MS });
	const [grower, staff] = await Promise.all([
		server.createCaller(),
		server.createCaller({ role: "staff" }),
	]);
	const claimId = `program-1_${grower.uid}`;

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

	const callAsGrower = (name, data) =>
		server.call(name, grower, { programId: PROGRAM.id, ...data });
	const decide = (data, caller = staff) =>
		server.call("decideClaim", caller, { claimId, submissionCount: 1, ...data });

	await Promise.all([
		server.writeRecords("rebatePrograms", [PROGRAM]),
		writePurchase({ id: "invoice-1", qty: 100 }),
	]);
	return {
		server,
		grower,
		staff,
		writePurchase,
		writeClaim,
		decide,
		saveDraft: (data) => callAsGrower("saveClaimDraft", data),
		submit: (data) => callAsGrower("submitClaim", data),
		approve: (data) => decide({ decision: "approved", ...data }),
		reject: (data) => decide({ decision: "rejected", note: "Wrong account", ...data }),
		markPaid: () => server.call("markClaimPaid", staff, { claimId }),
		getClaim: async () => (await server.db.doc(`rebateClaims/${claimId}`).get()).data(),
		updateClaim: (changes) => server.db.doc(`rebateClaims/${claimId}`).update(changes),
	};
}
