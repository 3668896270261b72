/**
 * Keeps reminders in `scheduledReminders`, and shows none. `settings.notificationPermission` is the
 * current permission, and `settings.notificationAnswer` is what a request sets it to; both default
 * to "granted". `tapReminder(reminder)` acts as the user's tap, also while the app is closed.
 */
export function createFakeNotifications(settings) {
	let tapListener = null;
	let launchRoute = null;

	const notifications = {
		scheduledReminders: [],

		getPermission: async () => settings.notificationPermission ?? "granted",

		async requestPermission() {
			if (settings.notificationPermission === "undetermined") {
				settings.notificationPermission = settings.notificationAnswer ?? "granted";
			}
			return notifications.getPermission();
		},

		async replaceReminders(reminders) {
			notifications.scheduledReminders = reminders;
		},

		async clearReminders() {
			notifications.scheduledReminders = [];
			launchRoute = null;
		},

		observeTaps(listener) {
			tapListener = listener;
			if (launchRoute) listener(launchRoute);
			launchRoute = null;
			return () => {
				tapListener = null;
			};
		},

		tapReminder({ route }) {
			if (tapListener) tapListener(route);
			else launchRoute = route;
		},
	};
	return notifications;
}
