import { ErrorBanner } from "../ui/ErrorBanner";

/** Offers a retry when `growerContacts`, the result of useGrowerContacts, has failed. */
export function ContactsErrorBanner({ growerContacts: { hasFailed, retry } }) {
	return (
		<ErrorBanner message={hasFailed ? "Could not check contact details." : null} onRetry={retry} />
	);
}
