import { readFileSync } from "node:fs";
import { TEST_PASSWORD } from "../emulators/emulatorAdmin.js";
import { LOOPBACK_HOST } from "../emulators/suites.js";
import { SEED_ACCOUNTS } from "../seed/accounts.js";
import { runScript } from "./processes.js";
import { exportProductionBundles } from "./productionBundles.js";

const DEV_STRINGS = [
	TEST_PASSWORD,
	LOOPBACK_HOST,
	"demo-levee",
	"createFake",
	...Object.values(SEED_ACCOUNTS).map((account) => account.email),
];
const DEV_MODULE_PATTERN = /^\/?(dev|test|bench)\//;

function findDevContent({ bundlePath, sourceMapPath }) {
	const bundle = readFileSync(bundlePath);
	const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
	return [
		...DEV_STRINGS.filter((text) => bundle.includes(text)),
		...sources.filter((source) => DEV_MODULE_PATTERN.test(source)),
	];
}

await runScript(async () => {
	for (const bundle of await exportProductionBundles(["android", "ios"])) {
		const devContent = findDevContent(bundle);
		if (devContent.length > 0)
			throw new Error(`The ${bundle.platform} bundle contains ${devContent.join(", ")}`);
		console.log(
			`The ${bundle.platform} bundle contains no dev module, test login or emulator address.`,
		);
	}
	return 0;
});
