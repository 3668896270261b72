import * as Notifications from "expo-notifications";

const CHANNEL_ID = "reminders";

// Without a handler, a reminder that fires while the app is open is not shown.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: false,
		shouldSetBadge: false,
	}),
});

let lastChange = Promise.resolve();

/** Runs changes in order, so that a sign-out cannot be overtaken by the scheduling before it. */
function enqueueChange(change) {
	const result = lastChange.then(change);
	// The caller handles the rejection; the queue only waits for it.
	lastChange = result.catch(() => {});
	return result;
}

// Does nothing on iOS. Android shows its permission dialog only once a channel exists.
function createChannel() {
	return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: "Rebate and invoice reminders",
		importance: Notifications.AndroidImportance.DEFAULT,
	});
}

function convertPermission({ status, granted, canAskAgain }) {
	if (status === "granted") return "granted";
	// On Android, `status` is "denied" before the first request, and also when the permission is
	// `granted` but the app's notifications are switched off.
	return canAskAgain && !granted ? "undetermined" : "denied";
}

function scheduleReminder({ id, title, body, fireAt, route }) {
	return Notifications.scheduleNotificationAsync({
		identifier: id,
		content: { title, body, data: { route } },
		trigger: {
			type: Notifications.SchedulableTriggerInputTypes.DATE,
			date: fireAt,
			channelId: CHANNEL_ID,
		},
	});
}

/**
 * Local notifications. A reminder is `{ id, title, body, fireAt, route: { name, params } }`. A
 * permission is "granted", "undetermined" (the app can ask) or "denied" (only settings can allow).
 */
export const notificationService = {
	async getPermission() {
		return convertPermission(await Notifications.getPermissionsAsync());
	},

	async requestPermission() {
		await createChannel();
		return convertPermission(await Notifications.requestPermissionsAsync());
	},

	replaceReminders(reminders) {
		return enqueueChange(async () => {
			await createChannel();
			await Notifications.cancelAllScheduledNotificationsAsync();
			await Promise.all(reminders.map(scheduleReminder));
		});
	},

	/** Removes scheduled and delivered reminders, and a tap that has not been handled. */
	clearReminders() {
		return enqueueChange(async () => {
			await Notifications.cancelAllScheduledNotificationsAsync();
			await Notifications.dismissAllNotificationsAsync();
			Notifications.clearLastNotificationResponse();
		});
	},

	/** Calls `listener` with the `route` of each tapped reminder, including one that launched the app. */
	observeTaps(listener) {
		function handleResponse(response) {
			Notifications.clearLastNotificationResponse();
			listener(response.notification.request.content.data.route);
		}

		const launchResponse = Notifications.getLastNotificationResponse();
		if (launchResponse) handleResponse(launchResponse);
		const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
		return () => subscription.remove();
	},
};
