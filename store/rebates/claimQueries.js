function buildClaimQuery(filter, order) {
	return { collectionName: "rebateClaims", filters: [filter], order: [order] };
}

/** The staff claim queues, as usePagedQuery takes them. Those that need work sort oldest first. */
export const CLAIM_QUERIES = {
	submitted: buildClaimQuery(["status", "==", "submitted"], ["updatedAt", "asc"]),
	approved: buildClaimQuery(["status", "==", "approved"], ["updatedAt", "asc"]),
	// Flagging changes `syncedAt` but not `updatedAt`, which is the time of the claim's last step.
	flagged: buildClaimQuery(["hasVoidedInvoice", "==", true], ["syncedAt", "desc"]),
	rejected: buildClaimQuery(["status", "==", "rejected"], ["updatedAt", "desc"]),
	paid: buildClaimQuery(["status", "==", "paid"], ["updatedAt", "desc"]),
};
