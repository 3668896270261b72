import { addCalendarDays, BUSINESS_TIME_ZONE, DAY_MS, getCalendarDate } from "@levee/domain";
import {
	buildInvoice,
	buildInvoiceLine,
	buildRecommendation,
} from "../fixtures/purchaseFixtures.js";
import { SEED_ACCOUNTS } from "./accounts.js";
import { SEED_CATALOG } from "./products.js";

const PAYMENT_TERM_DAYS = 30;
const RECOMMENDED_KEYS = ["hybrid-seed", "herbicide", "fungicide", "poly-pipe"];

function buildLine(productKey, qty, overrides) {
	const { product, unitPrice } = SEED_CATALOG[productKey];
	const { id: productId, name: description, unit } = product;
	return buildInvoiceLine({ productId, description, unit, qty, unitPrice, ...overrides });
}

function buildServiceLine(description, qty, unit, unitPrice) {
	return buildInvoiceLine({ description, qty, unit, unitPrice });
}

// The sample rebates rely on the last 120 days holding $5,200 of the herbicide, 60 gal of the
// fungicide and 140 bags of the hybrid seed.
// prettier-ignore
const INVOICES = [
	{ number: 2041, ageDays: 6, status: "open", lines: [buildLine("herbicide", 30)] },
	{ number: 2018, ageDays: 17, status: "open", lines: [buildLine("fungicide", 35), buildLine("fungicide", 2, { unit: "case", unitPrice: 690 }), buildLine("insecticide", 12.5), buildLine("surfactant", -5), buildServiceLine("Aerial application", 312.4, "ac", 9.25)] },
	{ number: 1987, ageDays: 34, status: "open", lines: [buildLine("herbicide", 20)] },
	{ number: 1960, ageDays: 41, status: "void", lines: [buildLine("herbicide", 200)] },
	{ number: 1944, ageDays: 52, status: "paid", lines: [buildLine("fungicide", 25), buildLine("smut-fungicide", 15)] },
	{ number: 1902, ageDays: 68, status: "paid", lines: [buildLine("urea", 32.5), buildServiceLine("Delivery", 4, "load", 187)] },
	{ id: "seed-invoice-seed", number: 1871, ageDays: 88, status: "paid", lines: [buildLine("hybrid-seed", 140), buildLine("seed-treatment", 35)] },
	{ number: 1795, ageDays: 135, status: "paid", lines: [buildLine("poly-pipe", 14), buildServiceLine("Levee gates", 60, "each", 11.5)] },
	{ number: 1702, ageDays: 204, status: "paid", lines: [buildLine("sedge-herbicide", 240), buildLine("surfactant", 20)] },
	{ number: 1618, ageDays: 281, status: "paid", lines: [buildLine("potash", 18.25), buildLine("zinc", 40)] },
	{ number: 1544, ageDays: 372, status: "paid", lines: [buildLine("long-grain-seed", 220), buildLine("burndown", 110)] },
	{ number: 1490, ageDays: 410, status: "paid", lines: [buildServiceLine("Grid soil sampling", 640, "ac", 6.5)] },
	{ id: "seed-invoice-neighbor", account: SEED_ACCOUNTS.neighbor, number: 1996, ageDays: 30, status: "open", lines: [buildLine("herbicide", 74, { unitPrice: 100 })] },
];

function buildSeedInvoice({ account = SEED_ACCOUNTS.grower, number, ageDays, ...values }, nowMs) {
	const createdAt = nowMs - ageDays * DAY_MS;
	const issueDate = addCalendarDays(getCalendarDate(nowMs, BUSINESS_TIME_ZONE), -ageDays);
	return buildInvoice(account.uid, {
		id: `seed-invoice-${number}`,
		number: `INV-${number}`,
		billedName: account.businessName,
		issueDate,
		dueDate: addCalendarDays(issueDate, PAYMENT_TERM_DAYS),
		createdAt,
		...values,
	});
}

export async function seedPurchases(admin, nowMs) {
	const products = Object.values(SEED_CATALOG).map(({ product }) => product);
	const recommendedIds = RECOMMENDED_KEYS.map((key) => SEED_CATALOG[key].product.id);
	await admin.writeRecords("products", products);
	await admin.writeRecords("recommendations", [
		buildRecommendation(SEED_ACCOUNTS.grower.uid, recommendedIds),
	]);
	await admin.writeRecords(
		"invoices",
		INVOICES.map((invoice) => buildSeedInvoice(invoice, nowMs)),
	);
}
