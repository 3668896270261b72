import { createGrowerSearchTerms, MINUTE_MS } from "@levee/domain";
import { createProfile, offerEmailVerification } from "../../services/account/signUp";
import { ServiceError } from "../../services/errors";
import { EDITABLE_COLLECTION_NAMES } from "../records/collections";
import { selectUnsentEdits } from "../records/recordsSelectors";
import { loadCollection } from "../records/recordStorage";
import { selectIsOnline } from "../sync/syncSlice";
import { selectHasPendingSettings } from "./accountSelectors";
import {
	deletionFinished,
	deletionStarted,
	profileCreated,
	profileFailed,
	profileNotFound,
	profileReceived,
	profileUpdated,
	settingsChanged,
	settingsSent,
	signInDetailsReceived,
} from "./accountSlice";
import { mergeSettings } from "./settings";

const DELETION_TIMEOUT_MS = 2 * MINUTE_MS;

function assertOnline(state, actionName) {
	if (!selectIsOnline(state)) {
		throw new ServiceError("offline", `${actionName} requires a connection`);
	}
}

function recordFailure(error) {
	return (dispatch, getState) => {
		// Screens show being offline separately, and a stored failure would outlast the reconnection.
		dispatch(profileFailed(selectIsOnline(getState()) ? (error.code ?? "unknown") : null));
	};
}

async function readRoleClaim(auth, profileRole) {
	const roleClaim = await auth.getRoleClaim({ shouldRefresh: false });
	return roleClaim === profileRole ? roleClaim : auth.getRoleClaim({ shouldRefresh: true });
}

function sendPendingSettings(profile) {
	return async (dispatch, getState, { database, uid }) => {
		if (!selectHasPendingSettings(getState())) return;
		const settings = getState().account.pendingSettings;
		await database.updateRecord("users", uid, mergeSettings(profile, settings));
		dispatch(settingsSent(settings));
	};
}

function exchangeProfile() {
	return async (dispatch, getState, { auth, callFunction, database, uid }) => {
		const profile = await database.getRecord("users", uid);
		if (profile?.deletionStartedAt) {
			dispatch(deletionStarted());
			return;
		}
		const signInDetails = await auth.getSignInDetails({ shouldRefresh: false });
		dispatch(signInDetailsReceived(signInDetails));
		if (!profile) {
			dispatch(profileNotFound());
			return;
		}
		dispatch(profileReceived({ profile, roleClaim: await readRoleClaim(auth, profile.role) }));

		await dispatch(sendPendingSettings(profile));
		if (signInDetails.email !== profile.email) {
			dispatch(profileUpdated(await callFunction("syncProfileEmail")));
		}
	};
}

/** Reads the profile and the role claim, and sends pending settings. A failure goes to the store. */
export function syncProfile() {
	return (dispatch, getState, { tasks }) =>
		tasks.runCoalesced("profile", async () => {
			try {
				if (!tasks.isStopped()) await dispatch(exchangeProfile());
			} catch (error) {
				dispatch(recordFailure(error));
			}
		});
}

/** Like syncProfile, after asking Firebase Auth what has been verified since. */
export function refreshProfile() {
	return async (dispatch, getState, { auth }) => {
		try {
			dispatch(signInDetailsReceived(await auth.getSignInDetails({ shouldRefresh: true })));
			await dispatch(syncProfile());
		} catch (error) {
			dispatch(recordFailure(error));
		}
	};
}

/** Applies `settings`, as mergeSettings takes them, at once. syncProfile sends them when it can. */
export function changeSettings(settings) {
	return (dispatch) => {
		dispatch(settingsChanged(settings));
		dispatch(syncProfile());
	};
}

export function saveContactDetails(contactDetails) {
	return async (dispatch, getState, { database, tasks, uid }) => {
		assertOnline(getState(), "saveContactDetails");
		await tasks.runExclusive("profile", async () => {
			const { email } = getState().account.profile;
			const searchTerms = createGrowerSearchTerms({ ...contactDetails, email });
			await database.updateRecord("users", uid, { ...contactDetails, searchTerms });
			dispatch(profileUpdated(contactDetails));
		});
	};
}

/** Adds e-mail sign-in to an account that has only a phone number. */
export function addEmail({ email, password }) {
	return async (dispatch, getState, services) => {
		await services.auth.addEmail(email, password);
		await offerEmailVerification(services);
		await dispatch(syncProfile());
	};
}

/** Creates the profile of a sign-up that was interrupted. */
export function resumeSignUp(contactDetails) {
	return async (dispatch, getState, services) => {
		try {
			await createProfile(services, contactDetails);
		} catch (error) {
			if (error.reason !== "accountDeleted") throw error;
			dispatch(deletionStarted());
			return;
		}
		dispatch(profileCreated());
		await dispatch(syncProfile());
	};
}

/** Resolves to the number of records that the server does not have, in every collection. */
export function countUnsentEdits() {
	return async (dispatch, getState) => {
		await Promise.all(EDITABLE_COLLECTION_NAMES.map((name) => dispatch(loadCollection(name))));
		return selectUnsentEdits(getState()).length;
	};
}

/** Deletes the account on the server. AccountSetupScreen then erases this phone's copy. */
export function deleteAccount() {
	return async (dispatch, getState, { callFunction }) => {
		assertOnline(getState(), "deleteAccount");
		try {
			await callFunction("deleteAccount", {}, { timeoutMs: DELETION_TIMEOUT_MS });
		} catch (error) {
			// The deletion may have started, and the account must then not stay open for edits.
			dispatch(syncProfile());
			throw error;
		}
		dispatch(deletionFinished());
	};
}
