import { readdirSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";
import { createEmulatorAdmin } from "../emulators/emulatorAdmin.js";
import { DEV_SUITE } from "../emulators/suites.js";
import { OUTPUT_DIRECTORY } from "../scripts/processes.js";
import { createPreviewDriver, openPhonePage } from "./previewDriver.js";

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, "scenarios");
const CONCURRENT_PAGE_COUNT = 2;
const CHROMIUM_ARGS = [
	"--disable-background-networking",
	"--disable-component-update",
	"--disable-sync",
];
// Chromium logs this for each request that a scenario fails on purpose.
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

async function loadScenarios(featureName, scenarioFilter) {
	const features = readdirSync(SCENARIO_DIRECTORY).map((fileName) =>
		path.basename(fileName, ".js"),
	);
	const scenarios = [];
	for (const feature of features.filter((name) => !featureName || name === featureName)) {
		const module = await import(path.join(SCENARIO_DIRECTORY, `${feature}.js`));
		scenarios.push(
			...Object.entries(module.scenarios).map(([name, run]) => ({ feature, name, run })),
		);
	}
	return scenarios.filter(({ name }) => name.includes(scenarioFilter));
}

/** Resolves to the scenario's errors: its own failure and every console error. */
async function runScenario({ feature, name, run }, { browser, admin, layoutNames }) {
	const page = await openPhonePage(browser);
	const errors = [];
	page.on("pageerror", (error) => errors.push(error.message));
	page.on("console", (message) => {
		if (message.type() === "error" && !FAILED_REQUEST_PATTERN.test(message.text()))
			errors.push(message.text());
	});
	try {
		await run({ page, admin, ...createPreviewDriver(page, { feature, layoutNames }) });
	} catch (error) {
		errors.push(error.message);
		await page.screenshot({
			path: path.join(OUTPUT_DIRECTORY, "screenshots/failed", `${feature}-${name}.png`),
		});
	}
	await page.context().close();
	return errors;
}

/** Runs the scenarios under `scenarios/`, and resolves to the number that failed. */
export async function captureScenarios({
	executablePath,
	featureName,
	scenarioFilter,
	layoutNames,
}) {
	const scenarios = await loadScenarios(featureName, scenarioFilter);
	if (scenarios.length === 0)
		throw new Error(`No scenario matches "${featureName} ${scenarioFilter}".`);

	const browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGS });
	const admin = createEmulatorAdmin(DEV_SUITE);
	const queue = [...scenarios];
	let failureCount = 0;

	async function runQueuedScenarios() {
		while (queue.length > 0) {
			const scenario = queue.shift();
			const errors = await runScenario(scenario, { browser, admin, layoutNames });
			console.log(
				`${errors.length === 0 ? "ok    " : "FAILED"} ${scenario.feature}: ${scenario.name}`,
			);
			for (const error of errors) console.log(`       ${error.slice(0, 1200)}`);
			if (errors.length > 0) failureCount += 1;
		}
	}

	await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, runQueuedScenarios));
	await browser.close();
	console.log(
		`${scenarios.length - failureCount} scenarios captured in output/screenshots, ${failureCount} failed`,
	);
	return failureCount;
}
