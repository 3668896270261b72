import { StyleSheet, View } from "react-native";
import { colors, spacing, tones } from "../../constants/tokens";
import { formatCount } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { CardHeader } from "../ui/CardHeader";
import { Icon } from "../ui/Icon";
import { RowCard } from "../ui/RowCard";
import { Touchable } from "../ui/Touchable";
import { ActivityBadges } from "./RatingMarks";
import { describeBadges } from "./ratings";
import { describeRecentRain, describeSprayWindows } from "./reasonText";
import { getSky } from "./skies";
import { SkyIcon } from "./SkyIcon";
import { findTemperatureScale, TemperatureRange } from "./TemperatureRange";
import {
	formatDayName,
	formatPercent,
	formatRain,
	formatTemperatureRange,
	formatWind,
} from "./weatherFormat";

/** Returns those of "80%" and `0.90″` that are known. An amount of zero is left out. */
function listRainTexts({ rainChancePercent, rainIn }, units) {
	return [
		rainChancePercent !== null && formatPercent(rainChancePercent),
		rainIn > 0 && formatRain(rainIn, units),
	].filter(Boolean);
}

function DayRow({ day, forecast: { today, timeZone }, scale, units, onPress }) {
	const name = formatDayName(day.date, today, "EEE d");
	const rainTexts = listRainTexts(day, units);
	const rainColor = day.rainIn > 0 ? colors.rain : colors.textSecondary;
	const wind = day.maxWindMph === null ? null : formatWind(day.maxWindMph, units);
	const windowText = describeSprayWindows(day, timeZone);
	const windowColor = windowText && tones[day.sprayWindows[0].rating].text;
	const summary = [
		name,
		getSky(day.weatherCode).label,
		formatTemperatureRange(day, units),
		rainTexts.length > 0 && `rain ${rainTexts.join(" ")}`,
		wind && `wind ${wind}`,
		describeBadges(day.badges),
		windowText,
	];

	return (
		<Touchable aria-label={summary.filter(Boolean).join(", ")} onPress={onPress} style={styles.day}>
			<View style={styles.summary}>
				<AppText variant="strong" style={styles.name}>
					{name}
				</AppText>
				<SkyIcon weatherCode={day.weatherCode} size={28} />
				<View style={styles.measures}>
					{rainTexts.map((text) => (
						<AppText key={text} variant="label" color={rainColor}>
							{text}
						</AppText>
					))}
					<AppText variant="label" color={colors.textSecondary}>
						{wind ?? "Data incomplete"}
					</AppText>
				</View>
				<TemperatureRange day={day} scale={scale} units={units} />
			</View>
			<ActivityBadges badges={day.badges} />
			{windowText ? (
				<View style={styles.window}>
					<Icon name="sprinkler-variant" size={15} color={windowColor} />
					<AppText variant="secondary" color={windowColor} style={styles.windowText}>
						{windowText}
					</AppText>
				</View>
			) : null}
		</Touchable>
	);
}

export function DailyCard({ forecast, units, onOpenDay }) {
	const scale = findTemperatureScale(forecast.daily);
	const header = (
		<CardHeader
			title={formatCount(forecast.daily.length, "day")}
			caption={describeRecentRain(forecast.recentRainIn, units)}
		/>
	);
	return (
		<RowCard header={header}>
			{forecast.daily.map((day) => (
				<DayRow
					key={day.date}
					day={day}
					forecast={forecast}
					scale={scale}
					units={units}
					onPress={() => onOpenDay(day.date)}
				/>
			))}
		</RowCard>
	);
}

const styles = StyleSheet.create({
	day: { gap: 6, paddingTop: 10, paddingBottom: spacing.md },
	summary: { flexDirection: "row", alignItems: "center", gap: 6 },
	name: { minWidth: 54 },
	measures: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
	window: { flexDirection: "row", alignItems: "center", gap: 6 },
	windowText: { flex: 1 },
});
