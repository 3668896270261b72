// An entry is what the phone stores for one record, as a single value:
//
//   server  The newest copy known to be on the server, or null.
//   edit    The local change that the server has not accepted, or null:
//     record        The edited record.
//     editedAt      The time of the edit by the phone's clock.
//     minUpdatedAt  The earliest server time at which the edit can have happened.
//     updatedAt     The time of the edit by the server's clock; null until the skew is measured.
//     isRejected    Whether the rules denied it.
//
// These functions are the whole last-write-wins policy. Each returns `entry` itself for no change.

export function isValidEntry(entry, id) {
	const record = entry?.edit ? entry.edit.record : entry?.server;
	return record?.id === id;
}

/** Returns `entry` with a new pending edit, which is later than every version it replaces. */
export function addEdit(entry, record, { editedAt, lastServerTime }) {
	const replacedUpdatedAt = Math.max(
		entry?.server?.updatedAt ?? 0,
		entry?.edit?.updatedAt ?? entry?.edit?.minUpdatedAt ?? 0,
	);
	const minUpdatedAt = Math.max(replacedUpdatedAt + 1, lastServerTime);
	return {
		server: entry?.server ?? null,
		edit: { record, editedAt, minUpdatedAt, updatedAt: null, isRejected: false },
	};
}

function dropSupersededEdit({ server, edit }) {
	const isSuperseded =
		server && edit && edit.updatedAt !== null && server.updatedAt >= edit.updatedAt;
	return { server, edit: isSuperseded ? null : edit };
}

/** Fixes the edit's `updatedAt`. It never changes afterwards, so a repeated push is identical. */
export function correctEditTime(entry, { skewMs, serverTime }) {
	const { edit } = entry;
	if (!edit || edit.updatedAt !== null) return entry;
	// The upper bound covers a phone clock that was set back after the edit.
	const editTime = Math.min(edit.editedAt + skewMs, serverTime);
	const updatedAt = Math.max(editTime, edit.minUpdatedAt);
	return dropSupersededEdit({ ...entry, edit: { ...edit, updatedAt } });
}

/** Adopts a copy that was pulled from the server or accepted by it. */
export function addServerCopy(entry, record) {
	const known = entry?.server;
	// Pulls run in order, but a pull and a push can answer in either. Only a pulled copy has `syncedAt`.
	const areBothPulled = known?.syncedAt && record.syncedAt;
	const isOlder = known && !areBothPulled && known.updatedAt > record.updatedAt;
	const isSame =
		areBothPulled && known.syncedAt === record.syncedAt && known.updatedAt === record.updatedAt;
	if (isOlder || isSame) return entry;
	return dropSupersededEdit({ server: record, edit: entry?.edit ?? null });
}

export function setEditRejected(entry, isRejected) {
	return { ...entry, edit: { ...entry.edit, isRejected } };
}

/** Returns null when the server has no copy to go back to. */
export function removeEdit(entry) {
	return entry.server ? { server: entry.server, edit: null } : null;
}

export function isReadyToPush({ edit }) {
	return Boolean(edit) && !edit.isRejected && edit.updatedAt !== null;
}

export function getPushedRecord({ edit }) {
	const { record, updatedAt } = edit;
	return { ...record, updatedAt, deletedAt: record.deletedAt === null ? null : updatedAt };
}
