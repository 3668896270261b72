import { createSlice } from "@reduxjs/toolkit";
import { mergeSettings } from "./settings";

function closeProfile(state, deletionStatus) {
	state.profile = null;
	if (state.deletionStatus !== "finished") state.deletionStatus = deletionStatus;
}

export const accountSlice = createSlice({
	name: "account",
	initialState: {
		// The latest copy of `users/{uid}`, or null.
		profile: null,
		// The `role` claim of the latest ID token.
		roleClaim: null,
		// `{ email, isEmailVerified, verifiedPhone }` from Firebase Auth, or null.
		signInDetails: null,
		// The settings changed on this phone that the server does not have yet.
		pendingSettings: {},
		// Null, "started" or "finished".
		deletionStatus: null,
		// Whether the server answered that the profile does not exist.
		isProfileMissing: false,
		// Null until it is read, then "granted", "undetermined" or "denied".
		notificationPermission: null,
		// Whether the grower has been asked to allow reminders.
		hasOfferedReminders: false,
		errorCode: null,
	},
	reducers: {
		profileReceived(state, { payload: { profile, roleClaim } }) {
			// A response that was sent before the deletion must not reopen the account.
			if (state.deletionStatus) return;
			Object.assign(state, { profile, roleClaim, isProfileMissing: false, errorCode: null });
		},
		profileNotFound(state) {
			if (state.profile) closeProfile(state, "finished");
			Object.assign(state, { isProfileMissing: true, errorCode: null });
		},
		profileCreated(state) {
			state.isProfileMissing = false;
		},
		profileFailed(state, { payload: errorCode }) {
			state.errorCode = errorCode;
		},
		profileUpdated(state, { payload: changes }) {
			if (state.profile) Object.assign(state.profile, changes);
		},
		signInDetailsReceived(state, { payload: signInDetails }) {
			state.signInDetails = signInDetails;
		},
		settingsChanged(state, { payload: settings }) {
			Object.assign(state.pendingSettings, settings);
		},
		settingsSent(state, { payload: settings }) {
			if (state.profile) Object.assign(state.profile, mergeSettings(state.profile, settings));
			for (const [key, value] of Object.entries(settings)) {
				// A setting that changed again during the request stays pending.
				if (state.pendingSettings[key] === value) delete state.pendingSettings[key];
			}
		},
		notificationPermissionRead(state, { payload: permission }) {
			state.notificationPermission = permission;
		},
		remindersOffered(state) {
			state.hasOfferedReminders = true;
		},
		deletionStarted(state) {
			closeProfile(state, "started");
		},
		deletionFinished(state) {
			closeProfile(state, "finished");
		},
	},
});

export const {
	profileReceived,
	profileNotFound,
	profileCreated,
	profileFailed,
	profileUpdated,
	signInDetailsReceived,
	settingsChanged,
	settingsSent,
	notificationPermissionRead,
	remindersOffered,
	deletionStarted,
	deletionFinished,
} = accountSlice.actions;

/** The keys that redux-persist stores. */
export const PERSISTED_ACCOUNT_KEYS = [
	"profile",
	"roleClaim",
	"signInDetails",
	"pendingSettings",
	"deletionStatus",
	"hasOfferedReminders",
];
