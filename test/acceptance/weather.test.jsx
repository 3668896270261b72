import { DAY_MS, HOUR_MS } from "@levee/domain";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { buildFieldWeather, buildSourceDownBody } from "../../dev/fixtures/weatherFixtures.js";
import { createTestPhone, launchSignedIn } from "../support/testPhone";
import { openTab, press, pullToRefresh, typeInto } from "../support/userActions";
import {
	chooseField,
	createGrowerWithFields,
	interceptFunction,
	launchWeather,
	openFieldPicker,
} from "../support/weatherActions";

const TWO_FIELDS = [{ name: "North 40" }, { name: "Pecan Ridge", lat: 34.37, lon: -91.63 }];
const DAY_ROW = /Spray \w+, Irrigate/;

const respondSourceDown = () => Response.json(buildSourceDownBody(), { status: 503 });

async function advanceClock(phone, durationMs) {
	phone.settings.clockOffsetMs = durationMs;
	await phone.resume();
}

/** Launches a new grower whose forecast is `buildResponse(field)` from the first request on. */
async function launchWithResponse(buildResponse) {
	const { account, fields } = await createGrowerWithFields();
	const phone = createTestPhone();
	interceptFunction(phone, "getFieldWeather", () => buildResponse(fields[0]));
	await phone.launch(account);
	return phone;
}

test("check 5: a field with a location shows hours, days and the updated time", async () => {
	await launchWeather();

	expect(await screen.findByRole("button", { name: /^Now, .*°, rain \d+%, wind/ })).toBeVisible();
	expect(screen.getAllByRole("button", { name: DAY_ROW })).toHaveLength(7);
	expect(screen.getByText(/updated (\w+ )?\d+:\d\d [ap]m/)).toBeOnTheScreen();
});

test("check 6: wind of 12 mph on day 2 makes its Spray badge poor", async () => {
	await launchWeather();

	const dayRows = await screen.findAllByRole("button", { name: DAY_ROW });
	await act(async () => fireEvent.press(dayRows[1]));

	const sprayRow = within(await screen.findByTestId("activity-spray"));
	expect(sprayRow.getByText("Poor")).toBeOnTheScreen();
	expect(sprayRow.getByText(/Wind reaches 12 mph/)).toBeOnTheScreen();
});

test("check 7: offline after a restart, the cached forecast shows with its age", async () => {
	const { phone } = await launchWeather();

	await phone.setOnline(false);
	phone.settings.clockOffsetMs = 2.5 * HOUR_MS;
	await phone.restart();
	await openTab("Weather");

	expect(await screen.findByText("Offline · forecast is 2 h old")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: /^Now, / })).toBeOnTheScreen();
});

describe("planning", () => {
	test("tapping an hour gives the reason for its rating", async () => {
		await launchWithResponse(async (field) => {
			const nowMs = Date.now();
			const getOverrides = ({ startsAt }) => ({ windMph: startsAt > nowMs + HOUR_MS ? 10.4 : 4 });
			return Response.json({ result: await buildFieldWeather(field, nowMs, getOverrides) });
		});
		await openTab("Weather");

		await press(/^\w+( [ap]m)?, [\w ]+, \d+°, rain .* wind 10.4 mph/);

		expect(screen.getByText("Wind of 10.4 mph is over the 10 mph limit.")).toBeOnTheScreen();
	});

	test("shows wind in km/h in metric", async () => {
		await launchWeather({ profile: { units: "metric" } });

		const dayRows = await screen.findAllByRole("button", { name: DAY_ROW });

		expect(within(dayRows[1]).getByText("19 km/h")).toBeOnTheScreen();
	});

	test("the field search ignores case and surrounding spaces", async () => {
		await launchWeather({ fieldOverrides: TWO_FIELDS });
		await openFieldPicker();

		await typeInto("Search fields", " PECAN ");

		expect(screen.getByRole("radio")).toHaveTextContent(/Pecan Ridge/);
	});

	test("Home shows the selected field after a restart", async () => {
		const { phone } = await launchWeather({ fieldOverrides: TWO_FIELDS });
		await chooseField("Pecan Ridge");

		await phone.restart();

		expect(await screen.findByTestId("home-weather")).toHaveTextContent(/Pecan Ridge/);
	});

	test("All fields rates the chosen activity", async () => {
		await launchWeather();
		await press("All fields");

		await press("Irrigate", "radio");

		expect(await screen.findByLabelText(/^North 40, Good \w+, Today Poor/)).toBeOnTheScreen();
	});

	test("a row of All fields opens that field's weather", async () => {
		await launchWeather({ fieldOverrides: TWO_FIELDS });
		await press("All fields");

		await press(/^Pecan Ridge,/);

		expect(await screen.findByTestId("field-picker")).toHaveTextContent(/Pecan Ridge/);
	});

	test("a grower with no field is sent to Farms", async () => {
		await launchWeather({ fieldOverrides: [] });

		await press("Go to Farms");

		expect(screen.getByRole("tab", { name: "Farms" })).toBeSelected();
	});
});

describe("an old or missing forecast", () => {
	test("is marked stale on Home after 3 hours", async () => {
		const { phone } = await launchWeather();
		await openTab("Home");
		await phone.setOnline(false);

		await advanceClock(phone, 3.1 * HOUR_MS);

		expect(await screen.findByText("Stale · 3 h old")).toBeOnTheScreen();
	});

	test("is marked stale while its refresh hangs", async () => {
		const { phone } = await launchWeather();
		phone.interceptRequest = () => new Promise(() => {});

		await advanceClock(phone, 4.1 * HOUR_MS);

		expect(await screen.findByText("Stale · forecast is 4 h old")).toBeOnTheScreen();
	});

	test("says so when every day has passed", async () => {
		const { phone } = await launchWeather();
		await phone.setOnline(false);

		await advanceClock(phone, 8 * DAY_MS);

		expect(await screen.findByText("This forecast has run out")).toBeOnTheScreen();
	});

	test("stays on screen when the weather service does not answer", async () => {
		const { phone } = await launchWeather();
		interceptFunction(phone, "getFieldWeather", respondSourceDown);

		await pullToRefresh();

		expect(await screen.findByText("The weather service did not answer")).toBeOnTheScreen();
		expect(screen.getAllByRole("button", { name: DAY_ROW })).toHaveLength(7);
	});

	test("loads on Retry after the weather service failed", async () => {
		const phone = await launchWithResponse(respondSourceDown);
		await openTab("Weather");
		await screen.findByRole("button", { name: "Retry" });

		phone.interceptRequest = null;
		await press("Retry");

		expect(await screen.findByText("7 days")).toBeOnTheScreen();
	});
});

describe("a field without a location", () => {
	const NO_LOCATION = [{ lat: null, lon: null }];

	function createLocationSpy() {
		const getPosition = jest.fn(async () => ({ lat: 34.500317, lon: -91.552634 }));
		return { getPosition, phoneOptions: { serviceOverrides: { location: { getPosition } } } };
	}

	test("shows the forecast for the phone's position, labeled as such", async () => {
		await launchWeather({ fieldOverrides: NO_LOCATION });

		expect(await screen.findByText("At this phone’s location")).toBeOnTheScreen();
	});

	test("sends the position rounded to 0.01°", async () => {
		const { phone } = await launchWeather({ fieldOverrides: NO_LOCATION });
		const recordInput = jest.fn(() => null);
		interceptFunction(phone, "getFieldWeather", recordInput);

		await pullToRefresh();

		await waitFor(() => expect(recordInput).toHaveBeenCalled());
		expect(recordInput.mock.calls[0][0].position).toEqual({ lat: 34.5, lon: -91.55 });
	});

	test.each(["location-denied", "location-unavailable"])(
		"links to the field editor after %s",
		async (locationErrorCode) => {
			const { account } = await createGrowerWithFields(NO_LOCATION);
			await launchSignedIn(account, { settings: { locationErrorCode } });
			await openTab("Weather");

			await press("Set field location");

			expect(await screen.findByDisplayValue("North 40")).toBeOnTheScreen();
		},
	);

	test("prompts on Weather only, and not again on resume", async () => {
		const { getPosition, phoneOptions } = createLocationSpy();
		const { account } = await createGrowerWithFields(NO_LOCATION);
		const phone = await launchSignedIn(account, phoneOptions);
		await screen.findByTestId("home-weather");

		await openTab("Weather");
		await phone.resume();

		expect(getPosition.mock.calls.filter(([options]) => options.shouldPrompt)).toHaveLength(1);
	});

	test("is the only kind that reads the phone's position", async () => {
		const { getPosition, phoneOptions } = createLocationSpy();

		await launchWeather({ phoneOptions });

		expect(getPosition).not.toHaveBeenCalled();
	});
});
