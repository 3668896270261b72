import { addCalendarDays, BUSINESS_TIME_ZONE, getCalendarDate } from "@levee/domain";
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

// Each item is the drill, the run's age in days, its UTC time, and its values. The times are in the
// morning or early afternoon in Arkansas, with or without daylight saving.
const RUNS = [
	[HYBRID_DRILL, 290, "15:40", { ...HYBRID_STRIP, seedLb: 0.34, gateSetting: "19", fieldId: null }],
	[HYBRID_DRILL, 2, "14:12", { ...HYBRID_STRIP, seedLb: 0.27, gateSetting: "16" }],
	[HYBRID_DRILL, 2, "14:27", { ...HYBRID_STRIP, seedLb: 0.36, gateSetting: "20" }],
	[HYBRID_DRILL, 2, "14:46", { ...HYBRID_STRIP, seedLb: 0.331, gateSetting: "18.5" }],
	[VARIETY_DRILL, 9, "19:05", { ...VARIETY_STRIP, seedLb: 1.6, gateSetting: "42" }],
];

export async function seedCalibration(admin, nowMs) {
	const today = getCalendarDate(nowMs, BUSINESS_TIME_ZONE);
	const runs = RUNS.map(([drill, ageDays, utcTime, values], index) => {
		const createdAt = Date.parse(`${addCalendarDays(today, -ageDays)}T${utcTime}Z`);
		return buildCalibrationRun(drill, { id: `seed-run-${index}`, createdAt, ...values });
	});
	await admin.writeRecords("drills", [HYBRID_DRILL, VARIETY_DRILL, LEVEE_DRILL]);
	await admin.writeRecords("calibrationRuns", runs);
}
