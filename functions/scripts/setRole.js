import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setAccountRole } from "./accountRole.js";

const USAGE = "Usage: npm run set-role -- <e-mail address or phone number> staff|grower";

async function runCommand(args) {
	if (args.length < 2) throw new Error(USAGE);
	const projectId = process.env.GOOGLE_CLOUD_PROJECT;
	if (!projectId) throw new Error("GOOGLE_CLOUD_PROJECT must be set to the Firebase project id");

	// A phone number typed with spaces arrives as several arguments.
	const identifier = args.slice(0, -1).join(" ");
	const role = args.at(-1).toLowerCase();
	// With no `credential`, the Admin SDK uses application default credentials.
	const app = initializeApp({ projectId });
	const clients = { auth: getAuth(app), db: getFirestore(app) };
	const { uid, name, previousRole } = await setAccountRole(clients, identifier, role);
	console.log(`${projectId}: ${name} (users/${uid}) was ${previousRole} and is now ${role}.`);
}

runCommand(process.argv.slice(2)).catch((error) => {
	console.error(error.message);
	process.exitCode = 1;
});
