const resolveWorklets = require("react-native-worklets/jest/resolver");

/** Prefers a package's `react-native` entry, as Metro does. */
module.exports = (request, options) =>
	resolveWorklets(request, {
		...options,
		packageFilter(manifest) {
			// React Native's own mocks require paths that its `exports` map hides.
			if (manifest.name === "react-native") return { ...manifest, exports: undefined };
			const hasNativeEntry = typeof manifest["react-native"] === "string";
			return hasNativeEntry ? { ...manifest, main: manifest["react-native"] } : manifest;
		},
	});
