// The queries behind the staff lists, as usePagedQuery takes them.

export const GROWER_QUERY = {
	collectionName: "users",
	filters: [["role", "==", "grower"]],
	order: [["businessName", "asc"]],
};

/** `status` is a stored status, "overdue" or null for all. The longest overdue come first. */
export function buildInvoiceListQuery(status, today) {
	if (status === "overdue") {
		const filters = [
			["status", "==", "open"],
			["dueDate", "<", today],
		];
		return { collectionName: "invoices", filters, order: [["dueDate", "asc"]] };
	}
	const filters = status ? [["status", "==", status]] : [];
	return { collectionName: "invoices", filters, order: [["createdAt", "desc"]] };
}

export function buildInvoiceQuery(invoiceId) {
	// `__name__` is Firestore's field path for a document's id.
	return { collectionName: "invoices", filters: [["__name__", "==", invoiceId]] };
}

/** Finds the growers to whom `productId` is recommended. The records are small, so a page is long. */
export function buildRecommendationQuery(productId) {
	const filters = [["productIds", "array-contains", productId]];
	return { collectionName: "recommendations", filters, pageSize: 500 };
}
