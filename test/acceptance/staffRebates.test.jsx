import { screen } from "@testing-library/react-native";
import { createUniqueId } from "../../dev/emulators/emulatorAdmin.js";
import { buildProduct } from "../../dev/fixtures/purchaseFixtures.js";
import { admin } from "../support/admin";
import { createRebate, openClaimAsStaff } from "../support/rebateActions";
import { launchSignedIn } from "../support/testPhone";
import { answerDialog, pickDate, press, typeInto } from "../support/userActions";

const createSubmittedClaim = () => createRebate({ claimEvent: { status: "submitted" } });

async function launchAsStaff() {
	return launchSignedIn(await admin.createAccount({ role: "staff" }));
}

describe("a claim", () => {
	test("shows its invoices as evidence", async () => {
		const rebate = await createSubmittedClaim();

		await openClaimAsStaff(rebate);

		expect(await screen.findByText(rebate.invoice.number)).toBeOnTheScreen();
		expect(screen.getByLabelText("$5,200 of $5,000")).toBeOnTheScreen();
	});

	test("cannot be approved after a void drops it below the threshold", async () => {
		const rebate = await createSubmittedClaim();
		await admin.updateRecord("invoices", rebate.invoice.id, { status: "void" });
		await admin.updateRecord("rebateClaims", rebate.claimId, { hasVoidedInvoice: true });

		await openClaimAsStaff(rebate);

		expect(await screen.findByText("An invoice on this claim has been voided.")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
	});

	test("asks for a note beside the input when the amount differs", async () => {
		await openClaimAsStaff(await createSubmittedClaim());
		await press("Approve");

		await typeInto("Amount to approve", "150");
		await press("Approve claim");

		expect(await screen.findByText(/why the amount is different/)).toBeOnTheScreen();
	});

	test("clears the message under the note when the amount is restored", async () => {
		await openClaimAsStaff(await createSubmittedClaim());
		await press("Approve");
		await typeInto("Amount to approve", "150");
		await press("Approve claim");
		await screen.findByText(/why the amount is different/);

		await typeInto("Amount to approve", "156");

		expect(await screen.findByText("Needed only if you change the amount.")).toBeOnTheScreen();
	});

	test("shows today's amount beside the input when it differs from the claim's", async () => {
		const rebate = await createSubmittedClaim();
		await admin.updateRecord("rebatePrograms", rebate.program.id, { rewardValue: 1 });
		await openClaimAsStaff(rebate);

		await press("Approve");

		expect(await screen.findByLabelText("Amount to approve")).toHaveDisplayValue("156.00");
		expect(screen.getByText("Today's invoices and terms would earn $52.00.")).toBeOnTheScreen();
	});

	test("warns that a rejection after the deadline is final", async () => {
		await openClaimAsStaff(
			await createRebate({ days: { deadline: -1 }, claimEvent: { status: "submitted" } }),
		);

		await press("Reject");

		expect(await screen.findByText(/so they cannot resubmit/)).toBeOnTheScreen();
	});

	test("is approved for an amount typed with a dollar sign and a comma", async () => {
		const rebate = await createSubmittedClaim();
		await openClaimAsStaff(rebate);
		await press("Approve");

		await typeInto("Amount to approve", "$1,200.50");
		await typeInto("Note to the grower", "Includes last year's balance");
		await press("Approve claim");

		await screen.findByText("Claim approved");
		expect((await rebate.getClaim()).amountApproved).toBe(1200.5);
	});

	test("is rejected with a note", async () => {
		const rebate = await createSubmittedClaim();
		await openClaimAsStaff(rebate);
		await press("Reject");

		await typeInto("Note to the grower", "Wrong account");
		await press("Reject claim");

		await screen.findByText("Claim rejected");
		expect(await rebate.getClaim()).toMatchObject({ status: "rejected", note: "Wrong account" });
	});

	test("says that someone else decided it first", async () => {
		const rebate = await createSubmittedClaim();
		await openClaimAsStaff(rebate);
		await press("Approve");
		await admin.updateRecord("rebateClaims", rebate.claimId, { status: "rejected" });

		await press("Approve claim");

		expect(await screen.findByText(/already decided this claim/)).toBeOnTheScreen();
	});

	test("keeps the note when the decision has no connection", async () => {
		const phone = await openClaimAsStaff(await createSubmittedClaim());
		await press("Reject");
		await typeInto("Note to the grower", "Wrong account");
		await phone.setOnline(false);

		await press("Reject claim");

		expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Note to the grower")).toHaveDisplayValue("Wrong account");
	});

	test("is marked paid after a confirmation", async () => {
		await openClaimAsStaff(await createRebate({ claimEvent: { status: "approved" } }), "To pay");

		await press("Mark paid");
		await answerDialog("Mark paid");

		expect(await screen.findByText("Rebate paid")).toBeOnTheScreen();
	});
});

describe("a program", () => {
	async function openNewProgram() {
		await launchAsStaff();
		await press("Programs");
		await press("New program");
	}

	test("is created with the unit of its first product", async () => {
		const name = createUniqueId("Rebate");
		const product = buildProduct({ name: createUniqueId("Seed"), unit: "bag" });
		await admin.writeRecords("products", [product]);
		await openNewProgram();

		await typeInto("Program name", name);
		await press("Add a product");
		await typeInto("Search products", product.name);
		await press(new RegExp(product.name), "radio");
		await press("Quantity", "radio");
		await typeInto("Threshold", "1,200");
		await press("Per unit", "radio");
		await typeInto("Rebate", "$6");
		await pickDate("First day", "2020-01-01");
		await pickDate("Last day", "2020-05-31");
		await pickDate("Claim deadline", "2020-06-15");
		await press("Save program");

		await screen.findByText("Program saved");
		expect(await admin.findRecords("rebatePrograms", "name", name)).toMatchObject([
			{
				productIds: [product.id],
				basis: "units",
				threshold: 1200,
				rewardType: "perUnit",
				rewardValue: 6,
				unit: "bag",
				startDate: "2020-01-01",
				endDate: "2020-05-31",
				claimDeadline: "2020-06-15",
			},
		]);
	});

	test("shows an edit in the list", async () => {
		// The list is shared, and puts the latest deadline first.
		const { program } = await createRebate({ programOverrides: { claimDeadline: "2999-12-31" } });
		await launchAsStaff();
		await press("Programs");
		await press(new RegExp(`^${program.name}`));

		await typeInto("Rebate", "4.5");
		await press("Save program");

		const card = await screen.findByRole("button", { name: new RegExp(`^${program.name}`) });
		expect(card).toHaveTextContent(/Spend \$5,000, get 4\.5% back/);
		await admin.updateRecord("rebatePrograms", program.id, { claimDeadline: program.endDate });
	});

	test("clears a date's error when the other date is corrected", async () => {
		await openNewProgram();
		await pickDate("Last day", "2020-05-31");
		await press("Save program");
		await screen.findByText("Choose a day on or after the first day.");

		await pickDate("First day", "2020-01-01");

		expect(screen.queryByText("Choose a day on or after the first day.")).toBeNull();
	});

	test("asks before discarding an edited form", async () => {
		await openNewProgram();
		await typeInto("Program name", "Spring");

		await press("Close");

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
	});
});
