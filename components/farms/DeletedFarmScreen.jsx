import { MissingRecordScreen } from "../ui/MissingRecordScreen";

export function DeletedFarmScreen() {
	return (
		<MissingRecordScreen
			screenTitle="Farm"
			icon="barn"
			title="This farm is gone"
			message="It was deleted. Any fields it had are in Archived fields."
		/>
	);
}
