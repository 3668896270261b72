import { buildForecast } from "@levee/domain";
import {
	buildOpenMeteoBody,
	respondWithBrokenJson,
	respondWithError,
	respondWithJson,
	respondWithStalledBody,
	startOpenMeteoServer,
} from "../../test/support/openMeteoServer.js";
import { createOpenMeteoSource } from "./openMeteoSource.js";

const FIRST_ROW_MS = Date.parse("2027-06-05T00:00:00-05:00");
const NOW_MS = Date.parse("2027-06-08T06:20:00-05:00");

async function requestForecast(respond, options) {
	const { baseUrl, requests } = await startOpenMeteoServer(respond);
	const forecast = await createOpenMeteoSource({ baseUrl, ...options }).forecast(34.5, -91.55);
	return { forecast, request: requests[0] };
}

function requestColumns(columns, options) {
	return requestForecast(respondWithJson(buildOpenMeteoBody(FIRST_ROW_MS, columns)), options);
}

test("requests hourly imperial data with Unix times and no daily block", async () => {
	const { request } = await requestColumns();

	const url = new URL(request.url, "http://127.0.0.1");
	expect(url.pathname).toBe("/v1/forecast");
	expect(Object.fromEntries(url.searchParams)).toEqual({
		latitude: "34.5",
		longitude: "-91.55",
		timezone: "auto",
		timeformat: "unixtime",
		temperature_unit: "fahrenheit",
		wind_speed_unit: "mph",
		precipitation_unit: "inch",
		past_days: "3",
		forecast_days: "10",
		hourly:
			"temperature_2m,relative_humidity_2m,wind_speed_10m,wind_direction_10m,is_day,precipitation,precipitation_probability,wind_gusts_10m,weather_code",
	});
});

test("sends the key as a header", async () => {
	const { request } = await requestColumns({}, { apiKey: "test-key" });

	expect(request.headers["x-api-key"]).toBe("test-key");
});

test("takes rain, gusts and the weather code of an hour from the next row", async () => {
	const getRowIndex = (index) => index;
	const { forecast } = await requestColumns({
		temperature_2m: getRowIndex,
		wind_speed_10m: getRowIndex,
		precipitation: getRowIndex,
		precipitation_probability: getRowIndex,
		wind_gusts_10m: getRowIndex,
		weather_code: getRowIndex,
	});

	const startsAt = Date.parse("2027-06-05T14:00:00-05:00");
	expect(forecast.hours.find((hour) => hour.startsAt === startsAt)).toEqual({
		startsAt,
		temperatureF: 14,
		windMph: 14,
		windDirectionDeg: 180,
		humidityPercent: 70,
		isDaylight: true,
		rainIn: 15,
		rainChancePercent: 15,
		gustMph: 15,
		weatherCode: 15,
	});
});

test.each([
	["spring", "2027-03-10T00:00:00-06:00", "2027-03-13T12:00:00-06:00", [0.024, 0.023, 0.024]],
	["fall", "2027-11-03T00:00:00-05:00", "2027-11-06T12:00:00-05:00", [0.024, 0.025, 0.024]],
])("keeps each hour in its day across the %s clock change", async (name, start, now, expected) => {
	const body = buildOpenMeteoBody(Date.parse(start), { precipitation: () => 0.001 });

	const { forecast } = await requestForecast(respondWithJson(body));

	const { daily } = buildForecast(forecast, Date.parse(now));
	expect(daily.slice(0, 3).map((day) => day.rainIn)).toEqual(expected);
});

test("sums the recent rain on the day after the fall clock change", async () => {
	// The response starts at midnight by today's offset, which was 1 am on that day.
	const firstRowMs = Date.parse("2027-11-05T00:00:00-06:00");
	const body = buildOpenMeteoBody(firstRowMs, { precipitation: () => 0.001 });

	const { forecast } = await requestForecast(respondWithJson(body));

	expect(buildForecast(forecast, Date.parse("2027-11-08T06:00:00-06:00")).recentRainIn).toBe(0.073);
});

test.each([
	["wind_speed_10m", "spray"],
	["precipitation_probability", "spray"],
	["precipitation", "irrigate"],
	["precipitation", "fieldwork"],
	["precipitation", "harvest"],
])("a null %s column rates %s unknown on every day", async (variable, activity) => {
	const { forecast } = await requestColumns({ [variable]: () => null });

	const ratings = buildForecast(forecast, NOW_MS).daily.map((day) => day.badges[activity].rating);
	expect(ratings).toEqual(Array(7).fill("unknown"));
});

test("treats an impossible value as missing", async () => {
	const { forecast } = await requestColumns({ precipitation: () => -999 });

	expect(forecast.hours[0].rainIn).toBeNull();
});

test.each([400, 429, 503])("rejects status %d with its reason", async (status) => {
	await expect(requestForecast(respondWithError(status))).rejects.toThrow(
		`Open-Meteo returned ${status}: Request refused`,
	);
});

test("rejects broken JSON", async () => {
	await expect(requestForecast(respondWithBrokenJson)).rejects.toMatchObject({
		name: "SyntaxError",
	});
});

test("rejects a body that stalls past the timeout", async () => {
	await expect(requestForecast(respondWithStalledBody, { timeoutMs: 300 })).rejects.toMatchObject({
		name: "TimeoutError",
	});
});

test.each([
	["hourly_units.wind_speed_10m", (body) => (body.hourly_units.wind_speed_10m = "km/h")],
	["timezone", (body) => (body.timezone = "Nowhere/Else")],
	["hourly.time", (body) => body.hourly.time.reverse()],
	["hourly.precipitation", (body) => delete body.hourly.precipitation],
	["hourly", (body) => body.hourly.wind_speed_10m.pop()],
])("rejects a body with a malformed %s", async (path, corruptBody) => {
	const body = buildOpenMeteoBody(FIRST_ROW_MS);
	corruptBody(body);

	await expect(requestForecast(respondWithJson(body))).rejects.toThrow(`malformed at ${path}:`);
});

test("requires a base URL", () => {
	expect(() => createOpenMeteoSource({ baseUrl: "" })).toThrow("baseUrl must be a URL");
});
