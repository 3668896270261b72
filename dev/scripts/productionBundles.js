import { readdirSync } from "node:fs";
import path from "node:path";
import { OUTPUT_DIRECTORY, runCommand } from "./processes.js";
import { EXPO_ENV } from "./servers.js";

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, "export");

// The bundles are only inspected, so any values will do.
const BUILD_ENV = {
	...EXPO_ENV,
	EXPO_PUBLIC_FIREBASE_API_KEY: "export-check",
	EXPO_PUBLIC_FIREBASE_PROJECT_ID: "export-check",
	EXPO_PUBLIC_FIREBASE_APP_ID: "export-check",
	ANDROID_GOOGLE_MAPS_API_KEY: "export-check",
};

/** Exports the production entry, and resolves to `{ platform, bundlePath, sourceMapPath }` for each platform. */
export async function exportProductionBundles(platforms) {
	const platformArgs = platforms.flatMap((platform) => ["--platform", platform]);
	const args = [
		"expo",
		"export",
		...platformArgs,
		"--source-maps",
		"--output-dir",
		EXPORT_DIRECTORY,
	];
	const exitCode = await runCommand("npx", args, BUILD_ENV);
	if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

	return platforms.map((platform) => {
		const directory = path.join(EXPORT_DIRECTORY, "_expo/static/js", platform);
		const bundlePath = path.join(
			directory,
			readdirSync(directory).find((name) => name.endsWith(".hbc")),
		);
		return { platform, bundlePath, sourceMapPath: `${bundlePath}.map` };
	});
}
