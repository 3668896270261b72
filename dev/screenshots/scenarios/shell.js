import { getSeedLogin } from "../../seed/accounts.js";

export const scenarios = {
	async drawer({ open, press, waitForText, capture }) {
		await open(getSeedLogin("grower"));
		await waitForText("Markets");
		await press("Open menu");
		await waitForText("Everything is synced");
		await capture("drawer");
		await press(/^Sync:/);
		await waitForText("Nothing waiting");
		await capture("sync-empty");
	},

	async unsentEdits({ admin, open, press, fill, setOnline, openDrawerItem, waitForText, capture }) {
		const account = await admin.createAccount();
		await open(account);
		await waitForText("Add your first farm");
		// The rules refuse every write of an account that is being deleted.
		await admin.updateRecord("users", account.uid, { deletionStartedAt: 1 });
		await press("Add your first farm");
		await fill("Farm name", "Home Place");
		await press("Save farm");
		await waitForText("1 change not accepted");
		await admin.updateRecord("users", account.uid, { deletionStartedAt: null });
		await press("Back");
		await setOnline(false);
		await press("Add farm");
		await fill("Farm name", "Grandmother's Long Bottom East of the Cypress Brake Crossing");
		await press("Save farm");
		await waitForText("Farm options");
		await press("Back");
		await openDrawerItem(/^Sync:/);
		await waitForText("Retry");
		await capture("sync-unsent");
		await press("Discard");
		await capture("sync-discard");
	},
};
