import { useSelector } from "react-redux";
import { StepProgress } from "../../components/calibration/StepProgress";
import { DrillStep } from "../../components/calibration/steps/DrillStep";
import { OpenersStep } from "../../components/calibration/steps/OpenersStep";
import { ResultFooter } from "../../components/calibration/steps/ResultFooter";
import { ResultStep } from "../../components/calibration/steps/ResultStep";
import { WeightStep } from "../../components/calibration/steps/WeightStep";
import { WheelStep } from "../../components/calibration/steps/WheelStep";
import {
	STEP_NAMES,
	useCalibrationWizard,
} from "../../components/calibration/useCalibrationWizard";
import { Button } from "../../components/ui/Button";
import { IconButton } from "../../components/ui/IconButton";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import {
	selectDefaultDrill,
	selectListedDrill,
} from "../../store/calibration/calibrationSelectors";

const STEPS = {
	drill: { title: "Your drill", Content: DrillStep },
	openers: { title: "Row setup", Content: OpenersStep },
	wheel: { title: "Drive wheel", Content: WheelStep },
	weight: { title: "Weigh seed", Content: WeightStep },
	result: { title: "Result", Content: ResultStep },
};

/** Starts from the drill `route.params.drillId`, or from the default drill without it. */
export function CalibrationWizardScreen({ navigation, route }) {
	const initialDrill = useSelector(
		(state) => selectListedDrill(state, route.params?.drillId) ?? selectDefaultDrill(state),
	);
	const wizard = useCalibrationWizard(initialDrill);
	const { stepIndex, stepName, drill } = wizard;
	const { title, Content } = STEPS[stepName];
	const isFirstStep = stepIndex === 0;
	const isResultStep = stepName === "result";
	const stepText = `Step ${stepIndex + 1} of ${STEP_NAMES.length}`;
	const drillName = drill?.name ?? wizard.inputs.name.trim();

	useDiscardGuard(wizard.hasUnsavedInputs);
	useBackHandler(wizard.goToPreviousStep, !isFirstStep);

	const openHistory = () => navigation.popTo("DrillDetail", { drillId: drill.id });
	const footer = isResultStep ? (
		<ResultFooter wizard={wizard} onDone={openHistory} />
	) : (
		<Button label="Next" onPress={wizard.goToNextStep} />
	);

	return (
		<Screen footer={footer}>
			<ScreenHeader
				title={title}
				subtitle={isFirstStep ? stepText : `${stepText} · ${drillName}`}
				onBack={isFirstStep ? undefined : wizard.goToPreviousStep}
			>
				{isFirstStep ? null : (
					<IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
				)}
			</ScreenHeader>
			<StepProgress stepNumber={stepIndex + 1} stepCount={STEP_NAMES.length} />
			<ScrollPage key={stepName}>
				<Content wizard={wizard} />
			</ScrollPage>
		</Screen>
	);
}
