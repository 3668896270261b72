import { indexes } from "../../firestore.indexes.json";

// The emulator runs any query. Production refuses one whose composite index is missing.

const DIRECTIONS = { asc: "ASCENDING", desc: "DESCENDING" };
const FILTER_MODES = { "==": "ASCENDING", "array-contains": "CONTAINS" };

function describeIndex(collectionName, filterFields, orderFields) {
	return `${collectionName}: ${[...filterFields].sort().join(", ")}; ${orderFields.join(", ")}`;
}

/** Returns whether production can run `query`. A range filter must be on its first `order` key. */
export function hasIndexFor({ collectionName, filters = [], order = [] }) {
	const rangeKeys = filters.filter(([, operator]) => !FILTER_MODES[operator]).map(([key]) => key);
	if (rangeKeys.some((key) => key !== order[0]?.[0])) return false;

	const filterFields = filters
		.filter(([, operator]) => FILTER_MODES[operator])
		.map(([key, operator]) => `${key} ${FILTER_MODES[operator]}`);
	const orderFields = order.map(([key, direction]) => `${key} ${DIRECTIONS[direction]}`);
	const needsComposite = order.length > 0 && filterFields.length + order.length > 1;
	if (!needsComposite) return true;

	const expected = describeIndex(collectionName, filterFields, orderFields);
	return indexes.some(({ collectionGroup, fields }) => {
		const names = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
		return (
			describeIndex(collectionGroup, names.slice(0, -order.length), names.slice(-order.length)) ===
			expected
		);
	});
}

/** Returns `database` with a console error, which fails the test, for each query that lacks an index. */
export function addIndexCheck(database) {
	function checkQuery({ collectionName, filters, order }) {
		const query = { collectionName, filters, order };
		if (!hasIndexFor(query))
			console.error(`firestore.indexes.json cannot serve ${JSON.stringify(query)}`);
	}

	return {
		...database,
		getPage(query) {
			checkQuery(query);
			return database.getPage(query);
		},
		getChangedRecords(query) {
			checkQuery({ ...query, order: [["syncedAt", "asc"]] });
			return database.getChangedRecords(query);
		},
	};
}
