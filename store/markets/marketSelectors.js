import { groupQuotesByContract, listLatestCashBids } from "@levee/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectRecords } from "../records/recordsSelectors";

export const MARKET_COLLECTIONS = ["futuresQuotes", "cashBids"];

const selectContracts = createSelector(
	[(state) => selectRecords(state, "futuresQuotes")],
	groupQuotesByContract,
);

/** Returns `{ contractMonth, quotes, latestQuote }`, or null for a contract with no quote. */
export function selectContract(state, contractMonth) {
	return (
		selectContracts(state).find((contract) => contract.contractMonth === contractMonth) ?? null
	);
}

/** Returns the quoted contracts from `frontMonth` on, nearest first. */
export const selectOpenContracts = createSelector(
	[selectContracts, (state, frontMonth) => frontMonth],
	(contracts, frontMonth) => contracts.filter((contract) => contract.contractMonth >= frontMonth),
);

export const selectLatestCashBids = createSelector(
	[(state) => selectRecords(state, "cashBids")],
	listLatestCashBids,
);
