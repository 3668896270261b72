import Big from "big.js";
import { roundToCents, sumDecimals } from "../common/money.js";

/** The stored statuses that staff can change each stored status to. Void is final. */
const NEXT_STATUSES = { open: ["paid", "void"], paid: ["void"], void: [] };

/** Returns `qty` × `unitPrice` in dollars, rounded to cents, half away from zero. */
export function calculateLineAmount({ qty, unitPrice }) {
	return roundToCents(new Big(qty).times(unitPrice));
}

/** Rounds each line before it sums them, so the total equals the sum of the printed amounts. */
export function calculateInvoiceTotal(lines) {
	return sumDecimals(lines.map(calculateLineAmount));
}

/** Returns "open", "overdue", "paid" or "void". Overdue is never stored; due `today` is open. */
export function getInvoiceStatus({ status, dueDate }, today) {
	return status === "open" && today > dueDate ? "overdue" : status;
}

export function canChangeInvoiceStatus(invoice, status) {
	return NEXT_STATUSES[invoice.status].includes(status);
}

function sumTotals(invoices) {
	return sumDecimals(invoices.map((invoice) => invoice.total));
}

/** Sums the unpaid `invoices`. `nextDueDate` is the earliest that has not passed, or null. */
export function summarizeBalance(invoices, today) {
	const unpaid = invoices.filter((invoice) => invoice.status === "open");
	const overdue = unpaid.filter((invoice) => getInvoiceStatus(invoice, today) === "overdue");
	const upcomingDueDates = unpaid
		.filter((invoice) => getInvoiceStatus(invoice, today) === "open" && invoice.total > 0)
		.map((invoice) => invoice.dueDate);
	return {
		balance: sumTotals(unpaid),
		unpaidCount: unpaid.length,
		overdueBalance: sumTotals(overdue),
		nextDueDate: upcomingDueDates.sort()[0] ?? null,
	};
}

/** Splits the total of `lines` into `charges` and `returns`, which is zero or negative. */
export function summarizeInvoiceLines(lines) {
	return {
		charges: calculateInvoiceTotal(lines.filter((line) => line.qty > 0)),
		returns: calculateInvoiceTotal(lines.filter((line) => line.qty < 0)),
	};
}
