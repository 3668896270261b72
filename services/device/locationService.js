import * as Location from "expo-location";
import { runRequest, ServiceError } from "../errors";

const POSITION_TIMEOUT_MS = 15_000;

export const locationService = {
	/**
	 * Resolves to `{ lat, lon, accuracyMeters }`. Rejects with the code "location-denied" or
	 * "location-unavailable". With `shouldPrompt` false, it uses only a permission already granted.
	 */
	async getPosition({ shouldPrompt = true } = {}) {
		const permission = shouldPrompt
			? await Location.requestForegroundPermissionsAsync()
			: await Location.getForegroundPermissionsAsync();
		if (!permission.granted) {
			throw new ServiceError("location-denied", `location permission is ${permission.status}`);
		}
		try {
			const { coords } = await runRequest(
				() => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
				POSITION_TIMEOUT_MS,
			);
			return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
		} catch (error) {
			throw new ServiceError("location-unavailable", `no position fix: ${error.message}`);
		}
	},
};
