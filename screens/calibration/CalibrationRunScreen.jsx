import { useDispatch, useSelector } from "react-redux";
import { formatRunTime } from "../../components/calibration/calibrationFormat";
import { DeletedRecordScreen } from "../../components/calibration/DeletedRecordScreen";
import { RunResult } from "../../components/calibration/RunResult";
import { RunSetupCard } from "../../components/calibration/RunSetupCard";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { IconButton } from "../../components/ui/IconButton";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { useToast } from "../../components/ui/ToastProvider";
import { useAction } from "../../hooks/useAction";
import { useToday } from "../../hooks/useNow";
import { selectUnits } from "../../store/account/accountSelectors";
import { deleteRecords } from "../../store/records/recordEdits";
import { selectRecord } from "../../store/records/recordsSelectors";
import { formatMeasure } from "../../utils/units";

export function CalibrationRunScreen({ navigation, route }) {
	const { runId } = route.params;
	const dispatch = useDispatch();
	const confirm = useConfirm();
	const showToast = useToast();
	const run = useSelector((state) => selectRecord(state, "calibrationRuns", runId));
	const units = useSelector(selectUnits);
	const today = useToday();

	const deletion = useAction(async () => {
		const rate = formatMeasure(run.rateLbAc, "seedRate", units);
		const isConfirmed = await confirm({
			title: "Delete this run?",
			message: `The ${rate} run of ${formatRunTime(run, today)} will leave the drill's history.`,
			confirmLabel: "Delete run",
			isDestructive: true,
		});
		if (!isConfirmed) return;
		await dispatch(deleteRecords("calibrationRuns", [runId]));
		showToast("Run deleted");
		navigation.goBack();
	});

	if (!run) return deletion.isRunning ? <Screen /> : <DeletedRecordScreen noun="run" />;

	return (
		<Screen footer={deletion.errorMessage && <ErrorBanner message={deletion.errorMessage} />}>
			<ScreenHeader title="Saved run" subtitle={formatRunTime(run, today)}>
				<IconButton icon="trash-can-outline" label="Delete run" onPress={deletion.run} />
			</ScreenHeader>
			<ScrollPage>
				<RunResult run={run} units={units} />
				<RunSetupCard run={run} units={units} />
			</ScrollPage>
		</Screen>
	);
}
