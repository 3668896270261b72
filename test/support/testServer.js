import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { createUniqueId } from "../../dev/emulators/emulatorAdmin.js";
import { createFakeSources } from "../../dev/fakes/createFakeSources.js";
import { buildProfile } from "../../dev/fixtures/profileFixtures.js";
import { createFunctions } from "../../functions/createFunctions.js";

const apps = [];

afterEach(() => Promise.all(apps.splice(0).map(deleteApp)));

/**
 * Runs the Cloud Functions in this process, on a new project in the Auth and Firestore emulators.
 * Set `server.nowMs` to move its clock. `contextOverrides` replace parts of createFunctions' context.
 */
export function createTestServer({ nowMs = Date.now(), ...contextOverrides } = {}) {
	const projectId = createUniqueId("demo");
	const app = initializeApp({ projectId }, projectId);
	apps.push(app);
	const db = getFirestore(app);
	const auth = getAuth(app);
	const getNowMs = () => server.nowMs;

	const server = {
		projectId,
		db,
		auth,
		nowMs,

		/** Calls a callable as `caller`, from createCaller, or signed out when it is null. */
		call: (name, caller, data) => server.functions[name].run({ auth: caller ?? undefined, data }),

		/** Creates a sign-in and its profile, and resolves to `{ uid, token }`. */
		async createCaller({ role = "grower", ...overrides } = {}) {
			const uid = createUniqueId("user");
			const profile = buildProfile(uid, { role, ...overrides });
			await auth.createUser({ uid, email: profile.email });
			await server.writeRecords("users", [{ id: uid, ...profile }]);
			return { uid, token: { role, email: profile.email } };
		},

		async writeRecords(collectionName, records) {
			const writer = db.bulkWriter({ throttling: false });
			for (const { id, ...data } of records) {
				writer.set(db.doc(`${collectionName}/${id}`), {
					syncedAt: FieldValue.serverTimestamp(),
					...data,
				});
			}
			await writer.close();
		},

		async getRecords(collectionName) {
			const { docs } = await db.collection(collectionName).get();
			return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
		},
	};
	server.functions = createFunctions({
		db,
		auth,
		getNowMs,
		sourceOptions: {},
		...createFakeSources(getNowMs),
		...contextOverrides,
	});
	return server;
}
