import { countCalendarDays, getInvoiceStatus, MAX_LINE_DECIMALS } from "@levee/domain";
import { formatShortDate } from "../../utils/dateFormat";
import { formatCount, formatMoney } from "../../utils/numberFormat";

/** The label and tone of each status that getInvoiceStatus returns. */
export const INVOICE_STATUSES = {
	open: { label: "Open", tone: "info" },
	overdue: { label: "Overdue", tone: "poor" },
	paid: { label: "Paid", tone: "good" },
	void: { label: "Void", tone: "unknown" },
};

/** Returns the date that matters in a list: the due date until the invoice is paid or void. */
export function describeInvoiceDate(invoice, today) {
	return invoice.status === "open"
		? `Due ${formatShortDate(invoice.dueDate, today)}`
		: `Issued ${formatShortDate(invoice.issueDate, today)}`;
}

/** Returns "Due in 12 days", "3 days past due", "Paid in full" and the like. */
export function describePaymentState(invoice, today) {
	if (invoice.status === "void") return "Voided. Nothing is owed on it.";
	if (invoice.total < 0) return "A credit to the account";
	if (invoice.status === "paid") return "Paid in full";

	const dayCount = countCalendarDays(today, invoice.dueDate);
	if (dayCount < 0) return `${formatCount(-dayCount, "day")} past due`;
	return dayCount === 0 ? "Due today" : `Due in ${formatCount(dayCount, "day")}`;
}

/** Returns "Urea 46-0-0" or "Urea 46-0-0 + 2 more". */
export function summarizeLineDescriptions([firstLine, ...otherLines]) {
	const suffix = otherLines.length > 0 ? ` + ${otherLines.length} more` : "";
	return `${firstLine.description}${suffix}`;
}

/** Returns what a screen reader says for an invoice's row. */
export function describeInvoiceRow(invoice, today) {
	const { label } = INVOICE_STATUSES[getInvoiceStatus(invoice, today)];
	const parts = [invoice.number, label, formatMoney(invoice.total)];
	return [...parts, describeInvoiceDate(invoice, today)].join(", ");
}

export function formatUnitPrice({ unitPrice }) {
	return formatMoney(unitPrice, MAX_LINE_DECIMALS, 2);
}
