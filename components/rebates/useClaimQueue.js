import { useCollections } from "../../hooks/useCollections";
import { usePagedQuery } from "../../hooks/usePagedQuery";

function createQuery(filter, direction) {
	return { collectionName: "rebateClaims", filters: [filter], order: [["updatedAt", direction]] };
}

// The two queues that need work put the longest wait first.
const CLAIM_QUERIES = {
	submitted: createQuery(["status", "==", "submitted"], "asc"),
	approved: createQuery(["status", "==", "approved"], "asc"),
	flagged: createQuery(["hasVoidedInvoice", "==", true], "desc"),
	rejected: createQuery(["status", "==", "rejected"], "desc"),
	paid: createQuery(["status", "==", "paid"], "desc"),
};

/** Returns usePagedQuery's result for a key of `CLAIM_QUERIES`, and loads what ClaimRow needs. */
export function useClaimQueue(queueName) {
	useCollections(["rebatePrograms"]);
	return usePagedQuery(CLAIM_QUERIES[queueName]);
}
