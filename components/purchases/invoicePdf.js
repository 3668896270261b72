import { getInvoiceStatus, summarizeInvoiceLines } from "@levee/domain";
import { MARK_SHAPES } from "../../constants/mark";
import { formatCalendarDate } from "../../utils/dateFormat";
import { formatMoney } from "../../utils/numberFormat";
import { formatQuantity } from "../../utils/quantityFormat";
import { formatUnitPrice, INVOICE_STATUSES } from "./invoiceFormat";
import { INVOICE_PDF_STYLES } from "./invoicePdfStyles";

const HTML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

function escapeHtml(text) {
	return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

// The shapes have React's attribute names: `strokeWidth` is `stroke-width` in markup.
function renderPath(shape) {
	const attributes = Object.entries(shape).map(
		([name, value]) => `${name.replace(/[A-Z]/g, "-$&").toLowerCase()}="${value}"`,
	);
	return `<path ${attributes.join(" ")}/>`;
}

function renderFact(label, value) {
	return `<div><span class="label">${label}</span><strong>${escapeHtml(value)}</strong></div>`;
}

function renderLine(line, index) {
	return `<tr>
		<td class="index">${index + 1}</td>
		<td>${escapeHtml(line.description)}${line.qty < 0 ? " <em>(return)</em>" : ""}</td>
		<td class="number quantity">${escapeHtml(formatQuantity(line.qty, line.unit))}</td>
		<td class="number">${formatUnitPrice(line)}</td>
		<td class="number amount">${formatMoney(line.amount)}</td>
	</tr>`;
}

function renderTotals({ lines, total, status }) {
	const { charges, returns } = summarizeInvoiceLines(lines);
	const renderRow = (label, amount, className = "") =>
		`<div class="${className}"><span>${label}</span><span class="number">${formatMoney(amount)}</span></div>`;
	const rows = [
		returns < 0 && renderRow("Charges", charges),
		returns < 0 && renderRow("Returns", returns),
		renderRow("Total", total, "total tone-brand"),
		renderRow("Balance due", status === "open" ? total : 0, "amount"),
	];
	return `<div class="totals">${rows.filter(Boolean).join("")}</div>`;
}

function renderDocument(invoice, today) {
	const { label, tone } = INVOICE_STATUSES[getInvoiceStatus(invoice, today)];
	const number = escapeHtml(invoice.number);
	const isVoid = invoice.status === "void";
	return `<!DOCTYPE html>
<html lang="en">
<head>
	<meta charset="utf-8">
	<title>Invoice ${number}</title>
	<style>${INVOICE_PDF_STYLES}</style>
</head>
<body>
	${isVoid ? '<div class="watermark">VOID</div>' : ""}
	<header>
		<svg width="52" height="52" viewBox="0 0 100 100">${MARK_SHAPES.map(renderPath).join("")}</svg>
		<div class="title"><span class="label">Invoice</span><h1>${number}</h1></div>
		<span class="status tone-${tone}">${label.toUpperCase()}</span>
	</header>
	<section class="facts">
		${renderFact("Billed to", invoice.billedName)}
		${renderFact("Issued", formatCalendarDate(invoice.issueDate))}
		${renderFact("Due", formatCalendarDate(invoice.dueDate))}
		${renderFact("Total", formatMoney(invoice.total))}
	</section>
	<table>
		<thead><tr>
			<th class="index">#</th><th>Items on ${number}</th><th class="number">Quantity</th>
			<th class="number">Unit price</th><th class="number">Amount</th>
		</tr></thead>
		<tbody>${invoice.lines.map(renderLine).join("")}</tbody>
	</table>
	<section class="closing">
		${renderTotals(invoice)}
		<footer>
			Invoice ${number}${isVoid ? " is VOID" : ""} · Shared from Levee on ${formatCalendarDate(today)}
			· Amounts are in US dollars
		</footer>
	</section>
</body>
</html>`;
}

/** Returns the `{ html, fileName }` that the PDF service shares, with the status as of `today`. */
export function buildInvoicePdf(invoice, today) {
	// A number can hold "/" or "#", which a file URL would read as a path or a fragment.
	const safeNumber = invoice.number.replace(/[^\w-]+/g, "-");
	return { html: renderDocument(invoice, today), fileName: `Invoice-${safeNumber}.pdf` };
}
