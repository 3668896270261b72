import { createEmulatorAdmin, createUniqueId } from "../../dev/emulators/emulatorAdmin.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";
import { admin } from "./admin.js";

/**
 * Creates a Firestore project with one account, for a test that needs the shared collections to
 * itself. Pass `suite` to the phone. The project has no Cloud Functions.
 */
export async function createPrivateProject(profileOverrides) {
	const suite = { ...TEST_SUITE, projectId: createUniqueId("demo") };
	const projectAdmin = createEmulatorAdmin(suite);
	// The Auth emulator signs every client in to its default project.
	const account = await admin.createAccount(profileOverrides);
	const { uid, password, ...profile } = account;
	await projectAdmin.writeRecords("users", [{ id: uid, ...profile }]);
	return { suite, account, admin: projectAdmin };
}
