import { useCallback, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { DeletedRecordScreen } from "../../components/calibration/DeletedRecordScreen";
import { DrillProfileCard } from "../../components/calibration/DrillProfileCard";
import { RestoreDrillBanner } from "../../components/calibration/RestoreDrillBanner";
import { RunCard } from "../../components/calibration/RunCard";
import {
	OFFLINE_MESSAGE,
	useCalibrationSource,
} from "../../components/calibration/useCalibrationSource";
import { RejectedEditsBanner } from "../../components/sync/RejectedEditsBanner";
import { ActionSheet } from "../../components/ui/ActionSheet";
import { Button } from "../../components/ui/Button";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { EmptyState } from "../../components/ui/EmptyState";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { IconButton } from "../../components/ui/IconButton";
import { ListPage } from "../../components/ui/ListPage";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { SectionHeading } from "../../components/ui/SectionHeading";
import { SourcePlaceholder } from "../../components/ui/SourceStatus";
import { useToast } from "../../components/ui/ToastProvider";
import { useAction } from "../../hooks/useAction";
import { useToday } from "../../hooks/useNow";
import { selectUnits } from "../../store/account/accountSelectors";
import { selectDrillRuns, selectListedDrill } from "../../store/calibration/calibrationSelectors";
import { deleteDrill } from "../../store/calibration/calibrationThunks";
import { formatCount } from "../../utils/numberFormat";

export function DrillDetailScreen({ navigation, route }) {
	const { drillId } = route.params;
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const showToast = useToast();
	const source = useCalibrationSource();
	const drill = useSelector((state) => selectListedDrill(state, drillId));
	const runs = useSelector((state) => selectDrillRuns(state, drillId));
	const units = useSelector(selectUnits);
	const today = useToday();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const runCountText = formatCount(runs.length, "run");

	const openRun = useCallback(
		(runId) => navigation.navigate("CalibrationRun", { runId }),
		[navigation],
	);

	const deletion = useAction(async () => {
		const isConfirmed = await confirm({
			title: `Delete ${drill.name}?`,
			message: `The drill${runs.length > 0 ? ` and its ${runCountText}` : ""} will be deleted from all your phones.`,
			confirmLabel: "Delete drill",
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await dispatch(deleteDrill(drillId));
		showToast("Drill deleted");
		navigation.goBack();
	});

	if (!drill) return deletion.isRunning ? <Screen /> : <DeletedRecordScreen noun="drill" />;

	const menuActions = [
		{
			icon: "pencil-outline",
			label: "Edit drill",
			onPress: () => navigation.navigate("DrillEditor", { drillId }),
		},
		{
			icon: "trash-can-outline",
			label: "Delete drill",
			isDestructive: true,
			onPress: deletion.run,
		},
	];
	const noRunsState = (
		<EmptyState
			icon="scale"
			title="No runs yet"
			message="Each run you save shows here, with its rate and gate setting."
		/>
	);

	return (
		<Screen
			footer={
				<>
					<ErrorBanner message={deletion.errorMessage} />
					<Button
						label="Calibrate this drill"
						icon="tune-vertical"
						onPress={() => navigation.navigate("CalibrationWizard", { drillId })}
					/>
				</>
			}
		>
			<ScreenHeader title={drill.name} subtitle="Drill calibration">
				<IconButton
					icon="dots-horizontal"
					label="Drill options"
					onPress={() => setIsMenuOpen(true)}
				/>
			</ScreenHeader>
			<ListPage
				source={source}
				offlineMessage={OFFLINE_MESSAGE}
				header={
					<>
						<RejectedEditsBanner />
						{drill.isDeleted ? <RestoreDrillBanner drill={drill} /> : null}
						<DrillProfileCard drill={drill} units={units} />
						{runs.length > 0 ? <SectionHeading title="Run history" caption={runCountText} /> : null}
					</>
				}
				data={runs}
				renderItem={({ item }) => (
					<RunCard run={item} units={units} today={today} onOpen={openRun} />
				)}
				empty={source.hasRunsCopy ? noRunsState : <SourcePlaceholder source={source} />}
			/>
			{isMenuOpen ? (
				<ActionSheet
					title={drill.name}
					actions={menuActions}
					onClose={() => setIsMenuOpen(false)}
				/>
			) : null}
		</Screen>
	);
}
