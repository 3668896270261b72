import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildFarm, buildField } from "../../dev/fixtures/farmFixtures.js";
import { admin } from "./admin";
import { launchSignedIn } from "./testPhone";
import { openTab, press } from "./userActions";

/** Creates a grower with one farm, and a field for each of `fieldOverrides`. */
export async function createGrowerWithFields(fieldOverrides = [{}], profile = {}) {
	const account = await admin.createAccount(profile);
	const farm = buildFarm(account.uid);
	const fields = fieldOverrides.map((overrides) => buildField(farm, overrides));
	await admin.writeRecords("farms", [farm]);
	await admin.writeRecords("fields", fields);
	return { account, fields };
}

export function hasStoredForecast(phone, field) {
	return [...phone.storage.values.keys()].some((key) => key.endsWith(`/forecasts/${field.id}`));
}

export function waitForStoredForecasts(phone, fields) {
	return waitFor(() => expect(fields.every((field) => hasStoredForecast(phone, field))).toBe(true));
}

/** Opens Weather for a new grower, once the phone has stored the forecast of each field. */
export async function launchWeather({ fieldOverrides, profile, phoneOptions } = {}) {
	const { account, fields } = await createGrowerWithFields(fieldOverrides, profile);
	const phone = await launchSignedIn(account, phoneOptions);
	await openTab("Weather");
	await waitForStoredForecasts(phone, fields);
	return { phone, fields };
}

export async function openFieldPicker() {
	const picker = await screen.findByTestId("field-picker");
	await act(async () => fireEvent.press(picker));
}

export async function chooseField(name) {
	await openFieldPicker();
	await press(new RegExp(name), "radio");
}

/** Answers requests to `functionName` with `getResponse(input)`; null lets a request through. */
export function interceptFunction(phone, functionName, getResponse) {
	phone.interceptRequest = (url, init) =>
		url.endsWith(`/${functionName}`) ? getResponse(JSON.parse(init.body).data) : null;
}

export function countRequests(phone, functionName) {
	return phone.requestUrls.filter((url) => url.endsWith(`/${functionName}`)).length;
}
