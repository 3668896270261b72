import { act, render, screen } from "@testing-library/react-native";
import { deleteApp, initializeApp } from "firebase/app";
import { randomUUID } from "node:crypto";
import { AppState } from "react-native";
import { App } from "../../App";
import { connectEmulators, getEmulatorOptions } from "../../dev/emulators/connectEmulators.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";
import { createFakeLocation } from "../../dev/fakes/fakeLocation.js";
import { createFakeNotifications } from "../../dev/fakes/fakeNotifications.js";
import { createDeviceServices } from "../../services/device/createDeviceServices";
import { createFirebaseServices } from "../../services/firebase/createFirebaseServices";
import { createPhoneFirebaseClients } from "../../services/firebase/createPhoneFirebaseClients";
import { addIndexCheck } from "./indexCheck";
import { createMemoryStorage } from "./memoryStorage";

const openPhones = new Set();
let currentPhone = null;

// Every SDK request of the app passes through the current phone's connection. The emulator admin's
// requests do not.
globalThis.fetch = async (url, init) => {
	const headers = new Headers(init?.headers);
	const isAdminRequest = headers.get("authorization") === "Bearer owner";
	if (currentPhone && !isAdminRequest) {
		currentPhone.requestUrls.push(String(url));
		if (!currentPhone.isOnline) throw new TypeError("Network request failed");
		const response = await currentPhone.interceptRequest?.(String(url), init);
		if (response) return response;
	}
	// A long render can block this process while the emulator closes an idle socket that it would reuse.
	headers.set("connection", "close");
	return globalThis.nodeFetchGlobals.fetch(url, { ...init, headers });
};

const appStateListeners = new Set();
AppState.addEventListener = (eventName, listener) => {
	appStateListeners.add(listener);
	return { remove: () => appStateListeners.delete(listener) };
};

afterEach(() => Promise.all([...openPhones].map((phone) => phone.quit())));

/**
 * A phone that runs the whole app against the test emulators, and keeps its storage across launches.
 *
 * - `settings`: `clockOffsetMs`, and the settings of the location and notification fakes.
 * - `serviceOverrides` replace services. `suite` selects another Firestore project, for a test that
 *   needs the shared collections to itself.
 * - `phone.interceptRequest = (url, init) => …` may throw, never resolve, or return a Response.
 */
export function createTestPhone({ settings = {}, serviceOverrides = {}, suite = TEST_SUITE } = {}) {
	const appName = randomUUID();
	const networkListeners = new Set();
	let app = null;
	let isRendered = false;

	const network = {
		observeOnline(listener) {
			networkListeners.add(listener);
			listener(phone.isOnline);
			return () => networkListeners.delete(listener);
		},
	};

	function createServices() {
		app = initializeApp(getEmulatorOptions(suite), appName);
		const clients = createPhoneFirebaseClients(app, phone.storage);
		connectEmulators(clients, suite);
		const firebase = createFirebaseServices(clients);
		return {
			...createDeviceServices(),
			...firebase,
			database: addIndexCheck(firebase.database),
			storage: phone.storage,
			network,
			location: createFakeLocation(settings),
			notifications: phone.notifications,
			getNowMs: () => Date.now() + (settings.clockOffsetMs ?? 0),
			createId: randomUUID,
			...serviceOverrides,
		};
	}

	const phone = {
		settings,
		storage: createMemoryStorage(),
		notifications: createFakeNotifications(settings),
		services: null,
		isOnline: true,
		requestUrls: [],
		interceptRequest: null,

		/** Starts the app, after signing in as `account` when one is given. */
		async launch(account) {
			currentPhone = phone;
			openPhones.add(phone);
			phone.services = createServices();
			if (account) await phone.services.auth.signInWithEmail(account.email, account.password);
			render(<App services={phone.services} />);
			isRendered = true;
		},

		async quit() {
			if (!openPhones.delete(phone)) return;
			if (isRendered && !screen.isDetached) screen.unmount();
			isRendered = false;
			await deleteApp(app);
			// Lets the account close its storage.
			await new Promise((resolve) => setTimeout(resolve, 50));
		},

		async restart() {
			await phone.quit();
			await phone.launch();
		},

		async setOnline(isOnline) {
			phone.isOnline = isOnline;
			await act(async () => networkListeners.forEach((listener) => listener(isOnline)));
		},

		/** Brings the app to the foreground. */
		async resume() {
			await act(async () => [...appStateListeners].forEach((listener) => listener("active")));
		},
	};
	return phone;
}

/** Launches the app on a new phone, signed in as `account`, and waits for its tabs. */
export async function launchSignedIn(account, phoneOptions) {
	const phone = createTestPhone(phoneOptions);
	await phone.launch(account);
	await screen.findByRole("tab", { name: "Farms" });
	return phone;
}
