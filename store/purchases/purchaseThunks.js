import { callServer } from "../serverActions";

export function createInvoice(invoice) {
	return callServer("createInvoice", invoice);
}

/** `status` is "paid" or "void". */
export function setInvoiceStatus(invoiceId, status) {
	return callServer("setInvoiceStatus", { invoiceId, status });
}

/** Resolves to `{ contacts }`: the details and verification state of the growers that exist. */
export function fetchGrowerContacts(growerIds) {
	return callServer("getGrowerContacts", { growerIds });
}
