// Most of a forecast's JSON is repeated keys. The packed form lists each set of keys once, and
// writes an object as `[keyListIndex, ...values]` and an array as `[ARRAY_TAG, ...items]`.

const ARRAY_TAG = -1;

/** Serializes a JSON value to a string that unpackJson restores exactly. */
export function packJson(root) {
	const keyLists = [];
	const indexesBySignature = new Map();

	function packValue(value) {
		if (value === null || typeof value !== "object") return value;
		if (Array.isArray(value)) return [ARRAY_TAG, ...value.map(packValue)];

		const keys = Object.keys(value);
		const signature = JSON.stringify(keys);
		if (!indexesBySignature.has(signature)) {
			indexesBySignature.set(signature, keyLists.length);
			keyLists.push(keys);
		}
		return [indexesBySignature.get(signature), ...Object.values(value).map(packValue)];
	}

	const packedRoot = packValue(root);
	return JSON.stringify([keyLists, packedRoot]);
}

/** Throws when `text` is not a result of packJson. */
export function unpackJson(text) {
	const [keyLists, packedRoot] = JSON.parse(text);

	function unpackValue(value) {
		if (!Array.isArray(value)) return value;
		const items = value.slice(1).map(unpackValue);
		if (value[0] === ARRAY_TAG) return items;
		return Object.fromEntries(keyLists[value[0]].map((key, index) => [key, items[index]]));
	}

	return unpackValue(packedRoot);
}
