import { colors, tones } from "../../constants/tokens";

const TONE_RULES = Object.entries(tones)
	.map(([name, { text, fill }]) => `.tone-${name} { color: ${text}; background: ${fill}; }`)
	.join("\n");

/** The style sheet of an invoice on US Letter paper. */
export const INVOICE_PDF_STYLES = `
@page {
	size: letter;
	margin: 36pt 36pt 44pt;
	@bottom-right {
		content: "Page " counter(page) " of " counter(pages);
		font: 8pt Roboto, Helvetica, Arial, sans-serif;
		color: ${colors.textSecondary};
	}
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
	margin: 0;
	font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
	color: ${colors.text};
	overflow-wrap: anywhere;
}
header {
	display: flex;
	align-items: center;
	gap: 14pt;
	padding: 18pt 20pt;
	border-radius: 12pt;
	background: ${colors.navy};
	color: ${colors.onDark};
}
header svg { flex: none; }
header .label { color: ${colors.onDarkSecondary}; }
h1 { margin: 0; font-size: 20pt; line-height: 1.15; }
.title { flex: 1; }
.status { padding: 5pt 14pt; border-radius: 20pt; font-size: 11pt; font-weight: 800; }
${TONE_RULES}
.label, th {
	font-size: 7.5pt;
	font-weight: 700;
	letter-spacing: 0.5pt;
	text-transform: uppercase;
	color: ${colors.textSecondary};
}
.facts { display: flex; gap: 26pt; padding: 18pt 8pt 14pt; }
.facts > :first-child { flex: 1; }
.facts strong { display: block; font-size: 11.5pt; }
table { width: 100%; border-collapse: collapse; }
tr, .closing { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 5pt 8pt; text-align: left; vertical-align: top; }
th { white-space: nowrap; background: ${tones.brand.fill}; color: ${tones.brand.text}; }
td { border-bottom: 0.5pt solid ${colors.border}; }
.index { width: 1%; white-space: nowrap; color: ${colors.textSecondary}; }
.number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.quantity { width: 96pt; white-space: normal; }
.amount { font-weight: 700; }
.totals { width: 250pt; margin: 12pt 0 0 auto; }
.totals div { display: flex; justify-content: space-between; padding: 3pt 8pt; }
.totals .total {
	margin-top: 5pt;
	padding: 9pt 8pt;
	border-radius: 6pt;
	font-size: 13pt;
	font-weight: 800;
}
footer { margin-top: 20pt; padding: 0 8pt; font-size: 8pt; color: ${colors.textSecondary}; }
.watermark {
	position: fixed;
	top: 250pt;
	width: 100%;
	text-align: center;
	font-size: 150pt;
	font-weight: 900;
	color: ${tones.poor.solid};
	opacity: 0.14;
	transform: rotate(-24deg);
}
`;
