import { DAY_MS, getFrontMonth, listContractMonths } from "@levee/domain";
import { buildCashBid, buildQuote, buildQuoteHistory } from "../../fixtures/marketFixtures.js";
import { getSeedLogin } from "../../seed/accounts.js";

const FIRESTORE_QUERY = /:runQuery/;
const CHART_LABEL = /^30-day price chart/;
const LONG_LOCATION = "Grand Prairie Cooperative Dryer and Elevator, North Terminal";

/** Answers this page's pulls of each collection with its records, since all accounts share them. */
function overrideRecords(page, recordsByCollection) {
	return page.evaluate((overrides) => {
		const { database } = window.leveePreview.services;
		const { getChangedRecords } = database;
		database.getChangedRecords = async (query) => {
			const records = overrides[query.collectionName];
			return records ? { records, lastCursor: null } : getChangedRecords(query);
		};
	}, recordsByCollection);
}

/** Returns quotes for four contracts: a flat line, one point, none in 30 days, and a falling price. */
function buildSparseQuotes(nowMs) {
	const months = listContractMonths(getFrontMonth(nowMs), 4);
	const history = buildQuoteHistory(nowMs);
	const listQuotes = (month) => history.filter((quote) => quote.contractMonth === month);
	return [
		...listQuotes(months[0]).map((quote) => ({ ...quote, price: 14, change: 0 })),
		{ ...listQuotes(months[1]).at(-1), price: 14.1 },
		buildQuote({ contractMonth: months[2], price: 14.2, quotedAt: nowMs - 40 * DAY_MS }),
		buildQuote({ contractMonth: months[3], price: 14.3, change: -1.125, quotedAt: nowMs }),
	];
}

export const scenarios = {
	async prices({ page, open, openTab, press, findByText, waitForText, setOnline, capture }) {
		await open(getSeedLogin("grower"));
		await openTab("Markets");
		await waitForText("Local cash bids");
		await capture("list");
		await capture("list-whole", { height: 1250 });

		await page
			.getByRole("button", { name: /^Rough rice / })
			.first()
			.click();
		const chart = await findByText(CHART_LABEL).boundingBox();
		await page.mouse.move(chart.x + 60, chart.y + 100);
		await page.mouse.down();
		await page.mouse.move(chart.x + 190, chart.y + 100, { steps: 8 });
		await page.mouse.up();
		await capture("contract");

		await press("Back");
		await press(/delayed$/);
		await setOnline(false);
		await waitForText("Offline");
		await capture("contract-delayed-offline");
		await press("Back");
		await capture("list-offline");
	},

	async states({ page, admin, open, openTab, press, waitForText, setOnline, capture }) {
		await open(await admin.createAccount());
		await waitForText("Markets");
		const stalledRoutes = [];
		await page.route(FIRESTORE_QUERY, (route) => stalledRoutes.push(route));
		await openTab("Markets");
		await waitForText("Loading");
		await capture("loading");

		await page.route(FIRESTORE_QUERY, (route) => route.abort());
		await Promise.all(stalledRoutes.map((route) => route.abort()));
		await waitForText("Could not load");
		await capture("failed");

		await setOnline(false);
		await waitForText("Offline");
		await capture("offline-no-copy");

		await overrideRecords(page, { futuresQuotes: [], cashBids: [] });
		await setOnline(true);
		await waitForText("No futures prices yet");
		await capture("empty");

		const nowMs = Date.now();
		const locations = [
			LONG_LOCATION,
			"Wynne, AR",
			"Hazen, AR",
			"Weiner, AR",
			"McGehee, AR",
			"Corning, AR",
		];
		await overrideRecords(page, {
			futuresQuotes: buildSparseQuotes(nowMs),
			cashBids: locations.map((location, index) =>
				buildCashBid({ location, price: 13.6 - index / 20, postedAt: nowMs - index * DAY_MS }),
			),
		});
		await press("Check again");
		await waitForText(LONG_LOCATION);
		await capture("list-sparse", { height: 1250 });
		for (const [name, label] of Object.entries({
			flat: /\$14\.000 per/,
			"one-point": /\$14\.100 per/,
			"no-point": /\$14\.200 per/,
		})) {
			await press(label);
			await waitForText(/^Last trading day/);
			await capture(`contract-${name}`);
			await press("Back");
		}
		await press("See all 6 locations");
		await waitForText("Corning, AR");
		await capture("all-bids");
	},

	async "staff-quote"({
		open,
		openTab,
		press,
		fill,
		waitForText,
		stallRequests,
		setOnline,
		capture,
	}) {
		await open(getSeedLogin("staff"));
		await openTab("Staff");
		await press("Futures");
		await waitForText("Showing now");
		await capture("staff-quote");
		await press(/^Contract month:/);
		await waitForText("Close sheet");
		await capture("staff-quote-months");
		await press("Close sheet");

		await fill("Last price", "1423.5");
		await press("Earlier");
		await fill("Time", "1:20");
		await press("Post quote");
		await waitForText("Enter a number.");
		await capture("staff-quote-invalid");

		await fill("Last price", "14.235");
		await fill("Change", "-0.085");
		await press("Just now");
		await setOnline(false);
		await waitForText("Offline");
		await press("Post quote");
		await waitForText(/^This needs a connection/);
		await capture("staff-quote-offline");

		await setOnline(true);
		await stallRequests(/postFuturesQuote/);
		await press("Post quote");
		await capture("staff-quote-saving");
	},

	async "staff-bid"({ open, openTab, press, fill, waitForText, failRequests, capture }) {
		await open(getSeedLogin("staff"));
		await openTab("Staff");
		await press("Cash bids");
		await waitForText("Local cash bids");
		await press("Post bid");
		await waitForText("Enter a number.");
		await capture("staff-bid-invalid");

		await press("Stuttgart, AR");
		await waitForText("Remove this bid");
		await capture("staff-bid-actions");
		await press("Remove this bid");
		await waitForText("Remove this bid?");
		await capture("staff-bid-remove");
		await press("Cancel");

		await fill("Location", LONG_LOCATION);
		await fill("Bid", "13.60");
		await capture("staff-bid");
		await failRequests(/postCashBid/);
		await press("Post bid");
		await waitForText(/^Levee could not be reached/);
		await capture("staff-bid-failed");
	},
};
