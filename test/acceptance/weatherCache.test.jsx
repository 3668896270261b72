import { DAY_MS, HOUR_MS, MINUTE_MS } from "@levee/domain";
import { act, screen, waitFor } from "@testing-library/react-native";
import { buildBatchWeather, buildFieldWeather } from "../../dev/fixtures/weatherFixtures.js";
import { saveRecords } from "../../store/records/recordEdits";
import { createAccountStore } from "../../store/createAccountStore";
import { selectActiveFields } from "../../store/farms/farmSelectors";
import { selectForecast } from "../../store/weather/weatherSelectors";
import { refreshForecast } from "../../store/weather/weatherThunks";
import { admin } from "../support/admin";
import { createTestPhone, launchSignedIn } from "../support/testPhone";
import { openTab, pullToRefresh } from "../support/userActions";
import {
	chooseField,
	countRequests,
	createGrowerWithFields,
	hasStoredForecast,
	interceptFunction,
	launchWeather,
	waitForStoredForecasts,
} from "../support/weatherActions";

const TWO_FIELDS = [{ name: "North 40" }, { name: "Pecan Ridge", lat: 34.37, lon: -91.63 }];

/** Closes the app, and opens its store with no screens, so that a test alone decides what runs. */
async function openStoreAlone(phone, { ownerId }) {
	screen.unmount();
	return (await createAccountStore(phone.services, ownerId)).store;
}

async function respondWithTemperature(field, temperatureF) {
	const result = await buildFieldWeather(field, Date.now(), () => ({ temperatureF }));
	return Response.json({ result });
}

test("a field that was never opened has a forecast out of signal", async () => {
	const { phone } = await launchWeather({ fieldOverrides: TWO_FIELDS });
	await phone.setOnline(false);
	await phone.restart();
	await openTab("Weather");

	await chooseField("Pecan Ridge");

	expect(await screen.findByText("7 days")).toBeOnTheScreen();
});

test("the selected field is requested before the others", async () => {
	const { phone } = await launchWeather({ fieldOverrides: TWO_FIELDS });

	const functionNames = phone.requestUrls.flatMap((url) => url.match(/get\w*Weather\w*/) ?? []);

	expect(functionNames).toEqual(["getFieldWeather", "getWeatherForFields"]);
});

test("all fields are refreshed at most hourly", async () => {
	const { phone } = await launchWeather({ fieldOverrides: TWO_FIELDS });

	for (const minuteCount of [20, 58, 62, 70]) {
		phone.settings.clockOffsetMs = minuteCount * MINUTE_MS;
		await phone.resume();
		await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
	}

	await waitFor(() => expect(countRequests(phone, "getWeatherForFields")).toBe(2));
});

test("a field that got the server's old copy is refreshed on the next foreground", async () => {
	const { account, fields } = await createGrowerWithFields(TWO_FIELDS);
	const oldCopy = await buildFieldWeather(fields[1], Date.now() - 9 * HOUR_MS);
	const phone = createTestPhone();
	interceptFunction(phone, "getWeatherForFields", () => {
		const fieldResult = { ...oldCopy, failureReason: "sourceUnavailable", servedAt: Date.now() };
		return Response.json({ result: buildBatchWeather([fieldResult]) });
	});
	await phone.launch(account);
	await waitForStoredForecasts(phone, fields);
	phone.interceptRequest = null;
	const failedCount = countRequests(phone, "getWeatherForFields");

	await phone.resume();

	await waitFor(() => expect(countRequests(phone, "getWeatherForFields")).toBe(failedCount + 1));
});

describe("a wrong phone clock", () => {
	test("that is 10 days ahead does not expire a new forecast", async () => {
		await launchWeather({ phoneOptions: { settings: { clockOffsetMs: 10 * DAY_MS } } });

		expect(await screen.findByText("7 days")).toBeOnTheScreen();
	});

	test("that is 6 hours behind does not hide the age, after a restart", async () => {
		const settings = { clockOffsetMs: -6 * HOUR_MS };
		const { phone } = await launchWeather({ phoneOptions: { settings } });
		await phone.setOnline(false);

		phone.settings.clockOffsetMs += 4.5 * HOUR_MS;
		await phone.restart();

		expect(await screen.findByText("Stale · 4 h old")).toBeOnTheScreen();
	});
});

test("a late response for one field does not show under another", async () => {
	const { phone, fields } = await launchWeather({ fieldOverrides: TWO_FIELDS });
	let sendResponse;
	interceptFunction(
		phone,
		"getFieldWeather",
		() => new Promise((resolve) => (sendResponse = resolve)),
	);
	await pullToRefresh();
	await waitFor(() => expect(sendResponse).toBeDefined());
	await chooseField("Pecan Ridge");

	await act(async () => sendResponse(await respondWithTemperature(fields[0], 111)));

	expect(screen.queryAllByText("111°")).toEqual([]);
	await chooseField("North 40");
	expect(await screen.findAllByText("111°")).not.toEqual([]);
});

test("a field moved on another phone loses its forecast", async () => {
	const { phone, fields } = await launchWeather();
	interceptFunction(phone, "getFieldWeather", () => Promise.reject(new TypeError("no signal")));

	await admin.updateRecord("fields", fields[0].id, { lat: 35.2, updatedAt: 2 });
	await phone.resume();

	expect(await screen.findByText("Could not get the forecast")).toBeOnTheScreen();
	expect(screen.queryByText("7 days")).toBeNull();
	await waitFor(() => expect(hasStoredForecast(phone, fields[0])).toBe(false));
});

test("a moved field is pushed before its forecast is requested", async () => {
	const { phone, fields } = await launchWeather();
	const store = await openStoreAlone(phone, fields[0]);

	await store.dispatch(saveRecords("fields", [{ id: fields[0].id, lat: 35.2 }]));
	await store.dispatch(refreshForecast(fields[0].id));

	const [movedField] = selectActiveFields(store.getState());
	expect(selectForecast(store.getState(), movedField).location.lat).toBe(35.2);
});

test("a launch reads only the selected field's forecast", async () => {
	const { phone, fields } = await launchWeather({ fieldOverrides: TWO_FIELDS });

	const store = await openStoreAlone(phone, fields[0]);

	expect(Object.keys(store.getState().weather.entries)).toEqual([fields[0].id]);
});

test("a corrupt stored forecast loses only itself", async () => {
	const { phone, fields } = await launchWeather({ fieldOverrides: TWO_FIELDS });
	await phone.setOnline(false);
	const key = [...phone.storage.values.keys()].find((name) =>
		name.endsWith(`/forecasts/${fields[0].id}`),
	);
	phone.storage.values.set(key, '{"packedForecast":"[["}');

	await phone.restart();
	await openTab("Weather");

	expect(await screen.findByText("No forecast saved yet")).toBeOnTheScreen();
	await chooseField("Pecan Ridge");
	expect(await screen.findByText("7 days")).toBeOnTheScreen();
});

test("a full disk does not keep a new forecast off the screen", async () => {
	const { phone, fields } = await launchWeather();
	phone.storage.isFull = true;
	interceptFunction(phone, "getFieldWeather", () => respondWithTemperature(fields[0], 111));

	await pullToRefresh();

	expect(await screen.findAllByText("111°")).not.toEqual([]);
});

test("an account with more fields than one call holds gets every forecast", async () => {
	const fieldOverrides = Array.from({ length: 60 }, (unused, index) => ({ name: `Cut ${index}` }));
	const { account, fields } = await createGrowerWithFields(fieldOverrides);

	const phone = await launchSignedIn(account);

	await waitForStoredForecasts(phone, fields);
	expect(countRequests(phone, "getWeatherForFields")).toBe(3);
});
