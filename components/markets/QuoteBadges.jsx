import { calculateChangePercent, isQuoteDelayed } from "@levee/domain";
import { formatNumber } from "../../utils/numberFormat";
import { Badge } from "../ui/Badge";
import { formatChange } from "./marketFormat";

function getChangeAppearance(change) {
	if (change === 0) return { tone: "unknown" };
	return change > 0
		? { tone: "good", icon: "arrow-up-bold" }
		: { tone: "poor", icon: "arrow-down-bold" };
}

export function ChangeBadge({ quote, hasPercent = false }) {
	const percent = hasPercent ? calculateChangePercent(quote) : null;
	const percentText = percent ? ` (${formatNumber(Math.abs(percent), 1)}%)` : "";
	return (
		<Badge
			{...getChangeAppearance(quote.change)}
			label={formatChange(quote.change) + percentText}
		/>
	);
}

/** Renders nothing for a current quote. */
export function DelayedBadge({ quote, nowMs }) {
	if (!isQuoteDelayed(quote.quotedAt, nowMs)) return null;
	return <Badge tone="caution" icon="clock-outline" label="Delayed" />;
}
