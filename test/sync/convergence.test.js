import { DAY_MS, HOUR_MS, SECOND_MS } from "@levee/domain";
import fc from "fast-check";
import { createUniqueId } from "../../dev/emulators/emulatorAdmin.js";
import { buildFarm } from "../../dev/fixtures/farmFixtures.js";
import { admin } from "../support/admin";
import { createSyncPhone } from "../support/syncPhone";

// `SYNC_SEED_COUNT=1000 npm test -- convergence` runs the long version.
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 6);
const SEEDS = Array.from({ length: SEED_COUNT }, (unused, index) => index + 1);
const RECORD_COUNT = 3;

const skewArbitrary = fc.constantFrom(0, 90 * SECOND_MS, -HOUR_MS, 1200 * DAY_MS, -9000 * DAY_MS);

const stepArbitrary = fc.record({
	action: fc.constantFrom(
		"edit",
		"edit",
		"edit",
		"delete",
		"connect",
		"connect",
		"sync",
		"restart",
		"setClock",
	),
	phoneIndex: fc.nat(1),
	recordIndex: fc.nat(RECORD_COUNT - 1),
	connection: fc.constantFrom("online", "online", "offline", "losesRequests", "losesResponses"),
	skewMs: skewArbitrary,
	// Lets a varying part of the background push finish before the next step.
	pauseMs: fc.constantFrom(0, 0, 5, 30),
});

const scenarioArbitrary = fc.record({
	skews: fc.tuple(skewArbitrary, skewArbitrary),
	steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }),
});

/** Applies `step`, and records each saved edit in `latestNames`: a name, or null for a deletion. */
async function applyStep(step, { phone, farm, latestNames }) {
	if (step.action === "edit") {
		await phone.save("farms", farm);
		latestNames[farm.id] = farm.name;
	}
	if (step.action === "delete" && phone.getRecord("farms", farm.id)) {
		await phone.remove("farms", farm.id);
		latestNames[farm.id] = null;
	}
	if (step.action === "connect") phone.setConnection(step.connection);
	if (step.action === "sync") await phone.sync();
	if (step.action === "restart") await phone.restart();
	// The time of an unsent edit cannot be known once the clock that stamped it has been changed.
	if (step.action === "setClock" && phone.countUnsentEdits() === 0) phone.skewMs = step.skewMs;
	await new Promise((resolve) => setTimeout(resolve, step.pauseMs));
}

async function runScenario({ skews, steps }) {
	const account = await admin.createAccount();
	// True time advances one second per step, so that the order of edits is exact.
	let trueTime = Date.now();
	const phones = await Promise.all(
		skews.map((skewMs) => createSyncPhone(account, { skewMs, getTrueTime: () => trueTime })),
	);
	const ids = Array.from({ length: RECORD_COUNT }, () => createUniqueId());
	const latestNames = Object.fromEntries(ids.map((id) => [id, null]));

	for (const [index, step] of steps.entries()) {
		trueTime += SECOND_MS;
		const farm = buildFarm(account.uid, { id: ids[step.recordIndex], name: `Edit ${index}` });
		await applyStep(step, { phone: phones[step.phoneIndex], farm, latestNames });
	}
	for (const phone of [...phones, ...phones]) {
		phone.setConnection("online");
		await phone.sync();
	}

	const listNames = (records) =>
		Object.fromEntries(
			ids.map((id) => [
				id,
				records.find((record) => record.id === id && !record.deletedAt)?.name ?? null,
			]),
		);
	return {
		latestNames,
		serverNames: listNames(await admin.findRecords("farms", "ownerId", account.uid)),
		phoneNames: phones.map((phone) => listNames(phone.getRecords("farms"))),
		unsentCounts: phones.map((phone) => phone.countUnsentEdits()),
	};
}

test.each(SEEDS)(
	"two phones and the server converge on the latest edits, seed %i",
	async (seed) => {
		const [scenario] = fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true });

		const { latestNames, ...result } = await runScenario(scenario);

		expect(result).toEqual({
			serverNames: latestNames,
			phoneNames: [latestNames, latestNames],
			unsentCounts: [0, 0],
		});
	},
);
