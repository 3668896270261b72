import { HOUR_MS } from "@levee/domain";
import { createOpenMeteoSource } from "../../functions/sources/openMeteoSource.js";
import {
	buildOpenMeteoBody,
	respondWithBrokenJson,
	respondWithError,
	respondWithJson,
	respondWithStalledBody,
	startOpenMeteoServer,
} from "../support/openMeteoServer.js";
import { createWeatherGrower, NOW_MS } from "../support/weatherServer";

jest.mock("firebase-functions/logger");

const FIRST_ROW_MS = Date.parse("2027-06-05T00:00:00-05:00");
const respondWithGoodBody = respondWithJson(buildOpenMeteoBody(FIRST_ROW_MS));
const respondWithNulls = respondWithJson(
	buildOpenMeteoBody(FIRST_ROW_MS, { wind_speed_10m: () => null }),
);

async function createHttpGrower(respond) {
	const upstream = await startOpenMeteoServer(respond);
	const source = createOpenMeteoSource({ baseUrl: upstream.baseUrl });
	return { upstream, ...(await createWeatherGrower({ source })) };
}

test.each([
	["status 400", respondWithError(400)],
	["status 429", respondWithError(429)],
	["status 503", respondWithError(503)],
	["broken JSON", respondWithBrokenJson],
	["a null wind column", respondWithNulls],
	["a stalled body", respondWithStalledBody],
])("keeps the cached forecast after %s", async (name, respond) => {
	const { getWeather, server, upstream } = await createHttpGrower(respondWithGoodBody);
	await getWeather();

	upstream.respond = respond;
	server.nowMs += 2 * HOUR_MS;
	const result = await getWeather();

	expect(result).toMatchObject({ fetchedAt: NOW_MS, failureReason: "sourceUnavailable" });
	expect(await server.getRecords("weatherCache")).toMatchObject([{ fetchedAt: NOW_MS }]);
});

test("refuses when the source fails and nothing is cached", async () => {
	const { getWeather } = await createHttpGrower(respondWithError(503));

	await expect(getWeather()).rejects.toMatchObject({
		code: "unavailable",
		details: { reason: "sourceUnavailable" },
	});
});

test("returns an unknown badge for nulls when nothing is cached", async () => {
	const { getWeather } = await createHttpGrower(respondWithNulls);

	expect((await getWeather()).daily[0].badges.spray.rating).toBe("unknown");
});
