import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { ServicesContext } from "../../hooks/useServices";
import { ScrollPage } from "./ScrollPage";

/** Shrinks a page from 700 to 400 high with a 50-high input focused at `inputY`. Returns its scrollTo. */
function openKeyboardOver(inputY) {
	const input = { measureLayout: (container, onSuccess) => onSuccess(0, inputY, 300, 50) };
	const ref = createRef();
	render(
		<ServicesContext value={{ getFocusedInput: () => input }}>
			<ScrollPage ref={ref} testID="page" />
		</ServicesContext>,
	);
	const scrollTo = jest.fn();
	ref.current.scrollTo = scrollTo;
	for (const height of [700, 400]) {
		fireEvent(screen.getByTestId("page"), "layout", { nativeEvent: { layout: { height } } });
	}
	return scrollTo;
}

test("scrolls an input that the keyboard covers back into view", () => {
	expect(openKeyboardOver(600)).toHaveBeenCalledWith({ y: 298 });
});

test("does not scroll an input that is still visible", () => {
	expect(openKeyboardOver(100)).not.toHaveBeenCalled();
});
