/** AsyncStorage's interface over `values`, a Map. Setting `isFull` makes every write fail. */
export function createMemoryStorage() {
	const values = new Map();
	const storage = {
		values,
		isFull: false,
		getAllKeys: async () => [...values.keys()],
		getItem: async (key) => values.get(key) ?? null,
		multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
		setItem: (key, value) => storage.multiSet([[key, value]]),
		async multiSet(pairs) {
			if (storage.isFull) throw new Error("database or disk is full");
			for (const [key, value] of pairs) values.set(key, value);
		},
		removeItem: (key) => storage.multiRemove([key]),
		async multiRemove(keys) {
			for (const key of keys) values.delete(key);
		},
	};
	return storage;
}
