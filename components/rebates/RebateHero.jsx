import { formatMoney } from "../../utils/numberFormat";
import { FigureHero } from "./FigureHero";
import { describeReward, describeThreshold, getRebateBadge, getRebateFigures } from "./rebateText";

const AMOUNT_LABELS = {
	upcoming: "Estimate so far",
	running: "Estimate so far",
	submitted: "Amount claimed",
	approved: "Amount approved",
	paid: "Amount paid",
};

/** What a grower earns in the program of `summary`. */
export function RebateHero({ summary }) {
	const { program, status, canSubmit } = summary;
	const { terms, amount } = getRebateFigures(summary);
	const label = canSubmit ? "Estimated rebate" : AMOUNT_LABELS[status];
	return (
		<FigureHero
			label={label ?? "Nothing to claim"}
			badge={getRebateBadge(summary)}
			figure={formatMoney(label ? amount : 0)}
			title={program.name}
			caption={`${describeThreshold(terms)}, get ${describeReward(terms)}`}
		/>
	);
}
