import { createTestServer } from "../support/testServer";

test("getServerTime returns the server's clock", async () => {
	const server = createTestServer({ nowMs: 1_800_000_000_000 });

	const result = await server.call("getServerTime", await server.createCaller());

	expect(result).toEqual({ nowMs: 1_800_000_000_000 });
});

test("getServerTime refuses a signed-out caller", async () => {
	const server = createTestServer();

	await expect(server.call("getServerTime", null)).rejects.toMatchObject({
		code: "unauthenticated",
	});
});
