import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useResumeEffect } from "../../hooks/useResumeEffect";
import { selectActiveFields } from "../../store/farms/farmSelectors";
import { refreshAllForecasts } from "../../store/weather/weatherThunks";

/** Keeps a forecast on the phone for every field, so that one never opened has one out of signal. */
export function ForecastRefresher() {
	const dispatch = useDispatch();
	const fields = useSelector(selectActiveFields);

	useResumeEffect(() => dispatch(refreshAllForecasts()));
	// A new or moved field does not wait for the next foreground.
	useEffect(() => {
		dispatch(refreshAllForecasts());
	}, [dispatch, fields]);

	return null;
}
