import { createTestServer } from "./testServer";

export const TEST_PHONE = "+18705550142";

/** A test server whose SMS gateway records `server.texts`, with the steps of a phone sign-in. */
export function createPhoneCodeServer(contextOverrides) {
	const texts = [];
	async function sendText(text) {
		texts.push(text);
		return "accepted";
	}
	const server = createTestServer({ getSmsGateway: () => ({ sendText }), ...contextOverrides });

	return Object.assign(server, {
		texts,

		/** Resolves to the code that was sent. */
		async requestCode(phone = TEST_PHONE) {
			await server.call("requestPhoneCode", null, { phone });
			return texts.at(-1).body.slice(0, 6);
		},

		verifyCode: (code, phone = TEST_PHONE) => server.call("verifyPhoneCode", null, { phone, code }),

		/** Resolves to the result of verifyPhoneCode for a correct code. */
		provePhone: async (phone = TEST_PHONE) =>
			server.verifyCode(await server.requestCode(phone), phone),
	});
}
