import { utimesSync, watch } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { DEV_SUITE, LOOPBACK_HOST } from "../emulators/suites.js";
import { getSeedLogin, SEED_ACCOUNTS } from "../seed/accounts.js";
import { ROOT_DIRECTORY, runCommand, runScript } from "./processes.js";
import { PREVIEW_URL, startDevServers } from "./servers.js";

const PHONE_PORT = 8081;
// Lines that stand in for a text or an e-mail: the fake SMS gateway's and the Auth emulator's.
const MESSAGE_PATTERN = /Fake SMS|follow this link/;

function findLanAddress() {
	const addresses = Object.values(networkInterfaces()).flat();
	const lanAddress = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
	if (!lanAddress) throw new Error("--lan needs a network interface with an IPv4 address.");
	return lanAddress.address;
}

// The emulator watches only the directory of its entry, so a change in functions/ touches that.
function watchFunctions() {
	const entryPath = path.join(ROOT_DIRECTORY, "dev/functions/index.js");
	watch(path.join(ROOT_DIRECTORY, "functions"), { recursive: true }, () =>
		utimesSync(entryPath, new Date(), new Date()),
	);
}

function printSummary(host) {
	const { auth, firestore, functions } = DEV_SUITE.ports;
	console.log(`\nPhone      exp://${host}:${PHONE_PORT}`);
	console.log(`Preview    ${PREVIEW_URL}`);
	console.log(`Emulators  ${host}: Auth ${auth}, Firestore ${firestore}, Functions ${functions}\n`);
	for (const accountName of Object.keys(SEED_ACCOUNTS)) {
		const { email, password } = getSeedLogin(accountName);
		console.log(`${accountName.padEnd(11)}${email}  ${password}`);
	}
	console.log("\nText codes and e-mail links are printed here. Ctrl-C stops everything.\n");
}

await runScript(async () => {
	const { lan: isLan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
	const phoneHost = isLan ? findLanAddress() : LOOPBACK_HOST;
	await startDevServers({
		host: isLan ? "0.0.0.0" : LOOPBACK_HOST,
		onLine: (line) => MESSAGE_PATTERN.test(line) && console.log(line),
	});
	watchFunctions();
	printSummary(phoneHost);
	return runCommand(
		"npx",
		["expo", "start", "dev", isLan ? "--lan" : "--localhost", "--port", String(PHONE_PORT)],
		{
			EXPO_NO_TELEMETRY: "1",
			EXPO_PUBLIC_EMULATOR_HOST: phoneHost,
		},
	);
});
