import { addCalendarDays, FORECAST_DAY_COUNT, getCalendarDate } from "@levee/domain";
import { useCallback, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { AppText } from "../../components/ui/AppText";
import { ChipRow } from "../../components/ui/ChipRow";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { usePageProps } from "../../components/ui/usePageProps";
import { Attribution } from "../../components/weather/Attribution";
import { CELL_LAYOUT, FieldOutlookRow } from "../../components/weather/FieldOutlookRow";
import { ForecastBanner } from "../../components/weather/ForecastBanner";
import { findForecastProblem } from "../../components/weather/forecastProblems";
import { ACTIVITIES } from "../../components/weather/ratings";
import { useForecastNow } from "../../components/weather/useCurrentForecast";
import { FIELD_COLLECTIONS } from "../../components/weather/useSelectedWeather";
import { formatDayName, formatUpdated } from "../../components/weather/weatherFormat";
import { NoFieldsState } from "../../components/weather/WeatherPlaceholders";
import { spacing } from "../../constants/tokens";
import { useCollections } from "../../hooks/useCollections";
import { useRefresh } from "../../hooks/useRefresh";
import { useResumeEffect } from "../../hooks/useResumeEffect";
import {
	selectAnyForecast,
	selectFieldRows,
	selectIsRefreshingAll,
	selectOldestFetchedAt,
	selectRefreshAllError,
} from "../../store/weather/weatherSelectors";
import { fieldSelected } from "../../store/weather/weatherSlice";
import { refreshAllForecasts } from "../../store/weather/weatherThunks";
import { getPhoneDate } from "../../utils/dateFormat";
import { formatCount } from "../../utils/numberFormat";

const ACTIVITY_OPTIONS = ACTIVITIES.map(({ key, label }) => ({ value: key, label }));

function DayNames({ dates }) {
	return (
		<View aria-hidden style={styles.dayNames}>
			{dates.map((date) => (
				<View key={date} style={styles.dayCell}>
					<AppText variant="label" isCentered style={styles.dayName}>
						{formatDayName(date, dates[0])}
					</AppText>
				</View>
			))}
		</View>
	);
}

export function AllFieldsScreen({ navigation }) {
	const dispatch = useDispatch();
	const fieldSource = useCollections(FIELD_COLLECTIONS);
	const nowMs = useForecastNow();
	const rows = useSelector(selectFieldRows);
	const forecast = useSelector(selectAnyForecast);
	const fetchedAt = useSelector(selectOldestFetchedAt);
	const error = useSelector(selectRefreshAllError);
	const isPending = useSelector(selectIsRefreshingAll);
	const [activityKey, setActivityKey] = useState("spray");

	useResumeEffect(() => dispatch(refreshAllForecasts()));
	const source = useRefresh(() => dispatch(refreshAllForecasts({ isForced: true })));
	const { contentContainerStyle, refreshControl } = usePageProps({ source });

	const today = forecast ? getCalendarDate(nowMs, forecast.timeZone) : getPhoneDate(nowMs);
	const dates = useMemo(
		() =>
			Array.from({ length: FORECAST_DAY_COUNT }, (unused, index) => addCalendarDays(today, index)),
		[today],
	);
	const openField = useCallback(
		(fieldId) => {
			dispatch(fieldSelected(fieldId));
			navigation.popTo("Weather");
		},
		[dispatch, navigation],
	);

	const subtitleParts = [
		formatCount(rows.length, "field"),
		forecast && fetchedAt && formatUpdated(fetchedAt, nowMs, forecast.timeZone),
	];
	return (
		<Screen>
			<ScreenHeader title="All fields" subtitle={subtitleParts.filter(Boolean).join(" · ")} />
			<View style={styles.controls}>
				<ForecastBanner
					problem={findForecastProblem({ isOnline: fieldSource.isOnline, error })}
					fetchedAt={fetchedAt}
					nowMs={nowMs}
					isPending={isPending}
					onRetry={source.refresh}
				/>
				<ChipRow
					label="Activity"
					options={ACTIVITY_OPTIONS}
					value={activityKey}
					onChange={setActivityKey}
				/>
				<DayNames dates={dates} />
			</View>
			<FlatList
				data={rows}
				keyExtractor={(row) => row.field.id}
				initialNumToRender={8}
				windowSize={7}
				refreshControl={refreshControl}
				contentContainerStyle={[contentContainerStyle, styles.list]}
				renderItem={({ item }) => (
					<FieldOutlookRow
						{...item}
						activityKey={activityKey}
						dates={dates}
						nowMs={nowMs}
						onSelect={openField}
					/>
				)}
				ListEmptyComponent={<NoFieldsState fieldSource={fieldSource} />}
				ListFooterComponent={forecast ? <Attribution attribution={forecast.attribution} /> : null}
				ListFooterComponentStyle={styles.footer}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
	dayNames: { flexDirection: "row", gap: CELL_LAYOUT.gap, paddingHorizontal: CELL_LAYOUT.inset },
	dayCell: { flex: 1, alignItems: "flex-end" },
	// Where "Today" is wider than its cell, it extends into the inset on its left.
	dayName: { minWidth: "100%", marginLeft: -CELL_LAYOUT.inset, fontWeight: "700" },
	list: { gap: 0 },
	footer: { alignItems: "center" },
});
