/** Orders the asynchronous work of one account. Tasks under different keys run concurrently. */
export function createTaskRunner() {
	const lastTasks = new Map();
	const waitingTasks = new Map();
	const timers = new Map();
	let isStopped = false;

	/** Runs `task` after every earlier task of `key` has settled. */
	function runExclusive(key, task) {
		const result = (lastTasks.get(key) ?? Promise.resolve()).then(task);
		// The caller handles the rejection; the queue only waits for it.
		lastTasks.set(
			key,
			result.catch(() => {}),
		);
		return result;
	}

	/** Like runExclusive, but callers that arrive before `task` starts share that one run. */
	function runCoalesced(key, task) {
		if (!waitingTasks.has(key)) {
			const result = runExclusive(key, () => {
				waitingTasks.delete(key);
				return task();
			});
			waitingTasks.set(key, result);
		}
		return waitingTasks.get(key);
	}

	/** Runs `task` after `delayMs`, in place of the one scheduled for `key`. */
	function scheduleTask(key, delayMs, task) {
		clearTimeout(timers.get(key));
		if (!isStopped) timers.set(key, setTimeout(task, delayMs));
	}

	function stop() {
		isStopped = true;
		timers.forEach((timer) => clearTimeout(timer));
	}

	return { runExclusive, runCoalesced, scheduleTask, stop, isStopped: () => isStopped };
}
