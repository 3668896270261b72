import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollPage } from "../ui/ScrollPage";

/** Replaces a detail screen whose record a pull has deleted. `noun` is "drill" or "run". */
export function DeletedRecordScreen({ noun }) {
	const navigation = useNavigation();
	return (
		<Screen>
			<ScreenHeader title="Calibration" />
			<ScrollPage>
				<EmptyState
					icon="trash-can-outline"
					tone="unknown"
					title={`This ${noun} was deleted`}
					message="It may have been deleted on another phone."
					actionLabel="See your drills"
					onAction={() => navigation.popTo("Calibration")}
				/>
			</ScrollPage>
		</Screen>
	);
}
