import { MissingRecordScreen } from "../ui/MissingRecordScreen";

/** Replaces a detail screen whose record a pull has deleted. `noun` is "drill" or "run". */
export function DeletedRecordScreen({ noun }) {
	return (
		<MissingRecordScreen
			screenTitle="Calibration"
			icon="trash-can-outline"
			title={`This ${noun} was deleted`}
			message="It may have been deleted on another phone."
		/>
	);
}
