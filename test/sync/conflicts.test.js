import { HOUR_MS, MINUTE_MS } from "@levee/domain";
import { buildFarm, buildField } from "../../dev/fixtures/farmFixtures.js";
import { admin } from "../support/admin";
import { createSyncPhone } from "../support/syncPhone";

const SKEW_TO_2030_MS = Date.parse("2030-06-01") - Date.now();

/** Two synced phones that share one 40-acre field. The clock starts three hours ago. */
async function setUpTwoPhones() {
	const account = await admin.createAccount();
	const field = buildField(buildFarm(account.uid));
	await admin.writeRecords("fields", [field]);
	const clock = { nowMs: Date.now() - 3 * HOUR_MS };
	const phoneA = await createSyncPhone(account, { getTrueTime: () => clock.nowMs });
	const phoneB = await createSyncPhone(account, { getTrueTime: () => clock.nowMs });
	await Promise.all([phoneA.sync(), phoneB.sync()]);

	async function reconnectAndGetAcres() {
		for (const phone of [phoneB, phoneA, phoneB]) {
			phone.setConnection("online");
			await phone.sync();
		}
		return [phoneA, phoneB].map((phone) => phone.getRecord("fields", field.id)?.acres ?? "deleted");
	}
	return { phoneA, phoneB, id: field.id, clock, reconnectAndGetAcres };
}

test("an earlier offline edit loses to a later one that arrived first", async () => {
	const { phoneA, phoneB, id, clock, reconnectAndGetAcres } = await setUpTwoPhones();
	phoneA.setConnection("offline");

	await phoneA.save("fields", { id, acres: 41 });
	clock.nowMs += HOUR_MS;
	await phoneB.save("fields", { id, acres: 42 });
	clock.nowMs += HOUR_MS;

	expect(await reconnectAndGetAcres()).toEqual([42, 42]);
});

test("an earlier offline edit does not undo a later deletion", async () => {
	const { phoneA, phoneB, id, clock, reconnectAndGetAcres } = await setUpTwoPhones();
	phoneA.setConnection("offline");

	await phoneA.save("fields", { id, acres: 41 });
	clock.nowMs += HOUR_MS;
	await phoneB.remove("fields", id);

	expect(await reconnectAndGetAcres()).toEqual(["deleted", "deleted"]);
});

test("a save restores a record whose deletion arrived while its form was open", async () => {
	const { phoneA, phoneB, id, clock, reconnectAndGetAcres } = await setUpTwoPhones();
	await phoneB.remove("fields", id);
	await reconnectAndGetAcres();

	clock.nowMs += MINUTE_MS;
	await phoneA.save("fields", { id, acres: 41 });

	expect(await reconnectAndGetAcres()).toEqual([41, 41]);
});

test("a phone whose clock says 2030 does not lock a record", async () => {
	const { phoneA, phoneB, id, clock, reconnectAndGetAcres } = await setUpTwoPhones();
	phoneA.skewMs = SKEW_TO_2030_MS;
	await phoneA.save("fields", { id, acres: 41 });
	await phoneA.sync();

	clock.nowMs += MINUTE_MS;
	await phoneB.save("fields", { id, acres: 42 });

	expect(await reconnectAndGetAcres()).toEqual([42, 42]);
});

test("an edit stamped 2030 is accepted after the clock is corrected", async () => {
	const { phoneA, id, reconnectAndGetAcres } = await setUpTwoPhones();
	phoneA.setConnection("offline");
	phoneA.skewMs = SKEW_TO_2030_MS;
	await phoneA.save("fields", { id, acres: 41 });

	phoneA.skewMs = 0;

	expect(await reconnectAndGetAcres()).toEqual([41, 41]);
});

test("an edit is later than the version it changed, whatever the clock says", async () => {
	const { phoneA, phoneB, id, clock, reconnectAndGetAcres } = await setUpTwoPhones();
	await phoneB.save("fields", { id, acres: 42 });
	await reconnectAndGetAcres();

	clock.nowMs -= HOUR_MS;
	await phoneA.save("fields", { id, acres: 43 });

	expect(await reconnectAndGetAcres()).toEqual([43, 43]);
});
