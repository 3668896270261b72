import { formatPhoneNumber } from "@levee/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { createUniquePhone } from "../../dev/fixtures/accountFixtures.js";
import { findTabs, inbox, signIn, verifyPhone } from "../support/accountActions";
import { admin } from "../support/admin";
import { launchSignedIn } from "../support/testPhone";
import { answerDialog, openDrawerItem, press, typeInto } from "../support/userActions";

async function openProfile(accountOverrides) {
	const account = await admin.createAccount(accountOverrides);
	const phone = await launchSignedIn(account);
	await openDrawerItem("Profile");
	return { account, phone };
}

async function requestEmailChange(email, password) {
	await press(/Verified e-mail/);
	await typeInto("New e-mail address", email);
	await typeInto("Current password", password);
	await press("Send link");
}

test("saves contact details with their search terms", async () => {
	const { account } = await openProfile();

	await press("Edit contact details");
	await typeInto("Farm business name", " Cypress Bend ");
	await typeInto("Phone number", "870.555.0199");
	await press("Save");
	await screen.findByText("(870) 555-0199");

	expect(await admin.getRecord("users", account.uid)).toMatchObject({
		businessName: "Cypress Bend",
		phone: "+18705550199",
		searchTerms: expect.arrayContaining(["cypress", "0199"]),
	});
});

test("keeps typed contact details when there is no connection", async () => {
	const { phone } = await openProfile();
	await press("Edit contact details");
	await typeInto("Your name", "New Name");

	await phone.setOnline(false);
	await press("Save");

	expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Your name")).toHaveDisplayValue("New Name");
});

test("a save that ends after its form was closed leaves Profile open", async () => {
	const { phone } = await openProfile();
	await press("Edit contact details");
	await typeInto("Your name", "New Name");
	let releaseRequest;
	const requestReleased = new Promise((resolve) => (releaseRequest = resolve));
	phone.interceptRequest = () => requestReleased;
	await press("Save");
	await press("Close");
	await answerDialog("Discard");

	releaseRequest();
	await screen.findByText("Contact details saved");

	expect(screen.getByRole("heading", { name: "Profile" })).toBeOnTheScreen();
});

test("units changed offline survive a restart and reach the server later", async () => {
	const { account, phone } = await openProfile();
	await phone.setOnline(false);

	await press("Metric", "radio");
	await phone.restart();
	await openDrawerItem("Profile");
	expect(await screen.findByRole("radio", { name: "Metric" })).toBeChecked();
	await phone.setOnline(true);

	await waitFor(async () =>
		expect(await admin.getRecord("users", account.uid)).toMatchObject({ units: "metric" }),
	);
});

test("shows the address as verified on return from its link", async () => {
	const { account, phone } = await openProfile({ isEmailVerified: false });

	await press("Resend");
	await fetch(await inbox.waitForLink(account.email, "VERIFY_EMAIL"));
	await phone.resume();

	expect(await screen.findByText("Verified e-mail")).toBeOnTheScreen();
});

test("changes the address once the link sent to the new one is opened", async () => {
	const { account, phone } = await openProfile();
	const email = `changed-${account.email}`;

	await requestEmailChange(email, account.password);
	await fetch(await inbox.waitForLink(account.email, "VERIFY_AND_CHANGE_EMAIL"));
	await press("Done");
	await phone.services.auth.signOut();
	await signIn({ email, password: account.password });
	await findTabs();

	await waitFor(async () =>
		expect(await admin.getRecord("users", account.uid)).toMatchObject({ email }),
	);
});

test("an address change needs the current password", async () => {
	const { account } = await openProfile();

	await requestEmailChange(`changed-${account.email}`, "wrong-password");

	expect(await screen.findByText("That is not your current password.")).toBeOnTheScreen();
});

test("adds a verified phone number", async () => {
	const phoneNumber = createUniquePhone();
	await openProfile();

	await press(/^Verify your phone/);
	await verifyPhone(phoneNumber);

	expect(await screen.findByText(formatPhoneNumber(phoneNumber))).toBeOnTheScreen();
});

test("refuses a number that signs in to another account", async () => {
	const phoneNumber = createUniquePhone();
	await admin.createAccount({ verifiedPhone: phoneNumber });
	await openProfile();

	await press(/^Verify your phone/);
	await verifyPhone(phoneNumber);

	expect(await screen.findByText(/^That number already signs in to another/)).toBeOnTheScreen();
});

test("states the location and contact data that Levee keeps", async () => {
	await openProfile();

	await press(/^What Levee keeps/);

	expect(await screen.findByText("This phone's position")).toBeOnTheScreen();
	expect(screen.getByText("Name, business, phone and e-mail")).toBeOnTheScreen();
});

test("stays signed in when the sign-out is cancelled", async () => {
	await openProfile();

	await press("Sign out");
	await answerDialog("Cancel");

	expect(screen.getByRole("heading", { name: "Profile" })).toBeOnTheScreen();
});
