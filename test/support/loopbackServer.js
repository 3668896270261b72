import { once } from "node:events";
import { createServer } from "node:http";

const servers = [];

afterEach(() => {
	for (const server of servers.splice(0)) {
		server.closeAllConnections();
		server.close();
	}
});

/** Serves `handleRequest(request, response)` on loopback until the test ends. Resolves to its URL. */
export async function startLoopbackServer(handleRequest) {
	const server = createServer(handleRequest).listen(0, "127.0.0.1");
	servers.push(server);
	await once(server, "listening");
	return `http://127.0.0.1:${server.address().port}`;
}
