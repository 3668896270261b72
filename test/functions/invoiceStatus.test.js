import { buildInvoice } from "../../dev/fixtures/purchaseFixtures.js";
import { createTestServer } from "../support/testServer";

let server;
let staff;
let grower;

beforeEach(async () => {
	server = createTestServer();
	[staff, grower] = await Promise.all([
		server.createCaller({ role: "staff" }),
		server.createCaller(),
	]);
});

const setStatus = (status) =>
	server.call("setInvoiceStatus", staff, { invoiceId: "invoice-1", status });
const storeInvoice = (status) =>
	server.writeRecords("invoices", [buildInvoice(grower.uid, { id: "invoice-1", status })]);
const storeClaim = (overrides) =>
	server.writeRecords("rebateClaims", [
		{
			id: "claim-1",
			status: "submitted",
			invoiceIds: ["invoice-0", "invoice-1"],
			hasVoidedInvoice: false,
			...overrides,
		},
	]);

test.each([
	["open", "paid"],
	["open", "void"],
	["paid", "void"],
	["paid", "paid"],
	["void", "void"],
])("accepts %s to %s", async (storedStatus, status) => {
	await storeInvoice(storedStatus);

	await setStatus(status);

	expect(await server.getRecords("invoices")).toMatchObject([{ status }]);
});

test("refuses to mark a void invoice paid", async () => {
	await storeInvoice("void");

	await expect(setStatus("paid")).rejects.toMatchObject({
		details: { reason: "illegalStatusChange" },
	});
});

test.each(["open", "overdue"])("refuses the status %s", async (status) => {
	await storeInvoice("paid");

	await expect(setStatus(status)).rejects.toMatchObject({ details: { reason: "invalidInput" } });
});

test("refuses an unknown invoice", async () => {
	await expect(setStatus("paid")).rejects.toMatchObject({
		details: { reason: "unknownInvoice" },
	});
});

test("ends void when void and paid arrive together", async () => {
	await storeInvoice("open");

	await Promise.allSettled([setStatus("void"), setStatus("paid")]);

	expect(await server.getRecords("invoices")).toMatchObject([{ status: "void" }]);
});

test.each(["submitted", "approved", "rejected", "paid"])(
	"voiding flags a claim that is %s",
	async (status) => {
		await Promise.all([storeInvoice("open"), storeClaim({ status })]);

		await setStatus("void");

		expect(await server.getRecords("rebateClaims")).toMatchObject([
			{ status, hasVoidedInvoice: true },
		]);
	},
);

test.each([
	["a draft", { status: "draft" }],
	["a claim on other invoices", { invoiceIds: ["invoice-0"] }],
])("voiding does not flag %s", async (description, overrides) => {
	await Promise.all([storeInvoice("open"), storeClaim(overrides)]);

	await setStatus("void");

	expect(await server.getRecords("rebateClaims")).toMatchObject([{ hasVoidedInvoice: false }]);
});

test("marking paid flags no claim", async () => {
	await Promise.all([storeInvoice("open"), storeClaim()]);

	await setStatus("paid");

	expect(await server.getRecords("rebateClaims")).toMatchObject([{ hasVoidedInvoice: false }]);
});

test("voiding gives the invoice and its claim the same new syncedAt", async () => {
	await Promise.all([storeInvoice("open"), storeClaim()]);

	await setStatus("void");

	const [invoice] = await server.getRecords("invoices");
	expect(await server.getRecords("rebateClaims")).toMatchObject([{ syncedAt: invoice.syncedAt }]);
});
