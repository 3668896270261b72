import { createUniqueId, TEST_PASSWORD } from "../../emulators/emulatorAdmin.js";
import { createInbox } from "../../emulators/inbox.js";
import { DEV_SUITE } from "../../emulators/suites.js";
import { createUniquePhone } from "../../fixtures/accountFixtures.js";
import { getSeedLogin } from "../../seed/accounts.js";

const inbox = createInbox(DEV_SUITE);
const PROFILE_HEIGHT = 1250;

export const scenarios = {
	async signIn({
		open,
		press,
		fill,
		waitForText,
		capture,
		failRequests,
		stallRequests,
		setOnline,
		page,
	}) {
		const { email, password } = getSeedLogin("grower");
		await open();
		await waitForText("Create an account");
		await capture("sign-in");
		await fill("E-mail address", email);
		await fill("Password", "wrong-password");
		await press("Sign in");
		await waitForText("The e-mail address or password is not right.");
		await capture("sign-in-invalid");

		await press("Forgot password?");
		await capture("reset-password");
		await press("Send reset link");
		await waitForText("Check your e-mail");
		await capture("reset-password-sent");
		await press("Back to sign in");

		await failRequests(/signInWithPassword/);
		await fill("Password", password);
		await press("Sign in");
		await waitForText("Retry");
		await capture("sign-in-failed");

		await stallRequests(/signInWithPassword/);
		await press("Retry");
		await capture("sign-in-busy");

		await page.unrouteAll({ behavior: "ignoreErrors" });
		await failRequests(/batchGet/);
		await open({ email, password });
		await waitForText("Could not open your account");
		await capture("setup-failed");
		await setOnline(false);
		await waitForText("Offline");
		await capture("setup-offline");
		await setOnline(true);
		await stallRequests(/batchGet/);
		await open();
		await waitForText("Opening your account…");
		await capture("setup-loading");
	},

	async signUp({ open, openDrawerItem, press, fill, waitForText, capture, setOnline }) {
		await open();
		await press("Create an account");
		await capture("sign-up");
		await press("Create account");
		await waitForText("Enter your name.");
		await capture("sign-up-invalid");
		await fill("Your name", "Sample Newcomer");
		await fill("Farm business name", "Cypress Bend Farms");
		await fill("Phone number", "870 555 0163");
		await fill("E-mail address", `${createUniqueId("new")}@example.com`);
		await fill("Password", TEST_PASSWORD);
		await press("Create account");
		await waitForText("Your account is ready");
		await capture("sign-up-verify-phone");

		await press("Not now");
		await openDrawerItem("Profile");
		await press("Unverified e-mail");
		await fill("New e-mail address", `${createUniqueId("changed")}@example.com`);
		await fill("Current password", TEST_PASSWORD);
		await press("Send link");
		await waitForText("Check your e-mail");
		await capture("change-email-sent");
		await press("Done");
		await press("Back");

		await setOnline(false);
		await press("Add your first farm");
		await fill("Farm name", "Home Place");
		await press("Save farm");
		await waitForText("Farm options");
		await press("Back");
		await openDrawerItem("Profile");
		await press("Sign out");
		await waitForText("Sign out with 1 change not synced?");
		await capture("sign-out-pending");
	},

	async phoneCode({ open, openDrawerItem, press, fill, waitForText, capture, failRequests, page }) {
		const phone = createUniquePhone();
		await open();
		await press("Use a phone code");
		await fill("Phone number", "(416) 555-0142");
		await press("Text me a code");
		await waitForText(/^Codes can be sent only/);
		await capture("phone-number-invalid");
		await fill("Phone number", phone);
		await press("Text me a code");
		const code = await inbox.waitForCode(phone);
		await fill("6-digit code", code.slice(0, 4));
		await capture("phone-code");
		await fill("6-digit code", code === "204817" ? "204818" : "204817");
		await waitForText(/^That code is not right/);
		await page.evaluate(() => (window.leveePreview.settings.clockOffsetMs = 30_000));
		await waitForText("Send a new code");
		await capture("phone-code-invalid");

		await fill("6-digit code", code);
		await waitForText("I already have an account");
		await capture("phone-sign-up");
		await press("I already have an account");
		await capture("phone-link");
		await press("Back");

		await failRequests(/completeSignUp/);
		await fill("Your name", "Sample Newcomer");
		await fill("Farm business name", "Cypress Bend Farms");
		await press("Create account");
		await waitForText("Retry");
		await page.unrouteAll();
		await open();
		await waitForText("Finish signing up");
		await capture("sign-up-resume");
		await fill("Your name", "Sample Newcomer");
		await fill("Farm business name", "Cypress Bend Farms");
		await press("Finish");
		await openDrawerItem("Profile");
		await capture("profile-phone-only");
		await press("Add an e-mail address");
		await capture("add-email");
	},

	async profile({ open, openDrawerItem, press, fill, waitForText, capture, failRequests }) {
		await open(getSeedLogin("grower"));
		await openDrawerItem("Profile");
		await waitForText("Verified phone");
		await capture("profile");
		await press("Edit contact details");
		await capture("contact-details");
		await fill("Phone number", "555-0142");
		await press("Save");
		await waitForText(/^Enter a 10-digit/);
		await capture("contact-details-invalid");
		await press("Close");
		await capture("contact-details-discard");
		await press("Discard");
		await press("Verified e-mail");
		await capture("change-email");
		await press("Close");
		await press("Verified phone");
		await capture("change-phone");
		await failRequests(/accounts:lookup/);
		await press("Back");
		await waitForText("Could not refresh");
		await capture("profile-failed");
		await press("What Levee keeps");
		await capture("privacy");
		await press("Back");
		await press("Sign out");
		await capture("sign-out");
	},

	async profileStates({ admin, open, openDrawerItem, press, waitForText, capture, setOnline }) {
		const account = await admin.createAccount({
			name: "A Sample Grower Whose Name Runs To Exactly Sixty Characters.",
			businessName: "Grand Prairie and Lower White River Rice Growers Partnership",
			email: `${createUniqueId("grand.prairie.rice.office")}@example.com`,
			isEmailVerified: false,
		});
		await open(account, { notificationPermission: "undetermined", notificationAnswer: "denied" });
		await openDrawerItem("Rebates");
		await waitForText("Get a reminder before a deadline?");
		await capture("reminder-offer");
		await press("Not now");
		await press("Back");
		await openDrawerItem("Profile");
		await waitForText("Allow");
		await capture("profile-long-names", { height: PROFILE_HEIGHT });
		await press("Allow");
		await setOnline(false);
		await press("Metric");
		await capture("profile-offline-denied", { height: PROFILE_HEIGHT });
	},

	async deletion({ admin, open, openDrawerItem, press, waitForText, capture, failRequests }) {
		const account = await admin.createAccount();
		await open(account);
		await openDrawerItem("Profile");
		await press("Delete account");
		await capture("delete");
		await failRequests(/deleteAccount/);
		await press("Delete my account");
		await capture("delete-confirm");
		await press("Delete everything");
		await waitForText("Retry");
		await capture("delete-failed");

		await admin.updateRecord("users", account.uid, { deletionStartedAt: Date.now() });
		await open();
		await waitForText("Your account is not fully deleted yet");
		await capture("delete-unfinished");
	},
};
