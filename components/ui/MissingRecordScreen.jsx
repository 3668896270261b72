import { MissingRecordState } from "./MissingRecordState";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { ScrollPage } from "./ScrollPage";

/** Replaces a whole screen whose record does not exist. Other props reach MissingRecordState. */
export function MissingRecordScreen({ screenTitle, ...stateProps }) {
	return (
		<Screen>
			<ScreenHeader title={screenTitle} />
			<ScrollPage>
				<MissingRecordState {...stateProps} />
			</ScrollPage>
		</Screen>
	);
}
