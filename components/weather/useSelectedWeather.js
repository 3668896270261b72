import { FORECAST_REUSE_MS } from "@levee/domain";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useCollections } from "../../hooks/useCollections";
import { useRefresh } from "../../hooks/useRefresh";
import { useResumeEffect } from "../../hooks/useResumeEffect";
import { selectIsOnline } from "../../store/sync/syncSlice";
import {
	selectForecastError,
	selectIsEntryLoaded,
	selectIsRequestPending,
	selectSelectedField,
} from "../../store/weather/weatherSelectors";
import { refreshForecast } from "../../store/weather/weatherThunks";
import { createExpiredProblem, findForecastProblem } from "./forecastProblems";
import { useCurrentForecast, useForecastNow } from "./useCurrentForecast";

export const FIELD_COLLECTIONS = ["farms", "fields"];

function useAutomaticRefresh(field, forecast, shouldPrompt) {
	const dispatch = useDispatch();
	const isOnline = useSelector(selectIsOnline);
	const isEnabled = useIsFocused() && field !== null;
	const { id, lat, lon, syncStatus } = field ?? {};
	// Rises while the screen stays open, once for each reuse period.
	const periodCount = forecast
		? Math.max(0, Math.floor((forecast.nowMs - forecast.fetchedAt) / FORECAST_REUSE_MS))
		: 0;

	useEffect(() => {
		if (isEnabled && isOnline) dispatch(refreshForecast(id, { shouldPrompt }));
	}, [dispatch, id, isEnabled, isOnline, lat, lon, shouldPrompt, syncStatus]);

	useEffect(() => {
		if (isEnabled && periodCount > 0) dispatch(refreshForecast(id));
	}, [dispatch, id, isEnabled, periodCount]);

	// Android reports a resume when its permission dialog closes, so a prompt here would loop.
	useResumeEffect(() => dispatch(refreshForecast(id)), isEnabled);
}

/**
 * The selected field and its forecast, kept up to date while the screen is focused. With
 * `shouldPrompt`, a field without a location asks for the location permission.
 *
 * - `forecast`: from useCurrentForecast; null when there is none, or none of it is left.
 * - `problem`: why it could not be refreshed, or null. Without both, it is still loading.
 * - `fieldSource`: the state of the farms and fields, for when `field` is null.
 */
export function useSelectedWeather({ shouldPrompt }) {
	const dispatch = useDispatch();
	const fieldSource = useCollections(FIELD_COLLECTIONS);
	const field = useSelector(selectSelectedField);
	const storedForecast = useCurrentForecast(field, useForecastNow());
	const isLoaded = useSelector((state) => selectIsEntryLoaded(state, field?.id));
	const isPending = useSelector((state) => selectIsRequestPending(state, field?.id));
	const error = useSelector((state) => selectForecastError(state, field?.id));
	useAutomaticRefresh(field, storedForecast, shouldPrompt);

	const { isRefreshing, refresh } = useRefresh(() =>
		field
			? dispatch(refreshForecast(field.id, { isForced: true, shouldPrompt }))
			: fieldSource.refresh(),
	);

	const { isOnline } = fieldSource;
	const isExpired = Boolean(storedForecast?.isExpired);
	const forecast = isExpired ? null : storedForecast;
	const isLoading = !forecast && (!isLoaded || (isPending && isOnline));
	const refreshProblem = findForecastProblem({ isOnline, error });
	const problem = isExpired ? createExpiredProblem(refreshProblem) : refreshProblem;

	return {
		field,
		fieldSource,
		forecast,
		problem: isLoading ? null : problem,
		isPending,
		isRefreshing,
		refresh,
	};
}
