import { json } from "node:stream/consumers";
import { startLoopbackServer } from "../../test/support/loopbackServer.js";
import { createHttpSmsGateway } from "./httpSmsGateway.js";

const TEXT = { to: "+18705550142", body: "004217 is your Levee code.", validitySeconds: 600 };

/** Starts a loopback server that records each request and then calls `respond(response)`. */
async function startGateway(respond, options) {
	const requests = [];
	const url = await startLoopbackServer(async (request, response) => {
		requests.push({ method: request.method, headers: request.headers, body: await json(request) });
		respond(response);
	});
	return { gateway: createHttpSmsGateway({ url, token: "test-token", ...options }), requests };
}

const respondWith = (status, headers) => (response) =>
	response.writeHead(status, headers).end(JSON.stringify(TEXT));

test("posts the text as JSON with the bearer token", async () => {
	const { gateway, requests } = await startGateway(respondWith(200));

	await gateway.sendText(TEXT);

	expect(requests).toMatchObject([
		{
			method: "POST",
			headers: { authorization: "Bearer test-token", "content-type": "application/json" },
			body: TEXT,
		},
	]);
});

test.each([200, 202, 204])("reports status %i as accepted", async (status) => {
	const { gateway } = await startGateway(respondWith(status));

	expect(await gateway.sendText(TEXT)).toBe("accepted");
});

test("reports an accepted text whose response body stalls", async () => {
	const { gateway } = await startGateway((response) => response.writeHead(200).write("{"));

	expect(await gateway.sendText(TEXT)).toBe("accepted");
});

test("reports status 400 as undeliverable", async () => {
	const { gateway } = await startGateway(respondWith(400));

	expect(await gateway.sendText(TEXT)).toBe("undeliverable");
});

test.each([401, 429, 503])("rejects status %i without quoting the response", async (status) => {
	const { gateway } = await startGateway(respondWith(status));

	await expect(gateway.sendText(TEXT)).rejects.toThrow(
		new Error(`SMS gateway returned status ${status}`),
	);
});

test("rejects a redirect", async () => {
	const { gateway } = await startGateway(respondWith(307, { location: "/other" }));

	await expect(gateway.sendText(TEXT)).rejects.toThrow("status 307");
});

test("rejects a timeout without a retry", async () => {
	const { gateway, requests } = await startGateway(() => {}, { timeoutMs: 1000 });

	await expect(gateway.sendText(TEXT)).rejects.toMatchObject({ name: "TimeoutError" });
	expect(requests).toHaveLength(1);
});
