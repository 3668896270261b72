import { startLoopbackServer } from "./loopbackServer.js";

const GOOD_VALUES = {
	temperature_2m: 70,
	relative_humidity_2m: 70,
	wind_speed_10m: 4,
	wind_direction_10m: 180,
	is_day: 1,
	precipitation: 0,
	precipitation_probability: 0,
	wind_gusts_10m: 6,
	weather_code: 0,
};

/** Returns 13 days of rows from `firstRowMs`. `columns` maps a variable to `(rowIndex) => value`. */
export function buildOpenMeteoBody(firstRowMs, columns = {}) {
	const time = Array.from({ length: 13 * 24 }, (unused, index) => firstRowMs / 1000 + index * 3600);
	const variables = Object.entries(GOOD_VALUES).map(([name, goodValue]) => [
		name,
		time.map((unused, index) => (columns[name] ? columns[name](index) : goodValue)),
	]);
	return {
		timezone: "America/Chicago",
		hourly_units: {
			temperature_2m: "°F",
			wind_speed_10m: "mp/h",
			wind_gusts_10m: "mp/h",
			precipitation: "inch",
		},
		hourly: { time, ...Object.fromEntries(variables) },
	};
}

export function respondWithJson(body, status = 200) {
	return (response) => response.writeHead(status).end(JSON.stringify(body));
}

export function respondWithError(status) {
	return respondWithJson({ error: true, reason: "Request refused" }, status);
}

export function respondWithBrokenJson(response) {
	response.writeHead(200).end('{"timezone":"America/Chicago","hourly":{"time":[1');
}

export function respondWithStalledBody(response) {
	response.writeHead(200).write('{"timezone":');
}

/** Starts a loopback server that answers with its `respond(response)`, and records `requests`. */
export async function startOpenMeteoServer(respond) {
	const upstream = { respond, requests: [], baseUrl: null };
	upstream.baseUrl = await startLoopbackServer((request, response) => {
		upstream.requests.push(request);
		upstream.respond(response);
	});
	return upstream;
}
