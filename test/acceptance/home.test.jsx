import { DAY_MS, getFrontMonth, HOUR_MS } from "@levee/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { buildQuote } from "../../dev/fixtures/marketFixtures";
import { buildInvoice } from "../../dev/fixtures/purchaseFixtures";
import { getPhoneDate } from "../../utils/dateFormat";
import { findHomeCards, launchHome } from "../support/homePhone";
import { createPrivateProject } from "../support/privateProject";
import { launchSignedIn } from "../support/testPhone";
import { openTab, press, pullToRefresh } from "../support/userActions";

async function launchLoadedHome() {
	const launched = await launchHome();
	await findHomeCards();
	return launched;
}

test("shows the front month's price and change", async () => {
	await launchLoadedHome();

	expect(screen.getByRole("button", { name: /^Rough rice/ })).toHaveTextContent(
		/\$14\.235.*\+0\.085/,
	);
});

test("shows the three newest invoices", async () => {
	await launchLoadedHome();

	const numbers = screen.getAllByText(/^INV-/).map((element) => element.props.children);

	expect(numbers).toEqual(["INV-1", "INV-2", "INV-3"]);
});

test("shows every card's stored content at launch while every request hangs", async () => {
	const { phone } = await launchLoadedHome();
	phone.interceptRequest = () => new Promise(() => {});

	await phone.restart();

	expect(await findHomeCards()).toHaveLength(4);
	expect(screen.queryByText(/^Could not/)).toBeNull();
});

test("offline, shows the stored cards under one banner", async () => {
	const { phone } = await launchLoadedHome();

	await phone.setOnline(false);
	await phone.restart();

	await findHomeCards();
	expect(screen.getAllByText(/Offline/)).toHaveLength(1);
});

test.each([
	[
		"weather",
		/getFieldWeather|getWeatherForFields/,
		"Could not get the forecast",
		["rebates", "prices", "invoices"],
	],
	["rebate", /"rebatePrograms"/, "Could not load rebates.", ["weather", "prices", "invoices"]],
	["price", /"futuresQuotes"/, "Could not load prices.", ["weather", "rebates", "invoices"]],
	["invoice", /"invoices"/, /^Could not load invoices/, ["weather", "prices"]],
])(
	"a failed %s card blanks no card that does not need its data",
	async (name, pattern, message, otherCards) => {
		await launchHome({ shouldFail: (url, body) => pattern.test(url + body) });

		await screen.findByText(message);

		expect(await findHomeCards(otherCards)).toHaveLength(otherCards.length);
	},
);

test("offline, the price card opens a stored Markets that was never visited", async () => {
	const { phone } = await launchLoadedHome();
	await phone.setOnline(false);

	await press(/^Rough rice/);

	expect(await screen.findByText("Later months")).toBeOnTheScreen();
});

test("the price card loads on Retry", async () => {
	let isFailing = true;
	await launchHome({ shouldFail: (url, body) => isFailing && body.includes("futuresQuotes") });
	await screen.findByText("Could not load prices.");
	isFailing = false;

	await press("Retry prices");

	expect(await screen.findByText("$14.235")).toBeOnTheScreen();
});

test("a failed refresh keeps the stored price", async () => {
	const { phone } = await launchLoadedHome();
	phone.interceptRequest = () => Promise.reject(new TypeError("Network request failed"));

	await pullToRefresh();

	await screen.findByText("Could not refresh prices.");
	expect(screen.getByText("$14.235")).toBeOnTheScreen();
});

test("each card of a new account says that it is empty", async () => {
	const { suite, account } = await createPrivateProject();
	await launchSignedIn(account, { suite });

	await openTab("Home");

	expect(await screen.findByText("No field weather yet")).toBeOnTheScreen();
	expect(await screen.findByText("No rebate deadlines")).toBeOnTheScreen();
	expect(await screen.findByText("No futures prices yet.")).toBeOnTheScreen();
	expect(await screen.findByText("No invoices yet")).toBeOnTheScreen();
});

test("marks the forecast stale on resume, four hours later", async () => {
	const { phone } = await launchLoadedHome();
	await phone.setOnline(false);

	phone.settings.clockOffsetMs = 4 * HOUR_MS;
	await phone.resume();

	expect(await screen.findByText(/^Stale/)).toBeOnTheScreen();
});

test("marks the price delayed on resume, four days later", async () => {
	const { phone } = await launchLoadedHome();
	await phone.setOnline(false);

	phone.settings.clockOffsetMs = 4 * DAY_MS;
	await phone.resume();

	expect(await screen.findByText("Delayed")).toBeOnTheScreen();
});

test("a phone whose clock is four days fast does not mark a current price delayed", async () => {
	const { phone } = await launchLoadedHome();

	phone.settings.clockOffsetMs = 4 * DAY_MS;
	await phone.resume();

	expect(await screen.findByText(/^per cwt · Today/)).toBeOnTheScreen();
	expect(screen.queryByText("Delayed")).toBeNull();
});

test("pull to refresh brings a new price and a new invoice", async () => {
	const { admin, uid } = await launchLoadedHome();
	const nowMs = Date.now();
	const quote = buildQuote({ contractMonth: getFrontMonth(nowMs), price: 14.5, quotedAt: nowMs });
	await admin.writeRecords("futuresQuotes", [quote]);
	await admin.writeRecords("invoices", [
		buildInvoice(uid, { number: "INV-NEW", issueDate: getPhoneDate(nowMs) }),
	]);

	await pullToRefresh();

	expect(await screen.findByText("$14.500")).toBeOnTheScreen();
	expect(await screen.findByText("INV-NEW")).toBeOnTheScreen();
});

test("pull to refresh requests the selected field's forecast again", async () => {
	const { phone } = await launchLoadedHome();
	phone.requestUrls = [];

	await pullToRefresh();

	await waitFor(() =>
		expect(phone.requestUrls).toContainEqual(expect.stringContaining("getFieldWeather")),
	);
});

test.each([
	["the weather card", /^Field 1/, "Next 48 hours"],
	["a rebate", "Claim about $156.00", "Rebate program"],
	["the price card", /^Rough rice/, "Later months"],
	["an invoice", /^INV-2/, "Invoice"],
	["See all", "See all invoices", "Invoices from your supplier"],
	["the Products shortcut", "Products", "Seed and crop inputs"],
	["the Calibrate shortcut", "Calibrate", "Calibration"],
	["the Rebates shortcut", "Rebates", "1 program"],
])("%s opens its section", async (description, controlName, expectedText) => {
	await launchLoadedHome();

	await press(controlName);

	expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
