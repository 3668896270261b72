function buildClaimQuery(filter, direction) {
	return { collectionName: "rebateClaims", filters: [filter], order: [["updatedAt", direction]] };
}

/** The staff claim queues, as usePagedQuery takes them. Those that need work sort oldest first. */
export const CLAIM_QUERIES = {
	submitted: buildClaimQuery(["status", "==", "submitted"], "asc"),
	approved: buildClaimQuery(["status", "==", "approved"], "asc"),
	flagged: buildClaimQuery(["hasVoidedInvoice", "==", true], "desc"),
	rejected: buildClaimQuery(["status", "==", "rejected"], "desc"),
	paid: buildClaimQuery(["status", "==", "paid"], "desc"),
};
