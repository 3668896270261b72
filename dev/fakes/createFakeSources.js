import { createFakeFuturesSource } from "./fakeFuturesSource.js";
import { createFakeSmsGateway } from "./fakeSmsGateway.js";
import { createFakeWeatherSource } from "./fakeWeatherSource.js";

/** Returns the source getters of createFunctions, backed by fakes. */
export function createFakeSources(getNowMs) {
	const weatherSource = createFakeWeatherSource({ getNowMs });
	const futuresSource = createFakeFuturesSource({ getNowMs });
	const smsGateway = createFakeSmsGateway();
	return {
		getWeatherSource: () => weatherSource,
		getFuturesSource: () => futuresSource,
		getSmsGateway: () => smsGateway,
		getPhoneCodeKey: () => "emulator-phone-code-key",
	};
}
