import { createTestServer } from "../support/testServer";

const DETAILS = { name: " Test Grower ", businessName: "Test Farms", phone: "(870) 555-0142" };

async function createNewcomer(server) {
	const { uid } = await server.auth.createUser({ email: "new@example.com" });
	return { uid, token: {} };
}

async function getRoles(server, uid) {
	const [profile] = await server.getRecords("users");
	return { profile: profile.role, claim: (await server.auth.getUser(uid)).customClaims.role };
}

test("completeSignUp creates a profile with the address of the sign-in", async () => {
	const server = createTestServer({ nowMs: 1_800_000_000_000 });
	const caller = await createNewcomer(server);

	await server.call("completeSignUp", caller, { ...DETAILS, email: "other@example.com" });

	expect(await server.getRecords("users")).toEqual([
		{
			id: caller.uid,
			role: "grower",
			name: "Test Grower",
			businessName: "Test Farms",
			email: "new@example.com",
			phone: "+18705550142",
			units: "imperial",
			notificationSettings: { rebateDeadlines: true, invoicesDue: true },
			searchTerms: expect.arrayContaining(["farms", "grower", "0142", "new"]),
			createdAt: 1_800_000_000_000,
			deletionStartedAt: null,
			syncedAt: expect.anything(),
		},
	]);
});

test("nobody can set their own role through completeSignUp", async () => {
	const server = createTestServer();
	const caller = await createNewcomer(server);

	await server.call("completeSignUp", caller, { ...DETAILS, role: "staff" });

	expect(await getRoles(server, caller.uid)).toEqual({ profile: "grower", claim: "grower" });
});

test("a demoted staff member does not regain the role through completeSignUp", async () => {
	const server = createTestServer();
	const { uid } = await server.createCaller();

	await server.call("completeSignUp", { uid, token: { role: "staff" } }, DETAILS);

	expect(await getRoles(server, uid)).toEqual({ profile: "grower", claim: "grower" });
});

test("completeSignUp leaves an existing profile as it is", async () => {
	const server = createTestServer();
	const caller = await server.createCaller({ role: "staff", name: "First Name" });

	await server.call("completeSignUp", caller, DETAILS);

	expect(await server.getRecords("users")).toMatchObject([{ role: "staff", name: "First Name" }]);
});

test("completeSignUp does not make the typed number a sign-in", async () => {
	const server = createTestServer();
	const caller = await createNewcomer(server);

	await server.call("completeSignUp", caller, DETAILS);

	expect((await server.auth.getUser(caller.uid)).phoneNumber).toBeUndefined();
});

test.each(["completeSignUp", "syncProfileEmail", "deleteAccount"])(
	"%s refuses a signed-out caller",
	async (functionName) => {
		await expect(createTestServer().call(functionName, null, DETAILS)).rejects.toMatchObject({
			code: "unauthenticated",
		});
	},
);

test("syncProfileEmail copies a changed address to the profile and its search terms", async () => {
	const server = createTestServer();
	const caller = await server.createCaller();
	await server.auth.updateUser(caller.uid, { email: "changed@example.com" });

	await server.call("syncProfileEmail", caller);

	expect(await server.getRecords("users")).toMatchObject([
		{ email: "changed@example.com", searchTerms: expect.arrayContaining(["changed"]) },
	]);
});
