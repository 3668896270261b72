import { screen, waitFor } from "@testing-library/react-native";
import { buildDrill } from "../../dev/fixtures/calibrationFixtures.js";
import { admin } from "./admin";
import { launchSignedIn } from "./testPhone";
import { openDrawerItem, press, typeInto } from "./userActions";

/** Resolves to a new account and its one drill, `buildDrill` with `drillValues`. */
export async function createDrillOwner(drillValues, profile) {
	const account = await admin.createAccount(profile);
	const drill = buildDrill(account.uid, drillValues);
	await admin.writeRecords("drills", [drill]);
	return { account, drill };
}

/** Launches the app, and opens Drill Calibration once `expectedText` shows that it has loaded. */
export async function openCalibration(account, expectedText, phoneOptions) {
	const phone = await launchSignedIn(account, phoneOptions);
	await openDrawerItem("Drill Calibration");
	await screen.findByText(expectedText);
	return phone;
}

/** Types `inputs`, a map from label to text. */
export async function typeInputs(inputs) {
	for (const [label, text] of Object.entries(inputs)) await typeInto(label, text);
}

/** For each item of `stepInputs`, types it and presses Next. */
export async function completeSteps(...stepInputs) {
	for (const inputs of stepInputs) {
		await typeInputs(inputs);
		await press("Next");
	}
}

/** Resolves to the account's records on the server, once `isExpected(records)` holds. */
export function waitForServerRecords(account, collectionName, isExpected) {
	return waitFor(
		async () => {
			const records = await admin.findRecords(collectionName, "ownerId", account.uid);
			if (!isExpected(records)) {
				throw new Error(`unexpected ${collectionName}: ${JSON.stringify(records)}`);
			}
			return records;
		},
		{ interval: 200 },
	);
}
