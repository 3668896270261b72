import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, radii, spacing, tones } from "../../constants/tokens";
import {
	hasLocation,
	selectIsEntryLoaded,
	selectIsRefreshingAll,
} from "../../store/weather/weatherSelectors";
import { FieldOutline } from "../farms/FieldOutline";
import { AppText } from "../ui/AppText";
import { SkeletonBlock } from "../ui/Skeleton";
import { Touchable } from "../ui/Touchable";
import { RatingCell } from "./RatingMarks";
import { RATINGS } from "./ratings";
import { useCurrentForecast } from "./useCurrentForecast";
import { formatAge, formatDayName, formatHourRange } from "./weatherFormat";

/** The horizontal layout of a row's seven cells, which the day names above the list share. */
export const CELL_LAYOUT = { gap: spacing.xs, inset: spacing.lg };

function describeOutlook({ daily, today, timeZone }, activityKey) {
	if (activityKey !== "spray") {
		const goodDay = daily.find((day) => day.badges[activityKey].rating === "good");
		if (!goodDay) return "No good day";
		return goodDay.date === today ? "Good today" : `Good ${formatDayName(goodDay.date, today)}`;
	}
	const [{ sprayWindows, badges }] = daily;
	const [window] = sprayWindows;
	if (!window) return badges.spray.rating === "unknown" ? "No data today" : "No window today";
	return `${window.rating === "good" ? "Today" : "With care:"} ${formatHourRange(window, timeZone)}`;
}

function describeRow(field, forecast, activityKey) {
	if (!forecast) return hasLocation(field) ? "No forecast yet" : "No location";
	const age = formatAge(forecast.fetchedAt, forecast.nowMs);
	if (forecast.isExpired) return `Forecast is ${age} old`;
	const parts = [
		describeOutlook(forecast, activityKey),
		forecast.location.isDeviceLocation && "phone’s location",
		forecast.isStale && `${age} old`,
	];
	return parts.filter(Boolean).join(" · ");
}

/** One field's rating of one activity on each of `dates`. Consecutive rows of a farm form a card. */
export const FieldOutlookRow = memo(function FieldOutlookRow({
	field,
	farmName,
	isFirst,
	isLast,
	activityKey,
	dates,
	nowMs,
	onSelect,
}) {
	const forecast = useCurrentForecast(field, nowMs);
	const isLoading = useSelector(
		(state) =>
			!forecast &&
			hasLocation(field) &&
			(!selectIsEntryLoaded(state, field.id) || selectIsRefreshingAll(state)),
	);
	const ratings = dates.map(
		(date) =>
			forecast?.daily.find((day) => day.date === date)?.badges[activityKey].rating ?? "unknown",
	);
	const caption = isLoading ? "Loading…" : describeRow(field, forecast, activityKey);
	const spokenRatings = dates.map(
		(date, index) => `${formatDayName(date, dates[0], "EEEE")} ${RATINGS[ratings[index]].label}`,
	);

	return (
		<View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
			{isFirst ? (
				<AppText variant="overline" role="heading" numberOfLines={1}>
					{farmName}
				</AppText>
			) : null}
			<Touchable
				aria-label={[field.name, caption, ...(forecast ? spokenRatings : [])].join(", ")}
				onPress={() => onSelect(field.id)}
				style={[styles.content, !isFirst && styles.dividedContent]}
			>
				<View style={styles.header}>
					<FieldOutline boundary={field.boundary} size={30} />
					<View style={styles.texts}>
						<AppText variant="heading" numberOfLines={2} style={styles.name}>
							{field.name}
						</AppText>
						<AppText variant="secondary" color={forecast?.isStale ? tones.caution.text : undefined}>
							{caption}
						</AppText>
					</View>
				</View>
				<View style={styles.cells}>
					{dates.map((date, index) => (
						<View key={date} style={styles.cell}>
							{isLoading ? <SkeletonBlock height={30} /> : <RatingCell rating={ratings[index]} />}
						</View>
					))}
				</View>
			</Touchable>
		</View>
	);
});

const styles = StyleSheet.create({
	row: { paddingHorizontal: CELL_LAYOUT.inset, backgroundColor: colors.card },
	firstRow: {
		paddingTop: spacing.lg,
		borderTopLeftRadius: radii.card,
		borderTopRightRadius: radii.card,
	},
	lastRow: {
		marginBottom: spacing.md,
		paddingBottom: spacing.xs,
		borderBottomLeftRadius: radii.card,
		borderBottomRightRadius: radii.card,
	},
	content: { gap: spacing.sm, paddingVertical: spacing.md },
	dividedContent: { borderTopWidth: 1, borderTopColor: colors.hairline },
	header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
	texts: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.sm,
	},
	name: { flexShrink: 1 },
	cells: { flexDirection: "row", gap: CELL_LAYOUT.gap },
	cell: { flex: 1 },
});
