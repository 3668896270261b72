import { configureStore } from "@reduxjs/toolkit";
import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { syncSlice } from "../store/sync/syncSlice";
import { usePagedQuery } from "./usePagedQuery";
import { ServicesContext } from "./useServices";

jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));

const QUERY = { collectionName: "invoices" };

/** Renders the hook with a first page that has a next one. Later requests use `getPage`'s mock. */
async function renderFirstPage() {
	const getPage = jest
		.fn()
		.mockResolvedValueOnce({ records: [{ id: "first" }], nextCursor: "next" });
	const store = configureStore({ reducer: { sync: syncSlice.reducer } });
	const wrapper = ({ children }) => (
		<Provider store={store}>
			<ServicesContext value={{ database: { getPage } }}>{children}</ServicesContext>
		</Provider>
	);
	const { result } = renderHook(() => usePagedQuery(QUERY), { wrapper });
	await act(async () => {});
	return { result, getPage };
}

test("stops loading at the end of the list after a page failed", async () => {
	const { result, getPage } = await renderFirstPage();
	getPage.mockRejectedValue({ code: "unreachable" });

	await act(() => result.current.onEndReached());

	expect(result.current.onEndReached).toBeUndefined();
});

test("keeps a reload that is in flight when the list reaches its end", async () => {
	const { result, getPage } = await renderFirstPage();
	getPage.mockResolvedValue({ records: [{ id: "reloaded" }], nextCursor: null });

	await act(() => Promise.all([result.current.refresh(), result.current.loadMore()]));

	expect(result.current.records).toEqual([{ id: "reloaded" }]);
});
