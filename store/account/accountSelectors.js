import { createSelector } from "@reduxjs/toolkit";
import { mergeSettings } from "./settings";

/** Returns the profile with this phone's unsent settings applied, or null. */
export const selectProfile = createSelector(
	[(state) => state.account.profile, (state) => state.account.pendingSettings],
	(profile, pendingSettings) =>
		profile && { ...profile, ...mergeSettings(profile, pendingSettings) },
);

export function selectUnits(state) {
	return selectProfile(state)?.units ?? "imperial";
}

const NO_NOTIFICATIONS = { rebateDeadlines: false, invoicesDue: false };

export function selectNotificationSettings(state) {
	return selectProfile(state)?.notificationSettings ?? NO_NOTIFICATIONS;
}

export function selectIsStaff(state) {
	return state.account.roleClaim === "staff" && selectProfile(state)?.role === "staff";
}

export function selectSignInDetails(state) {
	return state.account.signInDetails;
}

export function selectHasPendingSettings(state) {
	return Object.keys(state.account.pendingSettings).length > 0;
}
