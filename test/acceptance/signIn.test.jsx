import { screen } from "@testing-library/react-native";
import { createUniqueId, TEST_PASSWORD } from "../../dev/emulators/emulatorAdmin.js";
import { createUniquePhone } from "../../dev/fixtures/accountFixtures.js";
import { buildFarm } from "../../dev/fixtures/farmFixtures.js";
import {
	failRequests,
	findTabs,
	inbox,
	launchSignedOut,
	signIn,
	verifyPhone,
} from "../support/accountActions";
import { admin } from "../support/admin";
import { openDrawerItem, press, typeInto } from "../support/userActions";

const createEmail = () => `${createUniqueId("new")}@example.com`;

async function fillContactDetails() {
	await typeInto("Your name", "Test Grower");
	await typeInto("Farm business name", "Test Farms");
	await typeInto("Phone number", "(870) 555-0142");
}

async function submitSignUp(email, password = TEST_PASSWORD) {
	await press("Create an account");
	await fillContactDetails();
	await typeInto("E-mail address", email);
	await typeInto("Password", password);
	await press("Create account");
}

/** Launches a sign-in that has no profile. */
async function launchBeforeProfile() {
	const phone = await launchSignedOut();
	await phone.services.auth.createEmailUser(createEmail(), TEST_PASSWORD);
	await phone.restart();
	await screen.findByText("Finish signing up");
	return phone;
}

describe("sign-up", () => {
	test("a newcomer lands on Add your first farm", async () => {
		await launchSignedOut();

		await submitSignUp(createEmail());
		await press("Not now");

		expect((await screen.findAllByText("Add your first farm"))[0]).toBeOnTheScreen();
	});

	test("sends a verification link", async () => {
		const email = createEmail();
		await launchSignedOut();

		await submitSignUp(email);

		expect(await inbox.waitForLink(email, "VERIFY_EMAIL")).toContain("mode=verifyEmail");
	});

	test("offers to verify the phone number", async () => {
		await launchSignedOut();
		await submitSignUp(createEmail());
		await screen.findByText("Your account is ready");

		await verifyPhone(createUniquePhone());
		await openDrawerItem("Profile");

		expect(await screen.findByText("Verified phone")).toBeOnTheScreen();
	});

	test("shows a message beside each missing input", async () => {
		await launchSignedOut();
		await press("Create an account");

		await press("Create account");

		expect(await screen.findByText("Enter your name.")).toBeOnTheScreen();
		expect(screen.getByText("Enter your phone number.")).toBeOnTheScreen();
		expect(screen.getByText("Use 8 characters or more.")).toBeOnTheScreen();
	});

	test("refuses an address that has an account", async () => {
		const { email } = await admin.createAccount();
		await launchSignedOut();

		await submitSignUp(email, "another-password");

		expect(await screen.findByText("This address already has a Levee account.")).toBeOnTheScreen();
	});

	test("completes on Retry after the profile request failed", async () => {
		const phone = await launchSignedOut();
		failRequests(phone, "completeSignUp");
		await submitSignUp(createEmail());
		await screen.findByText(/^Levee could not be reached/);

		phone.interceptRequest = null;
		await press("Retry");

		expect(await screen.findByText("Your account is ready")).toBeOnTheScreen();
	});

	test("resumes after a restart when it stopped before the profile", async () => {
		await launchBeforeProfile();

		await fillContactDetails();
		await press("Finish");

		expect(await findTabs()).toBeOnTheScreen();
	});

	test("reports a failure to read the profile of a resumed sign-up", async () => {
		const phone = await launchBeforeProfile();
		failRequests(phone, "batchGet");

		await fillContactDetails();
		await press("Finish");

		expect(await screen.findByText("Could not open your account")).toBeOnTheScreen();
	});
});

describe("sign-in", () => {
	test("ignores the case and spaces of the address, and lands a grower with a farm on Home", async () => {
		const account = await admin.createAccount();
		await admin.writeRecords("farms", [buildFarm(account.uid)]);
		await launchSignedOut();

		await signIn({ ...account, email: ` ${account.email.toUpperCase()} ` });

		expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
	});

	test.each([
		["a wrong password", { password: "wrong-password" }],
		["an unknown address", { email: "nobody@example.com" }],
	])("gives the same message for %s", async (description, overrides) => {
		const account = await admin.createAccount();
		await launchSignedOut();

		await signIn({ ...account, ...overrides });

		expect(
			await screen.findByText("The e-mail address or password is not right."),
		).toBeOnTheScreen();
	});

	test("offers Retry when the profile cannot be read", async () => {
		const account = await admin.createAccount();
		const phone = await launchSignedOut();
		failRequests(phone, "batchGet");
		await signIn(account);
		await screen.findByText("Could not open your account");

		phone.interceptRequest = null;
		await press("Retry");

		expect(await findTabs()).toBeOnTheScreen();
	});
});

describe("password reset", () => {
	async function requestReset(email) {
		await launchSignedOut();
		await typeInto("E-mail address", email);
		await press("Forgot password?");
		await press("Send reset link");
	}

	test("sends a link that sets a new password", async () => {
		const { email } = await admin.createAccount();
		await requestReset(email);

		const link = await inbox.waitForLink(email, "PASSWORD_RESET");
		await fetch(`${link}&newPassword=new-password-2`);
		await press("Back to sign in");
		await signIn({ email, password: "new-password-2" });

		expect(await findTabs()).toBeOnTheScreen();
	});

	test("does not reveal that an address has no account", async () => {
		await requestReset(createEmail());

		expect(await screen.findByText("Check your e-mail")).toBeOnTheScreen();
	});
});
