import { screen } from "@testing-library/react-native";
import { buildCalibrationRun, buildDrill } from "../../dev/fixtures/calibrationFixtures.js";
import { admin } from "../support/admin";
import {
	completeSteps,
	createDrillOwner,
	openCalibration,
	waitForServerRecords,
} from "../support/calibrationActions";
import { answerDialog, press } from "../support/userActions";

const TOMBSTONE = { updatedAt: 2, deletedAt: 2 };

async function openDeletedDrillWithRun() {
	const { account, drill } = await createDrillOwner(TOMBSTONE);
	await admin.writeRecords("calibrationRuns", [buildCalibrationRun(drill)]);
	await openCalibration(account, "Deleted");
	await press(/20-opener box drill/);
	return account;
}

async function saveRun() {
	await completeSteps({}, {}, { "Wheel turns": "50" }, { "Seed weight": "1.8" });
	await press("Save run");
	await press("Done");
}

function waitForRestoredDrill(account) {
	return waitForServerRecords(account, "drills", ([drill]) => drill.deletedAt === null);
}

test("a run saved offline stays listed after another phone deletes its drill", async () => {
	const { account, drill } = await createDrillOwner();
	const phone = await openCalibration(account, "Not calibrated yet");
	await phone.setOnline(false);
	await admin.updateRecord("drills", drill.id, TOMBSTONE);
	await press("Calibrate a drill");
	await saveRun();

	await phone.setOnline(true);

	expect(await screen.findByText("Deleted drill")).toBeOnTheScreen();
	expect(screen.getByText("12.5 lb/ac")).toBeOnTheScreen();
});

test("lists a run whose drill has no record", async () => {
	const account = await admin.createAccount();
	await admin.writeRecords("calibrationRuns", [buildCalibrationRun(buildDrill(account.uid))]);

	await openCalibration(account, "Unknown drill");

	expect(screen.getByText("12.5 lb/ac")).toBeOnTheScreen();
});

test("restores a deleted drill that has a run", async () => {
	const account = await openDeletedDrillWithRun();

	await press("Restore");

	expect(await waitForRestoredDrill(account)).toMatchObject([{ name: "20-opener box drill" }]);
});

test("calibrating a deleted drill restores it", async () => {
	const account = await openDeletedDrillWithRun();

	await press("Calibrate this drill");
	await saveRun();

	expect(await waitForRestoredDrill(account)).toMatchObject([{ name: "20-opener box drill" }]);
});

test("deleting a deleted drill's remaining runs removes it from the list", async () => {
	await openDeletedDrillWithRun();

	await press("Drill options");
	await press("Delete drill");
	await answerDialog("Delete drill");

	expect(await screen.findByText("No drills yet")).toBeOnTheScreen();
});
