import { getReactNativePersistence } from "firebase/auth";
import { createFirebaseClients } from "./createFirebaseServices";

// getReactNativePersistence exists only in the SDK's React Native build, hence this module.
export function createPhoneFirebaseClients(app, storage) {
	return createFirebaseClients(app, getReactNativePersistence(storage));
}
