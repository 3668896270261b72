/** Returns the props of an input whose return key moves the focus to the input `name` of `form`. */
export function getFocusNextProps(form, name) {
	return {
		returnKeyType: "next",
		submitBehavior: "submit",
		onSubmitEditing: () => form.setFocus(name),
	};
}
