import { useServices } from "../../hooks/useServices";
import { Banner } from "../ui/Banner";

/** Shows why `action`, from useLocateAction, failed, or renders nothing. */
export function LocateErrorBanner({ action }) {
	const { openSystemSettings } = useServices();
	if (!action.errorMessage) return null;
	return (
		<Banner
			tone="caution"
			icon="map-marker-off-outline"
			message={action.errorMessage}
			actionLabel={action.isDenied ? "Settings" : undefined}
			onAction={openSystemSettings}
		/>
	);
}
