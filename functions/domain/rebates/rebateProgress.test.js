import fc from "fast-check";
import { buildInvoice, buildInvoiceLine } from "../../../dev/fixtures/purchaseFixtures.js";
import { buildProgram } from "../../../dev/fixtures/rebateFixtures.js";
import { calculateRebateProgress } from "./rebateProgress.js";

const PER_GALLON = { rewardType: "perUnit", rewardValue: 4, unit: "gal" };

/** An invoice inside the program's dates, with one line of its product. */
function buildPurchase(line, overrides) {
	const lines = [buildInvoiceLine({ productId: "product-1", qty: 100, unitPrice: 52, ...line })];
	return buildInvoice("grower-1", { issueDate: "2027-03-01", lines, ...overrides });
}

function calculateProgress(invoices, programOverrides) {
	return calculateRebateProgress(buildProgram(programOverrides), invoices);
}

test("$5,200 of spend earns $156 at 3%", () => {
	expect(calculateProgress([buildPurchase({}, { id: "invoice-1" })])).toEqual({
		progress: 5200,
		estimatedAmount: 156,
		isThresholdMet: true,
		invoiceIds: ["invoice-1"],
		excludedLines: [],
	});
});

test.each([
	["spend", "percent", 5200, 208],
	["spend", "perUnit", 5200, 400],
	["units", "percent", 100, 208],
	["units", "perUnit", 100, 400],
])("basis %s with reward %s gives %d and $%d", (basis, rewardType, progress, estimatedAmount) => {
	const result = calculateProgress([buildPurchase()], { ...PER_GALLON, basis, rewardType });

	expect(result).toMatchObject({ progress, estimatedAmount });
});

test.each([
	[5000, true],
	[4999.99, false],
])("spend of $%d meets a $5,000 threshold: %s", (unitPrice, isThresholdMet) => {
	expect(calculateProgress([buildPurchase({ qty: 1, unitPrice })])).toMatchObject({
		isThresholdMet,
	});
});

test("meets a threshold that binary addition would miss", () => {
	const invoices = [buildPurchase({ qty: 0.7 }), buildPurchase({ qty: 0.1 })];

	const result = calculateProgress(invoices, { basis: "units", unit: "gal", threshold: 0.8 });

	expect(result.isThresholdMet).toBe(true);
});

test("rounds half a cent of the estimate up", () => {
	expect(calculateProgress([buildPurchase({ qty: 1, unitPrice: 33.5 })]).estimatedAmount).toBe(
		1.01,
	);
});

test("subtracts a return", () => {
	const result = calculateProgress([buildPurchase(), buildPurchase({ qty: -10 })]);

	expect(result).toMatchObject({ progress: 4680, isThresholdMet: false });
});

test("estimates $0 when returns exceed purchases", () => {
	expect(calculateProgress([buildPurchase({ qty: -10 })]).estimatedAmount).toBe(0);
});

test.each([
	["2026-12-31", 0],
	["2027-01-01", 5200],
	["2027-05-31", 5200],
	["2027-06-01", 0],
])("an invoice issued %s adds $%d to a program of January 1 to May 31", (issueDate, expected) => {
	expect(calculateProgress([buildPurchase({}, { issueDate })]).progress).toBe(expected);
});

test.each([
	["a void invoice", {}, { status: "void" }],
	["another product", { productId: "product-2" }, {}],
	["a free-text line", { productId: null }, {}],
])("ignores %s", (description, line, overrides) => {
	expect(calculateProgress([buildPurchase(line, overrides)])).toMatchObject({
		progress: 0,
		invoiceIds: [],
	});
});

test("compares units without case or surrounding spaces", () => {
	expect(calculateProgress([buildPurchase({ unit: " GAL " })], PER_GALLON).progress).toBe(5200);
});

test("lists a line in another unit as not counted, with the reason", () => {
	const invoice = buildPurchase({ unit: "case" }, { id: "invoice-1" });

	expect(calculateProgress([invoice], PER_GALLON)).toMatchObject({
		progress: 0,
		excludedLines: [{ invoiceId: "invoice-1", lineIndex: 0, unit: "case", reason: "otherUnit" }],
	});
});

test("counts every unit in a program of spend and percent", () => {
	expect(calculateProgress([buildPurchase({ unit: "case" })]).progress).toBe(5200);
});

describe("for any purchases", () => {
	const centAmounts = fc.array(fc.integer({ min: -500_000, max: 5_000_000 }), { maxLength: 30 });
	const options = { seed: 20270111, numRuns: 200 };
	const buildPurchases = (amounts) =>
		amounts.map((cents) =>
			buildPurchase({ qty: Math.sign(cents), unitPrice: Math.abs(cents) / 100 }),
		);
	const sumCents = (amounts) => amounts.reduce((sum, cents) => sum + cents, 0);

	test("progress equals the sum in integer cents", () => {
		const property = fc.property(centAmounts, (amounts) => {
			expect(calculateProgress(buildPurchases(amounts)).progress).toBe(sumCents(amounts) / 100);
		});
		fc.assert(property, options);
	});

	test("the estimate equals the percentage in integer cents", () => {
		const basisPoints = fc.integer({ min: 1, max: 10_000 });
		const property = fc.property(centAmounts, basisPoints, (amounts, rate) => {
			const expectedCents = Math.floor((Math.max(sumCents(amounts), 0) * rate + 5000) / 10_000);

			const result = calculateProgress(buildPurchases(amounts), { rewardValue: rate / 100 });

			expect(result.estimatedAmount).toBe(expectedCents / 100);
		});
		fc.assert(property, options);
	});

	test("returning everything leaves no progress", () => {
		const property = fc.property(centAmounts, (amounts) => {
			const invoices = buildPurchases([...amounts, ...amounts.map((cents) => -cents)]);

			expect(calculateProgress(invoices)).toMatchObject({ progress: 0, estimatedAmount: 0 });
		});
		fc.assert(property, options);
	});
});
