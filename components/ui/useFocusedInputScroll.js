import { useRef } from "react";
import { useServices } from "../../hooks/useServices";

// Leaves room for the error or hint beneath the input.
const INPUT_MARGIN = 48;

/**
 * Returns ScrollView props that scroll the focused input back into view when the keyboard shrinks
 * the page. iOS scrolls only at the moment of focus, before the keyboard has opened.
 */
export function useFocusedInputScroll(forwardedRef) {
	const { getFocusedInput } = useServices();
	const ownRef = useRef(null);
	const scrollRef = forwardedRef ?? ownRef;
	const viewportRef = useRef({ offset: 0, height: 0 });

	function revealInput(x, y, width, height) {
		const offset = y + height + INPUT_MARGIN - viewportRef.current.height;
		if (offset > viewportRef.current.offset) scrollRef.current?.scrollTo({ y: offset });
	}

	function handleLayout({ nativeEvent: { layout } }) {
		const hasShrunk = layout.height < viewportRef.current.height;
		viewportRef.current.height = layout.height;
		const input = hasShrunk ? getFocusedInput() : null;
		// The measurement fails for an input that is not on this page, such as one in a sheet.
		input?.measureLayout(scrollRef.current.getInnerViewRef(), revealInput, () => {});
	}

	function handleScroll({ nativeEvent: { contentOffset } }) {
		viewportRef.current.offset = contentOffset.y;
	}

	return {
		ref: scrollRef,
		onLayout: handleLayout,
		onScroll: handleScroll,
		scrollEventThrottle: 100,
	};
}
