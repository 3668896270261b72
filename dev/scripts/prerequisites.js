import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

const MIN_NODE_VERSION = "20.19";
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findCommand(command) {
	return process.env.PATH.split(path.delimiter)
		.map((directory) => path.join(directory, command))
		.find((commandPath) => existsSync(commandPath));
}

export function assertEmulatorPrerequisites() {
	if (process.versions.node.localeCompare(MIN_NODE_VERSION, "en", { numeric: true }) < 0) {
		throw new Error(
			`Node ${MIN_NODE_VERSION} or later is required, found ${process.versions.node}.`,
		);
	}
	// macOS has a `java` command even with no runtime, so it must be run.
	if (spawnSync("java", ["-version"]).status !== 0) {
		throw new Error("Java is missing: the Firestore emulator needs a JDK on PATH.");
	}
	if (!findCommand("firebase")) {
		throw new Error("The Firebase CLI is missing: run `npm install --global firebase-tools@14`.");
	}
}

export function findChromium() {
	const executablePath =
		process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findCommand).find(Boolean);
	if (!executablePath)
		throw new Error("Chromium is missing: put it on PATH, or set CHROMIUM_PATH.");
	return executablePath;
}

export async function assertPortFree(port, host) {
	const server = createServer().listen(port, host);
	try {
		await once(server, "listening");
	} catch {
		throw new Error(`Port ${port} is in use: stop the other run of this command first.`);
	}
	await once(server.close(), "close");
}
