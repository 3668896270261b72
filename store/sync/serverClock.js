import { serverTimeMeasured } from "./syncSlice";

/**
 * Resolves to `{ serverTime, skewMs }`, where the phone's time plus `skewMs` is the server's time.
 * The server's reading is paired with the end of the request, because a cold start delays only the
 * outbound leg, and an error in this direction never places an event in the future.
 */
export function measureServerClock() {
	return (dispatch, getState, { callFunction, getNowMs, tasks }) =>
		tasks.runCoalesced("serverClock", async () => {
			const { nowMs: serverTime } = await callFunction("getServerTime");
			dispatch(serverTimeMeasured(serverTime));
			return { serverTime, skewMs: serverTime - getNowMs() };
		});
}
