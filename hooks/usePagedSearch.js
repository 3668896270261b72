import { useMemo } from "react";
import { usePagedQuery } from "./usePagedQuery";

// A query takes one `array-contains` filter. A word with a digit usually has the fewest matches.
function chooseQueryWord(words) {
	return words.find((word) => /\d/.test(word)) ?? words[0];
}

/**
 * usePagedQuery over the records of `query` whose `searchTerms` hold all of `words`. The server
 * matches one word and the phone the others, so a page can have no match while `hasMore` is true.
 */
export function usePagedSearch(query, words) {
	const queryWord = chooseQueryWord(words);
	const searchQuery = useMemo(() => {
		if (!queryWord) return query;
		return { ...query, filters: [...query.filters, ["searchTerms", "array-contains", queryWord]] };
	}, [query, queryWord]);

	const source = usePagedQuery(searchQuery);
	const records = source.records.filter((record) =>
		words.every((word) => record.searchTerms.includes(word)),
	);
	return { ...source, records };
}
