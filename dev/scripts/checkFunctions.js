import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { ROOT_DIRECTORY } from "./processes.js";

// A deploy uploads functions/ alone, so it must install and load with nothing from the workspace.
const LOAD_SCRIPT = 'console.log("Loaded", Object.keys(await import("./index.js")).join(", "))';

const directory = mkdtempSync(path.join(tmpdir(), "levee-functions-"));
try {
	cpSync(path.join(ROOT_DIRECTORY, "functions"), directory, {
		recursive: true,
		filter: (source) => path.basename(source) !== "node_modules",
	});
	const options = { cwd: directory, stdio: "inherit" };
	execFileSync(
		"npm",
		["install", "--omit=dev", "--no-audit", "--no-fund", "--loglevel=error"],
		options,
	);
	execFileSync("node", ["--input-type=module", "--eval", LOAD_SCRIPT], options);
} finally {
	rmSync(directory, { recursive: true });
}
