import {
	act,
	fireEvent,
	isHiddenFromAccessibility,
	screen,
	within,
} from "@testing-library/react-native";

// A name is a control's accessibility label or its text: an exact string, or a RegExp.

async function pressElement(element) {
	// The handler's promise is not awaited: it may be waiting for the test to answer a dialog.
	await act(async () => {
		fireEvent.press(element);
	});
}

/** Presses the topmost control with this role and name, once it appears. */
export async function press(name, role = "button") {
	await pressElement((await screen.findAllByRole(role, { name })).at(-1));
}

export async function typeInto(label, text) {
	const input = (await screen.findAllByLabelText(label)).at(-1);
	await act(async () => fireEvent.changeText(input, text));
}

export function openTab(name) {
	return press(name, "tab");
}

export async function openDrawerItem(name) {
	await press("Open menu");
	// The drawer unhides itself from an animation, which does not run under Jest.
	const options = { includeHiddenElements: true };
	const drawer = within(screen.getByTestId("drawer", options));
	await pressElement(drawer.queryByLabelText(name, options) ?? drawer.getByText(name, options));
}

/** Presses a button of the confirmation dialog. */
export async function answerDialog(name) {
	await pressElement(
		within(await screen.findByTestId("confirm-dialog")).getByRole("button", { name }),
	);
}

/** Opens the DateField labelled `label` and picks the calendar date `date` in the system picker. */
export async function pickDate(label, date) {
	await press(new RegExp(`^${label}:`));
	const picker = screen.getByTestId("date-picker");
	await act(async () => picker.props.onValueChange({}, new Date(`${date}T12:00:00`)));
	// Only iOS confirms with a button of ours.
	const confirmButton = screen.queryByRole("button", { name: "Use this date" });
	if (confirmButton) await pressElement(confirmButton);
}

/** Pulls the visible page down to refresh it. */
export async function pullToRefresh() {
	const scrollView = screen.UNSAFE_root.findAll(
		(node) => node.type === "RCTScrollView" && node.props.refreshControl,
	)
		.filter((node) => !isHiddenFromAccessibility(node))
		.at(-1);
	await act(async () => {
		scrollView.props.refreshControl.props.onRefresh();
	});
}
