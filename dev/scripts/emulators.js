import { TEST_SUITE } from "../emulators/suites.js";
import { runScript } from "./processes.js";
import { startEmulators } from "./servers.js";

await runScript(async () => {
	await startEmulators(TEST_SUITE);
	console.log("Ready. Run `npx jest <path>` in another terminal. Ctrl-C stops the emulators.");
	return new Promise(() => {});
});
