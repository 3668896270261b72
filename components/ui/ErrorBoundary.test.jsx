import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ErrorBoundary } from "./ErrorBoundary";

function Content({ fault }) {
	if (fault.isActive) throw new Error("fault.isActive is true");
	return <Text>Content</Text>;
}

function renderFailingContent() {
	const fault = { isActive: true };
	// React logs the error that the boundary catches.
	const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
	render(
		<ErrorBoundary>
			<Content fault={fault} />
		</ErrorBoundary>,
	);
	consoleError.mockRestore();
	return fault;
}

test("replaces content that throws with a message", () => {
	renderFailingContent();

	expect(screen.getByText("Levee hit a problem")).toBeOnTheScreen();
});

test("renders the content again on Reopen", () => {
	const fault = renderFailingContent();
	fault.isActive = false;

	fireEvent.press(screen.getByRole("button", { name: "Reopen Levee" }));

	expect(screen.getByText("Content")).toBeOnTheScreen();
});
