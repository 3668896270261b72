import { MINUTE_MS } from "@levee/domain";
import { createPhoneCodeServer, TEST_PHONE } from "../support/phoneCodeServer";

const getTokenUid = (customToken) =>
	JSON.parse(Buffer.from(customToken.split(".")[1], "base64url")).uid;

function redeemProof(server, caller, input) {
	return server.call("redeemPhoneProof", caller, { phone: TEST_PHONE, ...input });
}

async function addPhone(server, caller) {
	const { phoneProof } = await server.provePhone();
	return redeemProof(server, caller, { phoneProof, purpose: "addToAccount" });
}

async function listUids(server) {
	return (await server.auth.listUsers()).users.map(({ uid }) => uid);
}

test("a correct code signs in to the account that verified the number", async () => {
	const server = createPhoneCodeServer();
	const { uid } = await server.createCaller();
	await server.auth.updateUser(uid, { phoneNumber: TEST_PHONE });

	const { customToken } = await server.provePhone();

	expect(getTokenUid(customToken)).toBe(uid);
});

test("a number typed into a profile never signs in to that account", async () => {
	const server = createPhoneCodeServer();
	const { uid } = await server.createCaller({ phone: TEST_PHONE });

	const { customToken, phoneProof } = await server.provePhone();
	const signUp = await redeemProof(server, null, { phoneProof, purpose: "createAccount" });

	expect(customToken).toBeNull();
	expect(getTokenUid(signUp.customToken)).not.toBe(uid);
});

test("a repeated sign-up request creates one sign-in", async () => {
	const server = createPhoneCodeServer();
	const { phoneProof } = await server.provePhone();

	await redeemProof(server, null, { phoneProof, purpose: "createAccount" });
	const { customToken } = await redeemProof(server, null, { phoneProof, purpose: "createAccount" });

	expect(await listUids(server)).toEqual([getTokenUid(customToken)]);
});

test("adding a number to an existing account leaves no second one", async () => {
	const server = createPhoneCodeServer();
	const caller = await server.createCaller();

	await addPhone(server, caller);

	expect((await server.auth.listUsers()).users).toMatchObject([
		{ uid: caller.uid, phoneNumber: TEST_PHONE },
	]);
});

test("adding a number removes the unfinished phone sign-up that held it", async () => {
	const server = createPhoneCodeServer();
	const caller = await server.createCaller();
	await server.auth.createUser({ phoneNumber: TEST_PHONE });

	await addPhone(server, caller);

	expect(await listUids(server)).toEqual([caller.uid]);
});

test("a number that signs in to another account is not added", async () => {
	const server = createPhoneCodeServer();
	const holder = await server.createCaller();
	await server.auth.updateUser(holder.uid, { phoneNumber: TEST_PHONE });

	await expect(addPhone(server, await server.createCaller())).rejects.toMatchObject({
		details: { reason: "phoneInUse" },
	});
});

test("a signed-out caller adds no number", async () => {
	await expect(addPhone(createPhoneCodeServer(), null)).rejects.toMatchObject({
		code: "unauthenticated",
	});
});

test("the proof of one number does not redeem another", async () => {
	const server = createPhoneCodeServer();
	await server.provePhone(TEST_PHONE);
	const { phoneProof } = await server.provePhone("+18705550177");

	await expect(
		redeemProof(server, null, { phoneProof, purpose: "createAccount" }),
	).rejects.toMatchObject({ details: { reason: "proofExpired" } });
});

test("a proof expires after 30 minutes", async () => {
	const server = createPhoneCodeServer();
	const { phoneProof } = await server.provePhone();

	server.nowMs += 30 * MINUTE_MS;

	await expect(
		redeemProof(server, null, { phoneProof, purpose: "createAccount" }),
	).rejects.toMatchObject({ details: { reason: "proofExpired" } });
});
