import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";
import { LOOPBACK_HOST } from "./suites.js";

export function getEmulatorOptions({ projectId }) {
	return { apiKey: "emulator", projectId };
}

export function connectEmulators({ auth, firestore, functions }, { ports }, host = LOOPBACK_HOST) {
	connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
	connectFirestoreEmulator(firestore, host, ports.firestore);
	connectFunctionsEmulator(functions, host, ports.functions);
}
