import { WriteBatch } from "firebase-admin/firestore";
import { writeOwnedRecords } from "../../dev/fixtures/accountFixtures.js";
import { buildFarm, buildField } from "../../dev/fixtures/farmFixtures.js";
import { createPhoneCodeServer, TEST_PHONE } from "../support/phoneCodeServer";

const DETAILS = { name: "Test Grower", businessName: "Test Farms", phone: TEST_PHONE };

async function createGrower(counts) {
	const server = createPhoneCodeServer();
	const grower = await server.createCaller();
	await writeOwnedRecords(server, grower.uid, counts);
	return { server, grower };
}

/** Resolves to the names of the collections with a document that mentions `uid` anywhere. */
async function findCollectionsOf(server, uid) {
	const names = (await server.db.listCollections()).map(({ id }) => id);
	const recordLists = await Promise.all(names.map(server.getRecords));
	return names.filter((name, index) => JSON.stringify(recordLists[index]).includes(uid));
}

const FAILURE = new Error("injected failure");
const FAILING_STEPS = {
	"a batch of records": () =>
		jest.spyOn(WriteBatch.prototype, "delete").mockImplementationOnce(() => {
			throw FAILURE;
		}),
	"marking the sign-in": ({ auth }) =>
		jest.spyOn(auth, "setCustomUserClaims").mockRejectedValueOnce(FAILURE),
	"removing the sign-in": ({ auth }) =>
		jest.spyOn(auth, "deleteUser").mockRejectedValueOnce(FAILURE),
};

afterEach(() => jest.restoreAllMocks());

test("no document belongs to the grower afterwards, except invoices", async () => {
	const { server, grower } = await createGrower();

	await server.call("deleteAccount", grower);

	expect(await findCollectionsOf(server, grower.uid)).toEqual(["invoices"]);
});

test("removes what the weather functions stored for the grower", async () => {
	const server = createPhoneCodeServer();
	const grower = await server.createCaller();
	const field = buildField(buildFarm(grower.uid));
	await server.writeRecords("fields", [field]);
	await server.call("getFieldWeather", grower, { fieldId: field.id });

	await server.call("deleteAccount", grower);

	expect(await server.db.listCollections()).toEqual([]);
});

test("removes the sign-in and the codes of its verified number", async () => {
	const { server, grower } = await createGrower();
	await server.auth.updateUser(grower.uid, { phoneNumber: TEST_PHONE });
	await server.requestCode();

	await server.call("deleteAccount", grower);

	expect((await server.auth.listUsers()).users).toEqual([]);
	expect(await server.getRecords("phoneCodes")).toEqual([]);
});

test("removes a sign-in with a verified number when no SMS gateway is configured", async () => {
	const server = createPhoneCodeServer({ getSmsGateway: () => null, getPhoneCodeKey: null });
	const grower = await server.createCaller();
	await server.auth.updateUser(grower.uid, { phoneNumber: TEST_PHONE });

	await server.call("deleteAccount", grower);

	expect((await server.auth.listUsers()).users).toEqual([]);
});

test("keeps the send limits of a number that was only typed into the profile", async () => {
	const { server, grower } = await createGrower();
	await server.requestCode(TEST_PHONE);

	await server.call("deleteAccount", grower);

	await expect(server.requestCode(TEST_PHONE)).rejects.toMatchObject({
		details: { reason: "resendTooSoon" },
	});
});

test("leaves another grower's documents", async () => {
	const { server, grower } = await createGrower();

	await server.call("deleteAccount", await server.createCaller());

	expect(await findCollectionsOf(server, grower.uid)).toHaveLength(10);
});

test("completes for a large account", async () => {
	const counts = { fields: 500, weatherCache: 500, calibrationRuns: 1100 };
	const { server, grower } = await createGrower(counts);

	await server.call("deleteAccount", grower);

	expect(await findCollectionsOf(server, grower.uid)).toEqual(["invoices"]);
});

test("succeeds when repeated after its response was lost", async () => {
	const { server, grower } = await createGrower();
	await server.call("deleteAccount", grower);

	expect(await server.call("deleteAccount", grower)).toEqual({});
});

test("the old token cannot recreate the profile", async () => {
	const { server, grower } = await createGrower();
	await server.call("deleteAccount", grower);

	await expect(server.call("completeSignUp", grower, DETAILS)).rejects.toMatchObject({
		details: { reason: "accountDeleted" },
	});
});

describe.each(Object.keys(FAILING_STEPS))("after a failure at %s", (stepName) => {
	async function failDeletion() {
		const { server, grower } = await createGrower();
		FAILING_STEPS[stepName](server);
		await expect(server.call("deleteAccount", grower)).rejects.toThrow("injected failure");
		return { server, grower };
	}

	test("a retry completes the deletion", async () => {
		const { server, grower } = await failDeletion();

		await server.call("deleteAccount", grower);

		expect(await findCollectionsOf(server, grower.uid)).toEqual(["invoices"]);
		expect((await server.auth.listUsers()).users).toEqual([]);
	});

	test("completeSignUp refuses the account", async () => {
		const { server, grower } = await failDeletion();

		await expect(server.call("completeSignUp", grower, DETAILS)).rejects.toMatchObject({
			details: { reason: "accountDeleted" },
		});
	});
});

test("findDeletedAccounts names the deleted and half-deleted accounts only", async () => {
	const server = createPhoneCodeServer();
	const active = await server.createCaller();
	const halfDeleted = await server.createCaller({ deletionStartedAt: 1 });
	const uids = [active.uid, halfDeleted.uid, "deleted-uid"];

	expect(await server.call("findDeletedAccounts", null, { uids })).toEqual({
		deletedUids: [halfDeleted.uid, "deleted-uid"],
	});
});
