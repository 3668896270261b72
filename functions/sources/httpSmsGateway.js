const DEFAULT_TIMEOUT_MS = 10_000;

/**
 * The SMS gateway of docs/accounts.md. `sendText` resolves to "accepted" or "undeliverable", and
 * rejects on any other outcome. It never retries, because the text may have been sent.
 */
export function createHttpSmsGateway({ url, token, timeoutMs = DEFAULT_TIMEOUT_MS }) {
	return {
		async sendText({ to, body, validitySeconds }) {
			const response = await fetch(url, {
				method: "POST",
				headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
				body: JSON.stringify({ to, body, validitySeconds }),
				// Following a redirect would send the code to an address that was not configured.
				redirect: "manual",
				signal: AbortSignal.timeout(timeoutMs),
			});
			// The body may repeat the number or the code, so it is neither read nor logged.
			await response.body?.cancel();
			if (response.ok) return "accepted";
			if (response.status === 400) return "undeliverable";
			throw new Error(`SMS gateway returned status ${response.status}`);
		},
	};
}
