import { act, renderHook } from "@testing-library/react-native";
import { ConfirmProvider, useConfirm } from "./ConfirmProvider";

test("declines a confirmation that a later one replaces", async () => {
	const { result } = renderHook(useConfirm, { wrapper: ConfirmProvider });
	const onAnswer = jest.fn();

	await act(async () => {
		result.current({ title: "First", confirmLabel: "Yes" }).then(onAnswer);
	});
	await act(async () => {
		result.current({ title: "Second", confirmLabel: "Yes" });
	});

	expect(onAnswer.mock.calls).toEqual([[false]]);
});
