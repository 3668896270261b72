import { useCollections } from "../../hooks/useCollections";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { CLAIM_QUERIES } from "../../store/rebates/claimQueries";

/** Returns usePagedQuery's result for a key of `CLAIM_QUERIES`, and loads what ClaimRow needs. */
export function useClaimQueue(queueName) {
	useCollections(["rebatePrograms"]);
	return usePagedQuery(CLAIM_QUERIES[queueName]);
}
