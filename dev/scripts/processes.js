import { spawn } from "node:child_process";
import { once } from "node:events";
import { createWriteStream, mkdirSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "output");

const STOP_TIMEOUT_MS = 20_000;
const backgroundProcesses = new Set();

function hasExited(child) {
	return child.exitCode !== null || child.signalCode !== null;
}

async function stopProcess(child) {
	if (hasExited(child)) return;
	// A negative pid signals the whole process group.
	process.kill(-child.pid, "SIGINT");
	const timer = setTimeout(() => process.kill(-child.pid, "SIGKILL"), STOP_TIMEOUT_MS);
	await once(child, "exit");
	clearTimeout(timer);
}

/**
 * Starts a server in its own process group, logging to `output/{name}.log`, and resolves once it
 * prints `readyPattern`. `onLine` receives each line of its output.
 */
export function startServer({ name, command, args, env, readyPattern, onLine }) {
	mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
	const logPath = path.join(OUTPUT_DIRECTORY, `${name}.log`);
	const log = createWriteStream(logPath);
	const child = spawn(command, args, {
		cwd: ROOT_DIRECTORY,
		env: { ...process.env, ...env },
		stdio: ["ignore", "pipe", "pipe"],
		detached: true,
	});
	backgroundProcesses.add(child);

	return new Promise((resolve, reject) => {
		for (const input of [child.stdout, child.stderr]) {
			createInterface({ input }).on("line", (line) => {
				log.write(`${line}\n`);
				onLine?.(line);
				if (readyPattern.test(line)) resolve();
			});
		}
		child.on("error", reject);
		child.on("exit", (code) =>
			reject(new Error(`${name} exited with code ${code}. See ${logPath}`)),
		);
	});
}

/** Runs a command in the foreground, and resolves to its exit code. */
export async function runCommand(command, args, env) {
	const child = spawn(command, args, {
		cwd: ROOT_DIRECTORY,
		env: { ...process.env, ...env },
		stdio: "inherit",
	});
	const [exitCode] = await once(child, "exit");
	return exitCode ?? 1;
}

/** Runs `main`, which resolves to an exit code. Every server stops at its end and on Ctrl-C. */
export async function runScript(main) {
	const interruption = new Promise((resolve) => {
		for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve(130));
	});
	const exitCode = await Promise.race([main(), interruption]).catch((error) => {
		console.error(error.message);
		return 1;
	});
	await Promise.all([...backgroundProcesses].map(stopProcess));
	process.exit(exitCode);
}
