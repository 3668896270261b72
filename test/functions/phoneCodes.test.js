import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@levee/domain";
import { Timestamp } from "firebase-admin/firestore";
import crypto from "node:crypto";
import { createPhoneCodeServer, TEST_PHONE } from "../support/phoneCodeServer";

jest.mock("firebase-functions/logger");

const getWrongCode = (code) => (code === "000000" ? "111111" : "000000");

/** Resolves to the reason for which `request` is refused, or to "accepted". */
const getOutcome = (request) =>
	request.then(
		() => "accepted",
		(error) => error.details?.reason ?? error.message,
	);

async function requestCodes(server, sendCount) {
	for (let index = 0; index < sendCount; index += 1) {
		await server.requestCode();
		server.nowMs += MINUTE_MS;
	}
}

function createFailingServer(sendText) {
	return createPhoneCodeServer({ getSmsGateway: () => ({ sendText }) });
}

async function createServerWithDailyCount(usedCount) {
	const server = createPhoneCodeServer();
	const expiresAt = Timestamp.fromMillis(server.nowMs + DAY_MS);
	await server.db.doc("rateLimits/phoneCodes").set({ usedCount, expiresAt });
	return server;
}

afterEach(() => jest.restoreAllMocks());

describe("a code", () => {
	test("is texted to the E.164 number with its validity", async () => {
		const server = createPhoneCodeServer();

		await server.requestCode("(870) 555-0142");

		expect(server.texts).toEqual([
			{ to: "+18705550142", body: expect.stringMatching(/^\d{6} is your/), validitySeconds: 600 },
		]);
	});

	test("keeps its leading zeros", async () => {
		const server = createPhoneCodeServer();
		jest.spyOn(crypto, "randomInt").mockReturnValueOnce(4217);

		expect(await server.requestCode()).toBe("004217");
		expect(await getOutcome(server.verifyCode("004217"))).toBe("accepted");
	});

	test("is stored with neither its digits nor its number", async () => {
		const server = createPhoneCodeServer();
		const code = await server.requestCode();

		const stored = JSON.stringify(await server.getRecords("phoneCodes"));

		expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|8705550142`));
	});

	test.each([
		[10 * MINUTE_MS - 1, "accepted"],
		[10 * MINUTE_MS, "codeExpired"],
	])("after %i ms is %s", async (ageMs, outcome) => {
		const server = createPhoneCodeServer();
		const code = await server.requestCode();

		server.nowMs += ageMs;

		expect(await getOutcome(server.verifyCode(code))).toBe(outcome);
	});

	test("works once, even for two concurrent requests", async () => {
		const server = createPhoneCodeServer();
		const code = await server.requestCode();

		const outcomes = await Promise.all(
			[server.verifyCode(code), server.verifyCode(code)].map(getOutcome),
		);

		expect(outcomes.sort()).toEqual(["accepted", "codeExpired"]);
	});

	test("does not work for another number", async () => {
		const server = createPhoneCodeServer();
		const code = await server.requestCode();

		expect(await getOutcome(server.verifyCode(code, "+18705550177"))).toBe("codeExpired");
	});

	test("is replaced by the next one", async () => {
		const server = createPhoneCodeServer();
		jest.spyOn(crypto, "randomInt").mockReturnValueOnce(111111).mockReturnValueOnce(222222);

		await requestCodes(server, 2);

		expect(await getOutcome(server.verifyCode("111111"))).toBe("wrongCode");
	});

	test.each([
		[4, "accepted"],
		[5, "attemptLimit"],
	])("after %i wrong attempts is answered with %s", async (attemptCount, outcome) => {
		const server = createPhoneCodeServer();
		const code = await server.requestCode();

		for (let index = 0; index < attemptCount; index += 1) {
			await getOutcome(server.verifyCode(getWrongCode(code)));
		}

		expect(await getOutcome(server.verifyCode(code))).toBe(outcome);
	});

	test("is compared with only 5 of 20 concurrent attempts", async () => {
		const server = createPhoneCodeServer();
		const code = await server.requestCode();

		const outcomes = await Promise.all(
			Array.from({ length: 20 }, () => getOutcome(server.verifyCode(getWrongCode(code)))),
		);

		expect(outcomes.filter((outcome) => outcome === "wrongCode")).toHaveLength(5);
		expect(await getOutcome(server.verifyCode(code))).toBe("attemptLimit");
	});
});

describe("requestPhoneCode", () => {
	test.each([
		[30 * SECOND_MS - 1, "resendTooSoon"],
		[30 * SECOND_MS, "accepted"],
	])("%i ms after a send is answered with %s", async (delayMs, outcome) => {
		const server = createPhoneCodeServer();
		await server.requestCode();

		server.nowMs += delayMs;

		expect(await getOutcome(server.requestCode("+1 870 555 0142"))).toBe(outcome);
	});

	test("refuses a sixth send in an hour, and says when to try again", async () => {
		const server = createPhoneCodeServer();
		await requestCodes(server, 5);

		await expect(server.requestCode()).rejects.toMatchObject({
			details: { reason: "hourlySendLimit", retryAfterMs: 55 * MINUTE_MS },
		});
	});

	test("sends again an hour after the first of five sends", async () => {
		const server = createPhoneCodeServer();
		const firstSentAt = server.nowMs;
		await requestCodes(server, 5);

		server.nowMs = firstSentAt + HOUR_MS;

		expect(await getOutcome(server.requestCode())).toBe("accepted");
	});

	test("stops at 1,000 sends a day over all numbers, until the next day", async () => {
		const server = await createServerWithDailyCount(999);

		expect(await getOutcome(server.requestCode("+18705550101"))).toBe("accepted");
		expect(await getOutcome(server.requestCode("+18705550102"))).toBe("dailySendLimit");
		server.nowMs += DAY_MS;
		expect(await getOutcome(server.requestCode("+18705550102"))).toBe("accepted");
	});

	test("does not count a refused resend against the daily limit", async () => {
		const server = await createServerWithDailyCount(998);
		await server.requestCode();
		await getOutcome(server.requestCode());

		expect(await getOutcome(server.requestCode("+18705550102"))).toBe("accepted");
	});

	test.each([
		["Canada", "+1 416 555 0142", "notUsNumber"],
		["Jamaica", "+1 876 555 0142", "notUsNumber"],
		["Britain", "+44 20 7946 0958", "invalidInput"],
	])("sends nothing to a number in %s", async (country, phone, outcome) => {
		const server = createPhoneCodeServer();

		expect(await getOutcome(server.requestCode(phone))).toBe(outcome);
		expect(server.texts).toEqual([]);
	});

	test("answers a known and an unknown number alike", async () => {
		const server = createPhoneCodeServer();
		await server.auth.createUser({ phoneNumber: TEST_PHONE });

		const responses = [
			await server.call("requestPhoneCode", null, { phone: TEST_PHONE }),
			await server.call("requestPhoneCode", null, { phone: "+18705550177" }),
		];

		expect(responses).toEqual([{ resendAfterMs: 30_000 }, { resendAfterMs: 30_000 }]);
	});

	test("reports a gateway failure, and counts it as a send", async () => {
		const server = createFailingServer(() => Promise.reject(new Error("status 503")));

		expect(await getOutcome(server.requestCode())).toBe("smsFailed");
		expect(await getOutcome(server.requestCode())).toBe("resendTooSoon");
	});

	test("reports a number that cannot receive texts", async () => {
		const server = createFailingServer(async () => "undeliverable");

		expect(await getOutcome(server.requestCode())).toBe("undeliverableNumber");
	});

	test("reports that no gateway is configured", async () => {
		const server = createPhoneCodeServer({ getSmsGateway: () => null });

		expect(await getOutcome(server.requestCode())).toBe("smsUnavailable");
	});
});
