const collator = new Intl.Collator("en-US", { numeric: true, sensitivity: "base" });

/** Orders names as people do: "Field 2" before "Field 10". */
export function compareNames(first, second) {
	return collator.compare(first, second);
}
