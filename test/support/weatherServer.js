import { createFakeWeatherSource } from "../../dev/fakes/fakeWeatherSource.js";
import { buildFarm, buildField } from "../../dev/fixtures/farmFixtures.js";
import { createTestServer } from "./testServer";

export const NOW_MS = Date.parse("2027-06-08T06:50:00-05:00");

function createSpiedSource() {
	const source = createFakeWeatherSource({ getNowMs: () => NOW_MS });
	return { ...source, forecast: jest.fn(source.forecast) };
}

/** Creates a server at NOW_MS, and a grower with a field for each of `fieldOverrides`. */
export async function createWeatherGrower({
	fieldOverrides = [{}],
	source = createSpiedSource(),
} = {}) {
	const server = createTestServer({ nowMs: NOW_MS, getWeatherSource: () => source });
	const caller = await server.createCaller();
	const farm = buildFarm(caller.uid);
	const fields = fieldOverrides.map((overrides) => buildField(farm, overrides));
	await server.writeRecords("fields", fields);
	const fieldIds = fields.map(({ id }) => id);
	return {
		server,
		caller,
		source,
		fields,
		getWeather: (input) =>
			server.call("getFieldWeather", caller, { fieldId: fieldIds[0], ...input }),
		getAllWeather: (input) => server.call("getWeatherForFields", caller, { fieldIds, ...input }),
	};
}
