import { initializeApp } from "firebase/app";
import {
	collection,
	connectFirestoreEmulator,
	doc,
	getDoc,
	getDocs,
	getFirestore,
	query,
	serverTimestamp,
	updateDoc,
	where,
	writeBatch,
} from "firebase/firestore/lite";
import { buildProfile } from "../fixtures/profileFixtures.js";
import { getEmulatorOptions } from "./connectEmulators.js";
import { LOOPBACK_HOST } from "./suites.js";

const BATCH_SIZE = 250;
export const TEST_PASSWORD = "levee-test-1";

/** Returns an id that no other run or worker produces. */
export function createUniqueId(prefix = "id") {
	return `${prefix}-${Date.now().toString(36)}${Math.random().toString(36).slice(2, 10)}`;
}

/** Reads and writes a suite's data past the rules, for seeds and fixtures. */
export function createEmulatorAdmin(suite) {
	const firestore = getFirestore(initializeApp(getEmulatorOptions(suite), createUniqueId("admin")));
	connectFirestoreEmulator(firestore, LOOPBACK_HOST, suite.ports.firestore, {
		mockUserToken: "owner",
	});

	async function callAuthEmulator(method, body) {
		const url = `http://${LOOPBACK_HOST}:${suite.ports.auth}/identitytoolkit.googleapis.com/v1/projects/${suite.projectId}/${method}`;
		const response = await fetch(url, {
			method: "POST",
			headers: { authorization: "Bearer owner", "content-type": "application/json" },
			body: JSON.stringify(body),
		});
		if (!response.ok)
			throw new Error(`${method} returned ${response.status}: ${await response.text()}`);
		return response.json();
	}

	/** Writes `{ id, ...data }` records. `syncedAt` defaults to the server's time. */
	async function writeRecords(collectionName, records) {
		for (let index = 0; index < records.length; index += BATCH_SIZE) {
			const batch = writeBatch(firestore);
			for (const { id, ...data } of records.slice(index, index + BATCH_SIZE)) {
				batch.set(doc(firestore, collectionName, id), { syncedAt: serverTimestamp(), ...data });
			}
			await batch.commit();
		}
	}

	/** Creates a sign-in, its role claim and its profile. Resolves to the profile, `uid` and `password`. */
	async function createAccount({
		uid = createUniqueId("user"),
		isEmailVerified = true,
		verifiedPhone,
		...overrides
	} = {}) {
		const profile = buildProfile(uid, overrides);
		await callAuthEmulator("accounts", {
			localId: uid,
			email: profile.email,
			password: TEST_PASSWORD,
			emailVerified: isEmailVerified,
			phoneNumber: verifiedPhone,
		});
		await callAuthEmulator("accounts:update", {
			localId: uid,
			customAttributes: JSON.stringify({ role: profile.role }),
		});
		await writeRecords("users", [{ id: uid, ...profile }]);
		return { uid, password: TEST_PASSWORD, ...profile };
	}

	return {
		callAuthEmulator,
		createAccount,
		writeRecords,
		updateRecord(collectionName, id, changes) {
			return updateDoc(doc(firestore, collectionName, id), {
				syncedAt: serverTimestamp(),
				...changes,
			});
		},
		async getRecord(collectionName, id) {
			const snapshot = await getDoc(doc(firestore, collectionName, id));
			return snapshot.exists() ? { id, ...snapshot.data() } : null;
		},
		async findRecords(collectionName, key, value) {
			const { docs } = await getDocs(
				query(collection(firestore, collectionName), where(key, "==", value)),
			);
			return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
		},
	};
}
