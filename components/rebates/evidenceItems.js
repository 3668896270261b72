import { calculateRebateProgress, listQualifyingInvoices } from "@levee/domain";
import { formatCount } from "../../utils/numberFormat";

function createSection(title, noun, items) {
	if (items.length === 0) return [];
	return [
		{ key: title, type: "heading", title, caption: formatCount(items.length, noun) },
		...items,
	];
}

function createInvoiceItem({ invoice, lines }) {
	return { key: invoice.id, type: "invoice", invoice, lines };
}

function listClaimSections(qualifyingInvoices, invoices, claim) {
	const claimedIds = new Set(claim.invoiceIds);
	const linesById = new Map(qualifyingInvoices.map(({ invoice, lines }) => [invoice.id, lines]));
	const claimedItems = invoices
		.filter((invoice) => claimedIds.has(invoice.id))
		.map((invoice) => createInvoiceItem({ invoice, lines: linesById.get(invoice.id) ?? [] }));
	const laterItems = qualifyingInvoices
		.filter(({ invoice }) => !claimedIds.has(invoice.id))
		.map(createInvoiceItem);
	return [
		...createSection("Invoices on this claim", "invoice", claimedItems),
		...createSection("Not on this claim", "invoice", laterItems),
	];
}

/**
 * Returns the items that EvidenceItem renders, in the order of `invoices`. With a `claim`, its own
 * invoices come first, and one that no longer counts has no `lines`.
 */
export function listEvidenceItems(program, invoices, claim = null) {
	const qualifyingInvoices = listQualifyingInvoices(program, invoices);
	const invoiceSections = claim
		? listClaimSections(qualifyingInvoices, invoices, claim)
		: createSection("Qualifying invoices", "invoice", qualifyingInvoices.map(createInvoiceItem));

	const invoicesById = new Map(invoices.map((invoice) => [invoice.id, invoice]));
	const excludedItems = calculateRebateProgress(program, invoices).excludedLines.map((line) => ({
		key: `${line.invoiceId}/${line.lineIndex}`,
		type: "excludedLine",
		invoice: invoicesById.get(line.invoiceId),
		lines: [line],
	}));
	return [...invoiceSections, ...createSection("Not counted", "line", excludedItems)];
}
