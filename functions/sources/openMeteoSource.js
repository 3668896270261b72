import { SECOND_MS } from "@levee/domain";
import * as v from "valibot";

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
const SECONDS_PER_HOUR = 3600;

const ATTRIBUTION = { label: "Weather data by Open-Meteo.com", url: "https://open-meteo.com/" };

// A value outside its range is treated as missing.
const VARIABLE_RANGES = {
	temperature_2m: [-130, 140],
	relative_humidity_2m: [0, 100],
	wind_speed_10m: [0, 300],
	wind_direction_10m: [0, 360],
	is_day: [0, 1],
	precipitation: [0, 20],
	precipitation_probability: [0, 100],
	wind_gusts_10m: [0, 300],
	weather_code: [0, Infinity],
};
const VARIABLE_NAMES = Object.keys(VARIABLE_RANGES);

const QUERY_PARAMETERS = {
	timezone: "auto",
	timeformat: "unixtime",
	temperature_unit: "fahrenheit",
	wind_speed_unit: "mph",
	precipitation_unit: "inch",
	past_days: "3",
	forecast_days: "10",
	hourly: VARIABLE_NAMES.join(","),
};

function isTimeZone(timeZone) {
	try {
		return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
	} catch {
		return false;
	}
}

function isHourlySequence(times) {
	return times.every((time, index) => time === times[0] + index * SECONDS_PER_HOUR);
}

function hasParallelColumns(hourly) {
	return VARIABLE_NAMES.every((name) => hourly[name].length === hourly.time.length);
}

// Open-Meteo reports the unit of a column with no data as "undefined".
function createUnitSchema(unit) {
	return v.picklist([unit, "undefined"]);
}

const bodySchema = v.object({
	timezone: v.pipe(v.string(), v.check(isTimeZone, "must be an IANA time zone")),
	hourly_units: v.object({
		temperature_2m: createUnitSchema("°F"),
		wind_speed_10m: createUnitSchema("mp/h"),
		wind_gusts_10m: createUnitSchema("mp/h"),
		precipitation: createUnitSchema("inch"),
	}),
	hourly: v.pipe(
		v.object({
			time: v.pipe(
				v.array(v.number()),
				v.nonEmpty(),
				v.check(isHourlySequence, "must be consecutive hours in epoch seconds"),
			),
			...v.entriesFromList(VARIABLE_NAMES, v.array(v.nullable(v.number()))),
		}),
		v.check(hasParallelColumns, "columns must be as long as hourly.time"),
	),
});

function parseBody(json) {
	const result = v.safeParse(bodySchema, json, { abortEarly: true });
	if (result.success) return result.output;
	const [issue] = result.issues;
	throw new Error(`Open-Meteo body is malformed at ${v.getDotPath(issue)}: ${issue.message}`);
}

function convertHours(hourly) {
	function readValue(name, index) {
		const value = hourly[name][index] ?? null;
		const [min, max] = VARIABLE_RANGES[name];
		return value >= min && value <= max ? value : null;
	}

	// The first row holds the rain of the hour before it. In the days after the fall clock change,
	// that hour is the first one of the recent rain.
	const times = [hourly.time[0] - SECONDS_PER_HOUR, ...hourly.time];
	return times.map((time, nextIndex) => {
		// Rain, gusts and the weather code describe the hour before their row, so they read nextIndex.
		const index = nextIndex - 1;
		const daylightFlag = readValue("is_day", index);
		return {
			startsAt: time * SECOND_MS,
			temperatureF: readValue("temperature_2m", index),
			rainChancePercent: readValue("precipitation_probability", nextIndex),
			rainIn: readValue("precipitation", nextIndex),
			windMph: readValue("wind_speed_10m", index),
			gustMph: readValue("wind_gusts_10m", nextIndex),
			windDirectionDeg: readValue("wind_direction_10m", index),
			humidityPercent: readValue("relative_humidity_2m", index),
			weatherCode: readValue("weather_code", nextIndex),
			isDaylight: daylightFlag === null ? null : daylightFlag === 1,
		};
	});
}

async function readErrorReason(response) {
	const body = await response.json().catch(() => null);
	return body?.reason ?? "no reason given";
}

/**
 * The WeatherSource for Open-Meteo. `forecast(lat, lon, { signal })` resolves to
 * `{ timeZone, hours }`, and rejects on a refusal, a malformed body, an abort or `timeoutMs`, which
 * includes reading the body.
 */
export function createOpenMeteoSource({ baseUrl, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }) {
	if (!URL.canParse(baseUrl)) throw new Error(`baseUrl must be a URL, received "${baseUrl}"`);
	const endpoint = `${baseUrl.replace(/\/+$/, "")}/v1/forecast`;

	async function forecast(lat, lon, { signal } = {}) {
		const query = new URLSearchParams({ latitude: lat, longitude: lon, ...QUERY_PARAMETERS });
		const timeoutSignal = AbortSignal.timeout(timeoutMs);
		const response = await fetch(`${endpoint}?${query}`, {
			headers: apiKey ? { "X-Api-Key": apiKey } : {},
			signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
		});
		if (!response.ok) {
			throw new Error(`Open-Meteo returned ${response.status}: ${await readErrorReason(response)}`);
		}
		const body = parseBody(await response.json());
		return { timeZone: body.timezone, hours: convertHours(body.hourly) };
	}

	return { attribution: ATTRIBUTION, forecast };
}
