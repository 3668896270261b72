export const LOOPBACK_HOST = "127.0.0.1";

function createSuite(name, firstPort) {
	const emulatorNames = [
		"auth",
		"firestore",
		"functions",
		"hub",
		"logging",
		"eventarc",
		"tasks",
		"websocket",
	];
	const ports = Object.fromEntries(
		emulatorNames.map((emulator, index) => [emulator, firstPort + index]),
	);
	return { name, projectId: `demo-levee-${name}`, ports };
}

// Separate ports let `npm test` run while `npm run dev` does.
export const DEV_SUITE = createSuite("dev", 9400);
export const TEST_SUITE = createSuite("test", 9500);
