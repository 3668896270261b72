import { screen } from "@testing-library/react-native";
import { admin } from "../support/admin";
import { launchSignedIn } from "../support/testPhone";
import { openDrawerItem } from "../support/userActions";

test("check 12: a grower has no Staff tab", async () => {
	await launchSignedIn(await admin.createAccount());

	expect(screen.queryByRole("tab", { name: "Staff" })).toBeNull();
});

test("a staff member has the Staff tab", async () => {
	await launchSignedIn(await admin.createAccount({ role: "staff" }));

	expect(screen.getByRole("tab", { name: "Staff" })).toBeOnTheScreen();
});

test("opens offline after a restart", async () => {
	const phone = await launchSignedIn(await admin.createAccount());

	await phone.setOnline(false);
	await phone.restart();

	expect(await screen.findByRole("tab", { name: "Farms" })).toBeOnTheScreen();
});

test("opens after a restart while every request hangs", async () => {
	const phone = await launchSignedIn(await admin.createAccount());

	phone.interceptRequest = () => new Promise(() => {});
	await phone.restart();

	expect(await screen.findByRole("tab", { name: "Farms" })).toBeOnTheScreen();
});

test("opens the sync status from the drawer", async () => {
	await launchSignedIn(await admin.createAccount());

	await openDrawerItem(/^Sync:/);

	expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
});
