const APPLICATION_ID = "app.levee.grower";
// `colors.navy` of constants/tokens.js, which this CommonJS file cannot import.
const NAVY = "#031633";

const REQUIRED_VARIABLES = [
	"EXPO_PUBLIC_FIREBASE_API_KEY",
	"EXPO_PUBLIC_FIREBASE_PROJECT_ID",
	"EXPO_PUBLIC_FIREBASE_APP_ID",
	"ANDROID_GOOGLE_MAPS_API_KEY",
];

const missingVariables = REQUIRED_VARIABLES.filter((name) => !process.env[name]);
if (missingVariables.length > 0) {
	throw new Error(`Missing configuration: ${missingVariables.join(", ")}. See .env.example.`);
}

module.exports = {
	name: "Levee",
	slug: "levee",
	version: "1.0.0",
	platforms: ["ios", "android"],
	orientation: "portrait",
	userInterfaceStyle: "light",
	icon: "./assets/icon.png",
	ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
	android: {
		package: APPLICATION_ID,
		// A backup would copy the sign-in token and the account's records off the phone.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon.png",
			monochromeImage: "./assets/adaptive-icon.png",
			backgroundColor: NAVY,
		},
		blockedPermissions: [
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.WRITE_EXTERNAL_STORAGE",
			"android.permission.SYSTEM_ALERT_WINDOW",
		],
	},
	plugins: [
		// Entitlement changes run in reverse order, so this one precedes expo-notifications.
		"./plugins/withoutPushEntitlement",
		["./plugins/withStorageSize", { sizeMb: 100 }],
		[
			"expo-splash-screen",
			{ image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: NAVY },
		],
		["expo-notifications", { icon: "./assets/notification-icon.png", color: NAVY }],
		[
			"expo-location",
			{
				locationWhenInUsePermission:
					"Levee uses your location to place a field on the map, and for the forecast of a field that has no location.",
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				motionUsagePermission: false,
			},
		],
		["react-native-maps", { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
	],
};
