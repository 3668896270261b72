import { createSlice } from "@reduxjs/toolkit";

export const accountSlice = createSlice({
	name: "account",
	initialState: {
		// The latest copy of `users/{uid}`, or null.
		profile: null,
		// The `role` claim of the latest ID token.
		roleClaim: null,
		// Whether the server answered that the profile does not exist.
		isProfileMissing: false,
		errorCode: null,
	},
	reducers: {
		profileReceived(state, { payload: { profile, roleClaim } }) {
			Object.assign(state, { profile, roleClaim, isProfileMissing: !profile, errorCode: null });
		},
		profileFailed(state, { payload: errorCode }) {
			state.errorCode = errorCode;
		},
	},
});

export const { profileReceived, profileFailed } = accountSlice.actions;

/** The keys that redux-persist stores. */
export const PERSISTED_ACCOUNT_KEYS = ["profile", "roleClaim"];
