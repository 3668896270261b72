import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useSelector } from "react-redux";
import { selectIsOnline } from "../store/sync/syncSlice";
import { useRefresh } from "./useRefresh";
import { useResumeEffect } from "./useResumeEffect";
import { useServices } from "./useServices";

const PAGE_SIZE = 30;
const EMPTY_RESULT = { query: null, records: [], nextCursor: null, errorCode: null };

/**
 * Reads a staff list from the server a page at a time, and stores nothing. `query` is
 * `{ collectionName, filters, order, pageSize }`, memoized by the caller. The result is a `source` for
 * ListPage, plus `records`, `loadMore` for a button, and `onEndReached` for a list.
 */
export function usePagedQuery(query) {
	const { database } = useServices();
	const isOnline = useSelector(selectIsOnline);
	const isFocused = useIsFocused();
	const [result, setResult] = useState(EMPTY_RESULT);
	const [isLoadingMore, setIsLoadingMore] = useState(false);
	const latestRequestRef = useRef(0);
	const pendingCountRef = useRef(0);

	async function loadPage(cursor, pageSize = query.pageSize ?? PAGE_SIZE) {
		const requestNumber = ++latestRequestRef.current;
		const updateResult = (update) =>
			requestNumber === latestRequestRef.current && setResult(update);
		pendingCountRef.current += 1;
		try {
			const page = await database.getPage({ ...query, cursor, pageSize });
			updateResult((current) => ({
				query,
				records: cursor ? [...current.records, ...page.records] : page.records,
				nextCursor: page.nextCursor,
				errorCode: null,
			}));
		} catch (error) {
			updateResult((current) => ({
				...(current.query === query ? current : EMPTY_RESULT),
				query,
				errorCode: error.code,
			}));
		}
		pendingCountRef.current -= 1;
	}

	const isCurrent = result.query === query;
	const { records, nextCursor, errorCode } = isCurrent ? result : EMPTY_RESULT;

	// Reads as many records as are showing, so that a return from a row keeps the scroll position.
	const reloadRecords = () => loadPage(null, Math.max(records.length, query.pageSize ?? PAGE_SIZE));
	useResumeEffect(reloadRecords, isFocused && isOnline, query);
	const { isRefreshing, refresh } = useRefresh(() => loadPage(null));

	async function loadMore() {
		// A further page must not overtake a reload.
		if (!nextCursor || pendingCountRef.current > 0) return;
		setIsLoadingMore(true);
		await loadPage(nextCursor);
		setIsLoadingMore(false);
	}

	return {
		records,
		hasCopy: isCurrent && (records.length > 0 || !errorCode),
		isLoading: !isCurrent && isOnline,
		isOnline,
		errorCode,
		isRefreshing,
		refresh,
		hasMore: nextCursor !== null,
		isLoadingMore,
		loadMore,
		// A list reports its end again whenever its footer changes, which after a failure never stops.
		onEndReached: isOnline && !errorCode ? loadMore : undefined,
	};
}
