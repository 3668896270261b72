import { listProgramInvoiceFilters } from "@levee/domain";
import { callServer } from "../serverActions";
import { pullCollections } from "../sync/pull";
import { REBATE_COLLECTIONS } from "./rebateSelectors";

const INVOICE_PAGE_SIZE = 250;

/** Calls `functionName`, "saveClaimDraft" or "submitClaim", with `{ programId, note }`. */
export function sendClaim(functionName, input) {
	return async (dispatch) => {
		try {
			return await dispatch(callServer(functionName, input, REBATE_COLLECTIONS));
		} catch (error) {
			// A refusal means that the stored copy is out of date.
			if (error.reason) await dispatch(pullCollections(REBATE_COLLECTIONS));
			throw error;
		}
	};
}

async function readProgramInvoices(database, program, growerId) {
	const invoices = [];
	let cursor = null;
	do {
		const page = await database.getPage({
			collectionName: "invoices",
			filters: listProgramInvoiceFilters(program, growerId),
			order: [["issueDate", "desc"]],
			cursor,
			pageSize: INVOICE_PAGE_SIZE,
		});
		invoices.push(...page.records);
		cursor = page.nextCursor;
	} while (cursor);
	return invoices;
}

/**
 * Reads what staff need to decide a claim, and stores nothing. Resolves to
 * `{ claim, program, grower, invoices }`, or to null when the claim does not exist.
 */
export function readClaimEvidence(claimId) {
	return async (dispatch, getState, { database }) => {
		const claim = await database.getRecord("rebateClaims", claimId);
		if (!claim) return null;

		const [program, grower] = await Promise.all([
			database.getRecord("rebatePrograms", claim.programId),
			database.getRecord("users", claim.growerId),
		]);
		const invoices = await readProgramInvoices(database, program, claim.growerId);
		// Editing the program's dates can leave a claimed invoice outside them.
		const readIds = new Set(invoices.map((invoice) => invoice.id));
		const outsideInvoices = await Promise.all(
			claim.invoiceIds
				.filter((id) => !readIds.has(id))
				.map((id) => database.getRecord("invoices", id)),
		);
		return { claim, program, grower, invoices: [...invoices, ...outsideInvoices] };
	};
}
