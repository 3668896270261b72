import { useEffect, useEffectEvent, useState } from "react";
import { SearchBar } from "./SearchBar";

const DEBOUNCE_MS = 300;

/** A SearchBar for a search on the server: it calls `onSearch(text)` when typing pauses. */
export function DebouncedSearchBar({ label, onSearch }) {
	const [text, setText] = useState("");
	const runSearch = useEffectEvent(onSearch);

	useEffect(() => {
		const timer = setTimeout(() => runSearch(text), DEBOUNCE_MS);
		return () => clearTimeout(timer);
	}, [text]);

	return <SearchBar label={label} value={text} onChange={setText} />;
}
