import { describeError } from "../../utils/errorMessages";

// `remedy` is what the screen offers: "retry", "setLocation", or null for nothing.

export const OFFLINE_PROBLEM = {
	tone: "offline",
	icon: "cloud-off-outline",
	title: "No forecast saved yet",
	message: "It will load when you have signal.",
	remedy: null,
};

const UNSYNCED_FIELD_PROBLEM = {
	tone: "caution",
	icon: "cloud-upload-outline",
	title: "Field not synced yet",
	message: "Its forecast loads once the field reaches Levee.",
	remedy: "retry",
};

// By the `reason` or `code` of an error.
const PROBLEMS = {
	sourceUnavailable: {
		tone: "poor",
		icon: "weather-cloudy-alert",
		title: "The weather service did not answer",
		message: "Your signal is fine. Try again shortly.",
		remedy: "retry",
	},
	quotaExceeded: {
		tone: "caution",
		icon: "timer-sand",
		title: "Daily forecast limit reached",
		message: "This account can load new forecasts again within a day.",
		remedy: "retry",
	},
	"location-denied": {
		tone: "caution",
		icon: "map-marker-off-outline",
		title: "This field needs a location",
		message: "Levee is not allowed to use this phone’s location. Set one on the field instead.",
		remedy: "setLocation",
		isPermissionDenied: true,
	},
	"location-unavailable": {
		tone: "caution",
		icon: "crosshairs-question",
		title: "This field needs a location",
		message: "This phone could not find where it is. Set a location on the field instead.",
		remedy: "setLocation",
	},
	fieldNotFound: UNSYNCED_FIELD_PROBLEM,
	noLocation: UNSYNCED_FIELD_PROBLEM,
	locationMismatch: UNSYNCED_FIELD_PROBLEM,
};

/** Returns why a forecast could not be refreshed, in the grower's words, or null. */
export function findForecastProblem({ isOnline, error }) {
	if (!isOnline) return OFFLINE_PROBLEM;
	if (!error) return null;
	return (
		PROBLEMS[error.reason ?? error.code] ?? {
			tone: "poor",
			icon: "alert-circle-outline",
			title: "Could not get the forecast",
			message: describeError(error),
			remedy: "retry",
		}
	);
}

/** Returns the problem of a forecast with no day left. `cause` is why it was not replaced, or null. */
export function createExpiredProblem(cause) {
	const causeText =
		cause === OFFLINE_PROBLEM ? "A new one will load when you have signal" : cause?.title;
	return {
		remedy: "retry",
		...cause,
		tone: "caution",
		icon: "clock-alert-outline",
		title: "This forecast has run out",
		message: `Every day in the saved forecast has passed.${causeText ? ` ${causeText}.` : ""}`,
	};
}
