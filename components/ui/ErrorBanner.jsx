import { Banner } from "./Banner";

/** Shows the `errorMessage` of useAction, or nothing when it is null. */
export function ErrorBanner({ message, onRetry }) {
	if (!message) return null;
	return (
		<Banner tone="poor" message={message} actionLabel={onRetry && "Retry"} onAction={onRetry} />
	);
}
