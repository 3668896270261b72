const { colors } = require("./constants/tokens.js");

const APPLICATION_ID = "app.levee.grower";

module.exports = {
	name: "Levee",
	slug: "levee",
	version: "1.0.0",
	platforms: ["ios", "android"],
	orientation: "portrait",
	userInterfaceStyle: "light",
	ios: { bundleIdentifier: APPLICATION_ID },
	android: { package: APPLICATION_ID, adaptiveIcon: { backgroundColor: colors.navy } },
};
