import { act, fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { admin } from "./admin";
import { launchSignedIn } from "./testPhone";
import { press } from "./userActions";

/** Returns one search word that no other test's record holds. */
export function createUniqueWord() {
	return `w1${randomUUID().slice(0, 8)}`;
}

export async function openStaffInvoices() {
	const phone = await launchSignedIn(await admin.createAccount({ role: "staff" }));
	await press("Invoices");
	return phone;
}

/**
 * Creates a grower whose business name sorts before every earlier one, so the picker lists it with
 * no search. The emulator has no indexes, and a search scans the accounts of every other test.
 */
export function createFirstListedGrower() {
	const sortKey = Number.MAX_SAFE_INTEGER - Date.now();
	return admin.createAccount({ businessName: `0${sortKey} ${createUniqueWord()}` });
}

/** Presses the row of the open grower picker for `grower`, from createFirstListedGrower. */
export async function pickGrower(grower) {
	// A query by role and name is slow over a page of growers.
	const businessName = await screen.findByText(grower.businessName);
	await act(async () => fireEvent.press(businessName));
}

/** Delays the requests to `functionName` until the returned function is called. */
export function holdRequest(phone, functionName) {
	let releaseRequest;
	const release = new Promise((resolve) => {
		releaseRequest = () => resolve(null);
	});
	phone.interceptRequest = (url) => (url.endsWith(`/${functionName}`) ? release : null);
	return releaseRequest;
}
