const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

/** The app's source lies above a dev entry's directory, where Metro does not watch by default. */
module.exports = function createMetroConfig(entryDirectory) {
	return { ...getDefaultConfig(entryDirectory), watchFolders: [path.resolve(__dirname, "..")] };
};
