import { screen, waitFor } from "@testing-library/react-native";
import { buildInvoice } from "../../dev/fixtures/purchaseFixtures.js";
import {
	addPendingFarm,
	failRequests,
	findSignInScreen,
	findStoredKeys,
	findTabs,
	getReminderIds,
	signIn,
	signOut,
} from "../support/accountActions";
import { admin } from "../support/admin";
import { launchOnFarms } from "../support/farmActions";
import { answerDialog, openDrawerItem, press } from "../support/userActions";

const findFarms = ({ uid }) => admin.findRecords("farms", "ownerId", uid);

async function startDeletion(answer = "Delete everything") {
	await openDrawerItem("Profile");
	await press("Delete account");
	await press("Delete my account");
	await answerDialog(answer);
}

/** Launches the account's second phone with a pending farm, and leaves it offline. */
async function launchSecondPhone() {
	const { account, phone } = await launchOnFarms();
	await addPendingFarm(phone, "River Place");
	return { account, phone };
}

/** Deletes the account from another phone, by the request that it would send. */
async function deleteElsewhere(phone) {
	phone.isOnline = true;
	await phone.services.callFunction("deleteAccount");
	phone.isOnline = false;
}

test("leaves nothing of the grower's on the phone", async () => {
	const { account, phone } = await launchOnFarms({ fieldValues: [{}] });
	await admin.writeRecords("invoices", [buildInvoice(account.uid)]);
	await phone.resume();
	await waitFor(() => expect(getReminderIds(phone)).not.toEqual([]));

	await startDeletion();
	await screen.findByText("Your account has been deleted");

	expect(findStoredKeys(phone, account.uid)).toEqual([]);
	expect(getReminderIds(phone)).toEqual([]);
});

test("deletes nothing when the confirmation is declined", async () => {
	const { phone } = await launchOnFarms();

	await startDeletion("Keep my account");

	expect(phone.requestUrls.filter((url) => url.includes("deleteAccount"))).toEqual([]);
});

test("completes on Retry after a failure", async () => {
	const { account, phone } = await launchOnFarms();
	failRequests(phone, "deleteAccount");
	await startDeletion();
	await screen.findByText(/^Levee could not be reached/);

	phone.interceptRequest = null;
	await press("Retry");
	await findSignInScreen();

	expect(await findFarms(account)).toEqual([]);
});

test("finishes a deletion whose request failed after it had started", async () => {
	const { account, phone } = await launchOnFarms();
	phone.interceptRequest = async (url) => {
		if (!url.includes("deleteAccount")) return;
		phone.interceptRequest = null;
		await admin.updateRecord("users", account.uid, { deletionStartedAt: 1 });
		throw new TypeError("Network request failed");
	};

	await startDeletion();
	await screen.findByText("Your account has been deleted");

	expect(await findFarms(account)).toEqual([]);
});

test("a second phone finishes a deletion that stopped partway", async () => {
	const { account, phone } = await launchSecondPhone();
	await admin.updateRecord("users", account.uid, { deletionStartedAt: 1 });

	await phone.setOnline(true);
	await screen.findByText("Your account has been deleted");

	expect(await findFarms(account)).toEqual([]);
	expect(findStoredKeys(phone, account.uid)).toEqual([]);
});

test("a second phone that reconnects recreates nothing, and clears its copy", async () => {
	const { account, phone } = await launchSecondPhone();
	await deleteElsewhere(phone);

	await phone.setOnline(true);
	await findSignInScreen();

	await waitFor(() => expect(findStoredKeys(phone, account.uid)).toEqual([]));
	expect(await findFarms(account)).toEqual([]);
});

test("a second phone that Firebase signs out at launch clears its copy", async () => {
	const { account, phone } = await launchSecondPhone();
	await deleteElsewhere(phone);
	await phone.quit();

	phone.isOnline = true;
	await phone.launch();
	await findSignInScreen();

	await waitFor(() => expect(findStoredKeys(phone, account.uid)).toEqual([]));
});

test("clears the copy of a deleted account while another account is signed in", async () => {
	const { account, phone } = await launchOnFarms();
	await signOut();
	await signIn(await admin.createAccount());
	await findTabs();
	expect(findStoredKeys(phone, account.uid)).not.toEqual([]);
	await admin.updateRecord("users", account.uid, { deletionStartedAt: 1 });

	await phone.restart();
	await findTabs();

	await waitFor(() => expect(findStoredKeys(phone, account.uid)).toEqual([]));
});
