import { describeError } from "../../utils/errorMessages";
import { Banner } from "./Banner";
import { EmptyState } from "./EmptyState";
import { SkeletonList } from "./Skeleton";

// A `source` is the result of useCollections or usePagedQuery.

/** Says why the copy on screen may be out of date, or renders nothing. */
export function SourceBanner({ source, offlineMessage = "Showing the copy saved on this phone." }) {
	if (!source.isOnline) return <Banner tone="offline" title="Offline" message={offlineMessage} />;
	if (!source.errorCode) return null;
	return (
		<Banner
			tone="poor"
			title="Could not refresh"
			message={describeError({ code: source.errorCode })}
			actionLabel="Retry"
			onAction={source.refresh}
		/>
	);
}

/** Stands in for content that has no copy: loading, offline or failed. */
export function SourcePlaceholder({ source, skeleton = <SkeletonList /> }) {
	if (source.isLoading) return skeleton;
	if (!source.isOnline) {
		return (
			<EmptyState
				icon="cloud-off-outline"
				tone="offline"
				title="Offline"
				message="This is not saved on this phone. It will load when you have signal."
			/>
		);
	}
	return (
		<EmptyState
			icon="alert-circle-outline"
			tone="poor"
			title="Could not load"
			message={describeError({ code: source.errorCode })}
			actionLabel="Retry"
			isBusy={source.isRefreshing}
			onAction={source.refresh}
		/>
	);
}
