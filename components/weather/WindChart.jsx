import { HOUR_MS, WEATHER_THRESHOLDS } from "@levee/domain";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { colors, spacing, tones } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { RatingIcon } from "./RatingMarks";
import {
	formatGust,
	formatHour,
	formatWind,
	formatWindValue,
	preventLineBreaks,
} from "./weatherFormat";

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
const HOURS_PER_LABEL = 4;
const AXIS_WIDTH = 42;
const LIMIT_MPH = WEATHER_THRESHOLDS.sprayWindLimitMph;
// Keeps the limit line and its label inside the plot on a calm day.
const MIN_SCALE_MPH = 1.3 * LIMIT_MPH;

function findPeakHour(hours, key) {
	return hours
		.filter((hour) => hour[key] !== null)
		.reduce((peak, hour) => (!peak || hour[key] > peak[key] ? hour : peak), null);
}

/** Returns "Daylight wind peaks at 12 mph around 1 pm; gusts reach 17 mph." */
function describePeaks(hours, timeZone, units) {
	const windiestHour = findPeakHour(hours, "windMph");
	if (!windiestHour) return "No wind data for this day.";
	const gustiestHour = findPeakHour(hours, "gustMph");
	const windText = `Daylight wind peaks at ${formatWind(windiestHour.windMph, units)} around ${formatHour(windiestHour.startsAt, timeZone)}`;
	return gustiestHour
		? `${windText}; gusts reach ${formatGust(gustiestHour.gustMph, units)}.`
		: `${windText}.`;
}

function HourBar({ hour, isPast, getHeight }) {
	const getBarStyle = (speedMph, backgroundColor) => [
		styles.bar,
		{ height: Math.max(getHeight(speedMph), MIN_BAR_HEIGHT), backgroundColor },
	];
	return (
		<View style={[styles.column, isPast && styles.pastColumn]}>
			<View style={styles.bars}>
				{hour.gustMph === null ? null : <View style={getBarStyle(hour.gustMph, colors.hairline)} />}
				{hour.windMph === null ? null : (
					<View style={getBarStyle(hour.windMph, tones[hour.sprayRating].solid)} />
				)}
			</View>
			{hour.isRainy ? (
				<Icon name="water" size={12} color={colors.rain} />
			) : (
				<RatingIcon rating={hour.sprayRating} size={12} />
			)}
		</View>
	);
}

/** A bar of wind for each of a day's `daylightHours`, in its spray color, before a bar of gusts. */
export function WindChart({ hours, timeZone, nowMs, units }) {
	const scaleMph = Math.max(
		MIN_SCALE_MPH,
		...hours.flatMap((hour) => [hour.windMph, hour.gustMph]),
	);
	const getHeight = (speedMph) => (speedMph / scaleMph) * PLOT_HEIGHT;
	const limitY = PLOT_HEIGHT - getHeight(LIMIT_MPH);
	const summary = describePeaks(hours, timeZone, units);
	if (hours.length === 0) return <AppText variant="secondary">{summary}</AppText>;

	return (
		<View accessible role="img" aria-label={summary} style={styles.chart}>
			<View style={styles.plot}>
				{hours.map((hour) => (
					<HourBar
						key={hour.startsAt}
						hour={hour}
						isPast={hour.startsAt + HOUR_MS <= nowMs}
						getHeight={getHeight}
					/>
				))}
				<View style={[styles.limitLine, { top: limitY }]}>
					<Svg width="100%" height={2}>
						<Line x2="100%" y1={1} y2={1} stroke={colors.textSecondary} strokeDasharray="3 4" />
					</Svg>
				</View>
				<AppText
					variant="label"
					color={colors.textSecondary}
					style={[styles.limitLabel, { top: limitY - 16 }]}
				>
					Limit{"\n"}
					{formatWindValue(LIMIT_MPH, units)}
				</AppText>
			</View>
			<View style={styles.axis}>
				{hours.map((hour, index) =>
					index % HOURS_PER_LABEL === 0 ? (
						<AppText
							key={hour.startsAt}
							variant="label"
							color={colors.textSecondary}
							style={[styles.axisLabel, { left: `${(100 * index) / hours.length}%` }]}
						>
							{formatHour(hour.startsAt, timeZone)}
						</AppText>
					) : null,
				)}
			</View>
			<AppText variant="secondary">{preventLineBreaks(summary)}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	chart: { gap: spacing.xs },
	plot: { flexDirection: "row", marginRight: AXIS_WIDTH },
	column: { flex: 1, alignItems: "center", gap: spacing.xs },
	pastColumn: { opacity: 0.35 },
	bars: { width: "76%", height: PLOT_HEIGHT },
	bar: { position: "absolute", left: 0, right: 0, bottom: 0, borderRadius: 5 },
	limitLine: { position: "absolute", left: 0, right: 0 },
	limitLabel: { position: "absolute", right: -AXIS_WIDTH, width: AXIS_WIDTH, textAlign: "right" },
	axis: { height: 22, marginRight: AXIS_WIDTH },
	axisLabel: { position: "absolute", width: 64 },
});
