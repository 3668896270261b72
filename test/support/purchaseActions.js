import { randomUUID } from "node:crypto";
import { press, typeInto } from "./userActions";

/** Returns one search word that no other test's record holds. */
export function createUniqueWord() {
	return `w1${randomUUID().slice(0, 8)}`;
}

/** Searches the open grower picker for `grower`, and presses its row, which has `role`. */
export async function pickGrower(grower, role = "radio") {
	await typeInto("Search name, e-mail or phone", grower.businessName);
	await press(new RegExp(grower.businessName), role);
}
