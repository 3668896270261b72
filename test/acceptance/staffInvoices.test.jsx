import { screen } from "@testing-library/react-native";
import { buildInvoice } from "../../dev/fixtures/purchaseFixtures";
import { admin } from "../support/admin";
import { createUniqueWord, openStaffInvoices } from "../support/purchaseActions";
import { answerDialog, press, typeInto } from "../support/userActions";

let grower;
let number;

beforeEach(async () => {
	grower = await admin.createAccount({ businessName: `${createUniqueWord()} Farms` });
	number = `INV-${createUniqueWord().toUpperCase()}`;
});

function findStoredInvoices() {
	return admin.findRecords("invoices", "growerId", grower.uid);
}

test("finds a match beyond the first page with Load more", async () => {
	const billedName = grower.businessName;
	const invoices = Array.from({ length: 31 }, (unused, index) =>
		buildInvoice(grower.uid, { billedName, createdAt: index + 2 }),
	);
	const oldestInvoice = buildInvoice(grower.uid, {
		billedName: `${billedName} East`,
		number,
		createdAt: 1,
	});
	await admin.writeRecords("invoices", [...invoices, oldestInvoice]);
	await openStaffInvoices();
	await typeInto("Search number or business", `${billedName} East`);
	await screen.findByText("No match so far");

	await press("Load more");

	expect(await screen.findByText(number)).toBeOnTheScreen();
});

async function openStoredInvoice() {
	await admin.writeRecords("invoices", [buildInvoice(grower.uid, { number })]);
	await openStaffInvoices();
	await typeInto("Search number or business", number.toLowerCase());
	await press(new RegExp(`^${number},`));
}

test("shows an invoice as paid after staff mark it", async () => {
	await openStoredInvoice();

	await press("Mark paid");
	await answerDialog("Mark paid");
	await screen.findByText("Paid in full");
	await press("Back");

	expect(
		await screen.findByRole("button", { name: new RegExp(`^${number}, Paid,`) }),
	).toBeOnTheScreen();
});

test("voids an invoice after a confirmation", async () => {
	await openStoredInvoice();

	await press("Void");
	await answerDialog("Void invoice");
	await screen.findByText(`${number} marked void`);

	expect(await findStoredInvoices()).toMatchObject([{ status: "void" }]);
});

test("leaves the invoice open when the confirmation is cancelled", async () => {
	await openStoredInvoice();

	await press("Void");
	await answerDialog("Cancel");

	expect(await findStoredInvoices()).toMatchObject([{ status: "open" }]);
});

test("finds a business's overdue invoices", async () => {
	const billedName = grower.businessName;
	await admin.writeRecords("invoices", [
		buildInvoice(grower.uid, { billedName, number, dueDate: "2026-07-02" }),
		buildInvoice(grower.uid, { billedName }),
	]);
	await openStaffInvoices();

	await press("Overdue", "radio");
	await typeInto("Search number or business", billedName);

	await screen.findByText(number);
	expect(screen.getAllByText(billedName)).toHaveLength(1);
});
