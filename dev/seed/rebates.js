import { DAY_MS, HOUR_MS } from "@levee/domain";
import { buildClaim, buildProgram, buildProgramDates } from "../fixtures/rebateFixtures.js";
import { SEED_ACCOUNTS } from "./accounts.js";

// The amounts follow from the invoices in purchases.js.
export async function seedRebates(admin, nowMs) {
	const { grower, neighbor } = SEED_ACCOUNTS;
	const herbicideProgram = buildProgram({
		id: "seed-program-herbicide",
		name: "Early Season Herbicide",
		productIds: ["seed-product-herbicide"],
		...buildProgramDates(nowMs, { end: -3, deadline: 7 }),
	});
	const fungicideProgram = buildProgram({
		id: "seed-program-fungicide",
		name: "Fungicide Volume",
		productIds: ["seed-product-fungicide"],
		basis: "units",
		threshold: 100,
		rewardType: "perUnit",
		rewardValue: 4,
		unit: "gal",
		...buildProgramDates(nowMs, { end: 84, deadline: 114 }),
	});
	const seedProgram = buildProgram({
		id: "seed-program-seed",
		name: "Seed Loyalty",
		productIds: ["seed-product-hybrid-seed"],
		basis: "units",
		threshold: 100,
		rewardType: "perUnit",
		rewardValue: 6,
		unit: "bag",
		...buildProgramDates(nowMs, { end: -30, deadline: 30 }),
	});

	await admin.writeRecords("rebatePrograms", [herbicideProgram, fungicideProgram, seedProgram]);
	await admin.writeRecords("rebateClaims", [
		buildClaim(seedProgram, grower.uid, {
			businessName: grower.businessName,
			invoiceIds: ["seed-invoice-seed"],
			progress: 140,
			amountEstimated: 840,
			amountApproved: 840,
			history: [
				{ status: "submitted", at: nowMs - 22 * DAY_MS - 3 * HOUR_MS },
				{ status: "approved", at: nowMs - 19 * DAY_MS },
			],
		}),
		buildClaim(herbicideProgram, neighbor.uid, {
			businessName: neighbor.businessName,
			invoiceIds: ["seed-invoice-neighbor"],
			progress: 7400,
			amountEstimated: 222,
			growerNote: "Please credit it to our account.",
			history: [
				{ status: "submitted", at: nowMs - 2 * DAY_MS, note: "Please credit it to our account." },
			],
		}),
	]);
}
