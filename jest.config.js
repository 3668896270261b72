const { availableParallelism } = require("node:os");

const ESM_PACKAGES = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"@gorhom",
	"firebase/",
	"@firebase/",
	"@reduxjs",
	"immer",
	"react-redux",
	"react-freeze",
	"d3-",
	"p-limit",
	"yocto-queue",
];

const transformIgnorePatterns = [
	`/node_modules/(?!.*node_modules/)(?!${ESM_PACKAGES.join("|")})`,
	"/node_modules/react-native-reanimated/plugin/",
	"/node_modules/@react-native/babel-preset/",
];

const IDLE_SOCKET_SETUP = "<rootDir>/test/support/idleSocketSetup.js";

/** Renders React Native as `platform`, with the real Firebase SDK. */
function createPhoneProject(platform, testMatch) {
	const { watchPlugins, snapshotResolver, ...preset } = require(
		`jest-expo/${platform}/jest-preset`,
	);
	return {
		...preset,
		displayName: platform,
		testMatch,
		testEnvironment: "<rootDir>/test/support/phoneEnvironment.js",
		resolver: "<rootDir>/test/support/phoneResolver.js",
		transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
		transformIgnorePatterns,
		setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
		setupFilesAfterEnv: ["<rootDir>/test/support/phoneSetup.js", IDLE_SOCKET_SETUP],
	};
}

function createNodeProject(testMatch) {
	return {
		displayName: "node",
		testMatch,
		transform: {
			"\\.m?jsx?$": [
				"babel-jest",
				{
					configFile: false,
					presets: ["babel-preset-expo"],
					caller: { name: "metro", bundler: "metro", platform: "web", isServer: true },
				},
			],
		},
		transformIgnorePatterns: [
			"/node_modules/(?!.*node_modules/)(?!d3-|p-limit|yocto-queue|expo/virtual)",
		],
		setupFiles: ["<rootDir>/test/support/nodeSetup.js"],
		setupFilesAfterEnv: [IDLE_SOCKET_SETUP],
	};
}

module.exports = {
	// Files that render are `.test.jsx`, and run once for each platform.
	projects: [
		createNodeProject(["**/*.test.js"]),
		createPhoneProject("ios", ["**/*.test.jsx"]),
		createPhoneProject("android", ["**/*.test.jsx"]),
	],
	testTimeout: 120_000,
	// A request that a test leaves hanging on purpose still holds its timeout.
	forceExit: true,
	// Each rendered app leaves modules behind in its worker.
	workerIdleMemoryLimit: "2GB",
	// One core is left for the emulators.
	maxWorkers: Math.max(2, availableParallelism() - 1),
};
