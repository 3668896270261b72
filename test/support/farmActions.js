import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildFarm, buildField } from "../../dev/fixtures/farmFixtures.js";
import { admin } from "./admin";
import { launchSignedIn } from "./testPhone";
import { openTab, press } from "./userActions";

/**
 * Launches the app on the Farms tab of a new account. `farmValues` and `fieldValues` hold the
 * overrides of each record, and the fields belong to the first farm.
 */
export async function launchOnFarms({
	farmValues = [{}],
	fieldValues = [],
	units = "imperial",
	phoneOptions,
} = {}) {
	const account = await admin.createAccount({ units });
	const farms = farmValues.map((values, index) =>
		buildFarm(account.uid, { sortOrder: 1024 * (index + 1), ...values }),
	);
	const fields = fieldValues.map((values) => buildField(farms[0], values));
	await admin.writeRecords("farms", farms);
	await admin.writeRecords("fields", fields);
	const phone = await launchSignedIn(account, phoneOptions);
	await openTab("Farms");
	await screen.findByRole("button", {
		name: farms.length > 0 ? "Add farm" : "Add your first farm",
	});
	return { account, phone, farms, fields };
}

/** Waits until the server's copy of a record has the `expected` values. */
export function expectServerRecord(collectionName, id, expected) {
	return waitFor(async () =>
		expect(await admin.getRecord(collectionName, id)).toMatchObject(expected),
	);
}

/** Presses the card of the farm or field `name`. */
export async function pressCard(name) {
	const title = await screen.findByText(name);
	await act(async () => fireEvent.press(title));
}

/** Opens the editor of the first farm's first field, with their default names. */
export async function openFieldEditor() {
	await pressCard("Home Place");
	await pressCard("North 40");
	await press(/Edit field/);
}

export async function openNewFieldEditor() {
	await pressCard("Home Place");
	await press("Add field");
}

/** Calls a handler of a native view, as the native map does. */
async function emitNativeEvent(view, handlerName, nativeEvent) {
	await act(async () => view.props[handlerName]({ nativeEvent, stopPropagation() {} }));
}

function emitMapEvent(handlerName, nativeEvent = {}) {
	return emitNativeEvent(screen.getByTestId("boundary-map"), handlerName, nativeEvent);
}

export function emitCornerEvent(cornerNumber, handlerName, { lat, lon }) {
	const coordinate = { latitude: lat, longitude: lon };
	return emitNativeEvent(screen.getByLabelText(`Corner ${cornerNumber}`), handlerName, {
		coordinate,
	});
}

/** Opens the boundary editor with `buttonName`, and brings its map to rest over the reference field. */
export async function openBoundaryEditor(buttonName = "Draw boundary") {
	await press(buttonName);
	await emitMapEvent("onMapReady");
	const region = {
		latitude: 34.5018,
		longitude: -91.5478,
		latitudeDelta: 0.016,
		longitudeDelta: 0.01,
	};
	await emitMapEvent("onRegionChangeComplete", { region, isGesture: true });
}

export async function tapMap(points) {
	for (const { lat, lon } of points) {
		await emitMapEvent("onPress", { coordinate: { latitude: lat, longitude: lon } });
	}
}
