import { screen, waitFor } from "@testing-library/react-native";
import { createUniqueId, TEST_PASSWORD } from "../../dev/emulators/emulatorAdmin.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";
import { failRequests, findTabs, launchSignedOut } from "../support/accountActions";
import { admin } from "../support/admin";
import { completeSteps } from "../support/calibrationActions";
import { pressCard } from "../support/farmActions";
import { createTestPhone } from "../support/testPhone";
import { openDrawerItem, openTab, press, typeInto } from "../support/userActions";
import { createGrowerWithFields } from "../support/weatherActions";

const JOURNEY_TIMEOUT_MS = 300_000;

async function signUp(email) {
	await press("Create an account");
	await typeInto("Your name", "Test Grower");
	await typeInto("Farm business name", "Test Farms");
	await typeInto("Phone number", "(870) 555-0142");
	await typeInto("E-mail address", email);
	await typeInto("Password", TEST_PASSWORD);
	await press("Create account");
	await press("Not now");
	await findTabs();
	const [profile] = await admin.findRecords("users", "email", email);
	return profile.id;
}

async function addFarmWithField(farmName, fieldName) {
	await openTab("Farms");
	await press(/^Add (your first )?farm$/);
	await typeInto("Farm name", farmName);
	await press("Save farm");
	await press(/^Add (a |your first )?field$/);
	await typeInto("Field name", fieldName);
	await typeInto("Acres", "40");
	await press("Use my location");
	await press("Save field");
	await screen.findByLabelText("Acres: 40.0");
	await press("Back");
}

async function changeAcres(farmName, fieldName, acres) {
	await openTab("Farms");
	await pressCard(farmName);
	await pressCard(fieldName);
	await press(/Edit field/);
	await typeInto("Acres", acres);
	await press("Save field");
	await screen.findByLabelText(`Acres: ${acres}`);
	await press("Back");
}

async function saveCalibrationRun() {
	await openDrawerItem("Drill Calibration");
	await press("Calibrate a drill");
	await completeSteps(
		{ "Drill name": "Box drill", "Target rate": "15" },
		{ Openers: "20", "Row spacing": "7.5" },
		{ "Wheel circumference": "10", "Wheel turns": "50" },
		{ "Seed weight": "1.8" },
	);
	await press("Save run");
	await press("Done");
}

async function readServerValues(uid, collectionName, key) {
	const records = await admin.findRecords(collectionName, "ownerId", uid);
	return records.map((record) => record[key]).sort();
}

test(
	"a newcomer's day, partly offline and across a restart, reaches the server whole",
	async () => {
		const phone = await launchSignedOut();
		const uid = await signUp(`${createUniqueId("newcomer")}@example.com`);
		await addFarmWithField("Home Place", "North 40");
		await openTab("Weather");
		await screen.findByText("Next 48 hours");

		await phone.setOnline(false);
		await addFarmWithField("Bayou Meto", "Pecan Ridge");
		await changeAcres("Home Place", "North 40", "41.5");
		await saveCalibrationRun();
		await phone.restart();
		await openTab("Weather");
		await screen.findByText(/^Offline · forecast/);
		await phone.setOnline(true);

		await waitFor(async () =>
			expect({
				farms: await readServerValues(uid, "farms", "name"),
				acres: await readServerValues(uid, "fields", "acres"),
				runs: await readServerValues(uid, "calibrationRuns", "seedLb"),
			}).toEqual({ farms: ["Bayou Meto", "Home Place"], acres: [40, 41.5], runs: [1.8] }),
		);
	},
	JOURNEY_TIMEOUT_MS,
);

describe.each(["auth", "firestore", "functions"])("when the %s emulator stops", (emulator) => {
	/** Launches a phone that has its farms, and then loses the emulator. */
	async function launchAndStopEmulator() {
		const { account } = await createGrowerWithFields();
		const phone = createTestPhone();
		await phone.launch(account);
		await openTab("Farms");
		await screen.findByText(/^1 field/);
		failRequests(phone, `:${TEST_SUITE.ports[emulator]}/`);
		await phone.restart();
		await findTabs();
		return { phone, uid: account.uid };
	}

	function waitForLoadingToEnd() {
		return waitFor(() => expect(screen.queryAllByLabelText("Loading")).toHaveLength(0));
	}

	test("every section finishes loading", async () => {
		await launchAndStopEmulator();

		for (const tabName of ["Home", "Weather", "Farms", "Markets", "Purchases"]) {
			await openTab(tabName);
			await waitForLoadingToEnd();
		}
		for (const itemName of ["Products", "Drill Calibration", "Rebates", "Profile"]) {
			await openDrawerItem(itemName);
			await waitForLoadingToEnd();
			await press("Back");
		}

		expect(screen.getByRole("heading", { name: "Purchases" })).toBeOnTheScreen();
	});

	test("an edit reaches the server once it is back", async () => {
		const { phone, uid } = await launchAndStopEmulator();
		await changeAcres("Home Place", "North 40", "41.5");

		phone.interceptRequest = null;
		await phone.resume();

		await waitFor(async () =>
			expect(await readServerValues(uid, "fields", "acres")).toEqual([41.5]),
		);
	});
});
