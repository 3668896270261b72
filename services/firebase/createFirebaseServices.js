import { initializeAuth } from "firebase/auth";
import { getFirestore, setLogLevel } from "firebase/firestore/lite";
import { getFunctions, httpsCallable } from "firebase/functions";
import { REQUEST_TIMEOUT_MS, runRequest } from "../errors";
import { createAuthService } from "./authService";
import { createDatabaseService } from "./databaseService";

export function createFirebaseClients(app, persistence) {
	// Firestore logs each request that fails offline as an error. The store reports those itself.
	setLogLevel("silent");
	return {
		auth: initializeAuth(app, { persistence }),
		firestore: getFirestore(app),
		functions: getFunctions(app),
	};
}

export function createFirebaseServices({ auth, firestore, functions }) {
	// A request sent before the stored sign-in is restored would carry no token.
	function runSignedRequest(request, timeoutMs) {
		return runRequest(async () => {
			await auth.authStateReady();
			return request();
		}, timeoutMs);
	}

	async function callFunction(name, input = {}, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
		const callable = httpsCallable(functions, name, { timeout: timeoutMs });
		const response = await runSignedRequest(() => callable(input), timeoutMs);
		return response.data;
	}

	return {
		auth: createAuthService(auth),
		database: createDatabaseService(firestore, runSignedRequest),
		callFunction,
	};
}
