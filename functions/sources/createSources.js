import { createHttpFuturesSource } from "./httpFuturesSource.js";
import { createHttpSmsGateway } from "./httpSmsGateway.js";
import { createOpenMeteoSource } from "./openMeteoSource.js";

/**
 * Returns the source getters of createFunctions, backed by the real adapters. `readConfiguration`
 * is called during a request, the only time when a secret is readable.
 */
export function createSources(readConfiguration) {
	function getCredential(name) {
		const credential = readConfiguration().SOURCE_CREDENTIALS[name];
		if (!credential) throw new Error(`Missing configuration: ${name} in SOURCE_CREDENTIALS`);
		return credential;
	}

	return {
		getWeatherSource() {
			const { WEATHER_BASE_URL: baseUrl, SOURCE_CREDENTIALS } = readConfiguration();
			if (!baseUrl) throw new Error("Missing configuration: WEATHER_BASE_URL");
			// An operator's own Open-Meteo server needs no key.
			return createOpenMeteoSource({ baseUrl, apiKey: SOURCE_CREDENTIALS.weatherApiKey });
		},
		getFuturesSource() {
			const url = readConfiguration().FUTURES_FEED_URL;
			return url ? createHttpFuturesSource({ url, token: getCredential("futuresToken") }) : null;
		},
		getSmsGateway() {
			const url = readConfiguration().SMS_GATEWAY_URL;
			return url ? createHttpSmsGateway({ url, token: getCredential("smsToken") }) : null;
		},
		getPhoneCodeKey: () => getCredential("phoneCodeKey"),
	};
}
