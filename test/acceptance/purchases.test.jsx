import { addCalendarDays, DAY_MS } from "@levee/domain";
import { screen } from "@testing-library/react-native";
import { buildInvoice, buildInvoiceLine } from "../../dev/fixtures/purchaseFixtures";
import { ServiceError } from "../../services/errors";
import { getPhoneDate } from "../../utils/dateFormat";
import { admin } from "../support/admin";
import { launchSignedIn } from "../support/testPhone";
import { openTab, press, pullToRefresh, typeInto } from "../support/userActions";

const HALF_CENT_LINE = buildInvoiceLine({ qty: 2.5, unitPrice: 40.41 });

function getDateFromToday(dayCount) {
	return addCalendarDays(getPhoneDate(Date.now()), dayCount);
}

/** Launches as a new grower with an invoice for each item of `overridesList`, and opens `tab`. */
async function launchWithInvoices(overridesList, { tab = "Purchases", ...phoneOptions } = {}) {
	const grower = await admin.createAccount();
	const invoices = overridesList.map((overrides) => buildInvoice(grower.uid, overrides));
	await admin.writeRecords("invoices", invoices);
	const phone = await launchSignedIn(grower, phoneOptions);
	await openTab(tab);
	if (invoices.length > 0) await screen.findAllByText(/^INV-/);
	return { phone, grower, invoices };
}

function getListedNumbers() {
	return screen.queryAllByText(/^INV-/).map((element) => element.props.children);
}

test("check 9: an open invoice due yesterday reads overdue", async () => {
	await launchWithInvoices([{ number: "INV-1", dueDate: getDateFromToday(-1) }]);

	expect(screen.getByRole("button", { name: /^INV-1,/ })).toHaveTextContent(/Overdue/);
});

test("an invoice due today turns overdue the next day, offline", async () => {
	const { phone } = await launchWithInvoices([{ number: "INV-1", dueDate: getDateFromToday(0) }]);
	expect(screen.getByRole("button", { name: /^INV-1,/ })).toHaveTextContent(/Open/);

	await phone.setOnline(false);
	phone.settings.clockOffsetMs = 2 * DAY_MS;
	await phone.resume();

	expect(screen.getByRole("button", { name: /^INV-1,/ })).toHaveTextContent(/Overdue/);
});

describe("the list", () => {
	const INVOICES = [
		{
			number: "INV-1",
			issueDate: "2025-12-31",
			status: "paid",
			lines: [buildInvoiceLine({ description: "Urea" })],
		},
		{ number: "INV-3", issueDate: "2026-06-02", lines: [HALF_CENT_LINE, HALF_CENT_LINE] },
		{ number: "INV-2", issueDate: "2026-01-01", dueDate: "2026-01-31" },
	];

	test("is newest first", async () => {
		await launchWithInvoices(INVOICES);

		expect(getListedNumbers()).toEqual(["INV-3", "INV-2", "INV-1"]);
	});

	test("shows the balance of the unpaid invoices, and its overdue part", async () => {
		await launchWithInvoices(INVOICES);

		expect(screen.getByText("$722.06")).toBeOnTheScreen();
		expect(screen.getByText("$520.00 overdue")).toBeOnTheScreen();
	});

	test("filters by status", async () => {
		await launchWithInvoices(INVOICES);

		await press("Overdue", "radio");

		expect(getListedNumbers()).toEqual(["INV-2"]);
	});

	test("filters by year", async () => {
		await launchWithInvoices(INVOICES);

		await press("Year: All years");
		await press("2025", "radio");

		expect(getListedNumbers()).toEqual(["INV-1"]);
	});

	test("searches by product, ignoring case and surrounding spaces", async () => {
		await launchWithInvoices(INVOICES);

		await typeInto("Search number or product", "  UREA ");

		expect(getListedNumbers()).toEqual(["INV-1"]);
	});

	test("clears a search that matches nothing", async () => {
		await launchWithInvoices(INVOICES);
		await typeInto("Search number or product", "cotton");

		await press("Clear filters");

		expect(getListedNumbers()).toHaveLength(3);
	});

	test("shows a payment after a refresh", async () => {
		const { invoices } = await launchWithInvoices([{ number: "INV-1" }]);
		await admin.updateRecord("invoices", invoices[0].id, { status: "paid" });

		await pullToRefresh();

		expect(await screen.findByText("All paid up")).toBeOnTheScreen();
	});

	test("shows its stored copy under the Offline banner after a restart", async () => {
		const { phone } = await launchWithInvoices(INVOICES);

		await phone.setOnline(false);
		await phone.restart();
		await openTab("Purchases");

		expect(await screen.findByText("INV-3")).toBeOnTheScreen();
		expect(screen.getByText("Offline")).toBeOnTheScreen();
	});

	test("loads on Retry after a failure", async () => {
		const phone = await launchSignedIn(await admin.createAccount());
		phone.interceptRequest = () => Promise.reject(new TypeError("Network request failed"));
		await openTab("Purchases");
		await screen.findByText(/^Could not (load|refresh)$/);

		phone.interceptRequest = null;
		await press("Retry");

		expect(await screen.findByText("No invoices yet")).toBeOnTheScreen();
	});
});

describe("sharing", () => {
	async function openInvoice(sharePdf) {
		const pdf = { sharePdf, removeSharedFiles: jest.fn() };
		const { phone } = await launchWithInvoices(
			[{ number: "INV-7", lines: [HALF_CENT_LINE, HALF_CENT_LINE] }],
			{
				serviceOverrides: { pdf },
			},
		);
		await press(/^INV-7,/);
		return { phone, pdf };
	}

	test("shares a PDF named after the invoice, offline too", async () => {
		const { phone, pdf } = await openInvoice(jest.fn());
		await phone.setOnline(false);

		await press("Share as PDF");

		expect(pdf.sharePdf.mock.calls).toEqual([
			[{ fileName: "Invoice-INV-7.pdf", html: expect.stringContaining("$202.06") }],
		]);
	});

	test("removes the PDF when the invoice closes", async () => {
		const { pdf } = await openInvoice(jest.fn());
		await press("Share as PDF");
		pdf.removeSharedFiles.mockClear();

		await press("Back");

		expect(pdf.removeSharedFiles).toHaveBeenCalledTimes(1);
	});

	test("says when the PDF cannot be made", async () => {
		await openInvoice(() => Promise.reject(new ServiceError("pdf-failed", "disk is full")));

		await press("Share as PDF");

		expect(await screen.findByText(/could not make the PDF/)).toBeOnTheScreen();
	});
});

describe("on Home", () => {
	const INVOICES = [1, 2, 3, 4].map((day) => ({
		number: `INV-${day}`,
		issueDate: `2026-06-0${day}`,
	}));

	test("the card shows the three newest invoices", async () => {
		await launchWithInvoices(INVOICES, { tab: "Home" });

		expect(getListedNumbers()).toEqual(["INV-4", "INV-3", "INV-2"]);
	});

	test("the card opens Purchases", async () => {
		await launchWithInvoices(INVOICES, { tab: "Home" });

		await press("See all invoices");

		expect(await screen.findByText("Balance due")).toBeOnTheScreen();
	});
});
