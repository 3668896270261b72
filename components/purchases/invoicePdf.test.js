import fc from "fast-check";
import { buildInvoice, buildInvoiceLine } from "../../dev/fixtures/purchaseFixtures";
import { buildInvoicePdf } from "./invoicePdf";

function buildPdf(overrides) {
	return buildInvoicePdf(
		buildInvoice("grower", { number: "INV-2041", ...overrides }),
		"2027-06-08",
	);
}

test("names the file after the invoice", () => {
	expect(buildPdf().fileName).toBe("Invoice-INV-2041.pdf");
});

test("keeps path characters out of the file name", () => {
	expect(buildPdf({ number: "../27/0184 #2" }).fileName).toBe("Invoice--27-0184-2.pdf");
});

test("totals two lines of 2.5 × $40.41 as $202.06", () => {
	const line = buildInvoiceLine({ qty: 2.5, unitPrice: 40.41 });

	expect(buildPdf({ lines: [line, line] }).html).toMatch(/Total<\/span><span[^>]*>\$202\.06</);
});

test("shows no balance due on a paid invoice", () => {
	expect(buildPdf({ status: "paid" }).html).toMatch(/Balance due<\/span><span[^>]*>\$0\.00</);
});

test("says VOID on a void invoice", () => {
	expect(buildPdf({ status: "void" }).html).toContain(">VOID<");
});

test("does not say VOID on an open invoice", () => {
	expect(buildPdf().html).not.toContain("VOID");
});

test("keeps `Smith & Sons <East>` as text", () => {
	const { html } = buildPdf({ billedName: "Smith & Sons <East>" });

	expect(html).toContain("Smith &amp; Sons &lt;East&gt;");
});

test("gains no markup from any text of an invoice", () => {
	const buildHtml = (text) => {
		const lines = [buildInvoiceLine({ description: text, unit: text })];
		return buildPdf({ number: text, billedName: text, lines }).html;
	};
	const extractMarkup = (html) => html.replace(/[^<>"]/g, "");
	const text = fc.string({ unit: fc.constantFrom("<", ">", '"', "'", "&", "/", "b", " ") });
	const property = fc.property(text, (value) => {
		expect(extractMarkup(buildHtml(value))).toBe(extractMarkup(buildHtml("plain")));
	});

	fc.assert(property, { seed: 4 });
});
