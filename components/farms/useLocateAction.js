import { roundPoint } from "@levee/domain";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useServices";

const MESSAGES = {
	"location-denied": "Levee is not allowed to use your location. Allow it in Settings.",
	"location-unavailable": "Your phone could not find its position. Try again under open sky.",
};

/** A useAction that passes the phone's position to `onPosition`. It adds `isDenied`. */
export function useLocateAction(onPosition) {
	const { location } = useServices();
	const action = useAction(
		async (...args) => onPosition(roundPoint(await location.getPosition()), ...args),
		MESSAGES,
	);
	return { ...action, isDenied: action.errorMessage === MESSAGES["location-denied"] };
}
