import { Keyboard } from "react-native";
import { useAction } from "../../../hooks/useAction";
import { Button } from "../../ui/Button";
import { EqualRow } from "../../ui/EqualRow";
import { ErrorBanner } from "../../ui/ErrorBanner";
import { useToast } from "../../ui/ToastProvider";

/** Offers "Save run" until the run is saved, and then "Done". */
export function ResultFooter({ wizard, onDone }) {
	const showToast = useToast();
	const save = useAction(async () => {
		if (!(await wizard.validateStep())) return;
		await wizard.saveRun();
		Keyboard.dismiss();
		showToast("Run saved");
	});

	return (
		<>
			<ErrorBanner message={save.errorMessage} />
			<EqualRow>
				<Button
					label="Run again"
					variant="secondary"
					disabled={save.isRunning}
					onPress={wizard.startNextRun}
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
