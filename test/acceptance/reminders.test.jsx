import { addCalendarDays } from "@levee/domain";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildInvoice } from "../../dev/fixtures/purchaseFixtures.js";
import { buildClaim, buildProgram, buildProgramDates } from "../../dev/fixtures/rebateFixtures.js";
import { getPhoneDate } from "../../utils/dateFormat";
import { findTabs, getReminderIds, signOut } from "../support/accountActions";
import { createPrivateProject } from "../support/privateProject";
import { launchSignedIn } from "../support/testPhone";
import { answerDialog, openDrawerItem, press } from "../support/userActions";

const INVOICE_IDS = ["invoice-i1"];
const REBATE_IDS = ["rebate-p1-14", "rebate-p1-3", "rebate-p1-1"];
const ALL_IDS = [...INVOICE_IDS, ...REBATE_IDS];
const OFFER_TITLE = "Get a reminder before a deadline?";

/** Launches an account with an invoice due in 10 days and a rebate deadline in 30. */
async function launchWithDeadlines(phoneOptions) {
	const { suite, account, admin } = await createPrivateProject();
	const dueDate = addCalendarDays(getPhoneDate(Date.now()), 10);
	const program = buildProgram({ id: "p1", ...buildProgramDates(Date.now(), { deadline: 30 }) });
	await admin.writeRecords("rebatePrograms", [program]);
	await admin.writeRecords("invoices", [
		buildInvoice(account.uid, { id: "i1", number: "INV-2041", dueDate }),
	]);
	const phone = await launchSignedIn(account, { suite, ...phoneOptions });
	return { account, admin, phone, program };
}

async function launchWithReminders() {
	const launched = await launchWithDeadlines();
	await waitFor(() => expect(getReminderIds(launched.phone)).toEqual(ALL_IDS));
	return launched;
}

async function tapReminder({ notifications }, id) {
	const reminder = notifications.scheduledReminders.find((scheduled) => scheduled.id === id);
	await act(async () => notifications.tapReminder(reminder));
}

test("tapping an invoice reminder opens the invoice", async () => {
	const { phone } = await launchWithReminders();

	await tapReminder(phone, "invoice-i1");

	expect(await screen.findByText("INV-2041")).toBeOnTheScreen();
});

test("tapping a rebate reminder while the app is closed opens the program", async () => {
	const { phone } = await launchWithReminders();
	await phone.quit();

	await tapReminder(phone, "rebate-p1-3");
	await phone.launch();

	expect(await screen.findByText("Early Season Herbicide")).toBeOnTheScreen();
});

test("cancels the reminder of an invoice that was paid", async () => {
	const { admin, phone } = await launchWithReminders();

	await admin.updateRecord("invoices", "i1", { status: "paid" });
	await phone.resume();

	await waitFor(() => expect(getReminderIds(phone)).toEqual(REBATE_IDS));
});

test("cancels the reminders of a rebate that was claimed", async () => {
	const { account, admin, phone, program } = await launchWithReminders();

	await admin.writeRecords("rebateClaims", [buildClaim(program, account.uid)]);
	await phone.resume();

	await waitFor(() => expect(getReminderIds(phone)).toEqual(INVOICE_IDS));
});

test("a setting switched off cancels its reminders, offline too", async () => {
	const { phone } = await launchWithReminders();
	await phone.setOnline(false);
	await openDrawerItem("Profile");

	fireEvent(await screen.findByLabelText("Rebate deadlines"), "valueChange", false);

	await waitFor(() => expect(getReminderIds(phone)).toEqual(INVOICE_IDS));
});

test("cancels every reminder at sign-out", async () => {
	const { phone } = await launchWithReminders();

	await signOut();

	expect(getReminderIds(phone)).toEqual([]);
});

test("asks for permission when the grower opens Rebates, and not at launch", async () => {
	const { phone } = await launchWithDeadlines({
		settings: { notificationPermission: "undetermined" },
	});
	expect(screen.queryByText(OFFER_TITLE)).toBeNull();

	await openDrawerItem("Rebates");
	await answerDialog("Remind me");

	await waitFor(() => expect(getReminderIds(phone)).toEqual(ALL_IDS));
});

test("does not ask again after Not now", async () => {
	const { phone } = await launchWithDeadlines({
		settings: { notificationPermission: "undetermined" },
	});
	await openDrawerItem("Rebates");
	await answerDialog("Not now");

	await phone.restart();
	await findTabs();
	await openDrawerItem("Rebates");
	await screen.findByText("Early Season Herbicide");

	expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test("shows a denied permission, with a link to system settings", async () => {
	const openSystemSettings = jest.fn();
	await launchWithDeadlines({
		settings: { notificationPermission: "denied" },
		serviceOverrides: { openSystemSettings },
	});
	await openDrawerItem("Profile");

	await screen.findByText(/^Notifications are off for Levee/);
	await press("Settings");

	expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test("schedules the reminders on return from allowing them in system settings", async () => {
	const { phone } = await launchWithDeadlines({ settings: { notificationPermission: "denied" } });

	phone.settings.notificationPermission = "granted";
	await phone.resume();

	await waitFor(() => expect(getReminderIds(phone)).toEqual(ALL_IDS));
});
