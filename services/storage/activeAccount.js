import { STORAGE_KEY_PREFIX } from "./accountStorage";

const ACTIVE_UID_KEY = `${STORAGE_KEY_PREFIX}/activeUid`;

export function readActiveUid(storage) {
	return storage.getItem(ACTIVE_UID_KEY);
}

export function writeActiveUid(storage, uid) {
	return uid ? storage.setItem(ACTIVE_UID_KEY, uid) : storage.removeItem(ACTIVE_UID_KEY);
}
