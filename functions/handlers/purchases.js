import {
	calculateInvoiceTotal,
	calculateLineAmount,
	canChangeInvoiceStatus,
	createInvoiceSearchTerms,
	createNewInvoiceSchema,
	growerContactsSchema,
	setInvoiceStatusSchema,
} from "@levee/domain";
import { FieldValue } from "firebase-admin/firestore";
import { isDeepStrictEqual } from "node:util";
import { createRefusal, defineCallable } from "../callable.js";
import { readGrowerContacts, readGrowerProfiles } from "./growers.js";

function isSameInvoice(storedInvoice, values) {
	return Object.keys(values).every((key) => isDeepStrictEqual(storedInvoice[key], values[key]));
}

async function assertNumberUnused(db, transaction, number) {
	const duplicates = await transaction.get(
		db.collection("invoices").where("number", "==", number).limit(1),
	);
	if (!duplicates.empty) {
		throw createRefusal("already-exists", "duplicateNumber", `number=${number} is in use`);
	}
}

async function assertProductsExist(db, transaction, lines) {
	const productIds = [...new Set(lines.map((line) => line.productId).filter(Boolean))];
	if (productIds.length === 0) return;

	const snapshots = await transaction.getAll(...productIds.map((id) => db.doc(`products/${id}`)));
	const missing = snapshots.find((snapshot) => !snapshot.exists);
	if (missing) {
		throw createRefusal("not-found", "unknownProduct", `products/${missing.id} does not exist`);
	}
}

function createInvoice(db, { id, ...input }, nowMs) {
	const lines = input.lines.map((line) => ({ ...line, amount: calculateLineAmount(line) }));
	const values = { ...input, lines, total: calculateInvoiceTotal(lines) };
	const invoiceRef = db.doc(`invoices/${id}`);

	return db.runTransaction(async (transaction) => {
		const storedInvoice = (await transaction.get(invoiceRef)).data();
		if (storedInvoice) {
			if (isSameInvoice(storedInvoice, values)) return;
			// The response to the first request was lost, and the form was edited before the retry.
			throw createRefusal("already-exists", "alreadySaved", `invoices/${id} has other values`);
		}

		const [grower] = await readGrowerProfiles(db, transaction, [values.growerId]);
		await assertProductsExist(db, transaction, lines);
		await assertNumberUnused(db, transaction, values.number);

		const billedName = grower.businessName;
		transaction.create(invoiceRef, {
			...values,
			billedName,
			status: "open",
			searchTerms: createInvoiceSearchTerms({ number: values.number, billedName }),
			createdAt: nowMs,
			syncedAt: FieldValue.serverTimestamp(),
		});
	});
}

/** A draft is left alone: its invoices are computed again when it is submitted. */
async function flagClaimsOfVoidedInvoice(db, transaction, invoiceId) {
	const claims = await transaction.get(
		db.collection("rebateClaims").where("invoiceIds", "array-contains", invoiceId),
	);
	for (const claim of claims.docs.filter((snapshot) => snapshot.get("status") !== "draft")) {
		transaction.update(claim.ref, {
			hasVoidedInvoice: true,
			syncedAt: FieldValue.serverTimestamp(),
		});
	}
}

function setInvoiceStatus(db, { invoiceId, status }) {
	const invoiceRef = db.doc(`invoices/${invoiceId}`);

	return db.runTransaction(async (transaction) => {
		const invoice = (await transaction.get(invoiceRef)).data();
		if (!invoice) {
			throw createRefusal("not-found", "unknownInvoice", `invoices/${invoiceId} does not exist`);
		}
		if (invoice.status === status) return;
		if (!canChangeInvoiceStatus(invoice, status)) {
			throw createRefusal(
				"failed-precondition",
				"illegalStatusChange",
				`invoices/${invoiceId} cannot change from status=${invoice.status} to status=${status}`,
			);
		}

		if (status === "void") await flagClaimsOfVoidedInvoice(db, transaction, invoiceId);
		transaction.update(invoiceRef, { status, syncedAt: FieldValue.serverTimestamp() });
	});
}

export function createPurchaseFunctions({ db, auth, getNowMs }) {
	return {
		createInvoice: defineCallable(
			{ db, access: "staff", schema: createNewInvoiceSchema() },
			({ input }) => createInvoice(db, input, getNowMs()),
		),
		setInvoiceStatus: defineCallable(
			{ db, access: "staff", schema: setInvoiceStatusSchema },
			({ input }) => setInvoiceStatus(db, input),
		),
		getGrowerContacts: defineCallable(
			{ db, access: "staff", schema: growerContactsSchema },
			async ({ input }) => ({ contacts: await readGrowerContacts(db, auth, input.growerIds) }),
		),
	};
}
