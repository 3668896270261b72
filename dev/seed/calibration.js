import { DAY_MS, MINUTE_MS } from "@levee/domain";
import { buildCalibrationRun, buildDrill } from "../fixtures/calibrationFixtures.js";
import { SEED_ACCOUNTS } from "./accounts.js";

const OWNER_ID = SEED_ACCOUNTS.grower.uid;

const HYBRID_DRILL = buildDrill(OWNER_ID, {
	id: "seed-drill-hybrid",
	name: "15 ft box drill",
	openers: 24,
	wheelCircFt: 8,
	targetRateLbAc: 23,
});
const VARIETY_DRILL = buildDrill(OWNER_ID, {
	id: "seed-drill-variety",
	name: "30 ft folding drill",
	openers: 48,
	wheelCircFt: 9.25,
	targetRateLbAc: 75,
});
const LEVEE_DRILL = buildDrill(OWNER_ID, {
	id: "seed-drill-levee",
	name: "Levee drill",
	openers: 9,
	rowSpacingIn: 8,
	wheelCircFt: 6.5,
	targetRateLbAc: 90,
});

const HYBRID_STRIP = { sampledOpenerCount: 5, turns: 25, fieldId: "seed-field-north-40" };
const VARIETY_STRIP = { sampledOpenerCount: 6, turns: 30 };

// Each item is the drill, the run's age in milliseconds, and the run's values.
const RUNS = [
	[HYBRID_DRILL, 290 * DAY_MS, { ...HYBRID_STRIP, seedLb: 0.34, gateSetting: "19", fieldId: null }],
	[HYBRID_DRILL, 2 * DAY_MS + 35 * MINUTE_MS, { ...HYBRID_STRIP, seedLb: 0.27, gateSetting: "16" }],
	[HYBRID_DRILL, 2 * DAY_MS + 20 * MINUTE_MS, { ...HYBRID_STRIP, seedLb: 0.36, gateSetting: "20" }],
	[HYBRID_DRILL, 2 * DAY_MS, { ...HYBRID_STRIP, seedLb: 0.331, gateSetting: "18.5" }],
	[VARIETY_DRILL, 9 * DAY_MS, { ...VARIETY_STRIP, seedLb: 1.6, gateSetting: "42" }],
];

export async function seedCalibration(admin, nowMs) {
	await admin.writeRecords("drills", [HYBRID_DRILL, VARIETY_DRILL, LEVEE_DRILL]);
	await admin.writeRecords(
		"calibrationRuns",
		RUNS.map(([drill, ageMs, values], index) =>
			buildCalibrationRun(drill, { id: `seed-run-${index}`, createdAt: nowMs - ageMs, ...values }),
		),
	);
}
