import { useToastedSave } from "../../hooks/useToastedSave";
import { saveDrill } from "../../store/calibration/calibrationThunks";
import { Banner } from "../ui/Banner";

/** Explains why the deleted `drill` is listed, and restores it. */
export function RestoreDrillBanner({ drill }) {
	const save = useToastedSave();
	return (
		<Banner
			tone="info"
			icon="trash-can-outline"
			title="Deleted drill"
			message="It is listed because it still has runs."
			actionLabel="Restore"
			onAction={() => save(saveDrill(drill), "Drill restored")}
		/>
	);
}
