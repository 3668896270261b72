import {
	collection,
	doc,
	documentId,
	getDoc,
	getDocs,
	limit,
	orderBy,
	query,
	serverTimestamp,
	startAfter,
	Timestamp,
	updateDoc,
	where,
	writeBatch,
} from "firebase/firestore/lite";

function convertSnapshot(snapshot) {
	const { syncedAt, ...data } = snapshot.data();
	return { ...data, id: snapshot.id, syncedAt: syncedAt.toMillis() };
}

// A pull cursor is JSON, and keeps the timestamp's full precision: `{ seconds, nanoseconds, id }`.
function getPullCursor(snapshot) {
	const { seconds, nanoseconds } = snapshot.get("syncedAt");
	return { seconds, nanoseconds, id: snapshot.id };
}

function startAfterPullCursor({ seconds, nanoseconds, id }) {
	const syncedAt = new Timestamp(seconds, nanoseconds);
	return id ? startAfter(syncedAt, id) : startAfter(syncedAt);
}

/** Firestore as plain records: `{ id, ...data }`, with `syncedAt` in epoch milliseconds. */
export function createDatabaseService(firestore, runSignedRequest) {
	async function getSnapshots(collectionName, filters, constraints) {
		const conditions = filters.map((filter) => where(...filter));
		const recordQuery = query(collection(firestore, collectionName), ...conditions, ...constraints);
		return (await runSignedRequest(() => getDocs(recordQuery))).docs;
	}

	return {
		/** Resolves to the record, or null. */
		async getRecord(collectionName, id) {
			const snapshot = await runSignedRequest(() => getDoc(doc(firestore, collectionName, id)));
			return snapshot.exists() ? convertSnapshot(snapshot) : null;
		},

		/** Reads the records written after `cursor`, in `(syncedAt, id)` order. */
		async getChangedRecords({ collectionName, filters, cursor, pageSize }) {
			const snapshots = await getSnapshots(collectionName, filters, [
				orderBy("syncedAt"),
				orderBy(documentId()),
				...(cursor ? [startAfterPullCursor(cursor)] : []),
				limit(pageSize),
			]);
			return {
				records: snapshots.map(convertSnapshot),
				lastCursor: snapshots.length > 0 ? getPullCursor(snapshots.at(-1)) : null,
			};
		},

		/**
		 * Reads one page. `filters` holds `[key, operator, value]` and `order` holds
		 * `[key, direction]`. `nextCursor` is opaque, and null after the last page.
		 */
		async getPage({ collectionName, filters = [], order = [], cursor = null, pageSize }) {
			const snapshots = await getSnapshots(collectionName, filters, [
				...order.map(([key, direction]) => orderBy(key, direction)),
				...(cursor ? [startAfter(cursor)] : []),
				limit(pageSize),
			]);
			return {
				records: snapshots.map(convertSnapshot),
				nextCursor: snapshots.length === pageSize ? snapshots.at(-1) : null,
			};
		},

		/** Writes every `{ collectionName, record }`, or none. */
		writeRecords(writes) {
			const batch = writeBatch(firestore);
			for (const { collectionName, record } of writes) {
				const { id, ...data } = record;
				batch.set(doc(firestore, collectionName, id), { ...data, syncedAt: serverTimestamp() });
			}
			return runSignedRequest(() => batch.commit());
		},

		updateRecord(collectionName, id, changes) {
			const data = { ...changes, syncedAt: serverTimestamp() };
			return runSignedRequest(() => updateDoc(doc(firestore, collectionName, id), data));
		},
	};
}
