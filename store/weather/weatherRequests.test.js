import { calculateClockSkewMs } from "./weatherRequests";

test.each([
	["within the request", 5000, 0],
	["after the response", 12_000, 3000],
	["before the request", -4000, -5000],
])("measures the clock skew from a server time %s", (description, servedAt, expectedSkewMs) => {
	expect(calculateClockSkewMs({ sentAt: 1000, servedAt, receivedAt: 9000 })).toBe(expectedSkewMs);
});
