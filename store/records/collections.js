import { DAY_MS } from "@levee/domain";

/**
 * Every collection that the phone keeps a copy of.
 *
 * - `ownerKey`: the key that holds the account's uid. Without one, all accounts share the records.
 * - `isEditable`: the phone edits the records and pushes them.
 * - `retentionMs`: how much history the phone keeps. Without one, it keeps everything.
 */
export const COLLECTIONS = {
	farms: { ownerKey: "ownerId", isEditable: true },
	fields: { ownerKey: "ownerId", isEditable: true },
	drills: { ownerKey: "ownerId", isEditable: true },
	calibrationRuns: { ownerKey: "ownerId", isEditable: true },
	invoices: { ownerKey: "growerId" },
	rebateClaims: { ownerKey: "growerId" },
	recommendations: { ownerKey: "growerId" },
	products: {},
	rebatePrograms: {},
	futuresQuotes: { retentionMs: 60 * DAY_MS },
	cashBids: { retentionMs: 60 * DAY_MS },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

export const EDITABLE_COLLECTION_NAMES = COLLECTION_NAMES.filter(
	(collectionName) => COLLECTIONS[collectionName].isEditable,
);
