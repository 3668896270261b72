import { Button } from "./Button";

/** Loads the next page of a usePagedSearch `source`, whose list may be too short to scroll. */
export function LoadMoreButton({ source }) {
	if (!source.hasMore) return null;
	return (
		<Button
			label="Load more"
			variant="secondary"
			isCompact
			isBusy={source.isLoadingMore}
			onPress={source.loadMore}
		/>
	);
}
