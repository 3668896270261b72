import { TEST_SUITE } from "../emulators/suites.js";
import { runCommand, runScript } from "./processes.js";
import { startEmulators } from "./servers.js";

await runScript(async () => {
	await startEmulators(TEST_SUITE);
	return runCommand("npx", ["jest", ...process.argv.slice(2)]);
});
