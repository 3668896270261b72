import { buildFarm, buildField } from "../../dev/fixtures/farmFixtures.js";
import { discardEdit, retryRejectedEdit } from "../../store/records/recordEdits";
import { pushEdits } from "../../store/sync/push";
import { admin } from "../support/admin";
import { createSyncPhone } from "../support/syncPhone";

async function setUpPhone() {
	const account = await admin.createAccount();
	return { uid: account.uid, farm: buildFarm(account.uid), phone: await createSyncPhone(account) };
}

function buildFields(farm, fieldCount) {
	return Array.from({ length: fieldCount }, () => buildField(farm));
}

test("sends an offline edit after a restart", async () => {
	const { phone, farm } = await setUpPhone();
	phone.setConnection("offline");
	await phone.save("farms", farm);
	await phone.restart();

	phone.setConnection("online");
	await phone.sync();

	expect(await admin.getRecord("farms", farm.id)).toMatchObject({ name: "Home Place" });
});

test("sends 250 edits in batches of 20", async () => {
	const { phone, farm } = await setUpPhone();

	await phone.save("fields", ...buildFields(farm, 250));
	await phone.sync();

	expect(phone.writeRequestCount).toBe(13);
});

test("retries by itself after a lost response, and creates one record", async () => {
	const { phone, farm, uid } = await setUpPhone();
	phone.setConnection("losesResponses");
	await phone.save("farms", farm);
	await phone.dispatch(pushEdits());

	phone.connection = "online";
	while (phone.countUnsentEdits() > 0) await new Promise((resolve) => setTimeout(resolve, 100));

	expect(await admin.findRecords("farms", "ownerId", uid)).toHaveLength(1);
});

test("sends an edit that was made during a push", async () => {
	const { phone, farm } = await setUpPhone();
	const hasEdited = new Promise((resolve) => {
		phone.beforeWrite = async () => {
			phone.beforeWrite = null;
			resolve(await phone.save("farms", { id: farm.id, name: "Renamed" }));
		};
	});

	await phone.save("farms", farm);
	await hasEdited;
	await phone.dispatch(pushEdits());

	expect(await admin.getRecord("farms", farm.id)).toMatchObject({ name: "Renamed" });
});

test("keeps and marks a denied record", async () => {
	const { phone, farm } = await setUpPhone();
	const field = buildField(farm, { acres: 0 });

	await phone.save("fields", field);
	await phone.sync();

	expect(phone.getRecord("fields", field.id).syncStatus).toBe("rejected");
});

test("sends the rest of a batch that holds a denied record", async () => {
	const { phone, farm, uid } = await setUpPhone();

	await phone.save(
		"fields",
		...buildFields(farm, 5),
		buildField(farm, { acres: 0 }),
		...buildFields(farm, 4),
	);
	await phone.sync();

	expect(await admin.findRecords("fields", "ownerId", uid)).toHaveLength(9);
});

test("sends a rejected edit again on retry", async () => {
	const { phone, farm, uid } = await setUpPhone();
	await admin.updateRecord("users", uid, { deletionStartedAt: 1 });
	await phone.save("farms", farm);
	await phone.dispatch(pushEdits());
	await admin.updateRecord("users", uid, { deletionStartedAt: null });

	await phone.dispatch(retryRejectedEdit("farms", farm.id));

	expect(await admin.getRecord("farms", farm.id)).not.toBeNull();
});

test("returns to the server's copy when a rejected edit is discarded", async () => {
	const { phone, farm } = await setUpPhone();
	await phone.save("farms", farm);
	await phone.sync();
	await phone.save("farms", { id: farm.id, name: "" });
	await phone.sync();

	await phone.dispatch(discardEdit("farms", farm.id));

	expect(phone.getRecord("farms", farm.id).name).toBe("Home Place");
});

test("rejects a save that storage refuses, and leaves the store unchanged", async () => {
	const { phone, farm } = await setUpPhone();
	phone.storage.isFull = true;

	await expect(phone.save("farms", farm)).rejects.toMatchObject({ code: "storage-failed" });
	expect(phone.getRecords("farms")).toEqual([]);
});

test("does not discard an edit that is only pending", async () => {
	const { phone, farm } = await setUpPhone();
	phone.setConnection("offline");
	await phone.save("farms", farm);

	await phone.dispatch(discardEdit("farms", farm.id));

	expect(phone.getRecord("farms", farm.id).syncStatus).toBe("pending");
});
