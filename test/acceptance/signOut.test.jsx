import { screen, waitFor } from "@testing-library/react-native";
import { buildFarm, buildField } from "../../dev/fixtures/farmFixtures.js";
import { buildInvoice } from "../../dev/fixtures/purchaseFixtures.js";
import {
	addPendingFarm,
	findSignInScreen,
	findTabs,
	getReminderIds,
	listRenderedTexts,
	signIn,
	signOut,
} from "../support/accountActions";
import { admin } from "../support/admin";
import { launchOnFarms } from "../support/farmActions";
import { launchSignedIn } from "../support/testPhone";
import { openDrawerItem, openTab, press } from "../support/userActions";

const findFarms = ({ uid }) => admin.findRecords("farms", "ownerId", uid);

async function launchWithPendingFarm() {
	const { account, phone } = await launchOnFarms({ farmValues: [] });
	await addPendingFarm(phone, "River Place");
	return { account, phone };
}

test("warns of pending records with their count", async () => {
	await launchWithPendingFarm();
	await openDrawerItem("Profile");

	await press("Sign out");

	expect(await screen.findByText("Sign out with 1 change not synced?")).toBeOnTheScreen();
});

test("sends pending records at the account's next sign-in", async () => {
	const { account, phone } = await launchWithPendingFarm();
	await signOut();

	await phone.setOnline(true);
	await signIn(account);

	await waitFor(async () =>
		expect(await findFarms(account)).toMatchObject([{ name: "River Place" }]),
	);
});

test("an expired sign-in keeps pending records", async () => {
	const { account, phone } = await launchWithPendingFarm();
	await phone.quit();
	phone.isOnline = true;
	phone.interceptRequest = (url) => {
		if (url.includes("accounts:lookup")) {
			return Response.json({ error: { message: "TOKEN_EXPIRED" } }, { status: 400 });
		}
	};
	await phone.launch();
	await findSignInScreen();
	expect(await findFarms(account)).toEqual([]);

	phone.interceptRequest = null;
	await signIn(account);

	await waitFor(async () =>
		expect(await findFarms(account)).toMatchObject([{ name: "River Place" }]),
	);
});

test("a sign-out before Firebase has restored the sign-in holds after a restart", async () => {
	const { phone } = await launchOnFarms();
	await phone.quit();
	phone.interceptRequest = () => new Promise(() => {});
	await phone.launch();
	await signOut();

	phone.interceptRequest = null;
	await phone.restart();

	expect(await findSignInScreen()).toBeOnTheScreen();
});

test("two accounts on one phone see none of each other's records, forecasts or reminders", async () => {
	const notificationSettings = { rebateDeadlines: false, invoicesDue: true };
	const first = await admin.createAccount({ name: "Firstaccount Grower", notificationSettings });
	const second = await admin.createAccount({ notificationSettings });
	const farm = buildFarm(first.uid, { name: "Firstaccount Farm" });
	const firstInvoice = buildInvoice(first.uid, { number: "Firstaccount-1" });
	const secondInvoice = buildInvoice(second.uid);
	await admin.writeRecords("farms", [farm]);
	await admin.writeRecords("fields", [buildField(farm, { name: "Firstaccount Field" })]);
	await admin.writeRecords("invoices", [firstInvoice, secondInvoice]);
	const phone = await launchSignedIn(first);
	await screen.findAllByText(/updated \d/);
	await waitFor(() => expect(getReminderIds(phone)).toEqual([`invoice-${firstInvoice.id}`]));
	await addPendingFarm(phone, "Firstaccount Pending");
	await signOut();

	await phone.setOnline(true);
	await signIn(second);
	await findTabs();
	for (const tabName of ["Home", "Weather", "Farms", "Purchases"]) await openTab(tabName);

	await waitFor(() => expect(getReminderIds(phone)).toEqual([`invoice-${secondInvoice.id}`]));
	expect(listRenderedTexts().filter((text) => /Firstaccount|updated \d/.test(text))).toEqual([]);
	expect(await findFarms(second)).toEqual([]);
});
