import { act, screen } from "@testing-library/react-native";
import { buildCalibrationRun, buildDrill } from "../../dev/fixtures/calibrationFixtures.js";
import { admin } from "../support/admin";
import { completeSteps, createDrillOwner, openCalibration } from "../support/calibrationActions";
import { answerDialog, press, typeInto } from "../support/userActions";

const NEW_DRILL_STEPS = [
	{ "Drill name": "Box drill", "Target rate": "15" },
	{ Openers: "20", "Row spacing": "7.5" },
	{ "Wheel circumference": "10", "Wheel turns": "50" },
	{ "Seed weight": "1.8" },
];

async function openWizardWithNoDrills(phoneOptions) {
	await openCalibration(await admin.createAccount(), "No drills yet", phoneOptions);
	await press("Calibrate a drill");
}

async function openWizardWithDrill(drillValues, profile) {
	const { account } = await createDrillOwner(drillValues, profile);
	await openCalibration(account, "Not calibrated yet");
	await press("Calibrate a drill");
}

test("check 3: 20 openers, 7.5 in, 10 ft, 50 turns and 1.8 lb give 0.1435 ac and 12.5 lb/ac", async () => {
	await openWizardWithNoDrills();

	await completeSteps(...NEW_DRILL_STEPS);

	expect(await screen.findByText("0.1435 ac")).toBeOnTheScreen();
	expect(screen.getByLabelText(/Actual 12\.5 lb\/ac/)).toBeOnTheScreen();
});

test("check 4: that run against 15 lb/ac is outside target, with a gate increase of about 20%", async () => {
	await openWizardWithNoDrills();

	await completeSteps(...NEW_DRILL_STEPS);

	expect(await screen.findByText("Outside target")).toBeOnTheScreen();
	expect(screen.getByText("Open the gate about 20%")).toBeOnTheScreen();
});

test("150 g from 5 of 24 openers is within a target of 23 lb/ac", async () => {
	await openWizardWithDrill({ openers: 24, wheelCircFt: 8, targetRateLbAc: 23 });
	await completeSteps({}, { "Openers caught": "5" }, { "Wheel turns": "25" });

	await press("g", "radio");
	await completeSteps({ "Seed weight": "150" });

	expect(
		await screen.findByLabelText("Within target. Actual 23.0 lb/ac, target 23.0 lb/ac."),
	).toBeOnTheScreen();
});

test("shows the result in metric", async () => {
	await openWizardWithDrill({}, { units: "metric" });

	await completeSteps({}, {}, { "Wheel turns": "50" }, { "Seed weight": "816,5" });

	expect(await screen.findByLabelText(/Actual 14\.1 kg\/ha, target 16\.8 kg/)).toBeOnTheScreen();
	for (const text of ["3.81 m", "152.4 m", "0.0581 ha", "0.817 kg"]) {
		expect(screen.getByText(text)).toBeOnTheScreen();
	}
});

test("blocks Next and gives the reason beside each invalid input", async () => {
	await openWizardWithDrill();

	await completeSteps({}, { Openers: "97", "Row spacing": "" });

	expect(await screen.findByText("Enter 1 to 96 openers.")).toBeOnTheScreen();
	expect(screen.getByText("Enter a number.")).toBeOnTheScreen();
	expect(screen.getByText(/^Step 2 of 5/)).toBeOnTheScreen();
});

test("clears an error as its input is corrected", async () => {
	await openWizardWithDrill();
	await completeSteps({}, {}, { "Wheel turns": "201" });
	await screen.findByText("Enter 1 to 200 turns.");

	await typeInto("Wheel turns", "20");

	expect(screen.queryByText("Enter 1 to 200 turns.")).toBeNull();
});

test("clears the error on the openers caught when the openers are raised", async () => {
	await openWizardWithDrill();
	await completeSteps({}, { "Openers caught": "24" });
	await screen.findByText(/^Enter 20 or fewer/);

	await typeInto("Openers", "24");

	expect(screen.queryByText(/^Enter \d+ or fewer/)).toBeNull();
});

test("warns of a small area with the turns needed, and still gives the result", async () => {
	await openWizardWithDrill({ wheelCircFt: 8 });

	await completeSteps(
		{},
		{ "Openers caught": "1" },
		{ "Wheel turns": "10" },
		{ "Seed weight": ".02" },
	);

	expect(await screen.findByText("Result")).toBeOnTheScreen();
	expect(screen.getByText("Run more turns")).toBeOnTheScreen();
	expect(screen.getByText(/Use at least 44 turns\./)).toBeOnTheScreen();
});

test("repeats the small area warning on the step where the wheel is turned", async () => {
	await openWizardWithDrill();

	await completeSteps({}, {}, { "Wheel turns": "1" });

	expect(await screen.findByText("Weigh seed")).toBeOnTheScreen();
	expect(screen.getByText("Run more turns")).toBeOnTheScreen();
});

test("questions a weight in grams that was entered as pounds", async () => {
	await openWizardWithDrill();

	await completeSteps({}, {}, { "Wheel turns": "50" }, { "Seed weight": "816" });

	expect(await screen.findByText("That is far from the target")).toBeOnTheScreen();
});

test("the header's Back goes one step back and keeps the values", async () => {
	await openWizardWithNoDrills();
	await completeSteps(...NEW_DRILL_STEPS.slice(0, 2));
	await typeInto("Wheel turns", "5o");

	await press("Back");
	expect(screen.getByLabelText("Row spacing")).toHaveDisplayValue("7.5");

	await press("Next");
	expect(await screen.findByLabelText("Wheel turns")).toHaveDisplayValue("5o");
});

test("Android's back button goes one step back", async () => {
	const backListeners = new Set();
	function addBackListener(listener) {
		backListeners.add(listener);
		return { remove: () => backListeners.delete(listener) };
	}
	await openWizardWithNoDrills({ serviceOverrides: { addBackListener } });
	await completeSteps(...NEW_DRILL_STEPS.slice(0, 2));

	await act(async () => [...backListeners].reverse().some((listener) => listener()));

	expect(screen.getByText("Step 2 of 5 · Box drill")).toBeOnTheScreen();
});

test("asks before leaving with entered values, and keeps them", async () => {
	await openWizardWithNoDrills();
	await typeInto("Target rate", "23");

	await press("Back");
	await answerDialog("Keep editing");

	expect(screen.getByLabelText("Target rate")).toHaveDisplayValue("23");
});

test("leaves without asking when nothing was entered", async () => {
	await openWizardWithDrill();
	await press("Next");

	await press("Close");

	expect(await screen.findByText("Not calibrated yet")).toBeOnTheScreen();
});

test("Run again returns to an empty weighing step, with the last result", async () => {
	await openWizardWithNoDrills();
	await completeSteps(...NEW_DRILL_STEPS);

	await press("Run again");

	expect(screen.getByLabelText("Seed weight")).toHaveDisplayValue("");
	expect(screen.getByText("Last run: 1.8 lb, or 12.5 lb/ac")).toBeOnTheScreen();
});

test("Run again asks before it discards a typed gate setting", async () => {
	await openWizardWithNoDrills();
	await completeSteps(...NEW_DRILL_STEPS);
	await typeInto("Gate setting", "18");

	await press("Run again");
	await answerDialog("Keep editing");

	expect(screen.getByLabelText("Gate setting")).toHaveDisplayValue("18");
});

test("starts from the drill with the newest run", async () => {
	const { account } = await createDrillOwner({ name: "Air drill" });
	const leveeDrill = buildDrill(account.uid, { name: "Levee drill" });
	await admin.writeRecords("drills", [leveeDrill]);
	await admin.writeRecords("calibrationRuns", [buildCalibrationRun(leveeDrill)]);
	await openCalibration(account, "16% under");

	await press("Calibrate a drill");

	expect(await screen.findByLabelText("Drill: Levee drill")).toBeOnTheScreen();
});

test("choosing another drill loads its measurements", async () => {
	const { account } = await createDrillOwner({ name: "Air drill" });
	await admin.writeRecords("drills", [
		buildDrill(account.uid, { name: "Levee drill", openers: 9 }),
	]);
	await openCalibration(account, "Levee drill");
	await press("Calibrate a drill");

	await press("Drill: Air drill");
	await press(/Levee drill/, "radio");
	await press("Next");

	expect(await screen.findByLabelText("Openers")).toHaveDisplayValue("9");
});

test("keeps its units when another phone changes the setting during a run", async () => {
	const { account } = await createDrillOwner();
	const phone = await openCalibration(account, "Not calibrated yet");
	await press("Calibrate a drill");
	await completeSteps({}, {}, { "Wheel turns": "50" });

	await admin.updateRecord("users", account.uid, { units: "metric" });
	await phone.resume();
	await screen.findByText("Target 16.8 kg/ha", { includeHiddenElements: true });
	await completeSteps({ "Seed weight": "1.8" });

	expect(await screen.findByLabelText(/Actual 12\.5 lb\/ac/)).toBeOnTheScreen();
});
