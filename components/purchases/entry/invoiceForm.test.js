import * as v from "valibot";
import { calculateRunningTotal, createInvoiceValues, invoiceFormSchema } from "./invoiceForm";

function parseForm({ line, ...overrides }) {
	return v.safeParse(invoiceFormSchema, {
		...createInvoiceValues("invoice-1", "2027-06-08"),
		growerId: "grower-1",
		number: "INV-2041",
		lines: [
			{ productId: null, description: "Urea", qty: "1", unit: "ton", unitPrice: "545", ...line },
		],
		...overrides,
	});
}

test.each([
	["1,8", 1.8],
	["5,200", 5200],
	[" .5 ", 0.5],
	["-2", -2],
])("reads the quantity %j as %d", (qty, expected) => {
	expect(parseForm({ line: { qty } }).output.lines[0].qty).toBe(expected);
});

test("reads a unit price with a dollar sign", () => {
	expect(parseForm({ line: { unitPrice: "$5,200.00" } }).output.lines[0].unitPrice).toBe(5200);
});

test.each([
	[{ qty: "" }, "Enter a number."],
	[{ qty: "1.2.3" }, "Enter a number, like 12.5."],
	[{ qty: "12abc" }, "Enter a number, like 12.5."],
	[{ qty: "0" }, "Enter a quantity other than 0."],
	[{ qty: "500,001" }, "Enter −500,000 to 500,000."],
	[{ qty: "1.00001" }, "Use 4 decimals or fewer."],
	[{ unitPrice: "-1" }, "Enter $0 to $100,000."],
	[{ unit: " " }, "Enter a unit."],
])("refuses the line %j with %j", (line, expected) => {
	expect(parseForm({ line }).issues[0].message).toBe(expected);
});

test("gives an invoice number one spelling", () => {
	expect(parseForm({ number: " inv–2041  a " }).output.number).toBe("INV-2041 A");
});

test("accepts a due date equal to the issue date", () => {
	expect(parseForm({ dueDate: "2027-06-08" }).success).toBe(true);
});

test("reports an early due date while other inputs are still empty", () => {
	const { issues } = parseForm({ growerId: null, lines: [], dueDate: "2027-06-07" });

	expect(v.flatten(issues).nested.dueDate).toEqual([
		"The due date cannot be before the issue date.",
	]);
});

test("leaves an unfinished line out of the running total", () => {
	const lines = [
		{ qty: "2.5", unitPrice: "40.41" },
		{ qty: "3", unitPrice: "" },
	];

	expect(calculateRunningTotal(lines)).toBe(101.03);
});
