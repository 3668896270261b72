import { SEED_ACCOUNTS } from "./accounts.js";
import { seedCalibration } from "./calibration.js";
import { seedFarms } from "./farms.js";
import { seedMarkets } from "./markets.js";
import { seedPurchases } from "./purchases.js";
import { seedRebates } from "./rebates.js";

/** Fills empty emulators with an Arkansas operation, dated from `nowMs`. */
export async function seedEmulators(admin, nowMs) {
	await Promise.all(Object.values(SEED_ACCOUNTS).map((account) => admin.createAccount(account)));
	for (const seedFeature of [seedFarms, seedCalibration, seedMarkets, seedPurchases, seedRebates]) {
		await seedFeature(admin, nowMs);
	}
}
