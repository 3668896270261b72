import { selectNotificationSettings } from "../account/accountSelectors";

export function selectNotificationPermission(state) {
	return state.account.notificationPermission;
}

export function selectIsAnyReminderOn(state) {
	return Object.values(selectNotificationSettings(state)).includes(true);
}

export function selectAreRemindersActive(state) {
	return selectIsAnyReminderOn(state) && selectNotificationPermission(state) === "granted";
}

export function selectShouldOfferReminders(state) {
	return (
		selectIsAnyReminderOn(state) &&
		selectNotificationPermission(state) === "undetermined" &&
		!state.account.hasOfferedReminders
	);
}
