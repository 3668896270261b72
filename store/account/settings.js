/**
 * Returns the `units` and `notificationSettings` of `profile` with `settings` applied. `settings`
 * holds any of `units`, `rebateDeadlines` and `invoicesDue`.
 */
export function mergeSettings(profile, { units = profile.units, ...notificationSettings }) {
	return {
		units,
		notificationSettings: { ...profile.notificationSettings, ...notificationSettings },
	};
}
