import { createSlice } from "@reduxjs/toolkit";

export const syncSlice = createSlice({
	name: "sync",
	initialState: {
		isOnline: true,
		isPushing: false,
		pushFailureCount: 0,
		// The server's clock at the latest measurement, in epoch milliseconds.
		lastServerTime: 0,
	},
	reducers: {
		connectionChanged(state, { payload: isOnline }) {
			state.isOnline = isOnline;
		},
		serverTimeMeasured(state, { payload: serverTime }) {
			state.lastServerTime = serverTime;
		},
		pushStarted(state) {
			state.isPushing = true;
		},
		pushSucceeded(state) {
			state.isPushing = false;
			state.pushFailureCount = 0;
		},
		pushFailed(state) {
			state.isPushing = false;
			state.pushFailureCount += 1;
		},
	},
});

export const { connectionChanged, serverTimeMeasured, pushStarted, pushSucceeded, pushFailed } =
	syncSlice.actions;

export function selectIsOnline(state) {
	return state.sync.isOnline;
}
