import { DAY_MS, MINUTE_MS, unpackJson } from "@levee/domain";
import { Timestamp } from "firebase-admin/firestore";
import { createWeatherGrower, NOW_MS } from "../support/weatherServer";

jest.mock("firebase-functions/logger");

const NO_LOCATION = { lat: null, lon: null };

function setUsedQuota({ server, caller }, usedCount) {
	const expiresAt = Timestamp.fromMillis(NOW_MS + DAY_MS);
	return server.db.doc(`rateLimits/weather-${caller.uid}`).set({ usedCount, expiresAt });
}

describe("getFieldWeather", () => {
	test("returns 48 hours and 7 days", async () => {
		const { getWeather } = await createWeatherGrower();

		const { fetchedAt, hourly, daily } = await getWeather();

		expect([fetchedAt, hourly.length, daily.length]).toEqual([NOW_MS, 48, 7]);
	});

	test("packs the same forecast on request", async () => {
		const { getWeather } = await createWeatherGrower();

		const { packedForecast } = await getWeather({ shouldPack: true });

		expect(unpackJson(packedForecast).daily).toEqual((await getWeather()).daily);
	});

	test("uses the field's center, not the phone's position", async () => {
		const { getWeather, source } = await createWeatherGrower();

		await getWeather({ position: { lat: 40, lon: -100 } });

		expect(source.forecast).toHaveBeenCalledWith(34.5018, -91.5478, expect.anything());
	});

	test("marks its documents with their owner and expiry", async () => {
		const { getWeather, server, caller } = await createWeatherGrower();

		await getWeather();

		const expected = [{ ownerId: caller.uid, expiresAt: expect.any(Timestamp) }];
		expect(await server.getRecords("weatherCache")).toMatchObject(expected);
		expect(await server.getRecords("rateLimits")).toMatchObject(expected);
	});

	test.each([
		[29 * MINUTE_MS, false, 1],
		[30 * MINUTE_MS, false, 2],
		[59_000, true, 1],
		[MINUTE_MS, true, 2],
	])("after %d ms with isForced=%s has made %d requests", async (ageMs, isForced, count) => {
		const { getWeather, server, source } = await createWeatherGrower();
		await getWeather();

		server.nowMs += ageMs;
		await getWeather({ isForced });

		expect(source.forecast).toHaveBeenCalledTimes(count);
	});

	test("starts a reused forecast at the current hour", async () => {
		const { getWeather, server } = await createWeatherGrower();
		await getWeather();

		server.nowMs += 20 * MINUTE_MS;
		const { hourly } = await getWeather();

		expect(hourly).toHaveLength(48);
		expect(hourly[0].startsAt).toBe(Date.parse("2027-06-08T07:00:00-05:00"));
	});

	test("does not fall back to the forecast from before a move", async () => {
		const { getWeather, server, source, fields } = await createWeatherGrower();
		await getWeather();

		await server.writeRecords("fields", [{ ...fields[0], lat: 35.2 }]);
		source.forecast.mockRejectedValue(new Error("source is down"));

		await expect(getWeather()).rejects.toMatchObject({ details: { reason: "sourceUnavailable" } });
	});

	test("rounds the phone's position for a field without a location", async () => {
		const { getWeather } = await createWeatherGrower({ fieldOverrides: [NO_LOCATION] });

		const { location } = await getWeather({ position: { lat: 34.500317, lon: -91.552634 } });

		expect(location).toEqual({ lat: 34.5, lon: -91.55, isDeviceLocation: true });
	});

	test("refuses a field without a location or a position", async () => {
		const { getWeather } = await createWeatherGrower({ fieldOverrides: [NO_LOCATION] });

		await expect(getWeather()).rejects.toMatchObject({ details: { reason: "noLocation" } });
	});

	test("caches nothing when the account's deletion starts during the request", async () => {
		const { getWeather, server, source, caller } = await createWeatherGrower();
		source.forecast.mockImplementationOnce(async (lat, lon) => {
			await server.db.doc(`users/${caller.uid}`).update({ deletionStartedAt: NOW_MS });
			return source.forecast(lat, lon);
		});

		await getWeather();

		expect(await server.getRecords("weatherCache")).toEqual([]);
	});

	test("refuses a deleted field", async () => {
		const { getWeather } = await createWeatherGrower({ fieldOverrides: [{ deletedAt: 5 }] });

		await expect(getWeather()).rejects.toMatchObject({ code: "not-found" });
	});

	test("refuses a position out of range", async () => {
		const { getWeather } = await createWeatherGrower();

		await expect(getWeather({ position: { lat: 91, lon: 0 } })).rejects.toMatchObject({
			code: "invalid-argument",
		});
	});

	test("refuses an account that has used its 5,000 requests", async () => {
		const grower = await createWeatherGrower();
		await setUsedQuota(grower, 5000);

		await expect(grower.getWeather()).rejects.toMatchObject({ code: "resource-exhausted" });
	});

	test("restores the quota after a day", async () => {
		const grower = await createWeatherGrower();
		await setUsedQuota(grower, 5000);

		grower.server.nowMs += DAY_MS;

		expect((await grower.getWeather()).failureReason).toBeNull();
	});
});

describe("getWeatherForFields", () => {
	const TWO_CELLS = [{ lat: 34.501 }, { lat: 34.504 }, { lat: 34.51 }];
	const listFailures = ({ results }) => results.map((result) => result.failureReason);

	test("makes one upstream request for each cell", async () => {
		const { getAllWeather, source } = await createWeatherGrower({ fieldOverrides: TWO_CELLS });

		await getAllWeather();

		expect(source.forecast).toHaveBeenCalledTimes(2);
	});

	test("sends a shared forecast once", async () => {
		const { getAllWeather } = await createWeatherGrower({ fieldOverrides: TWO_CELLS });

		const { results } = await getAllWeather();

		expect(results.map((result) => result.forecastIndex)).toEqual([0, 0, 1]);
	});

	test("fails only the fields whose cell failed", async () => {
		const { getAllWeather, source } = await createWeatherGrower({
			fieldOverrides: [...TWO_CELLS, NO_LOCATION],
		});
		source.forecast.mockRejectedValueOnce(new Error("source is down"));

		expect(listFailures(await getAllWeather())).toEqual([
			"sourceUnavailable",
			"sourceUnavailable",
			null,
			"noLocation",
		]);
	});

	test("serves as many cells as the quota has left", async () => {
		const grower = await createWeatherGrower({ fieldOverrides: TWO_CELLS });
		await setUsedQuota(grower, 4999);

		expect(listFailures(await grower.getAllWeather())).toEqual([null, null, "quotaExceeded"]);
	});

	test("applies one timeout to the whole call", async () => {
		const fieldOverrides = Array.from({ length: 50 }, (unused, index) => ({
			lat: 30 + index / 10,
		}));
		const { getAllWeather, source } = await createWeatherGrower({ fieldOverrides });
		source.forecast.mockReturnValue(new Promise(() => {}));

		const failures = listFailures(await getAllWeather());

		expect(failures).toEqual(Array(50).fill("sourceUnavailable"));
		expect(source.forecast).toHaveBeenCalledTimes(4);
	});

	test("refuses more than 50 fields", async () => {
		const { getAllWeather } = await createWeatherGrower();
		const fieldIds = Array.from({ length: 51 }, (unused, index) => `field-${index}`);

		await expect(getAllWeather({ fieldIds })).rejects.toMatchObject({ code: "invalid-argument" });
	});
});

describe("access", () => {
	test.each(["getFieldWeather", "getWeatherForFields"])(
		"%s refuses a signed-out caller",
		async (functionName) => {
			const { server, fields } = await createWeatherGrower();
			const input = { fieldId: fields[0].id, fieldIds: [fields[0].id] };

			await expect(server.call(functionName, null, input)).rejects.toMatchObject({
				code: "unauthenticated",
			});
		},
	);

	test.each(["grower", "staff"])("getFieldWeather refuses another %s", async (role) => {
		const { getWeather, server, fields } = await createWeatherGrower();
		await getWeather();
		const otherCaller = await server.createCaller({ role });

		await expect(
			server.call("getFieldWeather", otherCaller, { fieldId: fields[0].id }),
		).rejects.toMatchObject({ code: "not-found" });
	});

	test("getWeatherForFields tells another grower nothing about a field", async () => {
		const { getWeather, server, fields } = await createWeatherGrower();
		await getWeather();
		const fieldId = fields[0].id;

		const response = await server.call("getWeatherForFields", await server.createCaller(), {
			fieldIds: [fieldId],
		});

		expect(response).toEqual({
			results: [
				{
					fieldId,
					location: null,
					fetchedAt: null,
					forecastIndex: null,
					failureReason: "fieldNotFound",
				},
			],
			packedForecasts: [],
			servedAt: NOW_MS,
		});
	});
});
