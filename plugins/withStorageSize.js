const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises Android's AsyncStorage limit from 6 MB, which a large account's forecasts exceed. */
module.exports = function withStorageSize(config, { sizeMb }) {
	return withGradleProperties(config, (gradleConfig) => ({
		...gradleConfig,
		modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			"AsyncStorage_db_size_in_MB",
			String(sizeMb),
		),
	}));
};
