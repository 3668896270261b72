import { DAY_MS, getFrontMonth, listContractMonths } from "@levee/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { formatContractMonth } from "../../components/markets/marketFormat";
import { createUniqueId } from "../../dev/emulators/emulatorAdmin";
import { buildCashBid } from "../../dev/fixtures/marketFixtures";
import { getPhoneDate } from "../../utils/dateFormat";
import { admin } from "../support/admin";
import { launchSignedIn } from "../support/testPhone";
import { answerDialog, openTab, pickDate, press, typeInto } from "../support/userActions";

// Both platforms post to one project at once, so each has its own contract.
const CONTRACT_MONTH = listContractMonths(getFrontMonth(Date.now()), 4).at(
	Platform.OS === "ios" ? -1 : -2,
);
const CONTRACT_NAME = formatContractMonth(CONTRACT_MONTH);

async function openStaffTool(name) {
	const phone = await launchSignedIn(await admin.createAccount({ role: "staff" }));
	await press(name);
	return phone;
}

async function enterQuote({ price = "14.235", change = "0.085" } = {}) {
	await press(/^Contract month:/);
	await press(new RegExp(`^${CONTRACT_NAME}`), "radio");
	await typeInto("Last price", price);
	await typeInto("Change", change);
}

async function submitQuoteWithFutureTime() {
	await openStaffTool("Futures");
	await enterQuote();
	await press("Earlier", "radio");
	await pickDate("Date", "2099-06-08");
	await typeInto("Time", "1:20 pm");
	await press("Post quote");
}

async function enterBid(location, price) {
	await typeInto("Location", location);
	await typeInto("Bid", price);
}

async function postBidWithLostResponse(location) {
	const phone = await openStaffTool("Cash bids");
	await enterBid(location, "13.60");
	phone.interceptRequest = async (url, init) => {
		if (!url.endsWith("postCashBid")) return null;
		await globalThis.nodeFetchGlobals.fetch(url, init);
		throw new TypeError("Network request failed");
	};
	await press("Post bid");
	await screen.findByText(/^Levee could not be reached/);
	phone.interceptRequest = null;
}

/** Stores a bid posted now, so that it is among the five rows shown. */
async function createNewestBid() {
	const bid = buildCashBid({ location: createUniqueId("Elevator"), postedAt: Date.now() });
	await admin.writeRecords("cashBids", [bid]);
	return bid;
}

describe("futures quote entry", () => {
	test("a grower sees the quote that staff posted", async () => {
		const staffPhone = await openStaffTool("Futures");
		await enterQuote({ price: " $15.125 ", change: "-.04" });
		await press("Post quote");
		await screen.findByText(`${CONTRACT_NAME} quote posted`);
		await staffPhone.quit();

		await launchSignedIn(await admin.createAccount());
		await openTab("Markets");

		const label = new RegExp(`^Rough rice ${CONTRACT_NAME}, \\$15.125 .* down \\$0.040`);
		expect(await screen.findByLabelText(label)).toBeOnTheScreen();
	});

	test("a price in cents gets its message and is not sent", async () => {
		const phone = await openStaffTool("Futures");
		await enterQuote({ price: "1423.5" });

		await press("Post quote");

		expect(await screen.findByText("Enter $3 to $60 per cwt, like 14.235.")).toBeOnTheScreen();
		expect(phone.requestUrls).not.toContainEqual(expect.stringContaining("postFuturesQuote"));
	});

	test("a future time gets its message", async () => {
		await submitQuoteWithFutureTime();

		expect(await screen.findByText("That time has not come yet.")).toBeOnTheScreen();
	});

	test("correcting the date clears the message under the time", async () => {
		await submitQuoteWithFutureTime();
		await screen.findByText("That time has not come yet.");

		await pickDate("Date", getPhoneDate(Date.now() - 2 * DAY_MS));

		await waitFor(() => expect(screen.queryByText("That time has not come yet.")).toBeNull());
	});

	test("offline, posting says so and keeps the input", async () => {
		const phone = await openStaffTool("Futures");
		await enterQuote();
		await phone.setOnline(false);

		await press("Post quote");

		expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Last price")).toHaveDisplayValue("14.235");
	});

	test("leaving with a typed price asks first", async () => {
		await openStaffTool("Futures");
		await enterQuote();

		await press("Back");

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
	});
});

describe("cash bid entry", () => {
	test("a posted bid joins the list and clears the form", async () => {
		const location = createUniqueId("Elevator");
		await openStaffTool("Cash bids");
		await enterBid(` ${location} `, "13,6");

		await press("Post bid");

		await screen.findByText("Cash bid posted");
		expect(screen.getByRole("button", { name: location })).toHaveTextContent(/\$13\.60/);
		expect(screen.getByLabelText("Bid")).toHaveDisplayValue("");
	});

	test("a retry after a lost response stores one bid", async () => {
		const location = createUniqueId("Elevator");
		await postBidWithLostResponse(location);

		await press("Post bid");

		await screen.findByText("Cash bid posted");
		expect(await admin.findRecords("cashBids", "location", location)).toHaveLength(1);
	});

	test("a bid for another location keeps the bid whose response was lost", async () => {
		const location = createUniqueId("Elevator");
		await postBidWithLostResponse(location);
		await enterBid(createUniqueId("Elevator"), "13.45");

		await press("Post bid");

		await screen.findByText("Cash bid posted");
		expect(await admin.findRecords("cashBids", "location", location)).toHaveLength(1);
	});

	test("a listed bid fills in its location", async () => {
		const { location } = await createNewestBid();
		await openStaffTool("Cash bids");

		await press(location);
		await press("Enter a new price");

		expect(screen.getByLabelText("Location")).toHaveDisplayValue(location);
	});

	test("a removed bid leaves the list", async () => {
		const { location } = await createNewestBid();
		await openStaffTool("Cash bids");

		await press(location);
		await press("Remove this bid");
		await answerDialog("Remove bid");

		await screen.findByText("Bid removed");
		expect(screen.queryByText(location)).toBeNull();
	});
});
