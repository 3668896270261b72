import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { setAccountRole } from "../../functions/scripts/accountRole.js";
import { createTestServer } from "../support/testServer";

let server;
let uid;

async function getRoles() {
	const { customClaims } = await server.auth.getUser(uid);
	const profile = (await server.db.doc(`users/${uid}`).get()).data();
	return { claim: customClaims?.role, profile: profile.role };
}

/** The child process inherits the emulator addresses of this one. */
function runScript(args, projectId = server.projectId) {
	return promisify(execFile)(process.execPath, ["functions/scripts/setRole.js", ...args], {
		env: { ...process.env, GOOGLE_CLOUD_PROJECT: projectId },
	});
}

beforeEach(async () => {
	server = createTestServer();
	({ uid } = await server.createCaller({ email: "clerk@example.com", phone: "+18705550142" }));
	await server.auth.updateUser(uid, { emailVerified: true, phoneNumber: "+18705550199" });
});

test.each([" Clerk@Example.com ", "(870) 555-0199", "+1 870 555 0199"])(
	"grants staff to the account of %j",
	async (identifier) => {
		await setAccountRole(server, identifier, "staff");

		expect(await getRoles()).toEqual({ claim: "staff", profile: "staff" });
	},
);

test("removes staff", async () => {
	await setAccountRole(server, "clerk@example.com", "staff");

	await setAccountRole(server, "clerk@example.com", "grower");

	expect(await getRoles()).toEqual({ claim: "grower", profile: "grower" });
});

test("keeps the account's other claims", async () => {
	await server.auth.setCustomUserClaims(uid, { region: "delta" });

	await setAccountRole(server, "clerk@example.com", "staff");

	expect((await server.auth.getUser(uid)).customClaims).toEqual({ region: "delta", role: "staff" });
});

test.each([
	[
		"an unknown role",
		"clerk@example.com",
		"admin",
		'role must be staff or grower, received "admin"',
	],
	["an unknown address", "nobody@example.com", "staff", "no account signs in with"],
	[
		"a number that is only typed into a profile",
		"870-555-0142",
		"staff",
		"no account signs in with",
	],
	["text that is no identifier", "clerk", "staff", "must be an e-mail address or a US phone"],
])("refuses %s", async (description, identifier, role, message) => {
	await expect(setAccountRole(server, identifier, role)).rejects.toThrow(message);
});

test("refuses staff for an unverified address", async () => {
	await server.auth.updateUser(uid, { emailVerified: false });

	await expect(setAccountRole(server, "clerk@example.com", "staff")).rejects.toThrow("unverified");
});

test("refuses an account that is being deleted", async () => {
	await server.db.doc(`users/${uid}`).update({ deletionStartedAt: 1 });

	await expect(setAccountRole(server, "clerk@example.com", "staff")).rejects.toThrow("deleted");
});

test("the script reads a phone number that arrives as several arguments", async () => {
	await runScript(["870", "555", "0199", "Staff"]);

	expect(await getRoles()).toEqual({ claim: "staff", profile: "staff" });
});

test("the script prints its usage without a role", async () => {
	await expect(runScript(["clerk@example.com"])).rejects.toMatchObject({
		code: 1,
		stderr: expect.stringContaining("Usage: npm run set-role"),
	});
});

test("the script names a missing project id", async () => {
	await expect(runScript(["clerk@example.com", "staff"], "")).rejects.toMatchObject({
		code: 1,
		stderr: expect.stringContaining("GOOGLE_CLOUD_PROJECT"),
	});
});
