import { finishSignOut, isSignOutPending, markSignOutPending } from "../services/account/signOut";
import { readActiveUid, writeActiveUid } from "../services/storage/activeAccount";
import { createAccountStore } from "./createAccountStore";

/**
 * Opens and closes the phone's one account. `onChange` receives `{ account }`, the result of
 * createAccountStore or null when signed out, or `{ error }` when an account failed to open.
 */
export function createSession(services, onChange) {
	let account = null;
	let lastChange = Promise.resolve();

	// Changes run in order, so two accounts are never open together.
	function enqueueChange(change) {
		lastChange = lastChange.then(change).catch((error) => onChange({ error }));
		return lastChange;
	}

	async function switchAccount(uid, closeOptions) {
		if (uid && uid === account?.uid) return;
		await account?.close(closeOptions);
		// A failure of the system's scheduler must not prevent the sign-out.
		if (account || !uid) services.notifications.clearReminders().catch(() => {});
		account = uid ? await createAccountStore(services, uid) : null;
		onChange({ account });
		// A full disk must not lock the grower out: the next launch then waits for Firebase.
		await writeActiveUid(services.storage, uid).catch(() => {});
	}

	async function restoreSignIn(uid) {
		const shouldSignOut = await isSignOutPending(services);
		await switchAccount(shouldSignOut ? null : uid);
		if (shouldSignOut) await finishSignOut(services);
	}

	async function followSignIn(uid) {
		// With no account open, the sign-in screens call openAccount when their last step is done.
		if (account) await switchAccount(uid);
	}

	async function closeAccount() {
		await account?.close();
		account = null;
	}

	return {
		/** Opens the stored account and follows Firebase's sign-in. Returns the function that stops it. */
		start() {
			let isRestored = false;
			// Firebase reports the stored sign-in only after a network request, which can take a minute
			// on a weak signal. The last account opens from storage in the meantime.
			enqueueChange(async () => {
				const uid = await readActiveUid(services.storage);
				if (uid && !isRestored) await switchAccount(uid);
			});
			const unsubscribe = services.auth.observeUid((uid) => {
				const handleUid = isRestored ? followSignIn : restoreSignIn;
				isRestored = true;
				enqueueChange(() => handleUid(uid));
			});
			return () => {
				unsubscribe();
				enqueueChange(closeAccount);
			};
		},

		getOpenUid: () => account?.uid ?? null,

		openAccount: (uid) => enqueueChange(() => switchAccount(uid)),

		/** With `closeOptions.shouldErase`, also removes the account from the phone. */
		async signOut(closeOptions) {
			await markSignOutPending(services);
			await enqueueChange(() => switchAccount(null, closeOptions));
			await finishSignOut(services);
		},
	};
}
