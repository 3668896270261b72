import { readFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { LOOPBACK_HOST } from "./suites.js";

const POLL_INTERVAL_MS = 100;
const DELIVERY_TIMEOUT_MS = 20_000;

async function waitForMessage(description, findMessage) {
	const deadline = Date.now() + DELIVERY_TIMEOUT_MS;
	while (Date.now() < deadline) {
		const message = await findMessage();
		if (message) return message;
		await sleep(POLL_INTERVAL_MS);
	}
	throw new Error(`${description} did not arrive within ${DELIVERY_TIMEOUT_MS} ms`);
}

/** Reads the texts and e-mails that the emulators of `suite` record in place of sending. */
export function createInbox(suite) {
	return {
		/** Resolves to the first code that the fake SMS gateway logged for `phone`. */
		waitForCode(phone) {
			const pattern = new RegExp(`Fake SMS to \\${phone}: (\\d+)`);
			return waitForMessage(`a text to phone=${phone}`, async () => {
				const log = await readFile(`output/emulators-${suite.name}.log`, "utf8");
				return log.match(pattern)?.[1];
			});
		},

		/** Resolves to the link of the e-mail of `requestType` that concerns the account `email`. */
		waitForLink(email, requestType) {
			const url = `http://${LOOPBACK_HOST}:${suite.ports.auth}/emulator/v1/projects/${suite.projectId}/oobCodes`;
			return waitForMessage(`a ${requestType} link for email=${email}`, async () => {
				const response = await fetch(url, { headers: { authorization: "Bearer owner" } });
				const { oobCodes } = await response.json();
				return oobCodes.find((sent) => sent.email === email && sent.requestType === requestType)
					?.oobLink;
			});
		},
	};
}
