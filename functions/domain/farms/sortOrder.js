const SORT_ORDER_STEP = 1024;

/** Returns the `sortOrder` that puts a new farm after `farms`. */
export function getNextSortOrder(farms) {
	return Math.max(0, ...farms.map((farm) => farm.sortOrder)) + SORT_ORDER_STEP;
}

// Returns null when no integer lies between the two farms. At most one of them is undefined.
function findSortOrderBetween(previous, next) {
	if (!previous) return next.sortOrder - SORT_ORDER_STEP;
	if (!next) return previous.sortOrder + SORT_ORDER_STEP;
	const hasGap = next.sortOrder - previous.sortOrder > 1;
	return hasGap ? Math.floor((previous.sortOrder + next.sortOrder) / 2) : null;
}

/**
 * Returns the `{ id, sortOrder }` changes that move a farm of the ordered `farms` from `fromIndex`
 * to `toIndex`: that farm alone, or a renumbering when there is no gap at `toIndex`.
 */
export function getFarmMoveChanges(farms, fromIndex, toIndex) {
	if (fromIndex === toIndex) return [];
	const movedFarm = farms[fromIndex];
	const reordered = farms.filter((farm) => farm !== movedFarm);
	reordered.splice(toIndex, 0, movedFarm);

	const sortOrder = findSortOrderBetween(reordered[toIndex - 1], reordered[toIndex + 1]);
	if (sortOrder !== null) return [{ id: movedFarm.id, sortOrder }];
	return reordered
		.map(({ id }, index) => ({ id, sortOrder: (index + 1) * SORT_ORDER_STEP }))
		.filter((change, index) => change.sortOrder !== reordered[index].sortOrder);
}
