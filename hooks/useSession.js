import { createContext, useContext, useEffect, useState } from "react";
import { eraseDeletedAccounts } from "../services/account/deletedAccounts";
import { createSession } from "../store/createSession";

export const SessionContext = createContext(null);

/** Returns the result of createSession. */
export function useSession() {
	return useContext(SessionContext);
}

/**
 * Runs the session. `account` is undefined while loading, null when signed out, and otherwise the
 * result of createAccountStore.
 */
export function useSessionState(services) {
	const [{ account, error }, setState] = useState({});
	const [session] = useState(() => createSession(services, setState));

	useEffect(() => session.start(), [session]);

	useEffect(() => {
		if (account === undefined) return undefined;
		return services.network.observeOnline((isOnline) => {
			// After a failure, the next connection or launch repeats the check.
			if (isOnline) eraseDeletedAccounts(services, session.getOpenUid).catch(() => {});
		});
	}, [account, services, session]);

	if (error) throw error;
	return { account, session };
}
