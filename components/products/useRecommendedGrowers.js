import { useCallback, useEffect, useEffectEvent, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { buildRecommendationQuery } from "../../store/purchases/staffQueries";

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/**
 * Returns the `growerIds` to whom the product of `form` is recommended: those on the server, with
 * the form's `addedGrowerIds` and `removedGrowerIds` applied. `toggleGrower` edits those two.
 */
export function useRecommendedGrowers({ control, getValues, setValue }) {
	const [productId, addedIds, removedIds] = useWatch({
		control,
		name: ["id", "addedGrowerIds", "removedGrowerIds"],
	});
	const source = usePagedQuery(useMemo(() => buildRecommendationQuery(productId), [productId]));

	// The picker marks every recommended grower, so it needs all of the ids.
	const { records, hasMore, isLoadingMore, errorCode } = source;
	const loadMore = useEffectEvent(source.loadMore);
	useEffect(() => {
		if (hasMore && !isLoadingMore && !errorCode) loadMore();
	}, [hasMore, isLoadingMore, errorCode]);

	const savedIds = useMemo(() => records.map((record) => record.growerId), [records]);
	const growerIds = [...new Set([...addedIds, ...savedIds])].filter(
		(id) => !removedIds.includes(id),
	);

	const toggleGrower = useCallback(
		({ id: growerId }) => {
			const isAdded = getValues("addedGrowerIds").includes(growerId);
			const name = savedIds.includes(growerId) && !isAdded ? "removedGrowerIds" : "addedGrowerIds";
			const ids = getValues(name);
			const nextIds = ids.includes(growerId)
				? ids.filter((id) => id !== growerId)
				: [growerId, ...ids];
			setValue(name, nextIds, CHANGE_OPTIONS);
		},
		[getValues, savedIds, setValue],
	);

	return { source, growerIds, toggleGrower };
}
