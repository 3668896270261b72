import { listProgramInvoiceFilters } from "@levee/domain";
import {
	buildInvoiceListQuery,
	buildInvoiceQuery,
	buildRecommendationQuery,
	GROWER_QUERY,
} from "../../store/purchases/staffQueries";
import { CLAIM_QUERIES } from "../../store/rebates/claimQueries";
import { COLLECTIONS } from "../../store/records/collections";
import { hasIndexFor } from "../support/indexCheck";

const PULL_QUERIES = Object.entries(COLLECTIONS).map(([collectionName, { ownerKey }]) => ({
	collectionName,
	filters: ownerKey ? [[ownerKey, "==", "uid"]] : [],
	order: [["syncedAt", "asc"]],
}));

const SEARCHABLE_QUERIES = [
	GROWER_QUERY,
	...[null, "open", "overdue"].map((status) => buildInvoiceListQuery(status, "2027-06-08")),
];

const PROGRAM_INVOICE_QUERY = {
	collectionName: "invoices",
	filters: listProgramInvoiceFilters({ startDate: "2027-01-01", endDate: "2027-06-30" }, "uid"),
	order: [["issueDate", "desc"]],
};

function addSearchFilter(query) {
	return { ...query, filters: [...query.filters, ["searchTerms", "array-contains", "rice"]] };
}

test.each([
	...PULL_QUERIES,
	...SEARCHABLE_QUERIES,
	...SEARCHABLE_QUERIES.map(addSearchFilter),
	...Object.values(CLAIM_QUERIES),
	PROGRAM_INVOICE_QUERY,
	buildInvoiceQuery("invoice"),
	buildRecommendationQuery("product"),
])("an index serves %j", (query) => {
	expect(hasIndexFor(query)).toBe(true);
});

test("no index serves a declared query in the opposite direction", () => {
	expect(hasIndexFor({ ...PROGRAM_INVOICE_QUERY, order: [["issueDate", "asc"]] })).toBe(false);
});
