import { roundPoint } from "@levee/domain";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useServices";
import { ServiceError } from "../../services/errors";

// The "approximate location" setting is off by kilometers, which would misplace a field.
const MAX_POSITION_ERROR_METERS = 100;

const MESSAGES = {
	"location-imprecise":
		"Your position is only approximate. Turn on precise location for Levee, or try again under open sky.",
	"location-denied": "Levee is not allowed to use your location. Allow it in Settings.",
	"location-unavailable": "Your phone could not find its position. Try again under open sky.",
};

/** A useAction that passes the phone's position to `onPosition`. It adds `isDenied`. */
export function useLocateAction(onPosition) {
	const { location } = useServices();
	const action = useAction(async (...args) => {
		const { accuracyMeters, ...point } = await location.getPosition();
		if (accuracyMeters > MAX_POSITION_ERROR_METERS) {
			throw new ServiceError(
				"location-imprecise",
				`accuracyMeters=${accuracyMeters} exceeds ${MAX_POSITION_ERROR_METERS}`,
			);
		}
		await onPosition(roundPoint(point), ...args);
	}, MESSAGES);
	return { ...action, isDenied: action.errorMessage === MESSAGES["location-denied"] };
}
