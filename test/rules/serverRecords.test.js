import {
	collection,
	deleteDoc,
	doc,
	getDoc,
	getDocs,
	query,
	setDoc,
	updateDoc,
	where,
} from "firebase/firestore";
import { getFirestoreAs, getOutcome, storeDocument } from "../support/rulesEnvironment";

const GROWER_COLLECTIONS = ["invoices", "rebateClaims", "recommendations"];
const SHARED_COLLECTIONS = ["products", "rebatePrograms", "futuresQuotes", "cashBids"];
const PRIVATE_COLLECTIONS = ["weatherCache", "phoneCodes", "rateLimits"];
const ALL_COLLECTIONS = [...GROWER_COLLECTIONS, ...SHARED_COLLECTIONS, ...PRIVATE_COLLECTIONS];
const DATA = { growerId: "owner", ownerId: "owner" };

beforeAll(() => Promise.all(ALL_COLLECTIONS.map((name) => storeDocument(`${name}/owner`, DATA))));

function readAs(caller, collectionName) {
	return getOutcome(getDoc(doc(getFirestoreAs(caller), collectionName, "owner")));
}

describe.each(GROWER_COLLECTIONS)("%s", (collectionName) => {
	test.each([
		["owner", "allowed"],
		["staff", "allowed"],
		["other", "denied"],
		["demoted", "denied"],
		["unclaimed", "denied"],
		["signedOut", "denied"],
	])("a read by %s is %s", async (caller, expected) => {
		expect(await readAs(caller, collectionName)).toBe(expected);
	});

	test.each([
		["owner", "allowed"],
		["other", "denied"],
	])("a query for the owner's records by %s is %s", async (caller, expected) => {
		const ownerQuery = query(
			collection(getFirestoreAs(caller), collectionName),
			where("growerId", "==", "owner"),
		);

		expect(await getOutcome(getDocs(ownerQuery))).toBe(expected);
	});

	test.each([
		["staff", "allowed"],
		["owner", "denied"],
	])("a query across growers by %s is %s", async (caller, expected) => {
		expect(await getOutcome(getDocs(collection(getFirestoreAs(caller), collectionName)))).toBe(
			expected,
		);
	});
});

describe.each(SHARED_COLLECTIONS)("%s", (collectionName) => {
	test.each([
		["other", "allowed"],
		["signedOut", "denied"],
	])("a read by %s is %s", async (caller, expected) => {
		expect(await readAs(caller, collectionName)).toBe(expected);
	});
});

describe.each(PRIVATE_COLLECTIONS)("%s", (collectionName) => {
	test.each(["owner", "staff", "signedOut"])("%s cannot read", async (caller) => {
		expect(await readAs(caller, collectionName)).toBe("denied");
	});
});

describe.each(ALL_COLLECTIONS)("%s", (collectionName) => {
	test.each(["owner", "staff", "signedOut"])(
		"%s cannot create, update or delete",
		async (caller) => {
			const getReference = (id) => doc(getFirestoreAs(caller), collectionName, id);

			const outcomes = await Promise.all([
				getOutcome(setDoc(getReference("new"), DATA)),
				getOutcome(updateDoc(getReference("owner"), { status: "paid" })),
				getOutcome(deleteDoc(getReference("owner"))),
			]);

			expect(outcomes).toEqual(["denied", "denied", "denied"]);
		},
	);
});
