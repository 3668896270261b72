export function createFakeNotifications() {
	return {};
}
