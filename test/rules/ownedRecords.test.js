import { MINUTE_MS } from "@levee/domain";
import {
	collection,
	deleteDoc,
	doc,
	getDoc,
	getDocs,
	query,
	serverTimestamp,
	setDoc,
	where,
} from "firebase/firestore";
import { createUniqueId } from "../../dev/emulators/emulatorAdmin.js";
import { getFirestoreAs, getOutcome, storeDocument } from "../support/rulesEnvironment";

const POINT = { lat: 34.5, lon: -91.55 };
const DRILL_MEASUREMENTS = { openers: 20, rowSpacingIn: 7.5, wheelCircFt: 10, targetRateLbAc: 15 };

const VALID_VALUES = {
	farms: { name: "Home Place", sortOrder: 1024, createdAt: 1 },
	fields: {
		farmId: "farm",
		name: "North 40",
		crop: "Rice",
		variety: null,
		acres: 40,
		isAcresOverridden: false,
		plantingDate: "2027-04-12",
		...POINT,
		boundary: [POINT, POINT, POINT],
		archived: false,
	},
	drills: { name: "Box drill", ...DRILL_MEASUREMENTS },
	calibrationRuns: {
		drillId: "drill",
		fieldId: null,
		...DRILL_MEASUREMENTS,
		sampledOpenerCount: 20,
		turns: 50,
		seedLb: 1.8,
		areaAc: 0.1435,
		rateLbAc: 12.5,
		gateSetting: null,
		createdAt: 1,
	},
};

function buildData(collectionName, overrides) {
	return {
		...VALID_VALUES[collectionName],
		ownerId: "owner",
		updatedAt: 1000,
		deletedAt: null,
		syncedAt: serverTimestamp(),
		...overrides,
	};
}

function writeAs(caller, path, overrides) {
	return getOutcome(
		setDoc(doc(getFirestoreAs(caller), path), buildData(path.split("/")[0], overrides)),
	);
}

describe.each(Object.keys(VALID_VALUES))("%s", (collectionName) => {
	const createPath = () => `${collectionName}/${createUniqueId()}`;
	const storedPath = createPath();
	const OUTSIDERS = ["signedOut", "other", "staff"];

	beforeAll(() => storeDocument(storedPath, buildData(collectionName)));

	function listAs(caller) {
		return getOutcome(
			getDocs(
				query(collection(getFirestoreAs(caller), collectionName), where("ownerId", "==", "owner")),
			),
		);
	}

	test("the owner creates a record", async () => {
		expect(await writeAs("owner", createPath())).toBe("allowed");
	});

	test("the owner lists their records", async () => {
		expect(await listAs("owner")).toBe("allowed");
	});

	test("the owner repeats a write with the same updatedAt", async () => {
		expect(await writeAs("owner", storedPath)).toBe("allowed");
	});

	test.each(OUTSIDERS)("%s cannot read a record", async (caller) => {
		expect(await getOutcome(getDoc(doc(getFirestoreAs(caller), storedPath)))).toBe("denied");
	});

	test.each(OUTSIDERS)("%s cannot list the owner's records", async (caller) => {
		expect(await listAs(caller)).toBe("denied");
	});

	test.each(OUTSIDERS)("%s cannot create a record for the owner", async (caller) => {
		expect(await writeAs(caller, createPath())).toBe("denied");
	});

	test.each(OUTSIDERS)("%s cannot update a record", async (caller) => {
		expect(await writeAs(caller, storedPath)).toBe("denied");
	});

	test.each(["other", "staff"])("%s cannot take over a record", async (caller) => {
		expect(await writeAs(caller, storedPath, { ownerId: caller })).toBe("denied");
	});

	test.each(["deleting", "deleted"])("a %s account cannot write its own record", async (caller) => {
		expect(await writeAs(caller, createPath(), { ownerId: caller })).toBe("denied");
	});

	test.each([
		["a changed ownerId", { ownerId: "other" }],
		["an unknown key", { isPaid: true }],
		["an older updatedAt", { updatedAt: 999 }],
		["an updatedAt an hour ahead", { updatedAt: Date.now() + 60 * MINUTE_MS }],
		["a syncedAt from the client", { syncedAt: new Date(0) }],
		["a deletedAt that is not a time", { deletedAt: true }],
	])("the owner cannot write %s", async (description, overrides) => {
		expect(await writeAs("owner", storedPath, overrides)).toBe("denied");
	});

	test("the owner cannot remove a document, only write a tombstone", async () => {
		expect(await getOutcome(deleteDoc(doc(getFirestoreAs("owner"), storedPath)))).toBe("denied");
	});
});

test.each([
	["farms", { name: "" }],
	["farms", { name: "x".repeat(61) }],
	["farms", { sortOrder: 1.5 }],
	["fields", { acres: 0.09 }],
	["fields", { acres: 10000.1 }],
	["fields", { acres: "40" }],
	["fields", { lat: 91 }],
	["fields", { lon: null }],
	["fields", { plantingDate: "4/12/2027" }],
	["fields", { boundary: [POINT, POINT] }],
	["drills", { openers: 97 }],
	["drills", { openers: 1.5 }],
	["drills", { rowSpacingIn: 3.9 }],
	["drills", { wheelCircFt: 31 }],
	["calibrationRuns", { turns: 201 }],
	["calibrationRuns", { seedLb: 0 }],
	["calibrationRuns", { sampledOpenerCount: 21 }],
])("%s refuses %j", async (collectionName, overrides) => {
	expect(await writeAs("owner", `${collectionName}/${createUniqueId()}`, overrides)).toBe("denied");
});

test.each([
	[500, "allowed"],
	[501, "denied"],
])("a boundary of %i points is %s", async (pointCount, expected) => {
	const boundary = Array(pointCount).fill(POINT);

	expect(await writeAs("owner", `fields/${createUniqueId()}`, { boundary })).toBe(expected);
});

test.each(["田", "é", "x"])("a name of 60 characters %s is allowed", async (character) => {
	expect(await writeAs("owner", `farms/${createUniqueId()}`, { name: character.repeat(60) })).toBe(
		"allowed",
	);
});
