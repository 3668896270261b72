import {
	createContext,
	useCallback,
	useContext,
	useEffect,
	useMemo,
	useRef,
	useState,
} from "react";
import { eraseDeletedAccounts } from "../services/account/deletedAccounts";
import { readActiveUid, writeActiveUid } from "../services/storage/activeAccount";
import { createAccountStore } from "../store/createAccountStore";

export const SessionContext = createContext(null);

/** Returns `{ openAccount(uid), signOut({ shouldErase }) }`. */
export function useSession() {
	return useContext(SessionContext);
}

/**
 * Owns the open account. `account` is undefined while loading, null when signed out, and otherwise
 * the result of createAccountStore.
 */
export function useSessionState(services) {
	const [state, setState] = useState({ account: undefined, error: null });
	const accountRef = useRef(null);
	const lastSwitchRef = useRef(Promise.resolve());

	// Switches run in order, so two accounts are never open together.
	const switchAccount = useCallback(
		(uid, closeOptions) => {
			lastSwitchRef.current = lastSwitchRef.current
				.then(async () => {
					if (uid && uid === accountRef.current?.uid) return;
					await accountRef.current?.close(closeOptions);
					// A failure of the system's scheduler must not prevent the sign-out.
					if (!uid) services.notifications.clearReminders().catch(() => {});
					accountRef.current = uid ? await createAccountStore(services, uid) : null;
					setState({ account: accountRef.current, error: null });
					// A full disk must not lock the grower out: the next launch then waits for Firebase.
					await writeActiveUid(services.storage, uid).catch(() => {});
				})
				.catch((error) => setState({ account: undefined, error }));
			return lastSwitchRef.current;
		},
		[services],
	);

	useEffect(() => {
		let isRestored = false;
		// Firebase reports the stored sign-in only after a network request, which can take a minute
		// on a weak signal. The last account opens from storage in the meantime.
		readActiveUid(services.storage).then((uid) => {
			if (uid && !isRestored) switchAccount(uid);
		});
		const unsubscribe = services.auth.observeUid((uid) => {
			// After the restore, the sign-in screens call openAccount when their last step is done.
			if (!isRestored || !uid) switchAccount(uid);
			isRestored = true;
		});
		return () => {
			unsubscribe();
			lastSwitchRef.current = lastSwitchRef.current.then(async () => {
				await accountRef.current?.close();
				accountRef.current = null;
			});
		};
	}, [services, switchAccount]);

	const isSignedOut = state.account === null;
	useEffect(() => {
		if (!isSignedOut) return undefined;
		return services.network.observeOnline((isOnline) => {
			// After a failure, the next connection or launch repeats the check.
			if (isOnline) eraseDeletedAccounts(services).catch(() => {});
		});
	}, [isSignedOut, services]);

	const session = useMemo(
		() => ({
			openAccount: (uid) => switchAccount(uid),
			async signOut(closeOptions) {
				await switchAccount(null, closeOptions);
				await services.auth.signOut();
			},
		}),
		[services, switchAccount],
	);

	if (state.error) throw state.error;
	return { account: state.account, session };
}
