import { screen } from "@testing-library/react-native";
import { buildCalibrationRun, buildDrill } from "../../dev/fixtures/calibrationFixtures.js";
import { admin } from "../support/admin";
import {
	createDrillOwner,
	openCalibration,
	typeInputs,
	waitForServerRecords,
} from "../support/calibrationActions";
import { answerDialog, press, pullToRefresh, typeInto } from "../support/userActions";

async function openDrill(account) {
	const phone = await openCalibration(account, "20-opener box drill");
	await press(/20-opener box drill/);
	return phone;
}

async function openDrillWithRun() {
	const { account, drill } = await createDrillOwner();
	await admin.writeRecords("calibrationRuns", [buildCalibrationRun(drill)]);
	await openDrill(account);
	await screen.findByText("Run history");
	return { account, drill };
}

async function chooseDrillOption(label) {
	await press("Drill options");
	await press(label);
}

async function findGateTexts() {
	return (await screen.findAllByText(/^Gate /)).map((text) => text.props.children);
}

function waitForDrillEdit(account) {
	return waitForServerRecords(account, "drills", ([drill]) => drill?.updatedAt > 1);
}

test("adds a drill", async () => {
	const account = await admin.createAccount();
	await openCalibration(account, "No drills yet");

	await press("Add drill");
	await typeInputs({
		"Drill name": "Levee drill",
		"Target rate": "90",
		Openers: "9",
		"Row spacing": "8",
		"Wheel circumference": "6,5",
	});
	await press("Save drill");

	expect(await screen.findByText("9 openers · 8 in rows")).toBeOnTheScreen();
	expect(await waitForDrillEdit(account)).toMatchObject([
		{ name: "Levee drill", openers: 9, rowSpacingIn: 8, wheelCircFt: 6.5, targetRateLbAc: 90 },
	]);
});

test("refuses a drill with a value out of range", async () => {
	await openDrill((await createDrillOwner()).account);
	await chooseDrillOption("Edit drill");

	await typeInto("Wheel circumference", "96");
	await press("Save drill");

	expect(await screen.findByText("Enter 1 to 30 ft.")).toBeOnTheScreen();
});

test("asks before leaving an edited drill", async () => {
	await openDrill((await createDrillOwner()).account);
	await chooseDrillOption("Edit drill");
	await typeInto("Openers", "24");

	await press("Close");
	await answerDialog("Discard");

	expect(await screen.findByLabelText("Openers: 20")).toBeOnTheScreen();
});

test("editing a drill leaves its history", async () => {
	await openDrillWithRun();

	await chooseDrillOption("Edit drill");
	await typeInputs({ Openers: "24", "Target rate": "75" });
	await press("Save drill");
	await screen.findByLabelText("Openers: 24");
	await press(/12\.5 lb\/ac/);

	expect(await screen.findByLabelText(/Actual 12\.5 lb\/ac, target 15\.0/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Openers caught: 20 of 20")).toBeOnTheScreen();
});

test("saving a drill untouched in metric leaves its stored values exactly", async () => {
	const drillValues = { rowSpacingIn: 7.125, wheelCircFt: 9.333, targetRateLbAc: 23 };
	const { account } = await createDrillOwner(drillValues, { units: "metric" });
	await openDrill(account);

	await chooseDrillOption("Edit drill");
	await press("Save drill");

	expect(await waitForDrillEdit(account)).toMatchObject([drillValues]);
});

test("saving a drill keeps a change that synced while the form was open", async () => {
	const { account, drill } = await createDrillOwner();
	const phone = await openDrill(account);
	await chooseDrillOption("Edit drill");
	await typeInto("Target rate", "23");

	await admin.updateRecord("drills", drill.id, { openers: 24, updatedAt: 2 });
	await phone.resume();
	await screen.findByLabelText("Openers: 24", { includeHiddenElements: true });
	await press("Save drill");

	expect(await screen.findByLabelText("Target: 23 lb/ac")).toBeOnTheScreen();
	expect(screen.getByLabelText("Openers: 24")).toBeOnTheScreen();
});

test("lists only the drill's own runs, newest first", async () => {
	const { account, drill } = await createDrillOwner();
	await admin.writeRecords("calibrationRuns", [
		buildCalibrationRun(drill, { gateSetting: "16", createdAt: 1000 }),
		buildCalibrationRun(drill, { gateSetting: "18", createdAt: 3000 }),
		buildCalibrationRun(drill, { gateSetting: "20", createdAt: 2000 }),
		buildCalibrationRun(buildDrill(account.uid), { gateSetting: "42" }),
	]);

	await openDrill(account);

	expect(await findGateTexts()).toEqual(["Gate 18", "Gate 20", "Gate 16"]);
});

test("a run from a phone whose clock was years ahead does not stay the newest", async () => {
	const { account, drill } = await createDrillOwner();
	await admin.writeRecords("calibrationRuns", [
		buildCalibrationRun(drill, {
			gateSetting: "16",
			createdAt: Date.UTC(2099, 0),
			updatedAt: 1000,
		}),
		buildCalibrationRun(drill, { gateSetting: "18", createdAt: 2000 }),
	]);

	await openDrill(account);

	expect(await findGateTexts()).toEqual(["Gate 18", "Gate 16"]);
});

test("deleting a drill names its runs and deletes them", async () => {
	const { account } = await openDrillWithRun();

	await chooseDrillOption("Delete drill");
	await screen.findByText(/^The drill and its 1 run will be deleted/);
	await answerDialog("Delete drill");

	expect(await screen.findByText("No drills yet")).toBeOnTheScreen();
	const isDeleted = ([record]) => record.deletedAt !== null;
	expect(await waitForServerRecords(account, "drills", isDeleted)).toHaveLength(1);
	expect(await waitForServerRecords(account, "calibrationRuns", isDeleted)).toHaveLength(1);
});

test("deletes a run", async () => {
	await openDrillWithRun();
	await press(/12\.5 lb\/ac/);

	await press("Delete run");
	await answerDialog("Delete run");

	expect(await screen.findByText("No runs yet")).toBeOnTheScreen();
});

test("says when another phone has deleted the open drill", async () => {
	const { account, drill } = await createDrillOwner();
	await openDrill(account);
	await admin.updateRecord("drills", drill.id, { updatedAt: 2, deletedAt: 2 });

	await pullToRefresh();

	expect(await screen.findByText("This drill was deleted")).toBeOnTheScreen();
});
