import { MINUTE_MS } from "@levee/domain";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { getPhoneDate } from "../utils/dateFormat";
import { useServices } from "./useServices";

function useClockValue(convertNow) {
	const { getNowMs } = useServices();
	const [value, setValue] = useState(() => convertNow(getNowMs()));

	useEffect(() => {
		const updateValue = () => setValue(convertNow(getNowMs()));
		const timer = setInterval(updateValue, MINUTE_MS / 2);
		const subscription = AppState.addEventListener("change", updateValue);
		return () => {
			clearInterval(timer);
			subscription.remove();
		};
	}, [convertNow, getNowMs]);

	return value;
}

/** Returns the time in epoch milliseconds, updated every 30 seconds and on resume. */
export function useNow() {
	return useClockValue(Number);
}

/** Returns the phone's calendar date. The caller renders again only when the date changes. */
export function useToday() {
	return useClockValue(getPhoneDate);
}
