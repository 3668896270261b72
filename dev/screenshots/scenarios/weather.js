import { DAY_MS, HOUR_MS, MINUTE_MS } from "@levee/domain";
import { buildFarm, buildField } from "../../fixtures/farmFixtures.js";
import {
	buildBatchWeather,
	buildFieldWeather,
	buildSourceDownBody,
} from "../../fixtures/weatherFixtures.js";
import { buildSampleOperation } from "../../seed/farms.js";

// Tuesday, June 8, 6:20 am in Arkansas.
const MORNING_MS = Date.parse("2027-06-08T06:20:00-05:00");
const WEATHER_REQUESTS = /getFieldWeather|getWeatherForFields/;
const LONG_NAME = "Grandmother’s Long Bottom East of the Cypress Brake Crossing";

async function createGrower(admin, { profile, buildOperation = buildSampleOperation } = {}) {
	const account = await admin.createAccount(profile);
	const { farms, fields } = buildOperation(account.uid, account.uid, Date.now());
	await admin.writeRecords("farms", farms);
	await admin.writeRecords("fields", fields);
	return { account, fields };
}

/** Answers the weather functions with `getBody(input)`, so that a capture is the same at any hour. */
async function routeWeather(page, getBody) {
	await page.unroute(WEATHER_REQUESTS);
	await page.route(WEATHER_REQUESTS, async (route) => {
		const json = await getBody(route.request().postDataJSON().data);
		await route.fulfill({ status: json.error ? 503 : 200, json });
	});
}

function routeForecasts(
	page,
	fields,
	{ nowMs = MORNING_MS, ageMs = 8 * MINUTE_MS, getOverrides } = {},
) {
	async function buildResult(fieldId) {
		const field = fields.find(({ id }) => id === fieldId);
		return { ...(await buildFieldWeather(field, nowMs - ageMs, getOverrides)), servedAt: nowMs };
	}
	return routeWeather(page, async ({ fieldId, fieldIds }) => ({
		result: fieldId
			? await buildResult(fieldId)
			: buildBatchWeather(await Promise.all(fieldIds.map(buildResult))),
	}));
}

function getClockOptions(nowMs) {
	return { clockOffsetMs: nowMs - Date.now() };
}

/** Changes the preview's settings, and brings the app to the foreground. */
function resumeWith(page, settings) {
	return page.evaluate((changes) => {
		Object.assign(window.leveePreview.settings, changes);
		document.dispatchEvent(new Event("visibilitychange"));
	}, settings);
}

export const scenarios = {
	async planning({ page, admin, open, openTab, press, fill, waitForText, capture }) {
		const { account, fields } = await createGrower(admin);
		await routeForecasts(page, fields);
		await open(account, getClockOptions(MORNING_MS));
		await openTab("Weather");
		await page.getByTestId("field-picker").click();
		await waitForText("Choose a field");
		await capture("field-picker");
		await fill("Search fields", "north");
		await press("North 40");
		await waitForText(/^Best time to spray/);
		await capture("readme");
		await press(/^9 am,/);
		await capture("whole-page", { height: 1680 });
		await press(/^Wed 9,/);
		await waitForText("Wind and gusts");
		await capture("day-detail");
		await press("Close sheet");
		await press(/^Thu 10,/);
		await capture("day-detail-storm", { height: 960 });
		await press("Close sheet");
		await press("All fields");
		await waitForText(/^Pecan Ridge,.*Monday/);
		await capture("all-fields");
		await press("Irrigate");
		await capture("all-fields-irrigate");
		await press("Back");
		await openTab("Home");
		await capture("home-card");
	},

	async aging({ page, admin, open, openTab, press, waitForText, setOnline, capture }) {
		const { account, fields } = await createGrower(admin);
		await routeForecasts(page, fields, { ageMs: 5.25 * HOUR_MS });
		await open(account, getClockOptions(MORNING_MS));
		await openTab("Weather");
		await waitForText("The wind may have changed.");
		await capture("stale");
		await routeWeather(page, buildSourceDownBody);
		await press("Retry");
		await waitForText("The weather service did not answer");
		await capture("source-down-cached");
		await setOnline(false);
		await waitForText("Offline · forecast is 5 h old");
		await capture("offline-stale");
		await press("All fields");
		await capture("all-fields-offline");
		await press("Back");
		await openTab("Home");
		await capture("home-card-stale");
		await openTab("Weather");
		await resumeWith(page, getClockOptions(MORNING_MS + 3 * DAY_MS));
		await waitForText("Offline · forecast is 3 days old");
		await capture("hours-run-out");
		await openTab("Home");
		await capture("home-card-hours-run-out");
		await openTab("Weather");
		await resumeWith(page, getClockOptions(MORNING_MS + 8 * DAY_MS));
		await waitForText("This forecast has run out");
		await capture("expired");
	},

	async "no-forecast"({ page, admin, open, openTab, press, waitForText, setOnline, capture }) {
		const { account } = await createGrower(admin);
		let releaseResponse;
		const heldResponse = new Promise((resolve) => {
			releaseResponse = resolve;
		});
		await routeWeather(page, () => heldResponse);
		await open(account);
		await waitForText("Back Slough");
		await capture("home-card-loading");
		await openTab("Weather");
		await capture("first-load");
		releaseResponse(buildSourceDownBody());
		await waitForText("The weather service did not answer");
		await capture("source-down");
		await press("All fields");
		await waitForText(/^Pecan Ridge, No forecast yet/);
		await capture("all-fields-failed");
		await press("Back");
		await openTab("Home");
		await waitForText("Retry weather");
		await capture("home-card-failed");
		await openTab("Weather");
		await setOnline(false);
		await waitForText("No forecast saved yet");
		await capture("offline-empty");
		await openTab("Home");
		await capture("home-card-offline-empty");
	},

	async location({ page, admin, open, openTab, waitForText, capture }) {
		const account = await admin.createAccount();
		const farm = buildFarm(account.uid);
		await admin.writeRecords("farms", [farm]);
		await open(account, { locationErrorCode: "location-denied" });
		await waitForText("No field weather yet");
		await capture("home-card-empty");
		await openTab("Weather");
		await waitForText("No fields yet");
		await capture("no-fields");
		await admin.writeRecords("fields", [buildField(farm, { lat: null, lon: null })]);
		await resumeWith(page, {});
		await waitForText("Allow location in Settings");
		await capture("permission-denied");
		await resumeWith(page, { locationErrorCode: "location-unavailable" });
		await waitForText(/could not find where it is/);
		await capture("no-fix");
		await resumeWith(page, { locationErrorCode: null });
		await waitForText("This field has none of its own.");
		await capture("phone-location");
	},

	async "metric-long-names"({ page, admin, open, openTab, press, waitForText, capture }) {
		const stormMs = MORNING_MS + 2 * DAY_MS + 7 * HOUR_MS;
		const { account, fields } = await createGrower(admin, {
			profile: { units: "metric" },
			buildOperation(uid) {
				const farm = buildFarm(uid, { name: LONG_NAME });
				const unplacedField = buildField(farm, { name: "West Cut", lat: null, lon: null });
				return { farms: [farm], fields: [buildField(farm, { name: LONG_NAME }), unplacedField] };
			},
		});
		const getOverrides = ({ startsAt }) =>
			Math.abs(startsAt - stormMs) < 2 * HOUR_MS
				? { weatherCode: 63, rainChancePercent: 100, rainIn: 0.2, windMph: 10.2 }
				: {};
		await routeForecasts(page, fields, { nowMs: stormMs, getOverrides });
		await open(account, getClockOptions(stormMs));
		await openTab("Weather");
		await waitForText("Next 48 hours");
		await capture("metric-rain", { height: 1300 });
		await press("All fields");
		await waitForText(/^West Cut, No location/);
		await capture("all-fields-long-names");
	},

	async "missing-data"({ page, admin, open, openTab, press, waitForText, capture }) {
		const nightMs = MORNING_MS + 15 * HOUR_MS;
		const { account, fields } = await createGrower(admin);
		const getOverrides = ({ startsAt }) =>
			startsAt > nightMs + 2 * HOUR_MS && startsAt < nightMs + 14 * HOUR_MS
				? { temperatureF: null, windMph: null, rainChancePercent: null, weatherCode: null }
				: {};
		await routeForecasts(page, fields, { nowMs: nightMs, getOverrides });
		await open(account, getClockOptions(nightMs));
		await openTab("Weather");
		await press(/^Wed, /);
		await capture("missing-data-night", { height: 1100 });
		await press(/^Wed 9,/);
		await waitForText("Wind and gusts");
		await capture("day-detail-missing-data");
	},
};
