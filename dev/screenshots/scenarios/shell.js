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
};
