import { useState } from "react";

/** Tracks a refresh that the user started. `load` must not reject. */
export function useRefresh(load) {
	const [isRefreshing, setIsRefreshing] = useState(false);

	async function refresh() {
		setIsRefreshing(true);
		await load();
		setIsRefreshing(false);
	}

	return { isRefreshing, refresh };
}
