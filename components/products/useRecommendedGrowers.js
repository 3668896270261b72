import { useCallback, useEffect, useEffectEvent, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { buildRecommendationQuery } from "../../store/purchases/staffQueries";

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function applyChanges(savedIds, { addedGrowerIds, removedGrowerIds }) {
	const growerIds = new Set([...addedGrowerIds, ...savedIds]);
	return [...growerIds].filter((growerId) => !removedGrowerIds.includes(growerId));
}

/**
 * Returns the `growerIds` to whom the product of `form` is recommended: those on the server, with
 * the form's `addedGrowerIds` and `removedGrowerIds` applied. `toggleGrower` edits those two.
 */
export function useRecommendedGrowers({ control, getValues, setValue }) {
	const [productId, addedGrowerIds, removedGrowerIds] = useWatch({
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
	const growerIds = applyChanges(savedIds, { addedGrowerIds, removedGrowerIds });

	const toggleGrower = useCallback(
		({ id: growerId }) => {
			const [targetName, otherName] = applyChanges(savedIds, getValues()).includes(growerId)
				? ["removedGrowerIds", "addedGrowerIds"]
				: ["addedGrowerIds", "removedGrowerIds"];
			const otherIds = getValues(otherName).filter((id) => id !== growerId);
			setValue(otherName, otherIds, CHANGE_OPTIONS);
			setValue(targetName, [growerId, ...getValues(targetName)], CHANGE_OPTIONS);
		},
		[getValues, savedIds, setValue],
	);

	return { source, growerIds, toggleGrower };
}
