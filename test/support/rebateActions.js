import { getClaimId } from "@levee/domain";
import { createUniqueId } from "../../dev/emulators/emulatorAdmin.js";
import {
	buildInvoice,
	buildInvoiceLine,
	buildProduct,
} from "../../dev/fixtures/purchaseFixtures.js";
import { buildClaim, buildProgram, buildProgramDates } from "../../dev/fixtures/rebateFixtures.js";
import { admin } from "./admin";
import { createPrivateProject } from "./privateProject";
import { launchSignedIn } from "./testPhone";
import { openDrawerItem, press } from "./userActions";

/**
 * Creates a grower with $5,200 of spend in a new program that pays 3% on $5,000.
 *
 * - `days`: the day offsets of buildProgramDates. `programOverrides`: the program's other values.
 * - `claimEvent`: the `{ status, note }` of an existing claim.
 * - `isPrivate`: use a project with no other program, and no Cloud Functions.
 */
export async function createRebate({ days, programOverrides, claimEvent, isPrivate = false } = {}) {
	const businessName = createUniqueId("Farms");
	const project = isPrivate
		? await createPrivateProject({ businessName })
		: { admin, account: await admin.createAccount({ businessName }) };
	const { uid } = project.account;
	const product = buildProduct({ name: createUniqueId("Herbicide") });
	const program = buildProgram({
		id: createUniqueId("program"),
		name: createUniqueId("Rebate"),
		productIds: [product.id],
		...buildProgramDates(Date.now(), { deadline: 30, end: -2, ...days }),
		...programOverrides,
	});
	const invoice = buildInvoice(uid, {
		issueDate: program.startDate,
		lines: [buildInvoiceLine({ productId: product.id, qty: 100, unitPrice: 52 })],
	});
	const history = [{ status: "submitted", at: Date.now() }];
	if (claimEvent && claimEvent.status !== "submitted") {
		history.push({ ...claimEvent, at: Date.now() });
	}
	const claim = buildClaim(program, uid, {
		businessName,
		invoiceIds: [invoice.id],
		amountApproved: claimEvent?.status === "approved" ? 156 : null,
		history,
	});

	await Promise.all([
		project.admin.writeRecords("products", [product]),
		project.admin.writeRecords("rebatePrograms", [program]),
		project.admin.writeRecords("invoices", [invoice]),
		project.admin.writeRecords("rebateClaims", claimEvent ? [claim] : []),
	]);
	const claimId = getClaimId(program.id, uid);
	const getClaim = () => project.admin.getRecord("rebateClaims", claimId);
	return { ...project, product, program, invoice, claimId, getClaim };
}

export async function openRebates({ account, suite }) {
	const phone = await launchSignedIn(account, { suite });
	await openDrawerItem("Rebates");
	return phone;
}

/** Signs in as new staff, and opens the claim of `rebate` from the queue `queueLabel`. */
export async function openClaimAsStaff({ account, claimId }, queueLabel = "To decide") {
	// The shared queues list the oldest first, so this puts the claim before those of earlier tests.
	await admin.updateRecord("rebateClaims", claimId, { updatedAt: -Date.now() });
	const phone = await launchSignedIn(await admin.createAccount({ role: "staff" }));
	await press("Claims");
	await press(queueLabel, "radio");
	await press(new RegExp(account.businessName));
	return phone;
}
