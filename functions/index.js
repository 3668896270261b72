import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { defineJsonSecret, defineString } from "firebase-functions/params";
import { createFunctions } from "./createFunctions.js";
import { createSources } from "./sources/createSources.js";

// docs/deployment.md describes each setting.
const weatherBaseUrl = defineString("WEATHER_BASE_URL");
const futuresFeedUrl = defineString("FUTURES_FEED_URL", { default: "" });
const smsGatewayUrl = defineString("SMS_GATEWAY_URL", { default: "" });
const credentials = defineJsonSecret("SOURCE_CREDENTIALS");

const app = initializeApp();

export const {
	completeSignUp,
	createInvoice,
	decideClaim,
	deleteAccount,
	findDeletedAccounts,
	getFieldWeather,
	getGrowerContacts,
	getServerTime,
	getWeatherForFields,
	markClaimPaid,
	postCashBid,
	postFuturesQuote,
	redeemPhoneProof,
	refreshFuturesQuotes,
	removeCashBid,
	requestPhoneCode,
	saveClaimDraft,
	saveProduct,
	saveRebateProgram,
	setInvoiceStatus,
	submitClaim,
	syncProfileEmail,
	verifyPhoneCode,
} = createFunctions({
	db: getFirestore(app),
	auth: getAuth(app),
	getNowMs: Date.now,
	sourceOptions: { secrets: [credentials] },
	...createSources(() => ({
		WEATHER_BASE_URL: weatherBaseUrl.value(),
		FUTURES_FEED_URL: futuresFeedUrl.value(),
		SMS_GATEWAY_URL: smsGatewayUrl.value(),
		SOURCE_CREDENTIALS: credentials.value(),
	})),
});
