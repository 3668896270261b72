import { DAY_MS, MINUTE_MS } from "@levee/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildCashBid, buildQuote } from "../../dev/fixtures/marketFixtures";
import { createPrivateProject } from "../support/privateProject";
import { launchSignedIn } from "../support/testPhone";
import { openTab, press, pullToRefresh } from "../support/userActions";

// Times without an offset are the phone's, as the screens show them.
const NOW_MS = Date.parse("2027-06-08T06:20");
const CHART_LABEL = /^30-day price chart/;

const buildQuoteOn = (date, overrides) =>
	buildQuote({ quotedAt: Date.parse(`${date}T13:20`), ...overrides });

const JULY_QUOTES = [
	buildQuoteOn("2027-06-03", { price: 13.42 }),
	buildQuoteOn("2027-06-04", { price: 14.15 }),
	buildQuoteOn("2027-06-07", { price: 14.235, change: 0.085 }),
];

/** Launches on a private project that holds `quotes` and `bids`, with the phone's clock at NOW_MS. */
async function launchWithPrices({ quotes = JULY_QUOTES, bids = [] } = {}) {
	const { suite, account, admin } = await createPrivateProject();
	// The phone pulls only recent history, by its own clock.
	const writeRecords = (collectionName, records) =>
		admin.writeRecords(
			collectionName,
			records.map((record) => ({
				...record,
				syncedAt: new Date(record.quotedAt ?? record.postedAt),
			})),
		);
	await writeRecords("futuresQuotes", quotes);
	await writeRecords("cashBids", bids);
	const settings = { clockOffsetMs: NOW_MS - Date.now() };
	return { phone: await launchSignedIn(account, { suite, settings }), writeRecords };
}

async function resumeAt(phone, nowMs) {
	phone.settings.clockOffsetMs = nowMs - Date.now();
	await phone.resume();
}

async function openJulyContract(prices) {
	await launchWithPrices(prices);
	await openTab("Markets");
	await press(/^Rough rice Jul 2027/);
}

/** Resolves to the chart, laid out so that JULY_QUOTES are at x = 8, 150 and 292. */
async function findChart() {
	const chart = await screen.findByLabelText(CHART_LABEL);
	await act(async () => fireEvent(chart, "layout", { nativeEvent: { layout: { width: 350 } } }));
	return chart;
}

test("check 11: a quote three days old is labeled Delayed, on each of the seven weekdays", async () => {
	const { phone, writeRecords } = await launchWithPrices({ quotes: [] });
	await openTab("Markets");

	for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
		const quotedAt = NOW_MS + dayIndex * DAY_MS;
		await writeRecords("futuresQuotes", [buildQuote({ quotedAt, price: 10 + dayIndex })]);
		await resumeAt(phone, quotedAt + MINUTE_MS);
		await screen.findByText(`$1${dayIndex}.000`);
		expect(screen.queryByText("Delayed")).toBeNull();

		await resumeAt(phone, quotedAt + 3 * DAY_MS + MINUTE_MS);

		expect(screen.getByText("Delayed")).toBeOnTheScreen();
	}
});

describe("the Markets list", () => {
	test("shows each contract month's price, signed change and quote time, nearest first", async () => {
		const september = buildQuoteOn("2027-06-02", {
			contractMonth: "2027-09",
			price: 14.4,
			change: -0.12,
		});
		await launchWithPrices({ quotes: [september, ...JULY_QUOTES] });

		await openTab("Markets");

		const rows = await screen.findAllByRole("button", { name: /^Rough rice/ });
		expect(rows).toHaveLength(2);
		expect(rows[0]).toHaveTextContent(/Jul 2027 · front month.*\$14\.235.*\+0\.085.*Mon 1:20 pm/);
		expect(rows[1]).toHaveTextContent(/Sep 2027.*\$14\.400.*Wed 1:20 pm.*Delayed.*−0\.120/);
	});

	test("leaves out a contract that has stopped trading", async () => {
		const may = buildQuoteOn("2027-05-14", { contractMonth: "2027-05" });
		await launchWithPrices({ quotes: [may, ...JULY_QUOTES] });

		await openTab("Markets");

		await screen.findByText("$14.235");
		expect(screen.queryByText(/May 2027/)).toBeNull();
	});

	test("does not call a later contract the front month", async () => {
		await launchWithPrices({ quotes: [buildQuoteOn("2027-06-07", { contractMonth: "2027-09" })] });

		await openTab("Markets");

		await screen.findByText("$14.235");
		expect(screen.queryByText(/front month/)).toBeNull();
	});

	test("shows the latest cash bid of a location with its date and bushel price", async () => {
		await launchWithPrices({
			bids: [
				buildCashBid({ price: 13.5, postedAt: Date.parse("2027-06-04T14:05") }),
				buildCashBid({ price: 13.6, postedAt: Date.parse("2027-06-07T14:05") }),
			],
		});

		await openTab("Markets");

		expect(await screen.findByText("$13.60")).toBeOnTheScreen();
		expect(screen.getByText("$6.12/bu")).toBeOnTheScreen();
		expect(screen.getByText("Jun 7, 2:05 pm")).toBeOnTheScreen();
		expect(screen.queryByText("$13.50")).toBeNull();
	});

	test("lists the locations past the fifth in a sheet", async () => {
		const bids = [1, 2, 3, 4, 5, 6].map((number) =>
			buildCashBid({ location: `Elevator ${number}`, postedAt: NOW_MS - number }),
		);
		await launchWithPrices({ bids });
		await openTab("Markets");

		await press("See all 6 locations");

		expect(await screen.findByText("Elevator 6")).toBeOnTheScreen();
	});

	test("says so when no price has been posted", async () => {
		await launchWithPrices({ quotes: [] });

		await openTab("Markets");

		expect(await screen.findByText("No futures prices yet")).toBeOnTheScreen();
	});

	test("shows a new quote after a pull to refresh", async () => {
		const { writeRecords } = await launchWithPrices();
		await openTab("Markets");
		await screen.findByText("$14.235");
		await writeRecords("futuresQuotes", [buildQuote({ price: 14.3, quotedAt: NOW_MS })]);

		await pullToRefresh();

		expect(await screen.findByText("$14.300")).toBeOnTheScreen();
	});

	test("shows the stored copy under the Offline banner after a restart", async () => {
		const { phone } = await launchWithPrices({ bids: [buildCashBid()] });
		await openTab("Markets");
		await screen.findByText("$13.60");

		await phone.setOnline(false);
		await phone.restart();
		await openTab("Markets");

		expect(await screen.findByText("$14.235")).toBeOnTheScreen();
		expect(await screen.findByText("$13.60")).toBeOnTheScreen();
		expect(screen.getByText("Offline")).toBeOnTheScreen();
	});

	test("shows the quotes when only the cash bids fail to load", async () => {
		const { phone } = await launchWithPrices();
		phone.interceptRequest = (url, init) => {
			if (String(init.body).includes("cashBids")) throw new TypeError("Network request failed");
		};

		await openTab("Markets");

		await screen.findByText("Could not refresh");
		expect(screen.getByText("$14.235")).toBeOnTheScreen();
	});

	test("loads on Retry after a failure", async () => {
		const { phone } = await launchWithPrices();
		phone.interceptRequest = () => Promise.reject(new TypeError("Network request failed"));
		await openTab("Markets");
		await screen.findByText("Could not load");
		phone.interceptRequest = null;

		await press("Retry");

		expect(await screen.findByText("$14.235")).toBeOnTheScreen();
	});
});

describe("contract detail", () => {
	test("gives the price per bushel, the percent change and the 30-day range", async () => {
		await openJulyContract();

		expect(await screen.findByLabelText("30-day high: $14.235")).toBeOnTheScreen();
		expect(screen.getByLabelText("30-day low: $13.420")).toBeOnTheScreen();
		expect(screen.getByText("per cwt · $6.41 per bushel")).toBeOnTheScreen();
		expect(screen.getByText("+0.085 (0.6%)")).toBeOnTheScreen();
	});

	test("a drag across the chart selects the day under the finger", async () => {
		await openJulyContract();
		await findChart();

		await act(async () =>
			fireGestureHandler(getByGestureTestId("price-chart-pan"), [
				{ state: State.BEGAN, x: 10 },
				{ state: State.ACTIVE, x: 20 },
				{ state: State.ACTIVE, x: 140 },
				{ state: State.END, x: 140 },
			]),
		);

		expect(screen.getByText("Jun 4 · $14.150")).toBeOnTheScreen();
	});

	test("a tap on the chart selects the nearest day", async () => {
		await openJulyContract();
		await findChart();

		await act(async () => fireGestureHandler(getByGestureTestId("price-chart-tap"), [{ x: 30 }]));

		expect(screen.getByText("Jun 3 · $13.420")).toBeOnTheScreen();
	});

	test("a screen reader hears a summary of the chart", async () => {
		await openJulyContract();

		expect(await findChart()).toHaveAccessibleName(
			"30-day price chart, from $13.420 on June 3 to $14.235 on June 7. High $14.235, low $13.420.",
		);
	});

	test("a screen reader steps through the chart's days and stops at the first", async () => {
		await openJulyContract();
		const chart = await findChart();
		const values = [];

		for (const actionName of ["decrement", "decrement", "decrement", "increment"]) {
			await act(async () =>
				fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName } }),
			);
			values.push(chart.props["aria-valuetext"]);
		}

		expect(values).toEqual([
			"$14.150 on June 4",
			"$13.420 on June 3",
			"$13.420 on June 3",
			"$14.150 on June 4",
		]);
	});

	test("charts a single price", async () => {
		await openJulyContract({ quotes: JULY_QUOTES.slice(-1) });
		await findChart();

		expect(screen.getByText("Jun 7 · $14.235")).toBeOnTheScreen();
	});

	test("says so when the last 30 days have no price", async () => {
		await openJulyContract({ quotes: [buildQuoteOn("2027-04-30")] });

		expect(await screen.findByText("No prices in the last 30 days.")).toBeOnTheScreen();
	});
});
