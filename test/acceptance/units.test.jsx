import { screen, waitFor } from "@testing-library/react-native";
import { buildCalibrationRun, buildDrill } from "../../dev/fixtures/calibrationFixtures.js";
import {
	buildFarm,
	buildMappedField,
	REFERENCE_BOUNDARY,
} from "../../dev/fixtures/farmFixtures.js";
import { listRenderedTexts } from "../support/accountActions";
import { admin } from "../support/admin";
import { completeSteps } from "../support/calibrationActions";
import { openFieldEditor, pressCard } from "../support/farmActions";
import { launchSignedIn } from "../support/testPhone";
import { openDrawerItem, openTab, press, typeInto } from "../support/userActions";

const IMPERIAL_MEASURE = /\b(mph|acres?|ac|lb|oz|ft|inch(es)?|Fahrenheit)\b|°F|\d\sin\b/i;
const MEASURED_COLLECTIONS = ["fields", "drills", "calibrationRuns"];

/** Opens the calibration wizard, and completes one step for each item of `stepInputs`. */
async function openWizard(...stepInputs) {
	await openDrawerItem("Drill Calibration");
	await pressCard("20-opener box drill");
	await press("Calibrate this drill");
	await completeSteps(...stepInputs);
	await screen.findByText(new RegExp(`^Step ${stepInputs.length + 1} of 5`));
}

// Each opens screens that show measures. Those it passes through stay mounted, and are checked too.
const SCREEN_PATHS = {
	async "Weather and a day's detail"() {
		await openTab("Weather");
		await press(/^Tomorrow|^Today/);
		await screen.findByText("Wind and gusts");
	},
	async "All fields"() {
		await openTab("Weather");
		await press(/All fields/);
		await screen.findByRole("heading", { name: "All fields" });
	},
	async "Farms, a farm, a field and its boundary"() {
		await openTab("Farms");
		await openFieldEditor();
		await press("Edit boundary");
		await screen.findByTestId("boundary-map");
	},
	async "Drill Calibration, a drill and a saved run"() {
		await openDrawerItem("Drill Calibration");
		await pressCard("20-opener box drill");
		await pressCard("Gate 18");
		await screen.findByText("Saved run");
	},
	async "the drill editor"() {
		await openDrawerItem("Drill Calibration");
		await pressCard("20-opener box drill");
		await press("Drill options");
		await press(/^Edit/);
		await screen.findByLabelText("Row spacing");
	},
	"the wizard's drill step": () => openWizard(),
	"the wizard's openers step": () => openWizard({}),
	"the wizard's wheel step": () => openWizard({}, {}),
	async "the wizard's warning to run more turns"() {
		await openWizard({}, {});
		await typeInto("Wheel turns", "1");
		await screen.findByText(/more turns/i);
	},
	async "the wizard's result"() {
		await openWizard({}, {}, { "Wheel turns": "50" }, { "Seed weight": "816" });
		await screen.findByText("Outside target");
	},
};

async function launchWithMeasures() {
	const account = await admin.createAccount();
	const farm = buildFarm(account.uid);
	const drill = buildDrill(account.uid);
	await admin.writeRecords("farms", [farm]);
	await admin.writeRecords("fields", [buildMappedField(farm, REFERENCE_BOUNDARY)]);
	await admin.writeRecords("drills", [drill]);
	await admin.writeRecords("calibrationRuns", [buildCalibrationRun(drill, { gateSetting: "18" })]);
	await launchSignedIn(account);
	await screen.findAllByText(/updated \d/);
	return account;
}

async function switchToMetric() {
	await openDrawerItem("Profile");
	await press("Metric", "radio");
	await press("Back");
}

const findImperialTexts = () => listRenderedTexts().filter((text) => IMPERIAL_MEASURE.test(text));

test("Weather shows imperial measures before the switch", async () => {
	await launchWithMeasures();

	await openTab("Weather");

	expect(findImperialTexts()).toContainEqual(expect.stringContaining("mph"));
});

test.each(Object.keys(SCREEN_PATHS))(
	"the switch leaves no imperial measure in %s",
	async (pathName) => {
		await launchWithMeasures();

		await switchToMetric();
		await SCREEN_PATHS[pathName]();

		expect(findImperialTexts()).toEqual([]);
	},
);

test("the wizard's weight step keeps lb and oz only as choices for the scale", async () => {
	await launchWithMeasures();

	await switchToMetric();
	await openWizard({}, {}, { "Wheel turns": "50" });

	expect(new Set(findImperialTexts())).toEqual(new Set(["lb", "oz"]));
});

test("the switch converts the temperature that Home already shows", async () => {
	const readTemperature = () =>
		parseInt(
			listRenderedTexts().find((text) => /^\d+°$/.test(text)),
			10,
		);
	await launchWithMeasures();
	const temperatureF = readTemperature();

	await switchToMetric();

	expect(Math.abs(readTemperature() - (temperatureF - 32) / 1.8)).toBeLessThan(1);
});

test("the switch changes no stored record", async () => {
	const { uid } = await launchWithMeasures();
	const readRecords = () =>
		Promise.all(MEASURED_COLLECTIONS.map((name) => admin.findRecords(name, "ownerId", uid)));
	const recordsBefore = await readRecords();

	await switchToMetric();
	await waitFor(async () => expect((await admin.getRecord("users", uid)).units).toBe("metric"));

	expect(await readRecords()).toEqual(recordsBefore);
});
