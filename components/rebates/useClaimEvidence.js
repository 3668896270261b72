import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useRefresh } from "../../hooks/useRefresh";
import { useResumeEffect } from "../../hooks/useResumeEffect";
import { readClaimEvidence } from "../../store/rebates/rebateThunks";
import { selectIsOnline } from "../../store/sync/syncSlice";

/** Returns a `source` for ListPage, plus `evidence`, the result of readClaimEvidence, and `reload`. */
export function useClaimEvidence(claimId) {
	const dispatch = useDispatch();
	const isOnline = useSelector(selectIsOnline);
	const isFocused = useIsFocused();
	const [result, setResult] = useState({ evidence: null, hasCopy: false, errorCode: null });
	const latestRequestRef = useRef(0);

	async function reload() {
		const requestNumber = ++latestRequestRef.current;
		const changes = await dispatch(readClaimEvidence(claimId)).then(
			(evidence) => ({ evidence, hasCopy: true, errorCode: null }),
			(error) => ({ errorCode: error.code ?? "unknown" }),
		);
		if (requestNumber === latestRequestRef.current) {
			setResult((current) => ({ ...current, ...changes }));
		}
	}

	useResumeEffect(reload, isFocused && isOnline);
	const { isRefreshing, refresh } = useRefresh(reload);
	const isLoading = isOnline && !result.hasCopy && !result.errorCode;
	return { ...result, isLoading, isOnline, isRefreshing, refresh, reload };
}
