import { DAY_MS } from "@levee/domain";
import { buildFarm, buildField } from "../../fixtures/farmFixtures.js";
import { getSeedLogin } from "../../seed/accounts.js";

const WHOLE_PAGE = { height: 1050 };
const WEATHER_REQUEST = /getFieldWeather|getWeatherForFields/;
const CARD_QUERY = /"(futuresQuotes|cashBids|invoices|rebatePrograms)"/;
const LONG_NAME = "North of the Reservoir Between the Bayou and the County Road";

async function createFieldOwner(admin, profileOverrides) {
	const account = await admin.createAccount(profileOverrides);
	const farm = buildFarm(account.uid);
	await admin.writeRecords("farms", [farm]);
	await admin.writeRecords("fields", [buildField(farm, { name: LONG_NAME })]);
	return account;
}

/** Passes the requests of Home's cards to `handleRoute`, and lets every other request through. */
function routeCardRequests(page, handleRoute) {
	return page.route(/:runQuery|getFieldWeather|getWeatherForFields/, (route) => {
		const request = route.request();
		const isForCard = WEATHER_REQUEST.test(request.url()) || CARD_QUERY.test(request.postData());
		return isForCard ? handleRoute(route) : route.continue();
	});
}

export const scenarios = {
	async loaded({ page, open, findByText, waitForText, setOnline, capture }) {
		await open(getSeedLogin("grower"));
		await waitForText("Fieldwork");
		await waitForText(/^Rough rice .* per hundredweight/);
		await findByText("Loading").waitFor({ state: "detached" });
		await capture("loaded");
		await capture("whole", WHOLE_PAGE);

		await routeCardRequests(page, (route) => route.abort());
		await setOnline(false);
		await waitForText("Offline");
		await capture("offline", WHOLE_PAGE);

		await setOnline(true);
		await waitForText("Could not refresh prices.");
		await capture("refresh-failed", WHOLE_PAGE);

		await setOnline(false);
		await page.evaluate((offsetMs) => {
			window.leveePreview.settings.clockOffsetMs = offsetMs;
			document.dispatchEvent(new Event("visibilitychange"));
		}, 3 * DAY_MS);
		await waitForText("Delayed");
		await capture("stale", WHOLE_PAGE);
	},

	async "first-load"({ page, admin, open, waitForText, setOnline, capture }) {
		const account = await createFieldOwner(admin, { units: "metric" });
		const stalledRoutes = [];
		await routeCardRequests(page, (route) => stalledRoutes.push(route));
		await open(account);
		await waitForText("Calibrate");
		await capture("loading");

		await routeCardRequests(page, (route) => route.abort());
		await Promise.all(stalledRoutes.map((route) => route.abort()));
		await waitForText("Could not load prices.");
		await capture("failed", WHOLE_PAGE);

		await setOnline(false);
		await waitForText("No prices are saved on this phone yet.");
		await capture("offline-no-copy", WHOLE_PAGE);

		await page.unrouteAll();
		await setOnline(true);
		await waitForText("Fieldwork");
		await waitForText("No invoices yet");
		await capture("metric-long-name");
	},

	async empty({ page, admin, open, openTab, waitForText, capture }) {
		await open(await admin.createAccount());
		await waitForText("Markets");
		await routeCardRequests(page, (route) =>
			route.fulfill({ json: [], headers: { "access-control-allow-origin": "*" } }),
		);
		await openTab("Home");
		await waitForText("No futures prices yet.");
		await waitForText("No invoices yet");
		await capture("empty");
	},
};
