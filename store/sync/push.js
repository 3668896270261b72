import { MINUTE_MS, SECOND_MS } from "@levee/domain";
import { EDITABLE_COLLECTION_NAMES } from "../records/collections";
import {
	addServerCopy,
	correctEditTime,
	getPushedRecord,
	isReadyToPush,
	setEditRejected,
} from "../records/entries";
import { selectEntries, selectUnsentEdits } from "../records/recordsSelectors";
import { changeEntries, loadCollection } from "../records/recordStorage";
import { pullCollection } from "./pull";
import { measureServerClock } from "./serverClock";
import { pushFailed, pushStarted, pushSucceeded, selectIsOnline } from "./syncSlice";

// The server checks the rules of a batch one write at a time, so several small batches are faster
// than one large one. Together they stay small enough to cross a weak signal within the timeout.
const CONCURRENT_BATCH_COUNT = 5;
const MAX_BATCH_RECORD_COUNT = 20;
const MAX_BATCH_JSON_LENGTH = 20_000;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

function splitIntoBatches(records) {
	const batches = [];
	let batchJsonLength = Infinity;
	for (const record of records) {
		const jsonLength = JSON.stringify(record).length;
		const isFull =
			batchJsonLength + jsonLength > MAX_BATCH_JSON_LENGTH ||
			batches.at(-1).length === MAX_BATCH_RECORD_COUNT;
		if (isFull) {
			batches.push([]);
			batchJsonLength = 0;
		}
		batches.at(-1).push(record);
		batchJsonLength += jsonLength;
	}
	return batches;
}

function isStillPending(entries, record) {
	return entries[record.id]?.edit?.updatedAt === record.updatedAt;
}

/**
 * One denied write fails its whole batch, and the rules deny a write that lost to a newer edit just
 * as they deny an invalid one. A pull removes the first kind; halving the batch isolates the second.
 */
function resolveDeniedBatch(collectionName, records) {
	return async (dispatch) => {
		if (!(await dispatch(pullCollection(collectionName)))) {
			throw new Error(`pull of ${collectionName} failed after a denied batch`);
		}
		if (records.length === 1) {
			await dispatch(
				changeEntries(collectionName, (entries) =>
					records
						.filter((record) => isStillPending(entries, record))
						.map(({ id }) => [id, setEditRejected(entries[id], true)]),
				),
			);
			return;
		}
		const middleIndex = Math.ceil(records.length / 2);
		await dispatch(pushBatch(collectionName, records.slice(0, middleIndex)));
		await dispatch(pushBatch(collectionName, records.slice(middleIndex)));
	};
}

function pushBatch(collectionName, candidates) {
	return async (dispatch, getState, { database, tasks }) => {
		const currentEntries = selectEntries(getState(), collectionName);
		const records = candidates.filter((record) => isStillPending(currentEntries, record));
		if (records.length === 0 || tasks.isStopped()) return;
		try {
			await database.writeRecords(records.map((record) => ({ collectionName, record })));
		} catch (error) {
			if (!["permission-denied", "invalid-argument"].includes(error.code)) throw error;
			await dispatch(resolveDeniedBatch(collectionName, records));
			return;
		}
		await dispatch(
			changeEntries(collectionName, (entries) =>
				records.map((record) => [record.id, addServerCopy(entries[record.id], record)]),
			),
		);
	};
}

function pushBatches(collectionName, batches) {
	return async (dispatch) => {
		for (let index = 0; index < batches.length; index += CONCURRENT_BATCH_COUNT) {
			const pushes = batches
				.slice(index, index + CONCURRENT_BATCH_COUNT)
				.map((batch) => dispatch(pushBatch(collectionName, batch)));
			// A failure ends the run, but only once no batch is in flight.
			await Promise.allSettled(pushes);
			await Promise.all(pushes);
		}
	};
}

function pushCollection(collectionName, editsBeforeMeasurement, serverClock) {
	return async (dispatch, getState) => {
		// An edit made after the measurement is later than `serverTime`, and waits for the next run.
		await dispatch(
			changeEntries(collectionName, (entries) =>
				Object.entries(entries)
					.filter(([, entry]) => editsBeforeMeasurement.has(entry.edit))
					.map(([id, entry]) => [id, correctEditTime(entry, serverClock)]),
			),
		);
		const entries = Object.values(selectEntries(getState(), collectionName));
		const batches = splitIntoBatches(entries.filter(isReadyToPush).map(getPushedRecord));
		await dispatch(pushBatches(collectionName, batches));
	};
}

function pushPendingEdits() {
	return async (dispatch, getState) => {
		const edits = EDITABLE_COLLECTION_NAMES.flatMap((name) =>
			Object.values(selectEntries(getState(), name)).flatMap((entry) => entry.edit ?? []),
		);
		const serverClock = await dispatch(measureServerClock());
		for (const collectionName of EDITABLE_COLLECTION_NAMES) {
			await dispatch(pushCollection(collectionName, new Set(edits), serverClock));
		}
	};
}

function hasPendingEdits(state) {
	return selectUnsentEdits(state).some(({ record }) => record.syncStatus === "pending");
}

function getRetryDelayMs(failureCount) {
	return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/**
 * Sends every pending edit, one run at a time. It never rejects: after a failure the edits stay
 * pending and a retry is scheduled.
 */
export function pushEdits() {
	return (dispatch, getState, { tasks }) =>
		tasks.runCoalesced("push", async () => {
			try {
				await Promise.all(EDITABLE_COLLECTION_NAMES.map((name) => dispatch(loadCollection(name))));
				if (tasks.isStopped() || !selectIsOnline(getState()) || !hasPendingEdits(getState()))
					return;
				dispatch(pushStarted());
				await dispatch(pushPendingEdits());
				dispatch(pushSucceeded());
			} catch {
				dispatch(pushFailed());
				const delayMs = getRetryDelayMs(getState().sync.pushFailureCount);
				tasks.scheduleTask("push", delayMs, () => dispatch(pushEdits()));
			}
		});
}
