import { buildProduct } from "../../dev/fixtures/purchaseFixtures.js";
import { buildProfile } from "../../dev/fixtures/profileFixtures.js";
import { createTestServer } from "../support/testServer";

const LINE = { description: "Herbicide", qty: 2.5, unit: "gal", unitPrice: 40.41 };

let server;
let staff;
let grower;

beforeEach(async () => {
	server = createTestServer({ nowMs: 1_800_000_000_000 });
	[staff, grower] = await Promise.all([
		server.createCaller({ role: "staff" }),
		server.createCaller({ businessName: "Smith & Sons <East>" }),
	]);
});

function createInvoice(overrides) {
	return server.call("createInvoice", staff, {
		id: "invoice-1",
		growerId: grower.uid,
		number: "INV-2041",
		issueDate: "2027-06-02",
		dueDate: "2027-07-02",
		lines: [LINE, LINE],
		...overrides,
	});
}

describe.each(["createInvoice", "setInvoiceStatus", "saveProduct", "getGrowerContacts"])(
	"%s",
	(name) => {
		test("refuses a signed-out caller", async () => {
			await expect(server.call(name, null, {})).rejects.toMatchObject({
				details: { reason: "signedOut" },
			});
		});

		test("refuses a grower", async () => {
			await expect(server.call(name, grower, {})).rejects.toMatchObject({
				details: { reason: "staffOnly" },
			});
		});

		test("refuses a demoted staff member whose token still has the role", async () => {
			await server.db.doc(`users/${staff.uid}`).update({ role: "grower" });

			await expect(server.call(name, staff, {})).rejects.toMatchObject({
				details: { reason: "staffOnly" },
			});
		});
	},
);

describe("creating an invoice", () => {
	test("stores it as open, under the grower's business name", async () => {
		await createInvoice();

		expect(await server.getRecords("invoices")).toMatchObject([
			{
				id: "invoice-1",
				growerId: grower.uid,
				billedName: "Smith & Sons <East>",
				number: "INV-2041",
				status: "open",
				createdAt: 1_800_000_000_000,
			},
		]);
	});

	test("computes the amounts and the total, and ignores those of the client", async () => {
		const line = { ...LINE, amount: 1 };

		await createInvoice({ lines: [line, line], total: 2 });

		expect(await server.getRecords("invoices")).toMatchObject([
			{ total: 202.06, lines: [{ amount: 101.03 }, { amount: 101.03 }] },
		]);
	});

	test("ignores a status and a billed name from the client", async () => {
		await createInvoice({ status: "paid", billedName: "Another Farm" });

		expect(await server.getRecords("invoices")).toMatchObject([
			{ status: "open", billedName: "Smith & Sons <East>" },
		]);
	});

	test("subtracts a return", async () => {
		await createInvoice({
			lines: [
				{ ...LINE, qty: 10 },
				{ ...LINE, qty: -2.5 },
			],
		});

		expect(await server.getRecords("invoices")).toMatchObject([{ total: 303.07 }]);
	});

	test("accepts 200 lines", async () => {
		await createInvoice({ lines: Array(200).fill(LINE) });

		expect(await server.getRecords("invoices")).toMatchObject([{ total: 20206 }]);
	});

	test("accepts an inactive product", async () => {
		await server.writeRecords("products", [buildProduct({ id: "product-1", active: false })]);

		await createInvoice({ lines: [{ ...LINE, productId: "product-1" }] });

		expect(await server.getRecords("invoices")).toMatchObject([
			{ lines: [{ productId: "product-1" }] },
		]);
	});

	test.each([
		["no line", { lines: [] }, "lines"],
		["201 lines", { lines: Array(201).fill(LINE) }, "lines"],
		["a due date before the issue date", { dueDate: "2027-06-01" }, "dueDate"],
		["a date that does not exist", { issueDate: "2027-02-30" }, "issueDate"],
		["a blank number", { number: "  " }, "number"],
		["a quantity as text", { lines: [{ ...LINE, qty: "2" }] }, "lines.0.qty"],
		["a negative unit price", { lines: [{ ...LINE, unitPrice: -1 }] }, "lines.0.unitPrice"],
	])("refuses %s", async (description, overrides, path) => {
		await expect(createInvoice(overrides)).rejects.toMatchObject({
			details: { reason: "invalidInput", path },
		});
	});

	test("refuses an unknown product", async () => {
		await expect(
			createInvoice({ lines: [{ ...LINE, productId: "missing" }] }),
		).rejects.toMatchObject({
			details: { reason: "unknownProduct" },
		});
	});

	test("refuses an unknown grower", async () => {
		await expect(createInvoice({ growerId: "missing" })).rejects.toMatchObject({
			details: { reason: "unknownGrower" },
		});
	});

	test("refuses a grower whose deletion has started", async () => {
		await server.db.doc(`users/${grower.uid}`).update({ deletionStartedAt: 1 });

		await expect(createInvoice()).rejects.toMatchObject({ details: { reason: "unknownGrower" } });
	});

	test("stores one invoice for two simultaneous identical requests", async () => {
		await Promise.all([createInvoice(), createInvoice()]);

		expect(await server.getRecords("invoices")).toHaveLength(1);
	});

	test("leaves a paid invoice paid when its request is repeated", async () => {
		await createInvoice();
		await server.call("setInvoiceStatus", staff, { invoiceId: "invoice-1", status: "paid" });

		await createInvoice();

		expect(await server.getRecords("invoices")).toMatchObject([{ status: "paid" }]);
	});

	test("refuses a repeated id with other values", async () => {
		await createInvoice();

		await expect(createInvoice({ lines: [LINE] })).rejects.toMatchObject({
			details: { reason: "alreadySaved" },
		});
	});

	test("refuses a number in use, whatever its case and spaces", async () => {
		await createInvoice();

		await expect(createInvoice({ id: "invoice-2", number: " inv-2041 " })).rejects.toMatchObject({
			details: { reason: "duplicateNumber" },
		});
	});

	test("gives a number to one of two simultaneous invoices", async () => {
		await Promise.allSettled([createInvoice(), createInvoice({ id: "invoice-2" })]);

		expect(await server.getRecords("invoices")).toHaveLength(1);
	});
});

describe("grower contacts", () => {
	async function getContacts(growerIds) {
		return (await server.call("getGrowerContacts", staff, { growerIds })).contacts;
	}

	test("reports an address and a number that were only typed as not verified", async () => {
		expect(await getContacts([grower.uid])).toMatchObject([
			{
				email: grower.token.email,
				isEmailVerified: false,
				phone: "+18705550142",
				isPhoneVerified: false,
			},
		]);
	});

	test("reports the verified address and number, not those in the profile", async () => {
		await server.auth.updateUser(grower.uid, {
			email: "new@example.com",
			emailVerified: true,
			phoneNumber: "+18705550199",
		});

		expect(await getContacts([grower.uid])).toMatchObject([
			{
				email: "new@example.com",
				isEmailVerified: true,
				phone: "+18705550199",
				isPhoneVerified: true,
			},
		]);
	});

	test("reports no address for an account that has only a phone number", async () => {
		await server.auth.createUser({ uid: "phone-only", phoneNumber: "+18705550199" });
		await server.writeRecords("users", [
			{ id: "phone-only", ...buildProfile("phone-only", { email: null }) },
		]);

		expect(await getContacts(["phone-only"])).toMatchObject([
			{ email: null, isEmailVerified: false },
		]);
	});

	test("omits a deleted account", async () => {
		expect(await getContacts(["missing"])).toEqual([]);
	});

	test("refuses more than 100 ids", async () => {
		await expect(getContacts(Array(101).fill(grower.uid))).rejects.toMatchObject({
			details: { reason: "invalidInput" },
		});
	});
});
