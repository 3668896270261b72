import { useCallback } from "react";
import { useSelector } from "react-redux";
import { DrillCard } from "../../components/calibration/DrillCard";
import {
	OFFLINE_MESSAGE,
	useCalibrationSource,
} from "../../components/calibration/useCalibrationSource";
import { RejectedEditsBanner } from "../../components/sync/RejectedEditsBanner";
import { EmptyState } from "../../components/ui/EmptyState";
import { FloatingButton } from "../../components/ui/FloatingButton";
import { IconButton } from "../../components/ui/IconButton";
import { ListPage } from "../../components/ui/ListPage";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { useToday } from "../../hooks/useNow";
import { selectUnits } from "../../store/account/accountSelectors";
import { selectListedDrills } from "../../store/calibration/calibrationSelectors";
import { selectRejectedCount } from "../../store/sync/syncSelectors";
import { formatCount } from "../../utils/numberFormat";

export function CalibrationScreen({ navigation }) {
	const source = useCalibrationSource();
	const drills = useSelector(selectListedDrills);
	const units = useSelector(selectUnits);
	const hasRejectedEdits = useSelector(selectRejectedCount) > 0;
	const today = useToday();
	const isEmpty = source.hasCopy && drills.length === 0;

	const openDrill = useCallback(
		(drillId) => navigation.navigate("DrillDetail", { drillId }),
		[navigation],
	);
	const openWizard = () => navigation.navigate("CalibrationWizard");

	return (
		<Screen>
			<ScreenHeader
				title="Calibration"
				subtitle={drills.length > 0 ? formatCount(drills.length, "drill") : "Your drills and runs"}
			>
				<IconButton
					icon="plus"
					label="Add drill"
					onPress={() => navigation.navigate("DrillEditor")}
				/>
			</ScreenHeader>
			<ListPage
				source={source}
				offlineMessage={OFFLINE_MESSAGE}
				hasFloatingButton={!isEmpty}
				header={hasRejectedEdits ? <RejectedEditsBanner /> : null}
				data={drills}
				renderItem={({ item }) => (
					<DrillCard
						drill={item}
						hasRunsCopy={source.hasRunsCopy}
						units={units}
						today={today}
						onOpen={openDrill}
					/>
				)}
				empty={
					<EmptyState
						icon="tractor-variant"
						title="No drills yet"
						message="Five short steps show what your drill really plants, and how far to move the gate."
						actionLabel="Calibrate a drill"
						actionIcon="tune-vertical"
						onAction={openWizard}
					/>
				}
			/>
			{isEmpty ? null : (
				<FloatingButton icon="tune-vertical" label="Calibrate a drill" onPress={openWizard} />
			)}
		</Screen>
	);
}
