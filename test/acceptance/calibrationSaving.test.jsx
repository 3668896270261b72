import { fireEvent, screen } from "@testing-library/react-native";
import { buildFarm, buildField } from "../../dev/fixtures/farmFixtures.js";
import { admin } from "../support/admin";
import {
	completeSteps,
	createDrillOwner,
	openCalibration,
	waitForServerRecords,
} from "../support/calibrationActions";
import { openDrawerItem, press, typeInto } from "../support/userActions";

async function saveRun() {
	await press("Save run");
	await screen.findByRole("button", { name: "Done" });
}

/** Reaches the result of 50 turns and 1.8 lb. `drillInputs` are typed into the first step. */
async function reachResult(account, drillInputs = {}) {
	const phone = await openCalibration(account, "Not calibrated yet");
	await press("Calibrate a drill");
	await completeSteps(drillInputs, {}, { "Wheel turns": "50" }, { "Seed weight": "1.8" });
	return phone;
}

function waitForRuns(account, runCount) {
	return waitForServerRecords(account, "calibrationRuns", (runs) => runs.length === runCount);
}

test("saves a run with its field, its gate setting and a copy of the drill's values", async () => {
	const { account, drill } = await createDrillOwner();
	const farm = buildFarm(account.uid);
	const field = buildField(farm);
	await admin.writeRecords("farms", [farm]);
	await admin.writeRecords("fields", [field]);
	await reachResult(account);

	await typeInto("Gate setting", " 18½ ");
	await press("Field: No field");
	await press(/North 40/, "radio");
	await saveRun();

	expect((await waitForRuns(account, 1))[0]).toMatchObject({
		drillId: drill.id,
		fieldId: field.id,
		gateSetting: "18½",
		openers: 20,
		sampledOpenerCount: 20,
		rowSpacingIn: 7.5,
		wheelCircFt: 10,
		targetRateLbAc: 15,
		turns: 50,
		seedLb: 1.8,
		areaAc: expect.closeTo(0.1435, 4),
		rateLbAc: expect.closeTo(12.545, 3),
	});
});

test("a new drill and run saved offline survive a restart and reach the server", async () => {
	const account = await admin.createAccount();
	const phone = await openCalibration(account, "No drills yet");
	await phone.setOnline(false);
	await press("Calibrate a drill");
	await completeSteps(
		{ "Drill name": " Sembradora Nº 2 ", "Target rate": "15" },
		{ Openers: "20", "Row spacing": "7,5" },
		{ "Wheel circumference": "10", "Wheel turns": "50" },
		{ "Seed weight": "1,8" },
	);
	await saveRun();

	await phone.restart();
	await screen.findByRole("tab", { name: "Farms" });
	await openDrawerItem("Drill Calibration");
	await screen.findByText("12.5 lb/ac");
	expect(screen.getByText("Waiting to sync")).toBeOnTheScreen();
	await phone.setOnline(true);

	const [run] = await waitForRuns(account, 1);
	expect(await admin.getRecord("drills", run.drillId)).toMatchObject({ name: "Sembradora Nº 2" });
});

test.each([
	["highest rate", { openers: 1, rowSpacingIn: 4, wheelCircFt: 1, targetRateLbAc: 1 }, "1", 1000],
	[
		"largest area",
		{ openers: 96, rowSpacingIn: 30, wheelCircFt: 30, targetRateLbAc: 500 },
		"200",
		0.001,
	],
])(
	"the rules accept the run with the %s that the wizard allows",
	async (name, drillValues, turns, seedLb) => {
		const { account } = await createDrillOwner(drillValues);
		await openCalibration(account, "Not calibrated yet");
		await press("Calibrate a drill");
		await completeSteps({}, {}, { "Wheel turns": turns }, { "Seed weight": String(seedLb) });

		await typeInto("Gate setting", "水".repeat(60));
		await saveRun();

		expect((await waitForRuns(account, 1))[0].seedLb).toBe(seedLb);
	},
);

test("a target changed for a run leaves the drill's target", async () => {
	const { account, drill } = await createDrillOwner();
	await reachResult(account, { "Target rate": "23" });

	await saveRun();

	expect((await waitForRuns(account, 1))[0].targetRateLbAc).toBe(23);
	expect((await admin.getRecord("drills", drill.id)).targetRateLbAc).toBe(15);
});

test("updates the drill with the run's target on request", async () => {
	const { account, drill } = await createDrillOwner();
	await reachResult(account, { "Target rate": "23" });

	fireEvent(screen.getByLabelText("Update the drill too"), "valueChange", true);
	await saveRun();

	await waitForRuns(account, 1);
	expect((await admin.getRecord("drills", drill.id)).targetRateLbAc).toBe(23);
});

test("an untouched metric wizard copies the drill's values exactly", async () => {
	const drillValues = { rowSpacingIn: 7.125, wheelCircFt: 9.333, targetRateLbAc: 23 };
	const { account } = await createDrillOwner(drillValues, { units: "metric" });
	await reachResult(account);

	await saveRun();

	expect((await waitForRuns(account, 1))[0]).toMatchObject(drillValues);
});

test("a gate setting added after saving updates the same run", async () => {
	const { account } = await createDrillOwner();
	await reachResult(account);
	await saveRun();

	await typeInto("Gate setting", "18");
	await saveRun();

	const hasGateSetting = (runs) => runs.some((run) => run.gateSetting === "18");
	expect(await waitForServerRecords(account, "calibrationRuns", hasGateSetting)).toHaveLength(1);
});

test("Run again with the same weight adds a second run", async () => {
	const { account } = await createDrillOwner();
	await reachResult(account);
	await saveRun();

	await press("Run again");
	await completeSteps({ "Seed weight": "1.8" });
	await saveRun();
	await press("Done");

	expect(await screen.findByText("2 runs")).toBeOnTheScreen();
});

test("a weight changed after saving adds a run and keeps the first", async () => {
	const { account } = await createDrillOwner();
	await reachResult(account);
	await saveRun();

	await press("Back");
	await completeSteps({ "Seed weight": "2.2" });
	await saveRun();

	const runs = await waitForRuns(account, 2);
	expect(runs.map((run) => run.seedLb).sort()).toEqual([1.8, 2.2]);
});

test("a failed save is reported and keeps the inputs", async () => {
	const { account } = await createDrillOwner();
	const phone = await reachResult(account);
	await typeInto("Gate setting", "18");
	phone.storage.isFull = true;

	await press("Save run");

	expect(await screen.findByText(/^This phone could not save it/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Gate setting")).toHaveDisplayValue("18");
});

test("saving a run restores a drill that another phone deleted meanwhile", async () => {
	const { account, drill } = await createDrillOwner();
	const phone = await reachResult(account);
	await admin.updateRecord("drills", drill.id, { updatedAt: 2, deletedAt: 2 });
	await phone.resume();
	await screen.findByText("No drills yet", { includeHiddenElements: true });

	await saveRun();

	await waitForRuns(account, 1);
	expect((await admin.getRecord("drills", drill.id)).deletedAt).toBeNull();
});
