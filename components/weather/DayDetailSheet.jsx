import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { formatCalendarDate } from "../../utils/dateFormat";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowCard } from "../ui/RowCard";
import { Sheet } from "../ui/Sheet";
import { Attribution } from "./Attribution";
import { RatingBadge } from "./RatingMarks";
import { ACTIVITIES } from "./ratings";
import { describeBadgeReason } from "./reasonText";
import { getSky } from "./skies";
import { SkyIcon } from "./SkyIcon";
import {
	formatAge,
	formatCompassPoint,
	formatHourRange,
	formatPercent,
	formatTemperatureRange,
	preventLineBreaks,
} from "./weatherFormat";
import { WindChart } from "./WindChart";

function summarizeDay(day, units) {
	const { rainChancePercent } = day;
	const parts = [
		getSky(day.weatherCode).label,
		formatTemperatureRange(day, units),
		rainChancePercent === null ? null : `${formatPercent(rainChancePercent)} rain`,
	];
	return parts.filter(Boolean).join(" · ");
}

function WindowBadge({ window, timeZone }) {
	const range = formatHourRange(window, timeZone);
	const { windDirectionDeg } = window;
	const label =
		windDirectionDeg === null ? range : `${range} · from ${formatCompassPoint(windDirectionDeg)}`;
	const icon = window.rating === "good" ? "clock-outline" : "alert";
	return <Badge tone={window.rating} icon={icon} label={label} />;
}

export function DayDetailSheet({ day, forecast, units, onClose }) {
	const { timeZone, nowMs, fetchedAt } = forecast;
	return (
		<Sheet
			leading={<SkyIcon weatherCode={day.weatherCode} size={44} />}
			title={formatCalendarDate(day.date, "EEEE, MMMM\u00A0d")}
			subtitle={preventLineBreaks(summarizeDay(day, units))}
			onClose={onClose}
		>
			{forecast.isStale ? (
				<Badge
					tone="caution"
					icon="clock-alert-outline"
					label={`From a forecast ${formatAge(fetchedAt, nowMs)} old`}
					style={styles.stale}
				/>
			) : null}
			<RowCard>
				{ACTIVITIES.map(({ key, label, icon }) => (
					<ListRow
						key={key}
						accessible
						testID={`activity-${key}`}
						leading={<IconTile icon={icon} size={40} />}
						title={label}
						subtitle={preventLineBreaks(describeBadgeReason(key, day, { units, timeZone }))}
						trailing={<RatingBadge rating={day.badges[key].rating} />}
					/>
				))}
			</RowCard>
			<Card style={styles.chartCard}>
				<CardHeader title="Wind and gusts" style={styles.chartHeader}>
					<View style={styles.windows}>
						{day.sprayWindows.map((window) => (
							<WindowBadge key={window.startsAt} window={window} timeZone={timeZone} />
						))}
					</View>
				</CardHeader>
				<WindChart hours={day.daylightHours} timeZone={timeZone} nowMs={nowMs} units={units} />
			</Card>
			<View style={styles.footer}>
				<Attribution attribution={forecast.attribution} />
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	stale: { alignSelf: "flex-start" },
	chartCard: { gap: spacing.md },
	chartHeader: { rowGap: spacing.xs },
	windows: { gap: spacing.xs },
	footer: { alignItems: "center" },
});
