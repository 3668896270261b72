import { DAY_MS, HOUR_MS, SECOND_MS } from "@levee/domain";
import { Timestamp } from "firebase/firestore/lite";
import { createUniqueId } from "../../dev/emulators/emulatorAdmin.js";
import { buildFarm, buildField } from "../../dev/fixtures/farmFixtures.js";
import { pullCollection } from "../../store/sync/pull";
import { admin } from "../support/admin";
import { createSyncPhone } from "../support/syncPhone";

/** An account whose fields were all written at one instant an hour ago, and a new phone. */
async function setUpAccount(fieldCount) {
	const account = await admin.createAccount();
	const farm = buildFarm(account.uid);
	const syncedAt = Timestamp.fromMillis(Date.now() - HOUR_MS);
	const fields = Array.from({ length: fieldCount }, () => buildField(farm, { syncedAt }));
	await admin.writeRecords("fields", fields);
	const getStorageKey = (id) => `levee/v1/${account.uid}/fields/${id}`;
	return { farm, fields, getStorageKey, phone: await createSyncPhone(account) };
}

test("pages through records that share one timestamp", async () => {
	const { phone } = await setUpAccount(260);

	await phone.sync();

	expect(phone.getRecords("fields")).toHaveLength(260);
});

test("downloads nothing when an unchanged account is reopened", async () => {
	const { phone } = await setUpAccount(3);
	await phone.sync();
	phone.downloadCount = 0;

	await phone.restart();
	await phone.sync();

	expect(phone.downloadCount).toBe(0);
});

test("finds a write that committed after one with a later timestamp", async () => {
	const { phone, farm } = await setUpAccount(0);
	const nowMs = Date.now();
	await admin.writeRecords("fields", [
		buildField(farm, { syncedAt: Timestamp.fromMillis(nowMs + SECOND_MS) }),
	]);
	phone.afterPage = async () => {
		phone.afterPage = null;
		await admin.writeRecords("fields", [
			buildField(farm, { syncedAt: Timestamp.fromMillis(nowMs) }),
		]);
	};
	await phone.dispatch(pullCollection("fields"));

	await phone.dispatch(pullCollection("fields"));

	expect(phone.getRecords("fields")).toHaveLength(2);
});

test("keeps a newer pending edit", async () => {
	const { phone, fields } = await setUpAccount(1);
	const [{ id }] = fields;
	await phone.sync();
	phone.beforeWrite = () => new Promise(() => {});
	await phone.save("fields", { id, acres: 42 });
	await admin.updateRecord("fields", id, { acres: 41, updatedAt: 2 });

	await phone.dispatch(pullCollection("fields"));

	expect(phone.getRecord("fields", id).acres).toBe(42);
});

test.each(['{"server":{"id":', "null", "7", '{"edit":{}}'])(
	"opens the other records when one is stored as %s",
	async (text) => {
		const { phone, fields, getStorageKey } = await setUpAccount(3);
		await phone.sync();

		phone.storage.values.set(getStorageKey(fields[0].id), text);
		await phone.restart();

		expect(phone.getRecords("fields")).toHaveLength(2);
	},
);

test("downloads a corrupt record again", async () => {
	const { phone, fields, getStorageKey } = await setUpAccount(3);
	await phone.sync();
	phone.storage.values.set(getStorageKey(fields[0].id), "{");
	await phone.restart();

	await phone.sync();

	expect(phone.getRecords("fields")).toHaveLength(3);
});

test.each(["{", "7", '{"cursor":{"seconds":"x"}}'])(
	"pulls everything when each bookkeeping value is %s",
	async (text) => {
		const { phone, farm } = await setUpAccount(2);
		await phone.sync();
		await phone.restart();
		await admin.writeRecords("fields", [buildField(farm)]);
		for (const key of phone.storage.values.keys()) {
			if (/\/(checkpoints|slices)\//.test(key)) phone.storage.values.set(key, text);
		}

		await phone.restart();
		await phone.sync();

		expect(phone.getRecords("fields")).toHaveLength(3);
	},
);

test("pulls recent cash bids on a phone whose clock is years ahead", async () => {
	const { phone } = await setUpAccount(0);
	const bid = { id: createUniqueId(), deletedAt: 1 };
	await admin.writeRecords("cashBids", [bid]);
	phone.skewMs = 1200 * DAY_MS;

	await phone.dispatch(pullCollection("cashBids"));

	expect(phone.downloadCount).toBeGreaterThan(0);
});

test("adopts a later server write that has an earlier updatedAt", async () => {
	const { phone, farm } = await setUpAccount(0);
	const claim = { id: createUniqueId(), growerId: farm.ownerId, note: "first", updatedAt: 2 };
	await admin.writeRecords("rebateClaims", [claim]);
	await phone.dispatch(pullCollection("rebateClaims"));

	await admin.updateRecord("rebateClaims", claim.id, { note: "second", updatedAt: 1 });
	await phone.dispatch(pullCollection("rebateClaims"));

	expect(phone.getRecord("rebateClaims", claim.id).note).toBe("second");
});
