import {
	findClaimEvent,
	isClaimFrozen,
	REBATE_DEADLINE_NOTICE_DAYS,
	sumDecimals,
} from "@levee/domain";
import { formatCalendarDate, formatShortDate, getPhoneDate } from "../../utils/dateFormat";
import { formatCount, formatMoney, formatNumber } from "../../utils/numberFormat";
import { formatQuantity } from "../../utils/quantityFormat";

// `terms` is a program, or the copy of its terms on a claim.

export const REBATE_STATUS_BADGES = {
	upcoming: { label: "Coming up", tone: "unknown" },
	running: { label: "In progress", tone: "info" },
	ended: { label: "Not reached", tone: "unknown" },
	closed: { label: "Closed", tone: "unknown" },
	claimable: { label: "Ready to claim", tone: "good" },
	draft: { label: "Draft", tone: "caution" },
	submitted: { label: "Submitted", tone: "info" },
	approved: { label: "Approved", tone: "good" },
	rejected: { label: "Rejected", tone: "poor" },
	paid: { label: "Paid", tone: "good" },
};

/** Returns "$5,200", with cents only when there are some: $4,999.99 never reads as $5,000. */
export function formatDollars(dollars) {
	return formatMoney(dollars, Number.isInteger(dollars) ? 0 : 2);
}

/** Formats a progress or threshold `value`: "$5,200" or "60 gal". */
export function formatProgress({ basis, unit }, value) {
	return basis === "spend" ? formatDollars(value) : formatQuantity(value, unit);
}

/** Returns "3% back" or "$4.00 back per gal". */
export function describeReward({ rewardType, rewardValue, unit }) {
	if (rewardType === "percent") return `${formatNumber(rewardValue, 4, 0)}% back`;
	return `${formatMoney(rewardValue, 4, 2)} back per ${unit}`;
}

/** Returns "Spend $5,000" or "Buy 100 gal". */
export function describeThreshold(terms) {
	return `${terms.basis === "spend" ? "Spend" : "Buy"} ${formatProgress(terms, terms.threshold)}`;
}

export function preventLineBreaks(text) {
	return text.replaceAll(" ", "\u00a0");
}

export function formatUnbrokenDate(date, today) {
	return preventLineBreaks(formatShortDate(date, today));
}

/** Returns "Jan 1 to May 31", with both years when the dates are in different ones. */
export function describeProgramDates({ startDate, endDate }, today) {
	const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
	const formatDate = (date) =>
		isOneYear ? formatUnbrokenDate(date, today) : preventLineBreaks(formatCalendarDate(date));
	return `${formatDate(startDate)} to ${formatDate(endDate)}`;
}

export function describeDaysLeft(daysLeft) {
	return daysLeft === 0 ? "Last day" : `${formatCount(daysLeft, "day")} left`;
}

/** Returns how much more reaches the threshold: "40 gal". */
export function describeRemainder({ program, progress }) {
	return formatProgress(program, sumDecimals([program.threshold, -progress.progress]));
}

/** Returns the current status of `claim` with its date: "Approved May 20". */
export function describeClaimStatus(claim, today) {
	const date = getPhoneDate(findClaimEvent(claim, claim.status).at);
	return `${REBATE_STATUS_BADGES[claim.status].label} ${formatShortDate(date, today)}`;
}

/** Returns the `{ terms, progress, amount, isEstimate }` to show: frozen after submission, else live. */
export function getRebateFigures({ program, progress, claim }) {
	if (!isClaimFrozen(claim)) {
		const amount = progress.estimatedAmount;
		return { terms: program, progress: progress.progress, amount, isEstimate: true };
	}
	return {
		terms: claim.terms,
		progress: claim.progress,
		amount: claim.amountApproved ?? claim.amountEstimated,
		isEstimate: claim.amountApproved === null,
	};
}

/** Returns the props of a summary's Badge. A near deadline replaces the status of an unsent claim. */
export function getRebateBadge({ status, daysLeft }) {
	const isUnsent = ["running", "claimable", "draft"].includes(status);
	if (isUnsent && daysLeft <= REBATE_DEADLINE_NOTICE_DAYS) {
		return { label: describeDaysLeft(daysLeft), tone: "caution" };
	}
	return REBATE_STATUS_BADGES[status];
}

export function getClaimActionLabel({ status }) {
	if (status === "rejected") return "Edit and resubmit";
	return status === "draft" ? "Finish claim" : "Submit claim";
}

/** Returns one line that says what happens next in the program of `summary`. */
export function describeNextStep(summary, today) {
	const { program, progress, claim, status, canSubmit, isClaimOpen } = summary;
	const endDate = formatUnbrokenDate(program.endDate, today);
	const deadline = formatUnbrokenDate(program.claimDeadline, today);
	switch (status) {
		case "upcoming":
			return `Starts ${formatUnbrokenDate(program.startDate, today)} · claim by ${deadline}`;
		case "running":
			return `${describeRemainder(summary)} to go by ${endDate} · claim by ${deadline}`;
		case "ended":
			if (progress.invoiceIds.length === 0) return `Ended ${endDate} with no qualifying purchases`;
			return `Ended ${endDate}, ${describeRemainder(summary)} short`;
		case "closed":
			return `Claims closed ${deadline}`;
		case "claimable":
			return `Claim by ${deadline}`;
		case "draft":
			return `Draft · claim by ${deadline}`;
		case "rejected":
			if (!isClaimOpen) return `Claims closed ${deadline}`;
			if (canSubmit) return `Resubmit by ${deadline}`;
			return `${describeRemainder(summary)} short · resubmit by ${deadline}`;
		case "submitted":
			return `${describeClaimStatus(claim, today)} · in review`;
		case "approved":
			return `${describeClaimStatus(claim, today)} · payment to follow`;
		default:
			return describeClaimStatus(claim, today);
	}
}
