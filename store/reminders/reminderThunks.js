import { selectNotificationSettings } from "../account/accountSelectors";
import { notificationPermissionRead, remindersOffered } from "../account/accountSlice";
import { REBATE_COLLECTIONS, selectRebateSummaries } from "../rebates/rebateSelectors";
import { selectRecords } from "../records/recordsSelectors";
import { planReminders } from "./planReminders";
import { selectAreRemindersActive, selectNotificationPermission } from "./reminderSelectors";

// The pages of one pull arrive within this time of each other, and share one update.
const UPDATE_DEBOUNCE_MS = 500;

export function readNotificationPermission() {
	return async (dispatch, getState, { notifications }) =>
		dispatch(notificationPermissionRead(await notifications.getPermission()));
}

/** Shows the system's permission dialog. */
export function requestNotificationPermission() {
	return async (dispatch, getState, { notifications }) => {
		dispatch(remindersOffered());
		dispatch(notificationPermissionRead(await notifications.requestPermission()));
	};
}

/** Returns null while the store lacks what decides them, so that the scheduled ones stay. */
function selectReminders(state, nowMs) {
	if (selectNotificationPermission(state) === null) return null;
	if (!selectAreRemindersActive(state)) return [];
	if (!REBATE_COLLECTIONS.every((name) => state.records[name].isLoaded)) return null;
	return planReminders({
		invoices: selectRecords(state, "invoices"),
		rebateSummaries: selectRebateSummaries(state, nowMs),
		settings: selectNotificationSettings(state),
		nowMs,
	});
}

/** Replaces the phone's scheduled reminders with those that are true now. */
export function updateReminders() {
	return (dispatch, getState, { getNowMs, notifications, tasks }) =>
		tasks.scheduleTask("reminders", UPDATE_DEBOUNCE_MS, () => {
			const reminders = selectReminders(getState(), getNowMs());
			// After a failure of the system's scheduler, the next foreground repeats the update.
			if (reminders) notifications.replaceReminders(reminders).catch(() => {});
		});
}
