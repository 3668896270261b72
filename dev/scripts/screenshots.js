import { parseArgs } from "node:util";
import { captureScenarios } from "../screenshots/captureScenarios.js";
import { findChromium } from "./prerequisites.js";
import { runScript } from "./processes.js";
import { startDevServers } from "./servers.js";

const OPTIONS = {
	// Uses the servers of a running `npm run dev`.
	attach: { type: "boolean" },
	// A comma-separated subset of 390, 320, 430 and large-text.
	layouts: { type: "string", default: "390,320,430,large-text" },
};

await runScript(async () => {
	// The arguments are a feature and, optionally, part of a scenario's name.
	const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
	const executablePath = findChromium();
	if (!values.attach) await startDevServers();
	const failureCount = await captureScenarios({
		executablePath,
		featureName: positionals[0],
		scenarioFilter: positionals[1] ?? "",
		layoutNames: values.layouts.split(","),
	});
	return failureCount === 0 ? 0 : 1;
});
