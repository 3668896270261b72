import { useRef, useState } from "react";
import { describeError } from "../utils/errorMessages";
import { playErrorHaptic } from "../utils/haptics";

/**
 * Wraps a save or another user action: it ignores a second tap, and turns a rejection into
 * `errorMessage`. `messages` maps an error's `reason` or `code` to the screen's own words.
 */
export function useAction(action, messages) {
	const [isRunning, setIsRunning] = useState(false);
	const [errorMessage, setErrorMessage] = useState(null);
	// State updates too late to stop a second tap in the same frame.
	const isRunningRef = useRef(false);

	async function run(...args) {
		if (isRunningRef.current) return;
		isRunningRef.current = true;
		setIsRunning(true);
		setErrorMessage(null);
		try {
			await action(...args);
		} catch (error) {
			playErrorHaptic();
			setErrorMessage(describeError(error, messages));
		} finally {
			isRunningRef.current = false;
			setIsRunning(false);
		}
	}

	return { run, isRunning, errorMessage };
}
