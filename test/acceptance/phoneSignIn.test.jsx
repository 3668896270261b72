import { act, screen } from "@testing-library/react-native";
import { createUniquePhone } from "../../dev/fixtures/accountFixtures.js";
import {
	failRequests,
	findSignInScreen,
	findTabs,
	launchSignedOut,
	requestCode,
	signIn,
	verifyPhone,
} from "../support/accountActions";
import { admin } from "../support/admin";
import { openDrawerItem, press, typeInto } from "../support/userActions";

async function openPhoneSignIn(phoneOptions) {
	const phone = await launchSignedOut(phoneOptions);
	await press("Use a phone code");
	return phone;
}

async function createPhoneAccount() {
	const phoneNumber = createUniquePhone();
	return { phoneNumber, ...(await admin.createAccount({ verifiedPhone: phoneNumber })) };
}

async function signUpByPhone(phoneNumber) {
	await openPhoneSignIn();
	await verifyPhone(phoneNumber);
	await typeInto("Your name", "Test Grower");
	await typeInto("Farm business name", "Test Farms");
	await press("Create account");
	await findTabs();
}

function createRefusalResponse(reason, details) {
	const error = { status: "FAILED_PRECONDITION", details: { reason, ...details } };
	return Response.json({ error }, { status: 400 });
}

async function findUids(phoneNumber) {
	const { users = [] } = await admin.callAuthEmulator("accounts:lookup", {
		phoneNumber: [phoneNumber],
	});
	return users.map((user) => user.localId);
}

test("a pasted message signs in to the account of a verified number", async () => {
	const { phoneNumber, email } = await createPhoneAccount();
	await openPhoneSignIn();

	await typeInto("6-digit code", `${await requestCode(phoneNumber)} is your Levee code.`);
	await openDrawerItem("Profile");

	expect(await screen.findByText(email)).toBeOnTheScreen();
});

test("a wrong code gets a message, and the next one typed replaces it", async () => {
	const { phoneNumber } = await createPhoneAccount();
	await openPhoneSignIn();
	const code = await requestCode(phoneNumber);
	const wrongCode = code === "000000" ? "111111" : "000000";

	await typeInto("6-digit code", wrongCode);
	await screen.findByText(/^That code is not right/);
	await typeInto("6-digit code", wrongCode + code);

	expect(await findTabs()).toBeOnTheScreen();
});

test("shows no error while a code is typed again", async () => {
	await openPhoneSignIn();
	const code = await requestCode(createUniquePhone());
	await typeInto("6-digit code", code === "000000" ? "111111" : "000000");
	await screen.findByText(/^That code is not right/);

	await typeInto("6-digit code", "12");

	expect(screen.queryByText(/^That code is not right|^Enter all/)).toBeNull();
});

test("accepts the code of a request whose response was lost", async () => {
	const { phoneNumber } = await createPhoneAccount();
	const phone = await openPhoneSignIn();
	await phone.services.callFunction("requestPhoneCode", { phone: phoneNumber });

	await verifyPhone(phoneNumber);

	expect(await findTabs()).toBeOnTheScreen();
});

test("does not ask for a code that the gateway failed to send", async () => {
	const phone = await openPhoneSignIn();
	phone.interceptRequest = () => createRefusalResponse("smsFailed");
	await typeInto("Phone number", createUniquePhone());
	await press("Text me a code");
	await screen.findByText(/^The text could not be sent/);

	phone.interceptRequest = () => createRefusalResponse("resendTooSoon", { retryAfterMs: 20_000 });
	await press("Retry");

	expect(await screen.findByText(/^Wait 20 seconds/)).toBeOnTheScreen();
});

test("Retry signs in when the connection was lost after the code was used", async () => {
	const { phoneNumber } = await createPhoneAccount();
	const phone = await openPhoneSignIn();
	failRequests(phone, "signInWithCustomToken");
	await verifyPhone(phoneNumber);
	await screen.findByText(/^Levee could not be reached/);

	phone.interceptRequest = null;
	await press("Retry");

	expect(await findTabs()).toBeOnTheScreen();
});

test("offers a new code only after the countdown", async () => {
	const phone = await openPhoneSignIn();
	await requestCode(createUniquePhone());
	expect(screen.getByText(/^You can get a new code in \d+ s$/)).toBeOnTheScreen();

	phone.settings.clockOffsetMs = 30_000;

	expect(await screen.findByRole("button", { name: "Send a new code" })).toBeOnTheScreen();
});

test("shows the server's refusal of a new code on the code step", async () => {
	const phone = await openPhoneSignIn();
	await requestCode(createUniquePhone());
	phone.settings.clockOffsetMs = 30_000;
	phone.interceptRequest = () =>
		createRefusalResponse("hourlySendLimit", { retryAfterMs: 120_000 });

	await press("Send a new code");

	expect(await screen.findByText(/Try again in 2 minutes/)).toBeOnTheScreen();
});

test("Android's back button returns from the code to the typed number", async () => {
	const addBackListener = jest.fn(() => ({ remove() {} }));
	const phoneNumber = createUniquePhone();
	await openPhoneSignIn({ serviceOverrides: { addBackListener } });
	await requestCode(phoneNumber);

	const [pressBack] = addBackListener.mock.lastCall;
	await act(async () => pressBack());

	expect(screen.getByLabelText("Phone number")).toHaveDisplayValue(phoneNumber);
});

test("a Canadian number gets a message beside the input", async () => {
	await openPhoneSignIn();

	await typeInto("Phone number", "(416) 555-0142");
	await press("Text me a code");

	expect(await screen.findByText(/^Codes can be sent only to/)).toBeOnTheScreen();
});

test("says that phone codes are unavailable when no gateway is configured", async () => {
	const phone = await openPhoneSignIn();
	phone.interceptRequest = () => createRefusalResponse("smsUnavailable");

	await typeInto("Phone number", createUniquePhone());
	await press("Text me a code");

	expect(await screen.findByText(/^Phone codes are not available/)).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

test("an unknown number continues to sign-up", async () => {
	const phoneNumber = createUniquePhone();

	await signUpByPhone(phoneNumber);

	const [uid] = await findUids(phoneNumber);
	expect(await admin.getRecord("users", uid)).toMatchObject({
		role: "grower",
		phone: phoneNumber,
		email: null,
	});
});

test("I already have an account adds the number to that account", async () => {
	const account = await admin.createAccount();
	const phoneNumber = createUniquePhone();
	await openPhoneSignIn();
	await verifyPhone(phoneNumber);

	await press("I already have an account");
	await signIn(account, "Sign in and add number");
	await findTabs();

	expect(await findUids(phoneNumber)).toEqual([account.uid]);
});

test("a failure to add the number leaves nobody signed in at the next launch", async () => {
	const account = await admin.createAccount();
	const phone = await openPhoneSignIn();
	await verifyPhone(createUniquePhone());
	await press("I already have an account");
	failRequests(phone, "redeemPhoneProof");
	await signIn(account, "Sign in and add number");
	await screen.findByText(/^Levee could not be reached/);

	await phone.restart();

	expect(await findSignInScreen()).toBeOnTheScreen();
});

test("an account made by phone can add an e-mail address", async () => {
	const phoneNumber = createUniquePhone();
	const email = `${phoneNumber.slice(1)}@example.com`;
	await signUpByPhone(phoneNumber);

	await openDrawerItem("Profile");
	await press(/^Add an e-mail address/);
	await typeInto("E-mail address", email);
	await typeInto("Choose a password", "new-password-2");
	await press("Add e-mail address");
	await screen.findByText("E-mail address added");

	expect(await admin.findRecords("users", "email", email)).toMatchObject([{ phone: phoneNumber }]);
});
