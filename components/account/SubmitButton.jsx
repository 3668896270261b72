import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/ErrorBanner";

/** The main button of a `form` from useAccountForm, under the form's failure and Retry. */
export function SubmitButton({ form, ...buttonProps }) {
	return (
		<>
			<ErrorBanner message={form.errorMessage} onRetry={form.canRetry ? form.submit : undefined} />
			<Button isBusy={form.isRunning} onPress={form.submit} {...buttonProps} />
		</>
	);
}
