import { MAX_GROWER_CONTACTS } from "@levee/domain";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { fetchGrowerContacts } from "../../store/purchases/purchaseThunks";
import { selectIsOnline } from "../../store/sync/syncSlice";

/**
 * Loads the contact details of `growerIds`, each once. In `contacts`, a Map by id, a grower is
 * absent until loaded, and null when the account no longer exists. `isLoading` is false while
 * offline and after a failure.
 */
export function useGrowerContacts(growerIds) {
	const dispatch = useDispatch();
	const isOnline = useSelector(selectIsOnline);
	const [contacts, setContacts] = useState(() => new Map());
	const [failedKey, setFailedKey] = useState(null);

	// A string, so that a new array of the same ids does not repeat the request.
	const requestKey = growerIds
		.filter((growerId) => !contacts.has(growerId))
		.slice(0, MAX_GROWER_CONTACTS)
		.join();
	const hasFailed = failedKey === requestKey;
	const isLoading = requestKey !== "" && !hasFailed && isOnline;

	useEffect(() => {
		if (!isLoading) return;
		const requestedIds = requestKey.split(",");
		dispatch(fetchGrowerContacts(requestedIds)).then(
			(result) => {
				const findContact = (id) => result.contacts.find((contact) => contact.id === id) ?? null;
				const entries = requestedIds.map((id) => [id, findContact(id)]);
				setContacts((current) => new Map([...current, ...entries]));
			},
			() => setFailedKey(requestKey),
		);
	}, [dispatch, isLoading, requestKey]);

	return { contacts, isLoading, hasFailed, retry: () => setFailedKey(null) };
}
