import { DAY_MS, MINUTE_MS } from "@levee/domain";
import { buildCalibrationRun, buildDrill } from "../../fixtures/calibrationFixtures.js";
import { buildFarm, buildField } from "../../fixtures/farmFixtures.js";
import { getSeedLogin } from "../../seed/accounts.js";

const LONG_DRILL_NAME = "Thirty-foot folding no-till drill with the small-seed box on";
const LONG_FIELD_NAME = "Northeast corner behind the old cotton gin, east of the road";
const FIRESTORE_QUERIES = /:runQuery/;
const FIRESTORE_COMMITS = /:commit/;

async function createGrower(admin, { fieldName = "North 40", ...profile } = {}) {
	const account = await admin.createAccount(profile);
	const farm = buildFarm(account.uid);
	const field = buildField(farm, { name: fieldName });
	await admin.writeRecords("farms", [farm]);
	await admin.writeRecords("fields", [field]);
	return { account, field };
}

async function completeStep({ fill, press }, inputs) {
	for (const [label, text] of Object.entries(inputs)) await fill(label, text);
	await press("Next");
}

/** Makes the pulls of drills and runs take `action`, "abort" or "stall". Others pass. */
function interceptCalibrationPulls(page, action) {
	return page.route(FIRESTORE_QUERIES, async (route) => {
		if (!/"(drills|calibrationRuns)"/.test(route.request().postData())) await route.continue();
		else if (action === "abort") await route.abort();
	});
}

export const scenarios = {
	async history({ open, openDrawerItem, press, waitForText, capture }) {
		await open(getSeedLogin("grower"));
		await openDrawerItem("Drill Calibration");
		await waitForText("Not calibrated yet");
		await capture("drills");
		await press("Levee drill");
		await waitForText("No runs yet");
		await capture("history-empty");
		await press("Back");
		await press("15 ft box drill");
		await waitForText("Run history");
		await capture("history");
		await press("Gate 20 · North 40");
		await waitForText("Setup for this run");
		await capture("run", { height: 1000 });
		await press("Delete run");
		await waitForText("Delete this run?");
		await capture("run-delete");
		await press("Cancel");
		await press("Back");
		await press("Drill options");
		await capture("drill-options");
		await press("Delete drill");
		await waitForText("Delete 15 ft box drill?");
		await capture("drill-delete");
		await press("Cancel");
		await press("Calibrate this drill");
		await waitForText("Step 1 of 5");
		await capture("step-1-saved");
		await press(/^Drill: /);
		await capture("step-1-picker");
	},

	async wizard(driver) {
		const { admin, open, openDrawerItem, press, fill, waitForText, capture } = driver;
		await open((await createGrower(admin)).account);
		await openDrawerItem("Drill Calibration");
		await waitForText("No drills yet");
		await capture("empty");
		await press("Calibrate a drill");
		await waitForText("Step 1 of 5");
		await capture("step-1-new");
		await completeStep(driver, { "Drill name": "20-opener box drill", "Target rate": "15" });
		await completeStep(driver, { Openers: "120", "Row spacing": "7.5.1" });
		await waitForText("Enter 1 to 96 openers.");
		await capture("step-2-invalid");
		await fill("Openers", "20");
		await fill("Row spacing", "7.5");
		await capture("step-2");
		await press("Next");
		await fill("Wheel circumference", "10");
		await fill("Wheel turns", "1");
		await capture("step-3-few-turns");
		await fill("Wheel turns", "50");
		await capture("step-3");
		await press("Next");
		await fill("Seed weight", "1.8");
		await capture("step-4");
		await press("Next");
		await waitForText("Outside target");
		await capture("result");
		await press("Close");
		await waitForText("Discard your changes?");
		await capture("discard");
		await press("Keep editing");
		await press("Run again");
		await capture("step-4-again");
		await completeStep(driver, { "Seed weight": "2.2" });
		await fill("Gate setting", "18.5");
		await press("Run again");
		await waitForText("Run again without saving?");
		await capture("run-again-unsaved");
		await press("Keep editing");
		await press(/^Field: /);
		await press("North 40");
		await press("Save run");
		await waitForText("Done");
		await capture("result-saved");
	},

	async metricOffline(driver) {
		const { admin, page, open, openDrawerItem, press, fill, waitForText, setOnline, capture } =
			driver;
		const { account, field } = await createGrower(admin, {
			units: "metric",
			fieldName: LONG_FIELD_NAME,
		});
		const drill = buildDrill(account.uid, { name: LONG_DRILL_NAME, targetRateLbAc: 100 });
		const run = buildCalibrationRun(drill, {
			seedLb: 15.5,
			fieldId: field.id,
			gateSetting: "Notch 22, fast sprocket, cup doors in the second position up",
			createdAt: Date.now() - DAY_MS,
		});
		await admin.writeRecords("drills", [drill]);
		await admin.writeRecords("calibrationRuns", [run]);
		await open(account);
		await openDrawerItem("Drill Calibration");
		await waitForText("8% over");
		await setOnline(false);
		await press("Calibrate a drill");
		await completeStep(driver, { "Target rate": "110" });
		await completeStep(driver, { "Openers caught": "1" });
		await completeStep(driver, { "Wheel turns": "10" });
		await fill("Seed weight", "900");
		await capture("metric-step-4");
		await press("Next");
		await waitForText("Run more turns");
		await capture("metric-result-warnings", { height: 1300 });
		await press("Save run");
		await press("Done");
		await waitForText("Waiting to sync");
		await capture("metric-history-offline");
		await press("8% over");
		await capture("metric-run", { height: 1200 });
		await press("Back");
		await press("Drill options");
		await press("Edit drill");
		await fill("Openers", "24");
		await capture("metric-editor");
		await page.evaluate(() => {
			window.leveePreview.services.storage.multiSet = () => Promise.reject(new Error("disk full"));
		});
		await press("Save drill");
		await waitForText(/^This phone could not save it/);
		await capture("editor-save-failed");
		await press("Close");
		await press("Discard");
		await press("Back");
		await capture("metric-drills-offline");
	},

	async conflicts({ admin, page, open, openDrawerItem, press, fill, waitForText, capture }) {
		const { account } = await createGrower(admin);
		const drill = buildDrill(account.uid);
		const deletedDrill = buildDrill(account.uid, { name: "Levee drill", deletedAt: 1 });
		await admin.writeRecords("drills", [drill, deletedDrill]);
		await admin.writeRecords("calibrationRuns", [
			buildCalibrationRun(deletedDrill, { createdAt: Date.now() - DAY_MS }),
		]);
		await page.route(FIRESTORE_COMMITS, (route) =>
			route.fulfill({ status: 403, json: { error: { status: "PERMISSION_DENIED" } } }),
		);
		await open(account);
		await openDrawerItem("Drill Calibration");
		await waitForText("Deleted");
		await capture("drills-with-deleted");
		await press(deletedDrill.name);
		await waitForText("Deleted drill");
		await capture("deleted-with-runs");
		await press("Back");
		await press(drill.name);
		await press("Drill options");
		await press("Edit drill");
		await fill("Openers", "24");
		await press("Save drill");
		await waitForText("Not accepted");
		await capture("rejected");
		await press("Calibrate this drill");
		const deletedAt = Date.now() + MINUTE_MS;
		await admin.updateRecord("drills", drill.id, { updatedAt: deletedAt, deletedAt });
		await press("Back");
		await waitForText("This drill was deleted");
		await capture("deleted-elsewhere");
	},

	async loading({ admin, page, open, openDrawerItem, press, waitForText, capture }) {
		await interceptCalibrationPulls(page, "stall");
		await open((await createGrower(admin)).account);
		await openDrawerItem("Drill Calibration");
		await waitForText("Loading");
		await capture("loading");
		await press("Add drill");
		await press("Save drill");
		await waitForText("Enter a name for the drill.");
		await capture("editor-invalid");
	},

	async failed({ admin, page, open, openDrawerItem, waitForText, setOnline, capture }) {
		await interceptCalibrationPulls(page, "abort");
		await open((await createGrower(admin)).account);
		await openDrawerItem("Drill Calibration");
		await waitForText("Could not load");
		await capture("failed");
		await setOnline(false);
		await waitForText("Offline");
		await capture("offline-no-copy");
	},
};
