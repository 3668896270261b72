import { runRequest } from "./errors";

function failWith(properties) {
	return () => Promise.reject(Object.assign(new Error("request failed"), properties));
}

test("rejects a request that never answers with the code timeout", async () => {
	await expect(runRequest(() => new Promise(() => {}), 10)).rejects.toMatchObject({
		code: "timeout",
	});
});

test.each(["functions/internal", "auth/network-request-failed", "unavailable"])(
	"reports %s as unreachable",
	async (code) => {
		await expect(runRequest(failWith({ code }))).rejects.toMatchObject({ code: "unreachable" });
	},
);

test("keeps the code and reason of a function's refusal", async () => {
	const request = failWith({ code: "functions/unavailable", details: { reason: "sourceDown" } });

	await expect(runRequest(request)).rejects.toMatchObject({
		code: "unavailable",
		reason: "sourceDown",
	});
});
