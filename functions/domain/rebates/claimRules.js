import { BUSINESS_TIME_ZONE, countCalendarDays, getCalendarDate } from "../common/calendarDates.js";

/** A deadline this many days away, or fewer, is shown on Home. */
export const REBATE_DEADLINE_NOTICE_DAYS = 14;

// "none" is a claim that does not exist yet.
const NEXT_CLAIM_STATUSES = {
	none: ["draft", "submitted"],
	draft: ["draft", "submitted"],
	submitted: ["approved", "rejected"],
	rejected: ["draft", "submitted"],
	approved: ["paid"],
	paid: [],
};

/** The id is derived, so a grower cannot have two claims on one program. */
export function getClaimId(programId, growerId) {
	return `${programId}_${growerId}`;
}

/** Returns whether `claim`, which may be absent, can move to `nextStatus`. */
export function canChangeClaimStatus(claim, nextStatus) {
	return NEXT_CLAIM_STATUSES[claim?.status ?? "none"].includes(nextStatus);
}

/** Returns the calendar date that program dates are compared with. */
export function getRebateDate(instantMs) {
	return getCalendarDate(instantMs, BUSINESS_TIME_ZONE);
}

/** Returns 0 on the day of the deadline, and a negative count after it. */
export function countClaimDaysLeft(program, rebateDate) {
	return countCalendarDays(rebateDate, program.claimDeadline);
}

/** Returns "upcoming", "running", "ended" (claims are still accepted) or "closed". */
export function getProgramPhase({ startDate, endDate, claimDeadline }, rebateDate) {
	if (rebateDate > claimDeadline) return "closed";
	if (rebateDate > endDate) return "ended";
	return rebateDate < startDate ? "upcoming" : "running";
}

function getRebateStatus({ claim, phase, isThresholdMet }) {
	if (claim && claim.status !== "draft") return claim.status;
	if (phase === "closed") return "closed";
	if (isThresholdMet) return claim ? "draft" : "claimable";
	return phase;
}

/**
 * Returns where one grower stands in `program` on `rebateDate`, with the arguments.
 *
 * - `status`: "upcoming", "running" or "ended" while the threshold is not met; "claimable" or
 *   "draft" once it is; "closed" after the deadline; otherwise the status of the claim:
 *   "submitted", "approved", "rejected" or "paid".
 * - `daysLeft`: days to the claim deadline, 0 on its day and negative after it.
 * - `isClaimOpen`: the deadline has not passed, and no claim is submitted, approved or paid.
 * - `canSubmit`: the claim is open and the threshold is met.
 */
export function summarizeRebate({ program, progress, claim }, rebateDate) {
	const { isThresholdMet } = progress;
	const phase = getProgramPhase(program, rebateDate);
	const isClaimOpen = phase !== "closed" && !isClaimFrozen(claim);
	return {
		program,
		progress,
		claim,
		status: getRebateStatus({ claim, phase, isThresholdMet }),
		daysLeft: countClaimDaysLeft(program, rebateDate),
		isClaimOpen,
		canSubmit: isClaimOpen && isThresholdMet,
	};
}

/** Returns whether a decision must carry a note: a rejection, or an amount other than the estimate. */
export function isDecisionNoteRequired(claim, { decision, amountApproved }) {
	return decision === "rejected" || amountApproved !== claim.amountEstimated;
}

/** Returns whether `claim`, which may be absent, keeps the amount and invoices of its submission. */
export function isClaimFrozen(claim) {
	return !canChangeClaimStatus(claim, "submitted");
}

/** Returns the latest entry of the history of `claim` that has `status`, or undefined. */
export function findClaimEvent(claim, status) {
	return claim?.history.findLast((event) => event.status === status);
}
