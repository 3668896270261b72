import { buildInvoice, buildInvoiceLine, buildProduct } from "../../fixtures/purchaseFixtures.js";
import { getSeedLogin } from "../../seed/accounts.js";

const LONG_BUSINESS_NAME = "Bayou Meto and Crooked Creek Rice & Soybean Partnership, LLC";
const LONG_PRODUCT_NAME = "Extended-Residual Preemergence Grass and Sedge Herbicide 3ME";
const FIRESTORE_QUERY = /:runQuery/;

export const scenarios = {
	async list({ page, open, openTab, press, fill, waitForText, setOnline, capture }) {
		await open(getSeedLogin("grower"));
		await waitForText("INV-2041");
		await capture("home-card", { height: 1000 });
		await openTab("Purchases");
		await waitForText("Balance due");
		await capture("list");
		await press("Year: All years");
		await capture("year-filter");
		await press("Close sheet");
		await fill("Search number or product", "soybean");
		await capture("no-match");
		await press("Clear filters");
		await press(/^INV-2018,/);
		await capture("detail", { height: 1000 });
		await press("Back");
		await press(/^INV-1960,/);
		await capture("detail-void");
		await press("Back");
		await page.getByRole("radio", { name: "Overdue" }).click();
		await setOnline(false);
		await fill("Search number or product", "herb");
		await capture("offline");
	},

	async states({ page, admin, open, openTab, press, waitForText, capture }) {
		const grower = await admin.createAccount({ businessName: LONG_BUSINESS_NAME });
		let failInvoiceRequests;
		const failure = new Promise((resolve) => {
			failInvoiceRequests = resolve;
		});
		await page.route(FIRESTORE_QUERY, async (route) => {
			if (!route.request().postData()?.includes('"invoices"')) return route.continue();
			await failure;
			return route.abort();
		});
		await open(grower);
		await openTab("Purchases");
		await capture("loading");
		failInvoiceRequests();
		await waitForText("Could not load");
		await capture("failed");
		await page.unrouteAll({ behavior: "wait" });
		await press("Retry");
		await waitForText("No invoices yet");
		await capture("empty");

		const product = buildProduct({
			id: "screenshot-product",
			name: LONG_PRODUCT_NAME,
			active: false,
		});
		const line = {
			productId: product.id,
			description: product.name,
			qty: 12500.25,
			unitPrice: 104.1275,
		};
		await admin.writeRecords("products", [product]);
		await admin.writeRecords("invoices", [
			buildInvoice(grower.uid, {
				number: "STUTTGART-2026-000184/02",
				billedName: LONG_BUSINESS_NAME,
				dueDate: "2026-07-02",
				lines: [buildInvoiceLine(line)],
			}),
		]);
		await openTab("Home");
		await waitForText(/^STUTTGART.*, Overdue/);
		await capture("home-card-long", { height: 1100 });
		await openTab("Purchases");
		await waitForText("Balance due");
		await capture("list-long");
		await press(/^STUTTGART.*, Overdue/);
		await page.evaluate(() => {
			window.leveePreview.services.pdf.sharePdf = () => Promise.reject({ code: "pdf-failed" });
		});
		await press("Share as PDF");
		await capture("detail-long-share-failed");
		await press(LONG_PRODUCT_NAME);
		await waitForText("None right now");
		await capture("product-long-inactive");
	},

	async products({ page, open, openDrawerItem, press, fill, waitForText, setOnline, capture }) {
		await open(getSeedLogin("grower"));
		await openDrawerItem("Products");
		await waitForText("Recommended for you");
		await capture("products");
		await press("Recommended: Early Season Herbicide");
		await waitForText(/claim by/);
		await capture("product");
		await press("Back");
		await fill("Search products", "cotton");
		await capture("products-no-match");
		await fill("Search products", "");
		await page.getByRole("radio", { name: "Seed" }).click();
		await setOnline(false);
		await capture("products-offline");
	},

	async staffInvoices({ open, press, fill, waitForText, stallRequests, setOnline, capture }) {
		await open(getSeedLogin("staff"));
		await press("Invoices");
		await fill("Search number or business", "inv");
		await waitForText(/^INV-2041,/);
		await capture("staff-invoices");
		await press(/^INV-1987,/);
		await waitForText("Mark paid");
		await capture("staff-invoice");
		await press("Void");
		await capture("staff-void-confirmation");
		await press("Cancel");
		await stallRequests(/setInvoiceStatus/);
		await press("Mark paid");
		await capture("staff-paid-confirmation");
		await press("Mark paid");
		await capture("staff-invoice-saving");
		await press("Back");
		await setOnline(false);
		await capture("staff-invoices-offline");
	},

	async invoiceEntry({ admin, open, press, fill, waitForText, setOnline, capture }) {
		await admin.createAccount({ businessName: LONG_BUSINESS_NAME, isEmailVerified: false });
		await open(getSeedLogin("staff"));
		await press("Invoices");
		await press("New invoice");
		await capture("entry-new");
		await press("Save invoice");
		await capture("entry-invalid", { height: 1000 });
		await press("Grower: Choose");
		await fill("Search name, e-mail or phone", "cr");
		await waitForText(/^neighbor@example.com, Not verified/);
		await capture("grower-picker");
		await fill("Search name, e-mail or phone", "zzz");
		await waitForText("No growers found");
		await capture("grower-picker-no-match");
		await fill("Search name, e-mail or phone", "grand prairie");
		await press("grower@example.com");
		await fill("Invoice number", "inv-2041");
		await press("From the catalog");
		await capture("catalog-picker");
		await press("Early Season Herbicide");
		await fill("Quantity, line 1", "2.5");
		await fill("Unit price, line 1", "104");
		await press("Other item");
		await fill("Description, line 2", "Pallet deposit");
		await fill("Quantity, line 2", "-2");
		await fill("Unit price, line 2", "1.2.3");
		await press("Save invoice");
		await capture("entry-line-invalid");
		await fill("Unit, line 2", "each");
		await fill("Unit price, line 2", "15");
		await press("Save invoice");
		await waitForText("Another invoice already has this number.");
		await capture("entry-filled", { height: 1750 });
		await fill("Invoice number", "inv-2042");
		await setOnline(false);
		await press("Save invoice");
		await capture("entry-offline");
	},

	async staffProducts({ open, press, fill, waitForText, capture }) {
		await open(getSeedLogin("staff"));
		await waitForText("Invoices");
		await press("Edit the catalog");
		await waitForText("Burndown Herbicide");
		await capture("staff-products");
		await press("Early Season Herbicide");
		await waitForText("Remove Grand Prairie Rice Farms");
		await capture("product-editor", { height: 1200 });
		await press("Choose growers");
		await fill("Search name, e-mail or phone", "sample");
		await waitForText(/^neighbor@example.com, Not verified/);
		await press("neighbor@example.com");
		await capture("recommend-picker");
		await press("Close sheet");
		await press("Close");
		await capture("product-editor-discard");
		await press("Discard");
		await press("Add product");
		await press("Save product");
		await capture("product-editor-invalid", { height: 1200 });
	},
};
