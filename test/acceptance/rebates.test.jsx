import { DAY_MS } from "@levee/domain";
import { screen } from "@testing-library/react-native";
import { buildInvoice, buildInvoiceLine } from "../../dev/fixtures/purchaseFixtures.js";
import { createPrivateProject } from "../support/privateProject";
import { createRebate, openClaimAsStaff, openRebates } from "../support/rebateActions";
import { createTestPhone, launchSignedIn } from "../support/testPhone";
import { answerDialog, openDrawerItem, openTab, press, typeInto } from "../support/userActions";

const NOTE_LABEL = "Note to your supplier (optional)";
const REJECTION = { status: "rejected", note: "Tell us which account to credit." };

async function openClaimEditor(rebate, actionLabel = "Submit claim") {
	const phone = await openRebates(rebate);
	await press(`${actionLabel}: ${rebate.program.name}`);
	return phone;
}

async function openProgram(rebate) {
	await openRebates(rebate);
	await press(new RegExp(`^${rebate.program.name}`));
	await screen.findByText("How it works");
}

function addInvoice({ admin, account, product, program }, line) {
	const lines = [buildInvoiceLine({ productId: product.id, ...line })];
	const invoice = buildInvoice(account.uid, { issueDate: program.startDate, lines });
	return admin.writeRecords("invoices", [invoice]);
}

function failProgramQueries(url, init) {
	if (String(init?.body).includes("rebatePrograms")) throw new TypeError("Network request failed");
}

test("check 10: a claim on $5,200 of $5,000 is submitted, approved by staff, and shown approved", async () => {
	const rebate = await createRebate();
	const growerPhone = await openClaimEditor(rebate);
	await press("Submit");
	expect(await screen.findByText(/^Submitted .* · in review$/)).toBeOnTheScreen();
	await growerPhone.quit();

	const staffPhone = await openClaimAsStaff(rebate);
	await press("Approve");
	await press("Approve claim");
	await screen.findByText("Claim approved");
	await staffPhone.quit();

	await growerPhone.launch();
	await screen.findByRole("tab", { name: "Farms" });
	await openDrawerItem("Rebates");
	expect(await screen.findByText(/^Approved .* · payment to follow$/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Approved: $156")).toBeOnTheScreen();
});

describe("the list", () => {
	test("shows the progress, estimate and days left", async () => {
		await openRebates(await createRebate({ isPrivate: true, days: { deadline: 7 } }));

		expect(await screen.findByText("3% back · about $156.00")).toBeOnTheScreen();
		expect(screen.getByLabelText("$5,200 of $5,000")).toBeOnTheScreen();
		expect(screen.getByText("7 days left")).toBeOnTheScreen();
	});

	test("shows what is left, and no claim button, below the threshold", async () => {
		const programOverrides = { basis: "units", unit: "gal", threshold: 140 };
		await openRebates(await createRebate({ isPrivate: true, days: { end: 20 }, programOverrides }));

		expect(await screen.findByText(/^40 gal to go/)).toBeOnTheScreen();
		expect(screen.queryByText("Submit claim")).toBeNull();
	});

	test("offers no claim after the deadline", async () => {
		await openRebates(await createRebate({ isPrivate: true, days: { deadline: -1 } }));

		expect(await screen.findByText(/^Claims closed/)).toBeOnTheScreen();
		expect(screen.queryByText("Submit claim")).toBeNull();
	});

	test("keeps a submitted claim's figures when the program's terms change", async () => {
		const rebate = await createRebate({ isPrivate: true, claimEvent: { status: "submitted" } });
		await rebate.admin.updateRecord("rebatePrograms", rebate.program.id, { rewardValue: 1 });

		await openRebates(rebate);

		expect(await screen.findByText("3% back · about $156.00")).toBeOnTheScreen();
	});

	test("shows the stored copy under the Offline banner after a restart", async () => {
		const phone = await openRebates(await createRebate({ isPrivate: true }));
		await screen.findByLabelText("To claim: $156");

		await phone.setOnline(false);
		await phone.restart();
		await screen.findByRole("tab", { name: "Farms" });
		await openDrawerItem("Rebates");

		expect(await screen.findByLabelText("To claim: $156")).toBeOnTheScreen();
		expect(screen.getByText("Offline")).toBeOnTheScreen();
	});

	test("is empty without programs", async () => {
		await openRebates(await createPrivateProject());

		expect(await screen.findByText("No rebates yet")).toBeOnTheScreen();
	});
});

describe("a program", () => {
	test("opens a qualifying invoice", async () => {
		const rebate = await createRebate({ isPrivate: true });
		await openProgram(rebate);

		await press(new RegExp(rebate.invoice.number));

		expect(await screen.findByText("100 gal × $52.00")).toBeOnTheScreen();
	});

	test("says why a line in another unit is not counted", async () => {
		const programOverrides = { basis: "units", unit: "gal", threshold: 100 };
		const rebate = await createRebate({ isPrivate: true, programOverrides });
		await addInvoice(rebate, { unit: "case" });

		await openProgram(rebate);

		expect(
			screen.getByText("Billed by the case, but this program counts by the gal."),
		).toBeOnTheScreen();
	});

	test("separates an invoice issued after submission from the claim", async () => {
		const rebate = await createRebate({ isPrivate: true, claimEvent: { status: "submitted" } });
		await addInvoice(rebate, { qty: 10 });

		await openProgram(rebate);

		expect(screen.getByText("Not on this claim")).toBeOnTheScreen();
	});

	test("shows the timeline of a rejected claim with the reason", async () => {
		await openProgram(await createRebate({ isPrivate: true, claimEvent: REJECTION }));

		expect(screen.getByText("Claim rejected")).toBeOnTheScreen();
		expect(screen.getAllByText("Tell us which account to credit.")).toHaveLength(2);
	});
});

describe("a claim", () => {
	test("reopens a saved draft with its note", async () => {
		const rebate = await createRebate();
		await openClaimEditor(rebate);
		await typeInto(NOTE_LABEL, "Credit our account");
		await press("Save draft");

		await press(`Finish claim: ${rebate.program.name}`);

		expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue("Credit our account");
	});

	test("warns that later invoices are left out before the program ends", async () => {
		await openClaimEditor(await createRebate({ isPrivate: true, days: { end: 0 } }));

		await press("Submit");

		expect(await screen.findByText(/Later invoices will be left out/)).toBeOnTheScreen();
	});

	test("is submitted early once the grower confirms", async () => {
		await openClaimEditor(await createRebate({ days: { end: 10 } }));

		await press("Submit");
		await answerDialog("Submit now");

		expect(await screen.findByText("Claim submitted for $156.00")).toBeOnTheScreen();
	});

	test("is offered by the server's date on a phone whose clock is past the deadline", async () => {
		const { account, program } = await createRebate({ days: { deadline: 7 } });
		await launchSignedIn(account, { settings: { clockOffsetMs: 30 * DAY_MS } });
		await openDrawerItem("Rebates");

		await press(`Submit claim: ${program.name}`);
		await press("Submit");

		expect(await screen.findByText("Claim submitted for $156.00")).toBeOnTheScreen();
	});

	test("sends one request for a double tap", async () => {
		const phone = await openClaimEditor(await createRebate());
		phone.interceptRequest = (url) => url.endsWith("/submitClaim") && new Promise(() => {});

		await press("Submit");
		await press("Submit");

		expect(phone.requestUrls.filter((url) => url.endsWith("/submitClaim"))).toHaveLength(1);
	});

	test("needs a connection, and keeps the note", async () => {
		const phone = await openClaimEditor(await createRebate({ isPrivate: true }));
		await typeInto(NOTE_LABEL, "Credit our account");
		await phone.setOnline(false);

		await press("Submit");

		expect(await screen.findByText(/Your note is still here/)).toBeOnTheScreen();
		expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue("Credit our account");
	});

	test("names the cause when an invoice was voided after the screen opened", async () => {
		const rebate = await createRebate();
		await openClaimEditor(rebate);
		await rebate.admin.updateRecord("invoices", rebate.invoice.id, { status: "void" });

		await press("Submit");

		expect(await screen.findByText(/do not reach the amount/)).toBeOnTheScreen();
	});

	test("is edited and resubmitted after a rejection", async () => {
		const rebate = await createRebate({ claimEvent: REJECTION });
		await openClaimEditor(rebate, "Edit and resubmit");

		await typeInto(NOTE_LABEL, "The home place account");
		await press("Submit");

		await screen.findByText("Claim submitted for $156.00");
		expect(await rebate.getClaim()).toMatchObject({
			status: "submitted",
			growerNote: "The home place account",
		});
	});
});

describe("Home", () => {
	async function openHome({ account, suite }) {
		await launchSignedIn(account, { suite });
		await openTab("Home");
	}

	test("opens the program from a deadline 14 days away", async () => {
		await openHome(await createRebate({ isPrivate: true, days: { deadline: 14 } }));

		await press(/ · 14 days left$/);

		expect(await screen.findByText("How it works")).toBeOnTheScreen();
	});

	test("says that there is nothing to claim in an ended program without purchases", async () => {
		await openHome(
			await createRebate({
				isPrivate: true,
				days: { deadline: 7 },
				programOverrides: { productIds: ["other-product"] },
			}),
		);

		expect(await screen.findByText("Nothing to claim")).toBeOnTheScreen();
	});

	test("omits a deadline 15 days away", async () => {
		await openHome(await createRebate({ isPrivate: true, days: { deadline: 15 } }));

		expect(await screen.findByText("No rebate deadlines")).toBeOnTheScreen();
	});

	test("loads the rebates on Retry after a failure", async () => {
		const { account, suite } = await createRebate({ isPrivate: true, days: { deadline: 7 } });
		const phone = createTestPhone({ suite });
		phone.interceptRequest = failProgramQueries;
		await phone.launch(account);
		await openTab("Home");
		await screen.findByText("Could not load rebates.");

		phone.interceptRequest = null;
		await press("Retry rebates");

		expect(await screen.findByText("Claim about $156.00")).toBeOnTheScreen();
	});
});
