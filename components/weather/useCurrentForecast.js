import { getCalendarDate, isForecastStale, trimForecast } from "@levee/domain";
import { useEffect, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useNow } from "../../hooks/useNow";
import { loadForecast } from "../../store/weather/forecastStorage";
import { selectClockSkewMs, selectForecast } from "../../store/weather/weatherSelectors";

/** Like useNow, but by the server's clock: a wrong phone clock must not shift "Now" or the age. */
export function useForecastNow() {
	return useNow() + useSelector(selectClockSkewMs);
}

/**
 * Returns the stored forecast of `field` without what has passed by `nowMs`, or null. It adds
 * `nowMs`, `today` in the field's time zone, `isStale`, and `isExpired` when no day is left.
 */
export function useCurrentForecast(field, nowMs) {
	const dispatch = useDispatch();
	const forecast = useSelector((state) => selectForecast(state, field));
	const fieldId = field?.id;

	useEffect(() => {
		if (fieldId) dispatch(loadForecast(fieldId));
	}, [dispatch, fieldId]);

	return useMemo(() => {
		if (!forecast) return null;
		const trimmedForecast = trimForecast(forecast, nowMs);
		return {
			...forecast,
			...trimmedForecast,
			nowMs,
			today: getCalendarDate(nowMs, forecast.timeZone),
			isStale: isForecastStale(forecast.fetchedAt, nowMs),
			isExpired: trimmedForecast.daily.length === 0,
		};
	}, [forecast, nowMs]);
}
