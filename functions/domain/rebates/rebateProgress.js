import Big from "big.js";
import { roundToCents, sumDecimals } from "../common/money.js";
import { normalizeSearchText } from "../common/typedValues.js";

/** Returns whether a program counts or pays by units, and so needs a `unit`. */
export function isUnitProgram({ basis, rewardType }) {
	return basis === "units" || rewardType === "perUnit";
}

/** Returns the terms that a claim copies, so that editing `program` does not change its meaning. */
export function getRebateTerms({ basis, threshold, rewardType, rewardValue, unit }) {
	return { basis, threshold, rewardType, rewardValue, unit };
}

/** Returns the `[key, operator, value]` filters for a grower's invoices in the dates of `program`. */
export function listProgramInvoiceFilters(program, growerId) {
	return [
		["growerId", "==", growerId],
		["issueDate", ">=", program.startDate],
		["issueDate", "<=", program.endDate],
	];
}

/** Sorts the lines for the products of `program` into those that count and those that do not. */
function classifyLines(program, invoices) {
	const productIds = new Set(program.productIds);
	const programUnit = isUnitProgram(program) ? normalizeSearchText(program.unit) : null;
	const isCounted = (line) => !programUnit || normalizeSearchText(line.unit) === programUnit;
	const qualifyingInvoices = [];
	const excludedLines = [];

	for (const invoice of invoices) {
		const { status, issueDate } = invoice;
		if (status === "void" || issueDate < program.startDate || issueDate > program.endDate) continue;

		const lines = [];
		invoice.lines.forEach((line, lineIndex) => {
			if (!productIds.has(line.productId)) return;
			if (isCounted(line)) lines.push(line);
			else excludedLines.push({ ...line, invoiceId: invoice.id, lineIndex, reason: "otherUnit" });
		});
		if (lines.length > 0) qualifyingInvoices.push({ invoice, lines });
	}
	return { qualifyingInvoices, excludedLines };
}

/** Returns what `lines` add to the progress of `program`: dollars or units, by its `basis`. */
export function sumRebateLines(program, lines) {
	return sumDecimals(lines.map((line) => (program.basis === "spend" ? line.amount : line.qty)));
}

function calculateEstimate({ rewardType, rewardValue }, lines) {
	const reward =
		rewardType === "percent"
			? new Big(sumDecimals(lines.map((line) => line.amount))).times(rewardValue).div(100)
			: new Big(sumDecimals(lines.map((line) => line.qty))).times(rewardValue);
	// Returns can exceed purchases, but a rebate is never a charge.
	return Math.max(roundToCents(reward), 0);
}

/** Returns `{ invoice, lines }` for each of `invoices` that has lines that count toward `program`. */
export function listQualifyingInvoices(program, invoices) {
	return classifyLines(program, invoices).qualifyingInvoices;
}

/**
 * Measures one grower's `invoices` against `program`. `progress` is in dollars or units, by the
 * program's `basis`. An excluded line is the invoice line with `invoiceId`, `lineIndex` and `reason`.
 */
export function calculateRebateProgress(program, invoices) {
	const { qualifyingInvoices, excludedLines } = classifyLines(program, invoices);
	const lines = qualifyingInvoices.flatMap((entry) => entry.lines);
	const progress = sumRebateLines(program, lines);
	return {
		progress,
		estimatedAmount: calculateEstimate(program, lines),
		isThresholdMet: progress >= program.threshold,
		invoiceIds: qualifyingInvoices.map(({ invoice }) => invoice.id),
		excludedLines,
	};
}
