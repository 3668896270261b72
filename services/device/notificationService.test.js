import * as Notifications from "expo-notifications";
import { notificationService } from "./notificationService";

jest.mock("expo-notifications", () => ({
	AndroidImportance: { DEFAULT: 5 },
	SchedulableTriggerInputTypes: { DATE: "date" },
	addNotificationResponseReceivedListener: jest.fn(),
	cancelAllScheduledNotificationsAsync: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	dismissAllNotificationsAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getPermissionsAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

const ROUTE = { name: "InvoiceDetail", params: { invoiceId: "i1" } };
const REMINDER = { id: "invoice-i1", title: "Title", body: "Body", fireAt: 1000, route: ROUTE };

beforeEach(() => jest.resetAllMocks());

test.each([
	[{ status: "granted", granted: true, canAskAgain: true }, "granted"],
	[{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
	[{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
	[{ status: "denied", granted: false, canAskAgain: false }, "denied"],
	[{ status: "denied", granted: true, canAskAgain: true }, "denied"],
])("reads the permission %j as %s", async (response, permission) => {
	Notifications.getPermissionsAsync.mockResolvedValue(response);

	expect(await notificationService.getPermission()).toBe(permission);
});

test("schedules a reminder for its time, with its route", async () => {
	await notificationService.replaceReminders([REMINDER]);

	expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
		identifier: "invoice-i1",
		content: { title: "Title", body: "Body", data: { route: ROUTE } },
		trigger: { type: "date", date: 1000, channelId: "reminders" },
	});
});

test("a sign-out during the scheduling leaves no reminder", async () => {
	const scheduledIds = new Set();
	Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) =>
		scheduledIds.add(identifier),
	);
	Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
		scheduledIds.clear(),
	);

	await Promise.all([
		notificationService.replaceReminders([REMINDER]),
		notificationService.clearReminders(),
	]);

	expect([...scheduledIds]).toEqual([]);
});

test("reports the tap that launched the app, and clears it", () => {
	const listener = jest.fn();
	Notifications.getLastNotificationResponse.mockReturnValue({
		notification: { request: { content: { data: { route: ROUTE } } } },
	});

	notificationService.observeTaps(listener);

	expect(listener.mock.calls).toEqual([[ROUTE]]);
	expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
