import {
	calculateRebateProgress,
	getRebateDate,
	REBATE_DEADLINE_NOTICE_DAYS,
	sumDecimals,
	summarizeRebate,
} from "@levee/domain";
import { createSelector } from "@reduxjs/toolkit";
import { compareNames } from "../../utils/collation";
import { selectRecords } from "../records/recordsSelectors";

/** The collections that a rebate summary reads. */
export const REBATE_COLLECTIONS = ["rebatePrograms", "rebateClaims", "invoices"];

/** Returns whether nothing is left to do or to wait for in the program of `summary`. */
export function isPastRebate({ status, daysLeft }) {
	return status === "paid" || (daysLeft < 0 && status !== "submitted" && status !== "approved");
}

// The groups of a list, in order.
const SORT_RANKS = {
	ready: 0,
	reachable: 1,
	awaitingStaff: 2,
	openWithoutPurchases: 3,
	endedShort: 4,
	endedWithoutPurchases: 5,
	past: 6,
};

function getSortGroup(summary) {
	const { status, progress, canSubmit } = summary;
	const hasPurchases = progress.invoiceIds.length > 0;
	if (canSubmit) return "ready";
	if (isPastRebate(summary)) return "past";
	if (status === "submitted" || status === "approved") return "awaitingStaff";
	if (status === "ended") return hasPurchases ? "endedShort" : "endedWithoutPurchases";
	return status === "rejected" || hasPurchases ? "reachable" : "openWithoutPurchases";
}

function compareSummaries(first, second) {
	return (
		SORT_RANKS[getSortGroup(first)] - SORT_RANKS[getSortGroup(second)] ||
		Math.abs(first.daysLeft) - Math.abs(second.daysLeft) ||
		compareNames(first.program.name, second.program.name)
	);
}

const selectProgressByProgram = createSelector(
	[(state) => selectRecords(state, "rebatePrograms"), (state) => selectRecords(state, "invoices")],
	(programs, invoices) =>
		programs.map((program) => ({ program, progress: calculateRebateProgress(program, invoices) })),
);

/**
 * `selectRebateSummaries(state, nowMs)` returns one summary per program, those ready to submit
 * first: `{ program, progress, claim, status, daysLeft, isClaimOpen, canSubmit }`.
 *
 * `progress` is the result of calculateRebateProgress, `claim` is null without one, and
 * summarizeRebate defines the rest. The array changes only with `REBATE_COLLECTIONS` or the date.
 */
export const selectRebateSummaries = createSelector(
	[
		selectProgressByProgram,
		(state) => selectRecords(state, "rebateClaims"),
		(state, nowMs) => getRebateDate(nowMs),
	],
	(entries, claims, rebateDate) => {
		const claimsByProgramId = new Map(claims.map((claim) => [claim.programId, claim]));
		return entries
			.map(({ program, progress }) => {
				const claim = claimsByProgramId.get(program.id) ?? null;
				return summarizeRebate({ program, progress, claim }, rebateDate);
			})
			.sort(compareSummaries);
	},
);

/** Returns null for an unknown `programId`. */
export function selectRebateSummary(state, nowMs, programId) {
	return (
		selectRebateSummaries(state, nowMs).find(({ program }) => program.id === programId) ?? null
	);
}

/** Returns the summaries whose deadline is 0 to 14 days away, those needing action first. */
export const selectRebatesNearDeadline = createSelector([selectRebateSummaries], (summaries) =>
	summaries.filter(({ daysLeft }) => daysLeft >= 0 && daysLeft <= REBATE_DEADLINE_NOTICE_DAYS),
);

function sumAmounts(summaries, isIncluded, getAmount) {
	return sumDecimals(summaries.filter(isIncluded).map(getAmount));
}

/** Returns the dollars that are ready to claim, in review, and approved but not yet paid. */
export const selectRebateTotals = createSelector([selectRebateSummaries], (summaries) => ({
	claimable: sumAmounts(
		summaries,
		({ canSubmit }) => canSubmit,
		({ progress }) => progress.estimatedAmount,
	),
	submitted: sumAmounts(
		summaries,
		({ status }) => status === "submitted",
		({ claim }) => claim.amountEstimated,
	),
	approved: sumAmounts(
		summaries,
		({ status }) => status === "approved",
		({ claim }) => claim.amountApproved,
	),
}));

/** Returns every program, the latest claim deadline first. */
export const selectPrograms = createSelector(
	[(state) => selectRecords(state, "rebatePrograms")],
	(programs) =>
		[...programs].sort(
			(first, second) =>
				second.claimDeadline.localeCompare(first.claimDeadline) ||
				compareNames(first.name, second.name),
		),
);
