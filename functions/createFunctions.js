import { createAccountFunctions } from "./handlers/accounts.js";
import { createMarketFunctions } from "./handlers/markets.js";
import { createProductFunctions } from "./handlers/products.js";
import { createPurchaseFunctions } from "./handlers/purchases.js";
import { createRebateFunctions } from "./handlers/rebates.js";
import { createSyncFunctions } from "./handlers/sync.js";
import { createWeatherFunctions } from "./handlers/weather.js";

/**
 * Builds every Cloud Function from `context`:
 *
 * - `db`, `auth`: the Admin SDK's Firestore and Auth.
 * - `getNowMs()`: the clock.
 * - `getWeatherSource()`, `getFuturesSource()`, `getSmsGateway()`, `getPhoneCodeKey()`: getters,
 *   because a secret is readable only during a request. The futures source and the SMS gateway
 *   are null when not configured.
 * - `sourceOptions`: deployment options for a function that calls one of those getters.
 */
export function createFunctions(context) {
	return {
		...createAccountFunctions(context),
		...createMarketFunctions(context),
		...createProductFunctions(context),
		...createPurchaseFunctions(context),
		...createRebateFunctions(context),
		...createSyncFunctions(context),
		...createWeatherFunctions(context),
	};
}
