import { createSources } from "./createSources.js";

const LOCAL_URL = "http://127.0.0.1:1";

function createSourcesWith(configuration) {
	return createSources(() => ({ SOURCE_CREDENTIALS: {}, ...configuration }));
}

test.each(["getFuturesSource", "getSmsGateway"])("%s returns null when it has no URL", (getter) => {
	expect(createSourcesWith({})[getter]()).toBeNull();
});

test.each([
	["WEATHER_BASE_URL", "getWeatherSource", {}],
	["futuresToken", "getFuturesSource", { FUTURES_FEED_URL: LOCAL_URL }],
	["smsToken", "getSmsGateway", { SMS_GATEWAY_URL: LOCAL_URL }],
	["phoneCodeKey", "getPhoneCodeKey", {}],
])("names a missing %s", (name, getter, configuration) => {
	expect(createSourcesWith(configuration)[getter]).toThrow(`Missing configuration: ${name}`);
});

test("uses Open-Meteo for the weather", () => {
	const source = createSourcesWith({ WEATHER_BASE_URL: LOCAL_URL }).getWeatherSource();

	expect(source.attribution.label).toBe("Weather data by Open-Meteo.com");
});
