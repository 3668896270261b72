import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, setDoc, setLogLevel } from "firebase/firestore";
import { readFileSync } from "node:fs";
import { createUniqueId } from "../../dev/emulators/emulatorAdmin.js";
import { buildProfile } from "../../dev/fixtures/profileFixtures.js";

// The role in each caller's token, and its profile. "deleted" has a valid token and no profile.
const CALLERS = {
	owner: { roleClaim: "grower", profile: {} },
	other: { roleClaim: "grower", profile: {} },
	staff: { roleClaim: "staff", profile: { role: "staff" } },
	demoted: { roleClaim: "staff", profile: { role: "grower" } },
	unclaimed: { roleClaim: "grower", profile: { role: "staff" } },
	deleting: { roleClaim: "grower", profile: { deletionStartedAt: 1 } },
	deleted: { roleClaim: "grower" },
};

let environment;
const clients = new Map();

beforeAll(async () => {
	setLogLevel("silent");
	environment = await initializeTestEnvironment({
		projectId: createUniqueId("demo"),
		firestore: { rules: readFileSync("firestore.rules", "utf8") },
	});
	for (const [uid, { profile }] of Object.entries(CALLERS)) {
		if (profile) await storeDocument(`users/${uid}`, buildProfile(uid, profile));
	}
});

afterAll(() => environment.cleanup());

/** Returns the Firestore of a key of CALLERS, which is also its uid, or of "signedOut". */
export function getFirestoreAs(caller) {
	if (!clients.has(caller)) {
		const context =
			caller === "signedOut"
				? environment.unauthenticatedContext()
				: environment.authenticatedContext(caller, { role: CALLERS[caller].roleClaim });
		clients.set(caller, context.firestore());
	}
	return clients.get(caller);
}

export function storeDocument(path, data) {
	return environment.withSecurityRulesDisabled((context) =>
		setDoc(doc(context.firestore(), path), data),
	);
}

/** Resolves to "allowed" or "denied", and rejects when `request` fails for another reason. */
export async function getOutcome(request) {
	try {
		await request;
		return "allowed";
	} catch (error) {
		if (error.code === "permission-denied") return "denied";
		throw error;
	}
}
