import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createEmulatorAdmin } from "../emulators/emulatorAdmin.js";
import { DEV_SUITE, LOOPBACK_HOST } from "../emulators/suites.js";
import { seedEmulators } from "../seed/index.js";
import { assertEmulatorPrerequisites, assertPortFree } from "./prerequisites.js";
import { ROOT_DIRECTORY, startServer } from "./processes.js";

const PREVIEW_PORT = 8082;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Keeps Expo from calling its own servers, which no command here needs. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

function writeEmulatorConfig({ name, ports: { websocket, ...ports } }, host) {
	const { firestore } = JSON.parse(
		readFileSync(path.join(ROOT_DIRECTORY, "firebase.json"), "utf8"),
	);
	const emulators = { ui: { enabled: false }, singleProjectMode: false };
	for (const [emulator, port] of Object.entries(ports)) {
		const isUsedByPhone = ["auth", "firestore", "functions"].includes(emulator);
		emulators[emulator] = { host: isUsedByPhone ? host : LOOPBACK_HOST, port };
	}
	emulators.firestore.websocketPort = websocket;

	// The CLI resolves every path from the directory of its config file.
	const configPath = path.join(ROOT_DIRECTORY, `.firebase.${name}.json`);
	writeFileSync(
		configPath,
		JSON.stringify({ firestore, functions: { source: "dev/functions" }, emulators }),
	);
	return configPath;
}

export async function startEmulators(suite, { host = LOOPBACK_HOST, onLine } = {}) {
	assertEmulatorPrerequisites();
	await assertPortFree(suite.ports.auth, host);
	console.log(`Starting the ${suite.name} emulators…`);
	await startServer({
		name: `emulators-${suite.name}`,
		command: "firebase",
		args: [
			"emulators:start",
			"--only",
			"auth,firestore,functions",
			"--project",
			suite.projectId,
			"--config",
			writeEmulatorConfig(suite, host),
		],
		env: {
			METADATA_SERVER_DETECTION: "none",
			FUNCTIONS_DISCOVERY_TIMEOUT: "60",
			npm_config_offline: "true",
		},
		readyPattern: /All emulators ready/,
		onLine,
	});
}

async function startPreview() {
	await assertPortFree(PREVIEW_PORT, LOOPBACK_HOST);
	await startServer({
		name: "preview",
		command: "npx",
		args: ["expo", "start", "dev/preview", "--localhost", "--port", String(PREVIEW_PORT)],
		env: { EXPO_NO_TELEMETRY: "1" },
		readyPattern: /Waiting on http/,
	});
}

/** Starts the seeded dev emulators and the browser preview. */
export async function startDevServers(emulatorOptions) {
	await startEmulators(DEV_SUITE, emulatorOptions);
	await Promise.all([seedEmulators(createEmulatorAdmin(DEV_SUITE), Date.now()), startPreview()]);
}
