import { deleteApp, initializeApp } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import { connectEmulators, getEmulatorOptions } from "../../dev/emulators/connectEmulators.js";
import { createUniqueId } from "../../dev/emulators/emulatorAdmin.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";
import { ServiceError } from "../../services/errors";
import {
	createFirebaseClients,
	createFirebaseServices,
} from "../../services/firebase/createFirebaseServices";
import { createAccountStore } from "../../store/createAccountStore";
import { deleteRecords, saveRecords } from "../../store/records/recordEdits";
import {
	selectRecord,
	selectRecords,
	selectUnsentEdits,
} from "../../store/records/recordsSelectors";
import { syncAccount } from "../../store/sync/syncAccount";
import { connectionChanged } from "../../store/sync/syncSlice";
import { createMemoryStorage } from "./memoryStorage";

const openPhones = new Set();

afterEach(() => Promise.all([...openPhones].map((phone) => phone.close())));

/**
 * The store and the real Firebase services of one phone, with no screens.
 *
 * - `phone.connection`: "online", "offline", "losesRequests" or "losesResponses".
 * - `phone.skewMs`: how far its clock is ahead of `getTrueTime()`.
 * - `phone.beforeWrite`, `phone.afterPage`: awaited around those requests, to interleave other work.
 */
export async function createSyncPhone(account, { getTrueTime = Date.now, skewMs = 0 } = {}) {
	const app = initializeApp(getEmulatorOptions(TEST_SUITE), createUniqueId("phone"));
	const clients = createFirebaseClients(app, inMemoryPersistence);
	connectEmulators(clients, TEST_SUITE);
	const firebase = createFirebaseServices(clients);
	await firebase.auth.signInWithEmail(account.email, account.password);

	async function sendRequest(request) {
		const { connection } = phone;
		const error = new ServiceError("unreachable", `connection=${connection}`);
		if (connection === "offline" || connection === "losesRequests") throw error;
		const response = await request();
		if (connection === "losesResponses") throw error;
		return response;
	}

	const services = {
		auth: firebase.auth,
		storage: createMemoryStorage(),
		pdf: { removeSharedFiles() {} },
		getNowMs: () => getTrueTime() + phone.skewMs,
		async callFunction(name) {
			// The time request always gets through, so that the lost requests and responses are writes.
			await firebase.callFunction(name);
			return { nowMs: getTrueTime() };
		},
		database: {
			...firebase.database,
			async getChangedRecords(request) {
				const page = await sendRequest(() => firebase.database.getChangedRecords(request));
				phone.downloadCount += page.records.length;
				await phone.afterPage?.(request);
				return page;
			},
			async writeRecords(writes) {
				await phone.beforeWrite?.();
				phone.writeRequestCount += 1;
				return sendRequest(() => firebase.database.writeRecords(writes));
			},
		},
	};
	let accountStore = await createAccountStore(services, account.uid);

	const phone = {
		connection: "online",
		skewMs,
		downloadCount: 0,
		writeRequestCount: 0,
		storage: services.storage,
		database: firebase.database,
		dispatch: (action) => accountStore.store.dispatch(action),
		save: (collectionName, ...records) => phone.dispatch(saveRecords(collectionName, records)),
		remove: (collectionName, id) => phone.dispatch(deleteRecords(collectionName, [id])),
		sync: () => phone.dispatch(syncAccount()),
		getRecord: (collectionName, id) =>
			selectRecord(accountStore.store.getState(), collectionName, id),
		getRecords: (collectionName) => selectRecords(accountStore.store.getState(), collectionName),
		countUnsentEdits: () => selectUnsentEdits(accountStore.store.getState()).length,
		setConnection(connection) {
			phone.connection = connection;
			phone.dispatch(connectionChanged(connection !== "offline"));
		},
		async restart() {
			await accountStore.close();
			accountStore = await createAccountStore(services, account.uid);
			phone.setConnection(phone.connection);
		},
		async close() {
			openPhones.delete(phone);
			await accountStore.close();
			await deleteApp(app);
		},
	};
	openPhones.add(phone);
	return phone;
}
