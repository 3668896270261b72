import fc from "fast-check";
import {
	calculateInvoiceTotal,
	calculateLineAmount,
	canChangeInvoiceStatus,
	getInvoiceStatus,
	summarizeBalance,
	summarizeInvoiceLines,
} from "./invoices.js";

describe("amounts", () => {
	test("rounds each line before summing: two lines of 2.5 × $40.41 total $202.06", () => {
		const line = { qty: 2.5, unitPrice: 40.41 };

		expect(calculateInvoiceTotal([line, line])).toBe(202.06);
	});

	test("rounds a return's half cent away from zero", () => {
		expect(calculateLineAmount({ qty: -2.5, unitPrice: 40.41 })).toBe(-101.03);
	});

	test("rounds a half cent that binary floats store just below the half", () => {
		expect(calculateLineAmount({ qty: 1, unitPrice: 1.005 })).toBe(1.01);
	});

	test("ignores an amount that a line carries", () => {
		expect(calculateInvoiceTotal([{ qty: 2, unitPrice: 3, amount: 999 }])).toBe(6);
	});

	test("splits charges from returns", () => {
		const lines = [
			{ qty: 10, unitPrice: 52 },
			{ qty: -2, unitPrice: 52 },
		];

		expect(summarizeInvoiceLines(lines)).toEqual({ charges: 520, returns: -104 });
	});
});

describe("properties of the total", () => {
	const SCALE = 10_000;
	const scaledLines = fc.array(
		fc.record({
			qty: fc.integer({ min: -2e9, max: 2e9 }),
			unitPrice: fc.integer({ min: 0, max: 1e9 }),
		}),
		{ maxLength: 200, size: "max" },
	);
	const unscaleLine = ({ qty, unitPrice }) => ({ qty: qty / SCALE, unitPrice: unitPrice / SCALE });

	function calculateIntegerCents({ qty, unitPrice }) {
		const magnitude = (BigInt(Math.abs(qty)) * BigInt(unitPrice) + 500_000n) / 1_000_000n;
		return qty < 0 ? -magnitude : magnitude;
	}

	test("equals the sum in integer cents", () => {
		const property = fc.property(scaledLines, (lines) => {
			const expectedCents = lines.reduce((sum, line) => sum + calculateIntegerCents(line), 0n);

			expect(calculateInvoiceTotal(lines.map(unscaleLine))).toBe(Number(expectedCents) / 100);
		});

		fc.assert(property, { seed: 4 });
	});

	test("is zero when every line is also returned", () => {
		const property = fc.property(scaledLines, (lines) => {
			const returns = lines.map((line) => ({ ...line, qty: -line.qty }));

			expect(calculateInvoiceTotal([...lines, ...returns].map(unscaleLine))).toBe(0);
		});

		fc.assert(property, { seed: 4, numRuns: 30 });
	});
});

describe("status", () => {
	test.each([
		["open", "2027-06-07", "overdue"],
		["open", "2027-06-08", "open"],
		["open", "2027-06-09", "open"],
		["paid", "2027-06-07", "paid"],
		["void", "2027-06-07", "void"],
	])("on June 8, %s and due %s reads %s", (status, dueDate, expected) => {
		expect(getInvoiceStatus({ status, dueDate }, "2027-06-08")).toBe(expected);
	});

	test.each([
		["open", "paid", true],
		["open", "void", true],
		["paid", "void", true],
		["paid", "open", false],
		["void", "paid", false],
		["void", "open", false],
	])("a change from %s to %s is allowed: %s", (status, nextStatus, expected) => {
		expect(canChangeInvoiceStatus({ status }, nextStatus)).toBe(expected);
	});
});

describe("balance", () => {
	test("sums open and overdue invoices, and no paid or void one", () => {
		const invoices = [
			{ status: "open", dueDate: "2027-07-02", total: 0.1 },
			{ status: "open", dueDate: "2027-06-07", total: 0.2 },
			{ status: "paid", dueDate: "2027-06-09", total: 400 },
			{ status: "void", dueDate: "2027-06-01", total: 800 },
		];

		expect(summarizeBalance(invoices, "2027-06-08")).toEqual({
			balance: 0.3,
			unpaidCount: 2,
			overdueBalance: 0.2,
			nextDueDate: "2027-07-02",
		});
	});

	test("gives no due date for a credit", () => {
		const credit = { status: "open", dueDate: "2027-07-02", total: -104 };

		expect(summarizeBalance([credit], "2027-06-08").nextDueDate).toBeNull();
	});
});
