/**
 * Returns the message for the footer of a long form that was submitted with an invalid input, which
 * may be out of view, or null. It takes the `formState` of react-hook-form.
 */
export function getInvalidFormMessage({ isSubmitted, errors }) {
	return isSubmitted && Object.keys(errors).length > 0
		? "Fix the marked entries, then save."
		: null;
}
