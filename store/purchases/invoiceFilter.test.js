import { buildInvoice, buildInvoiceLine, buildProduct } from "../../dev/fixtures/purchaseFixtures";
import { createInvoiceIndex, filterInvoices } from "./invoiceFilter";

const PRODUCT = buildProduct({ name: "Renamed Fungicide" });
const INVOICES = [
	buildInvoice("grower", {
		number: "INV-2041",
		issueDate: "2027-06-02",
		lines: [buildInvoiceLine({ description: "2,4-D Amine" })],
	}),
	buildInvoice("grower", {
		number: "INV-1987",
		issueDate: "2027-01-01",
		dueDate: "2027-06-07",
		lines: [buildInvoiceLine({ description: "Sheath Spray", productId: PRODUCT.id })],
	}),
	buildInvoice("grower", {
		number: "INV-1902",
		issueDate: "2026-12-31",
		status: "paid",
		lines: [
			buildInvoiceLine({ description: "Urea" }),
			buildInvoiceLine({ description: "Hybrid Seed" }),
		],
	}),
];

function findNumbers(filters) {
	const allFilters = { year: null, status: null, searchText: "", ...filters };
	const matches = filterInvoices(createInvoiceIndex(INVOICES, [PRODUCT]), allFilters, "2027-06-08");
	return matches.map((invoice) => invoice.number);
}

test.each(["INV-2041", "  inv-2041 ", "2041", "inv 2041", "inv2041", "#2041", "2,4-d", "24D"])(
	"finds an invoice by %j",
	(searchText) => {
		expect(findNumbers({ searchText })).toEqual(["INV-2041"]);
	},
);

test("finds an invoice by words of a later line, in any order", () => {
	expect(findNumbers({ searchText: "SEED hybrid" })).toEqual(["INV-1902"]);
});

test("finds an invoice by its product's current name", () => {
	expect(findNumbers({ searchText: "fungicide" })).toEqual(["INV-1987"]);
});

test("treats a regular expression as text", () => {
	expect(findNumbers({ searchText: ".*" })).toEqual([]);
});

test("keeps every invoice for a blank search", () => {
	expect(findNumbers({ searchText: "  " })).toEqual(["INV-2041", "INV-1987", "INV-1902"]);
});

test("filters by the year of the issue date", () => {
	expect(findNumbers({ year: "2026" })).toEqual(["INV-1902"]);
});

test.each([
	["open", ["INV-2041"]],
	["overdue", ["INV-1987"]],
	["paid", ["INV-1902"]],
	["void", []],
])("filters by the shown status %s", (status, expected) => {
	expect(findNumbers({ status })).toEqual(expected);
});

test("combines the search with the filters", () => {
	expect(findNumbers({ year: "2027", searchText: "inv-19" })).toEqual(["INV-1987"]);
});
