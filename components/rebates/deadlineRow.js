import { formatMoney } from "../../utils/numberFormat";
import {
	describeDaysLeft,
	describeRemainder,
	formatUnbrokenDate,
	getRebateFigures,
	preventLineBreaks,
} from "./rebateText";

const TAG_ICON = "tag-outline";

function describeOpenClaim(summary, today) {
	const { program, progress, status, daysLeft, canSubmit } = summary;
	const amount = formatMoney(progress.estimatedAmount);
	const countdown = preventLineBreaks(describeDaysLeft(daysLeft));
	const endDate = formatUnbrokenDate(program.endDate, today);

	if (status === "rejected") {
		const title = canSubmit ? `Resubmit for about ${amount}` : "Claim rejected";
		return { title, detail: countdown, icon: TAG_ICON, tone: "poor" };
	}
	if (canSubmit) {
		return { title: `Claim about ${amount}`, detail: countdown, icon: TAG_ICON, tone: "caution" };
	}
	// Purchases stop counting on `endDate`, which can be well before the claim deadline.
	if (status !== "ended") {
		const title = `${describeRemainder(summary)} to go`;
		return { title, detail: `buy by ${endDate}`, icon: TAG_ICON, tone: "info" };
	}
	const endedRow = { icon: "tag-off-outline", tone: "unknown" };
	if (progress.invoiceIds.length === 0) {
		return { ...endedRow, title: "Nothing to claim", detail: `ended ${endDate}` };
	}
	// Until the deadline, an invoice that staff have yet to enter can still reach the threshold.
	const deadline = formatUnbrokenDate(program.claimDeadline, today);
	const title = `${describeRemainder(summary)} short`;
	return { ...endedRow, title, detail: `ended ${endDate}, claims close ${deadline}` };
}

function describeFrozenClaim(summary) {
	const amount = formatMoney(getRebateFigures(summary).amount);
	return summary.status === "submitted"
		? { title: `${amount} in review`, icon: "timer-sand", tone: "info" }
		: { title: `${amount} ${summary.status}`, icon: "check-circle-outline", tone: "good" };
}

/** Returns `{ title, subtitle, icon, tone }` for a summary whose deadline has not passed. */
export function describeDeadlineRow(summary, today) {
	const { name } = summary.program;
	if (!summary.isClaimOpen) return { ...describeFrozenClaim(summary), subtitle: name };

	const { detail, ...row } = describeOpenClaim(summary, today);
	return { ...row, subtitle: `${name} · ${detail}` };
}
