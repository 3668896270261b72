import { screen } from "@testing-library/react-native";
import { createInbox } from "../../dev/emulators/inbox.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";
import { createTestPhone } from "./testPhone";
import { answerDialog, openDrawerItem, openTab, press, typeInto } from "./userActions";

export const inbox = createInbox(TEST_SUITE);

export const findSignInScreen = () => screen.findByRole("button", { name: "Create an account" });
export const findTabs = () => screen.findByRole("tab", { name: "Farms" });

export async function launchSignedOut(phoneOptions) {
	const phone = createTestPhone(phoneOptions);
	await phone.launch();
	await findSignInScreen();
	return phone;
}

export async function signIn({ email, password }, buttonName = "Sign in") {
	await typeInto("E-mail address", email);
	await typeInto("Password", password);
	await press(buttonName);
}

export async function signOut() {
	await openDrawerItem("Profile");
	await press("Sign out");
	await answerDialog("Sign out");
	await findSignInScreen();
}

/** Asks for a code on the first step of a phone verification, and resolves to it. */
export async function requestCode(phoneNumber) {
	await typeInto("Phone number", phoneNumber);
	await press("Text me a code");
	await screen.findByText("Enter your code");
	return inbox.waitForCode(phoneNumber);
}

export async function verifyPhone(phoneNumber) {
	await typeInto("6-digit code", await requestCode(phoneNumber));
}

/** Makes `phone` fail the requests whose URL contains `urlPart`, as a lost connection does. */
export function failRequests(phone, urlPart) {
	phone.interceptRequest = (url) => {
		if (url.includes(urlPart)) throw new TypeError("Network request failed");
	};
}

/** Returns the keys in the storage of `phone` whose name or value mentions `uid`. */
export function findStoredKeys(phone, uid) {
	return [...phone.storage.values].filter((pair) => pair.join().includes(uid)).map(([key]) => key);
}

export function getReminderIds(phone) {
	return phone.notifications.scheduledReminders.map(({ id }) => id);
}

/** Adds a farm while `phone` is offline, so that it stays pending. */
export async function addPendingFarm(phone, name) {
	await phone.setOnline(false);
	await openTab("Farms");
	await press(/^Add (your first )?farm$/);
	await typeInto("Farm name", name);
	await press("Save farm");
	await screen.findByRole("heading", { name });
	await press("Back");
}

/** Returns the text and the accessibility labels of every mounted screen, hidden ones included. */
export function listRenderedTexts() {
	const getText = (node) => (typeof node === "string" ? node : node.children.map(getText).join(""));
	return screen.UNSAFE_root.findAll((node) => typeof node.type === "string").flatMap((node) =>
		[
			node.type === "Text" && getText(node),
			node.props.accessibilityLabel ?? node.props["aria-label"],
		].filter(Boolean),
	);
}
