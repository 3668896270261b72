import { combineReducers, configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";
import { createAccountStorage } from "../services/storage/accountStorage";
import { accountSlice, PERSISTED_ACCOUNT_KEYS } from "./account/accountSlice";
import { recordsSlice } from "./records/recordsSlice";
import { loadCollection } from "./records/recordStorage";
import { syncSlice } from "./sync/syncSlice";
import { createTaskRunner } from "./taskRunner";
import { PERSISTED_WEATHER_KEYS, weatherSlice } from "./weather/weatherSlice";
import { loadSelectedForecast } from "./weather/weatherThunks";

const SLICE_GROUP = "slices";

function createRootReducer(accountStorage) {
	const storage = {
		getItem: (key) => accountStorage.readValue(SLICE_GROUP, key),
		// A failed write leaves the previous value in storage, and the next change writes it all again.
		setItem: (key, value) =>
			accountStorage.writeValues(SLICE_GROUP, [[key, value]]).catch(() => {}),
		removeItem: (key) => accountStorage.removeValues(SLICE_GROUP, [key]),
	};
	// The account storage does the JSON encoding. A timeout would discard a slow read.
	const options = {
		storage,
		keyPrefix: "",
		version: 1,
		serialize: false,
		deserialize: false,
		timeout: 0,
	};
	const persistSlice = (slice, whitelist) =>
		persistReducer({ ...options, key: slice.name, whitelist }, slice.reducer);

	return combineReducers({
		account: persistSlice(accountSlice, PERSISTED_ACCOUNT_KEYS),
		records: recordsSlice.reducer,
		sync: persistSlice(syncSlice, ["lastServerTime"]),
		weather: persistSlice(weatherSlice, PERSISTED_WEATHER_KEYS),
	});
}

/**
 * Opens one account's store from storage, with no network request. Each account has its own store,
 * so no state or late response can reach another account.
 *
 * Thunks receive `services` plus `uid`, `accountStorage`, `tasks` and `flushSlices`.
 */
export async function createAccountStore(services, uid) {
	const accountStorage = createAccountStorage(services.storage, uid);
	const tasks = createTaskRunner();
	// A shared invoice PDF must not outlast the launch or the sign-in that created it.
	services.pdf.removeSharedFiles();
	let persistor;
	const extraArgument = {
		...services,
		uid,
		accountStorage,
		tasks,
		flushSlices: () => persistor.flush(),
	};
	const store = configureStore({
		reducer: createRootReducer(accountStorage),
		// The two checks walk every record on every action, which stalls a large account.
		middleware: (getDefaultMiddleware) =>
			getDefaultMiddleware({
				thunk: { extraArgument },
				immutableCheck: false,
				serializableCheck: false,
			}),
	});

	await new Promise((resolve) => {
		persistor = persistStore(store, null, resolve);
	});
	// Only what the first screen needs. Every other collection loads when a screen asks for it.
	await Promise.all([
		store.dispatch(loadCollection("farms")),
		store.dispatch(loadCollection("fields")),
	]);
	await store.dispatch(loadSelectedForecast());

	/** Stops all background work. With `shouldErase`, also removes the account from the phone. */
	async function close({ shouldErase = false } = {}) {
		tasks.stop();
		services.pdf.removeSharedFiles();
		persistor.pause();
		await persistor.flush();
		if (shouldErase) await accountStorage.erase();
		else accountStorage.close();
	}

	return { uid, store, close };
}
