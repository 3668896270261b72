import {
	collection,
	deleteDoc,
	doc,
	getDoc,
	getDocs,
	serverTimestamp,
	setDoc,
	updateDoc,
} from "firebase/firestore";
import { buildProfile } from "../../dev/fixtures/profileFixtures.js";
import { getFirestoreAs, getOutcome } from "../support/rulesEnvironment";

function updateProfileAs(caller, uid, changes) {
	return getOutcome(
		updateDoc(doc(getFirestoreAs(caller), "users", uid), {
			...changes,
			syncedAt: serverTimestamp(),
		}),
	);
}

test.each([
	["owner", "allowed"],
	["staff", "allowed"],
	["other", "denied"],
	["demoted", "denied"],
	["unclaimed", "denied"],
	["signedOut", "denied"],
])("reading the owner's profile as %s is %s", async (caller, expected) => {
	expect(await getOutcome(getDoc(doc(getFirestoreAs(caller), "users/owner")))).toBe(expected);
});

test("a grower cannot list profiles", async () => {
	expect(await getOutcome(getDocs(collection(getFirestoreAs("owner"), "users")))).toBe("denied");
});

test("the owner edits contact details and settings", async () => {
	const changes = { name: "New Name", phone: "+18705550199", units: "metric" };

	expect(await updateProfileAs("owner", "owner", changes)).toBe("allowed");
});

test.each([
	{ role: "staff" },
	{ email: "other@example.com" },
	{ deletionStartedAt: 1 },
	{ isPaid: true },
	{ units: "cubits" },
	{ name: "" },
	{ phone: "555" },
	{ notificationSettings: { rebateDeadlines: "yes", invoicesDue: true } },
])("the owner cannot write %j", async (changes) => {
	expect(await updateProfileAs("owner", "owner", changes)).toBe("denied");
});

test.each(["other", "staff", "signedOut"])("%s cannot edit the owner's profile", async (caller) => {
	expect(await updateProfileAs(caller, "owner", { name: "New Name" })).toBe("denied");
});

test("an account cannot cancel its own deletion", async () => {
	expect(await updateProfileAs("deleting", "deleting", { deletionStartedAt: null })).toBe("denied");
});

test("a client cannot create its own profile", async () => {
	const request = setDoc(doc(getFirestoreAs("deleted"), "users/deleted"), buildProfile("deleted"));

	expect(await getOutcome(request)).toBe("denied");
});

test("a client cannot remove its own profile", async () => {
	expect(await getOutcome(deleteDoc(doc(getFirestoreAs("owner"), "users/owner")))).toBe("denied");
});
