import { screen, waitFor } from "@testing-library/react-native";
import { buildFarm } from "../../dev/fixtures/farmFixtures.js";
import { admin } from "../support/admin";
import { createTestPhone } from "../support/testPhone";
import { answerDialog, openDrawerItem, press } from "../support/userActions";

// The stored values of format version 1, written out so that a later release must still open them.
function buildStoredEntry(farm, { isRejected }) {
	const { updatedAt, ...record } = farm;
	return {
		server: null,
		edit: { record, editedAt: 1000, minUpdatedAt: 1, updatedAt: 1000, isRejected },
	};
}

async function launchWithRejectedFarm() {
	const account = await admin.createAccount();
	const farm = buildFarm(account.uid);
	const phone = createTestPhone();
	const entry = buildStoredEntry(farm, { isRejected: true });
	phone.storage.values.set(`levee/v1/${account.uid}/farms/${farm.id}`, JSON.stringify(entry));
	await phone.launch(account);
	await screen.findByRole("tab", { name: "Farms" });
	await openDrawerItem("Sync: 1 change not accepted");
	await screen.findByText("Not accepted");
	return farm;
}

test("sends a rejected change when the grower retries it", async () => {
	const farm = await launchWithRejectedFarm();

	await press("Retry");

	await waitFor(async () => expect(await admin.getRecord("farms", farm.id)).not.toBeNull());
});

test("removes a rejected change when the grower discards it", async () => {
	await launchWithRejectedFarm();

	await press("Discard");
	await answerDialog("Discard change");

	expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
});
