import { ServiceError } from "../../services/errors";

const STUTTGART_POSITION = { lat: 34.500317, lon: -91.552634 };

/** `settings.locationErrorCode` makes it fail; `settings.position` moves it. */
export function createFakeLocation(settings) {
	return {
		async getPosition() {
			if (settings.locationErrorCode) {
				throw new ServiceError(settings.locationErrorCode, "settings.locationErrorCode is set");
			}
			return settings.position ?? STUTTGART_POSITION;
		},
	};
}
