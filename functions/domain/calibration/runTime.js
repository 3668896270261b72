/**
 * Returns when `run` was saved, in epoch milliseconds. `createdAt` is by the phone's clock, which
 * can be ahead. `updatedAt` is by the server's, and is absent until the run has synced.
 */
export function getRunTime({ createdAt, updatedAt = createdAt }) {
	return Math.min(createdAt, updatedAt);
}
