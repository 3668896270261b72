import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useAction } from "../../hooks/useAction";
import { playErrorHaptic } from "../../utils/haptics";
import { ACCOUNT_MESSAGES, isRetryable } from "./accountMessages";

/**
 * A form that passes the output of `schema` to `onSubmit`. A failure for which
 * `findInputError(error)` returns `{ name, message }` shows beside that input, and any other becomes
 * `errorMessage`. Other options reach useForm.
 */
export function useAccountForm({ schema, onSubmit, findInputError, ...formOptions }) {
	const { clearErrors, control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
		resolver: valibotResolver(schema, { abortPipeEarly: true }),
		mode: "onTouched",
		...formOptions,
	});

	const [canRetry, setCanRetry] = useState(true);
	const { run, isRunning, errorMessage } = useAction(async (values) => {
		try {
			await onSubmit(values);
		} catch (error) {
			setCanRetry(isRetryable(error));
			const inputError = findInputError?.(error);
			if (!inputError) throw error;
			playErrorHaptic();
			// The focus scrolls the input into view.
			setError(inputError.name, { message: inputError.message }, { shouldFocus: true });
		}
	}, ACCOUNT_MESSAGES);

	return {
		clearErrors,
		control,
		getValues,
		setFocus,
		isDirty: formState.isDirty,
		inputErrors: formState.errors,
		submit: () => handleSubmit((values) => run(values))(),
		isRunning,
		errorMessage,
		canRetry,
	};
}
