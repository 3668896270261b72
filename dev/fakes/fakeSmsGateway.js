/** Logs each text in place of sending it. `npm run dev` prints these lines. */
export function createFakeSmsGateway() {
	return {
		async sendText({ to, body }) {
			console.log(`Fake SMS to ${to}: ${body}`);
			return "accepted";
		},
	};
}
