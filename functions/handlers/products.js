import { saveProductSchema } from "@levee/domain";
import { FieldValue } from "firebase-admin/firestore";
import { defineCallable } from "../callable.js";
import { readGrowerProfiles } from "./growers.js";

// Removing a recommendation must not create the document of a deleted account again.
async function findGrowersWithRecommendations(db, transaction, growerIds) {
	if (growerIds.length === 0) return [];

	const snapshots = await transaction.getAll(
		...growerIds.map((growerId) => db.doc(`recommendations/${growerId}`)),
	);
	return snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => snapshot.id);
}

function saveProduct(db, { id, addedGrowerIds, removedGrowerIds, ...product }) {
	return db.runTransaction(async (transaction) => {
		await readGrowerProfiles(db, transaction, addedGrowerIds);
		const removableIds = await findGrowersWithRecommendations(db, transaction, removedGrowerIds);

		const syncedAt = FieldValue.serverTimestamp();
		const writeRecommendation = (growerId, productIds) =>
			transaction.set(
				db.doc(`recommendations/${growerId}`),
				{ growerId, productIds, syncedAt },
				{ merge: true },
			);

		transaction.set(db.doc(`products/${id}`), { ...product, syncedAt });
		for (const growerId of removableIds) writeRecommendation(growerId, FieldValue.arrayRemove(id));
		for (const growerId of addedGrowerIds) writeRecommendation(growerId, FieldValue.arrayUnion(id));
	});
}

export function createProductFunctions({ db }) {
	return {
		saveProduct: defineCallable({ db, access: "staff", schema: saveProductSchema }, ({ input }) =>
			saveProduct(db, input),
		),
	};
}
