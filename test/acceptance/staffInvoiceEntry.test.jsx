import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomInt } from "node:crypto";
import { buildInvoice, buildProduct } from "../../dev/fixtures/purchaseFixtures";
import { admin } from "../support/admin";
import {
	createFirstListedGrower,
	createUniqueWord,
	holdRequest,
	openStaffInvoices,
	pickGrower,
} from "../support/purchaseActions";
import { launchSignedIn } from "../support/testPhone";
import { answerDialog, openTab, pickDate, press, typeInto } from "../support/userActions";

let grower;
let number;

beforeEach(async () => {
	grower = await createFirstListedGrower();
	number = `INV-${createUniqueWord().toUpperCase()}`;
});

async function openInvoiceEntry() {
	const phone = await openStaffInvoices();
	await press("New invoice");
	return phone;
}

async function addOtherItem(lineNumber, { qty = "2.5", unitPrice = "40.41" } = {}) {
	await press("Other item");
	await typeInto(`Description, line ${lineNumber}`, "Delivery");
	await typeInto(`Quantity, line ${lineNumber}`, qty);
	await typeInto(`Unit, line ${lineNumber}`, "load");
	await typeInto(`Unit price, line ${lineNumber}`, unitPrice);
}

async function fillInvoice() {
	await press("Grower: Choose");
	await pickGrower(grower);
	await typeInto("Invoice number", number);
	await addOtherItem(1);
}

function findStoredInvoices() {
	return admin.findRecords("invoices", "growerId", grower.uid);
}

test("check 8: an invoice that staff enter appears in Purchases with correct totals", async () => {
	const product = buildProduct({ name: `${createUniqueWord()} Herbicide` });
	await admin.writeRecords("products", [product]);
	const staffPhone = await openInvoiceEntry();
	await fillInvoice();
	await waitFor(() =>
		expect(screen.getByRole("button", { name: "From the catalog" })).toBeEnabled(),
	);
	await press("From the catalog");
	await typeInto("Search the catalog", product.name);
	await press(new RegExp(product.name), "radio");
	await typeInto("Quantity, line 2", "2,5");
	await typeInto("Unit price, line 2", "$40.41");
	await press("Save invoice");
	await screen.findByText(`Invoice ${number} saved`);
	await staffPhone.quit();

	await launchSignedIn(grower);
	await openTab("Purchases");
	await press(new RegExp(`^${number}, Open, \\$202\\.06,`));

	expect(await screen.findByText("2.5 gal × $40.41")).toBeOnTheScreen();
	expect(screen.getAllByText("$101.03")).toHaveLength(2);
	expect(screen.getAllByText("$202.06")).toHaveLength(2);
});

describe("invoice entry", () => {
	test("the running total subtracts a return", async () => {
		await openInvoiceEntry();

		await addOtherItem(1, { qty: "10", unitPrice: "52" });
		await addOtherItem(2, { qty: "-2", unitPrice: "52" });

		expect(screen.getByLabelText("Running total: $416.00")).toBeOnTheScreen();
	});

	test("removing a line keeps the values of the next", async () => {
		await openInvoiceEntry();
		await addOtherItem(1, { qty: "10" });
		await addOtherItem(2, { qty: "3", unitPrice: "5" });

		await press("Remove line 1");
		await answerDialog("Remove line");

		expect(screen.getByLabelText("Quantity, line 1")).toHaveDisplayValue("3");
		expect(screen.getByLabelText("Running total: $15.00")).toBeOnTheScreen();
	});

	test("names each missing input", async () => {
		await openInvoiceEntry();

		await press("Save invoice");

		expect(await screen.findByText("Choose a grower.")).toBeOnTheScreen();
		expect(screen.getByText("Enter the invoice number.")).toBeOnTheScreen();
		expect(screen.getByText("Add at least one line.")).toBeOnTheScreen();
	});

	test("says at once when the issue date passes the due date", async () => {
		await openInvoiceEntry();

		await pickDate("Issue date", "2099-01-01");

		expect(
			await screen.findByText("The due date cannot be before the issue date."),
		).toBeOnTheScreen();
	});

	test("reports a number in use beside its input", async () => {
		await admin.writeRecords("invoices", [buildInvoice(grower.uid, { number })]);
		await openInvoiceEntry();
		await fillInvoice();

		await press("Save invoice");

		expect(await screen.findByText("Another invoice already has this number.")).toBeOnTheScreen();
	});

	test("keeps the input offline, and says that it needs a connection", async () => {
		const phone = await openInvoiceEntry();
		await fillInvoice();
		await phone.setOnline(false);

		await press("Save invoice");

		expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Unit price, line 1")).toHaveDisplayValue("40.41");
	});

	test("a double tap sends one request", async () => {
		const phone = await openInvoiceEntry();
		await fillInvoice();
		const saveButton = screen.getByRole("button", { name: "Save invoice" });

		await act(async () => {
			fireEvent.press(saveButton);
			fireEvent.press(saveButton);
		});
		await screen.findByText(`Invoice ${number} saved`);

		expect(phone.requestUrls.filter((url) => url.endsWith("/createInvoice"))).toHaveLength(1);
	});

	test("a retry after a lost response creates one invoice", async () => {
		const phone = await openInvoiceEntry();
		await fillInvoice();
		phone.interceptRequest = async (url, init) => {
			if (!url.endsWith("/createInvoice")) return null;
			await globalThis.nodeFetchGlobals.fetch(url, init);
			throw new TypeError("Network request failed");
		};
		await press("Save invoice");
		await screen.findByText(/could not be reached/);

		phone.interceptRequest = null;
		await press("Save invoice");
		await screen.findByText(`Invoice ${number} saved`);

		expect(await findStoredInvoices()).toHaveLength(1);
	});

	test("stays on the list when a save ends after the form was closed", async () => {
		const phone = await openInvoiceEntry();
		await fillInvoice();
		const releaseRequest = holdRequest(phone, "createInvoice");
		await press("Save invoice");
		await press("Close");
		await answerDialog("Discard");

		releaseRequest();
		await screen.findByText(`Invoice ${number} saved`);

		expect(screen.getByText("All growers")).toBeOnTheScreen();
	});

	test("asks before it discards an edited form", async () => {
		await openInvoiceEntry();
		await typeInto("Invoice number", number);

		await press("Close");
		await answerDialog("Keep editing");

		expect(screen.getByLabelText("Invoice number")).toHaveDisplayValue(number);
	});
});

describe("the grower picker", () => {
	test("tells two accounts with one business name apart by what is verified", async () => {
		const businessName = `${createUniqueWord()} Farms`;
		const verifiedGrower = await admin.createAccount({ businessName });
		const unverifiedGrower = await admin.createAccount({ businessName, isEmailVerified: false });
		await openInvoiceEntry();
		await press("Grower: Choose");

		await typeInto("Search name, e-mail or phone", businessName);

		expect(await screen.findByLabelText(`${verifiedGrower.email}, Verified`)).toBeOnTheScreen();
		expect(
			await screen.findByLabelText(`${unverifiedGrower.email}, Not verified`),
		).toBeOnTheScreen();
	});

	test("finds a grower by a formatted phone number", async () => {
		const lineNumber = randomInt(1000, 10_000);
		const phoneNumber = `+1501777${lineNumber}`;
		await admin.createAccount({ phone: phoneNumber, verifiedPhone: phoneNumber });
		await openInvoiceEntry();
		await press("Grower: Choose");

		await typeInto("Search name, e-mail or phone", `+1 (501) 777-${lineNumber}`);

		expect(await screen.findByLabelText(`(501) 777-${lineNumber}, Verified`)).toBeOnTheScreen();
	});
});
