import { Keyboard } from "react-native";
import { useAction } from "../../../hooks/useAction";
import { Button } from "../../ui/Button";
import { useConfirm } from "../../ui/ConfirmProvider";
import { EqualRow } from "../../ui/EqualRow";
import { ErrorBanner } from "../../ui/ErrorBanner";
import { useToast } from "../../ui/ToastProvider";

const DISCARD_RUN_DIALOG = {
	title: "Run again without saving?",
	message: "The gate setting that you entered has not been saved.",
	confirmLabel: "Discard",
	cancelLabel: "Keep editing",
	isDestructive: true,
};

/** Offers "Save run" until the run is saved, and then "Done". */
export function ResultFooter({ wizard, onDone }) {
	const confirm = useConfirm();
	const showToast = useToast();
	const save = useAction(async () => {
		if (!(await wizard.validateStep())) return;
		await wizard.saveRun();
		Keyboard.dismiss();
		showToast("Run saved");
	});

	// The next step repeats the weight and the rate, so only a typed gate setting would be lost.
	async function runAgain() {
		if (!wizard.hasUnsavedGateSetting || (await confirm(DISCARD_RUN_DIALOG))) wizard.startNextRun();
	}

	return (
		<>
			<ErrorBanner message={save.errorMessage} />
			<EqualRow>
				<Button
					label="Run again"
					variant="secondary"
					disabled={save.isRunning}
					onPress={runAgain}
				/>
				{wizard.hasUnsavedInputs ? (
					<Button label="Save run" isBusy={save.isRunning} onPress={save.run} />
				) : (
					<Button label="Done" icon="check" onPress={onDone} />
				)}
			</EqualRow>
		</>
	);
}
