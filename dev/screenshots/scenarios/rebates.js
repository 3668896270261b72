import { addCalendarDays, DAY_MS, getRebateDate } from "@levee/domain";
import { buildInvoice, buildInvoiceLine } from "../../fixtures/purchaseFixtures.js";
import { buildClaim } from "../../fixtures/rebateFixtures.js";
import { getSeedLogin } from "../../seed/accounts.js";

const LONG_PROGRAM_NAME = "Early Season Residual Herbicide and Adjuvant Loyalty Program";
const LONG_BUSINESS_NAME = "Bayou Meto and Grand Prairie Consolidated Rice Farms Company";
const QUERY_URL = /:runQuery/;

/** Answers the queries of one collection with `handleRoute`, and leaves the shared data as it is. */
function routeCollection(page, collectionName, handleRoute) {
	return page.route(QUERY_URL, (route) =>
		route.request().postData()?.includes(`"${collectionName}"`)
			? handleRoute(route)
			: route.fallback(),
	);
}

/** Stalls the queries of one collection, and resolves to a function that makes them fail. */
async function stallCollection(page, collectionName) {
	let failRequests;
	const failure = new Promise((resolve) => (failRequests = resolve));
	await routeCollection(page, collectionName, (route) => failure.then(() => route.abort()));
	return failRequests;
}

function answerWithNoRecords(route) {
	return route.fulfill({ json: [], headers: { "access-control-allow-origin": "*" } });
}

async function answerWithLongName(route) {
	const response = await route.fetch();
	const body = (await response.text()).replace("Early Season Herbicide", LONG_PROGRAM_NAME);
	await route.fulfill({ response, body });
}

function buildProgramInvoice(growerId, program, { line, ...overrides }) {
	return buildInvoice(growerId, {
		billedName: LONG_BUSINESS_NAME,
		issueDate: addCalendarDays(getRebateDate(Date.now()), -40),
		dueDate: addCalendarDays(getRebateDate(Date.now()), 20),
		lines: [buildInvoiceLine({ productId: program.productIds[0], ...line })],
		...overrides,
	});
}

/** Creates a grower with $5,200 of the herbicide, 120 gal of the fungicide, and a claim on the first. */
async function createClaimant(admin, { history, hasVoidedInvoice = false }) {
	const account = await admin.createAccount({ businessName: LONG_BUSINESS_NAME, units: "metric" });
	const herbicide = await admin.getRecord("rebatePrograms", "seed-program-herbicide");
	const fungicide = await admin.getRecord("rebatePrograms", "seed-program-fungicide");
	const herbicideInvoices = [
		buildProgramInvoice(account.uid, herbicide, { number: "INV-3104", line: { qty: 100 } }),
		buildProgramInvoice(account.uid, herbicide, { number: "INV-3088", status: "void" }),
	].slice(0, hasVoidedInvoice ? 2 : 1);
	const fungicideInvoice = buildProgramInvoice(account.uid, fungicide, {
		number: "INV-3121",
		line: { description: "Test Fungicide", qty: 120 },
	});
	const claim = buildClaim(herbicide, account.uid, {
		businessName: LONG_BUSINESS_NAME,
		invoiceIds: herbicideInvoices.map(({ id }) => id),
		...(hasVoidedInvoice && { hasVoidedInvoice, progress: 5720, amountEstimated: 171.6 }),
		history,
	});
	await admin.writeRecords("invoices", [...herbicideInvoices, fungicideInvoice]);
	await admin.writeRecords("rebateClaims", [claim]);
	return account;
}

export const scenarios = {
	async grower({ open, openDrawerItem, press, fill, waitForText, setOnline, capture }) {
		await open(getSeedLogin("grower"));
		await waitForText("Purchases");
		await openDrawerItem("Rebates");
		await waitForText("Seed Loyalty");
		await capture("list");
		await press("Fungicide Volume");
		await waitForText("Not counted");
		await capture("program-in-progress", { height: 1250 });
		await press("Back");
		await press("Seed Loyalty");
		await waitForText("Claim timeline");
		await capture("program-approved", { height: 1150 });
		await press("Back");
		await press("Early Season Herbicide");
		await waitForText("Qualifying invoices");
		await capture("program-claimable");
		await press("Submit claim");
		await waitForText("Save draft");
		await capture("claim");
		await fill("Note to your supplier (optional)", "Please credit it to our account.");
		await setOnline(false);
		await press("Submit");
		await waitForText(/^Claims need a connection. Your note/);
		await capture("claim-offline");
		await press("Close");
		await press("Discard");
		await press("Back");
		await capture("list-offline");
	},

	async rejected({
		page,
		openTab,
		admin,
		open,
		openDrawerItem,
		press,
		waitForText,
		stallRequests,
		capture,
	}) {
		const account = await createClaimant(admin, {
			history: [
				{ status: "submitted", at: Date.now() - 2 * DAY_MS },
				{
					status: "rejected",
					at: Date.now() - DAY_MS,
					note: "Tell us which account to credit, then send it again.",
				},
			],
		});
		await routeCollection(page, "rebatePrograms", answerWithLongName);
		await open(account);
		await openTab("Home");
		await waitForText("Resubmit for about $156.00");
		await capture("home-rejected");
		await openDrawerItem("Rebates");
		await waitForText("Edit and resubmit");
		await capture("list-rejected");
		await press(LONG_PROGRAM_NAME);
		await waitForText("Why it was rejected");
		await capture("program-rejected");
		await press("Back");
		await press("Submit claim: Fungicide Volume");
		await press("Submit");
		await waitForText("Submit before the program ends?");
		await capture("claim-early");
		await stallRequests(/submitClaim/);
		await press("Submit now");
		await capture("claim-saving");
	},

	async withoutPrograms({ page, admin, open, openDrawerItem, press, waitForText, capture }) {
		const failRequests = await stallCollection(page, "rebatePrograms");
		await open(await admin.createAccount());
		await waitForText("Purchases");
		await openDrawerItem("Rebates");
		await waitForText("Loading");
		await capture("list-loading");
		failRequests();
		await waitForText("Could not load");
		await capture("list-failed");
		await routeCollection(page, "rebatePrograms", answerWithNoRecords);
		await press("Retry");
		await waitForText("No rebates yet");
		await capture("list-empty");
	},

	async staffPrograms({ open, press, fill, waitForText, failRequests, setOnline, capture }) {
		await open(getSeedLogin("staff"));
		await waitForText("Awaiting a decision");
		await capture("staff");
		await press("Programs");
		await waitForText("Seed Loyalty");
		await capture("staff-programs");
		await press("Fungicide Volume");
		await waitForText("Save program");
		await capture("program-editor", { height: 1500 });
		await fill("Program name", LONG_PROGRAM_NAME);
		await failRequests(/saveRebateProgram/);
		await press("Save program");
		await waitForText(/^Levee could not be reached/);
		await capture("program-editor-failed");
		await press("Close");
		await waitForText("Discard your changes?");
		await capture("program-editor-discard");
		await press("Discard");
		await press("New program");
		await press("Save program");
		await waitForText("Enter a name.");
		await capture("program-editor-invalid", { height: 1400 });
		await press("Add a product");
		await waitForText("Search products");
		await capture("program-editor-products");
		await press("Close sheet");
		await press("Close");
		await press("Back");
		await setOnline(false);
		await waitForText("Offline");
		await capture("staff-offline");
	},

	async staffClaims({ page, admin, open, press, fill, waitForText, setOnline, capture }) {
		await createClaimant(admin, {
			hasVoidedInvoice: true,
			history: [{ status: "submitted", at: Date.now() - DAY_MS }],
		});
		await open(getSeedLogin("staff"));
		await press("Claims");
		await waitForText("Longest wait first");
		await waitForText(LONG_BUSINESS_NAME);
		await capture("staff-claims");
		await press("To pay");
		const failRequests = await stallCollection(page, "invoices");
		await press("Seed Loyalty");
		await waitForText("Loading");
		await capture("claim-review-loading");
		failRequests();
		await waitForText("Could not load");
		await capture("claim-review-failed");
		await page.unrouteAll();
		await press("Retry");
		await press("Mark paid");
		await waitForText("Mark $840.00 as paid?");
		await capture("claim-mark-paid");
		await press("Cancel");
		await setOnline(false);
		await waitForText("Offline");
		await capture("claim-review-offline");
		await press("Back");
		await capture("staff-claims-offline");
		await setOnline(true);
		await press("To decide");
		await press(LONG_BUSINESS_NAME);
		await waitForText("Changed since it was submitted");
		await waitForText("Verified");
		await capture("claim-review-flagged", { height: 1400 });
		await press("Approve");
		await waitForText("Amount to approve");
		await capture("claim-approve");
		await press("Close");
		await press("Reject");
		await press("Reject claim");
		await waitForText("Tell the grower why the claim is rejected.");
		await capture("claim-reject-invalid");
		await fill("Note to the grower", "INV-3088 was voided. Please resubmit.");
		await press("Reject claim");
		await waitForText("Claim rejected");
	},

	async staffWithoutClaims({ page, open, press, waitForText, capture }) {
		const failRequests = await stallCollection(page, "rebateClaims");
		await routeCollection(page, "rebatePrograms", answerWithNoRecords);
		await open(getSeedLogin("staff"));
		await waitForText("Cash bids");
		await capture("staff-loading");
		failRequests();
		await waitForText("Could not load claims.");
		await capture("staff-failed");
		await press("Claims");
		await waitForText("Could not load");
		await capture("staff-claims-failed");
		await press("Back");
		await routeCollection(page, "rebateClaims", answerWithNoRecords);
		await press("Retry claims");
		await waitForText("All caught up");
		await capture("staff-empty");
		await press("Claims");
		await waitForText("No claims here");
		await capture("staff-claims-empty");
		await press("Back");
		await press("Programs");
		await waitForText("No programs yet");
		await capture("staff-programs-empty");
	},
};
