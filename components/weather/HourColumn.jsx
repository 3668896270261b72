import { getCalendarDate } from "@levee/domain";
import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { colors, radii, spacing } from "../../constants/tokens";
import { formatCalendarDate } from "../../utils/dateFormat";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { RatingCell } from "./RatingMarks";
import { RATINGS } from "./ratings";
import { describeHourReason } from "./reasonText";
import { getSky } from "./skies";
import { SkyIcon } from "./SkyIcon";
import { CURVE_HEIGHT, HOUR_WIDTH } from "./temperatureCurve";
import {
	formatHour,
	formatPercent,
	formatTemperature,
	formatWind,
	formatWindValue,
} from "./weatherFormat";

const POINT_RADIUS = 3.5;
const LABEL_GAP = 5;

/** Returns "Now", the weekday at midnight, or "7 am". */
function formatColumnLabel(hour, index, timeZone) {
	if (index === 0) return "Now";
	const label = formatHour(hour.startsAt, timeZone);
	if (label !== "12 am") return label;
	return formatCalendarDate(getCalendarDate(hour.startsAt, timeZone), "EEE");
}

// Each column draws its own slice, because Android cannot hold one bitmap 48 columns wide.
function CurveSlice({ curve, index, label }) {
	const gradientId = useId();
	const pointY = curve.pointYs[index];
	const labelBottom = pointY === null ? CURVE_HEIGHT / 3 : CURVE_HEIGHT - pointY + LABEL_GAP;
	return (
		<View>
			<Svg
				aria-hidden
				width={HOUR_WIDTH}
				height={CURVE_HEIGHT}
				viewBox={`${index * HOUR_WIDTH} 0 ${HOUR_WIDTH} ${CURVE_HEIGHT}`}
			>
				<Defs>
					<LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
						<Stop offset={0} stopColor={colors.temperatureLow} stopOpacity={0.55} />
						<Stop offset={1} stopColor={colors.temperatureLow} stopOpacity={0} />
					</LinearGradient>
				</Defs>
				<Path d={curve.areaPath} fill={`url(#${gradientId})`} />
				<Path d={curve.linePath} stroke={colors.temperatureLine} strokeWidth={2.5} fill="none" />
				{pointY === null ? null : (
					<Circle
						cx={(index + 0.5) * HOUR_WIDTH}
						cy={pointY}
						r={POINT_RADIUS}
						fill={colors.card}
						stroke={colors.temperatureLine}
						strokeWidth={2}
					/>
				)}
			</Svg>
			<AppText variant="strong" isCentered style={[styles.temperature, { bottom: labelBottom }]}>
				{label}
			</AppText>
		</View>
	);
}

export const HourColumn = memo(function HourColumn({
	hour,
	index,
	curve,
	timeZone,
	units,
	isSelected,
	onSelect,
}) {
	const label = formatColumnLabel(hour, index, timeZone);
	const isHourLabel = /^\d/.test(label);
	const temperature = formatTemperature(hour.temperatureF, units);
	const rainChance = formatPercent(hour.rainChancePercent);
	const rainColor = hour.rainChancePercent > 0 ? colors.rain : colors.textSecondary;
	const summary = [
		label,
		getSky(hour.weatherCode).label,
		temperature,
		`rain ${rainChance}`,
		`wind ${formatWind(hour.windMph, units)}`,
		`spray ${RATINGS[hour.spray.rating].label}`,
	].join(", ");

	return (
		<Touchable
			aria-label={summary}
			accessibilityHint={describeHourReason(hour.spray.reason, units)}
			aria-selected={isSelected}
			onPress={() => onSelect(hour.startsAt)}
			style={[styles.column, isSelected && styles.selectedColumn]}
		>
			<AppText
				variant="label"
				color={isHourLabel && !isSelected ? colors.textSecondary : colors.text}
				numberOfLines={1}
			>
				{label}
			</AppText>
			<SkyIcon weatherCode={hour.weatherCode} isDaylight={hour.isDaylight} size={26} />
			<CurveSlice curve={curve} index={index} label={temperature} />
			<View style={styles.measure}>
				<Icon name="water" size={12} color={rainColor} />
				<AppText variant="label" color={rainColor} style={styles.rainChance}>
					{rainChance}
				</AppText>
			</View>
			<View style={styles.measure}>
				{hour.windDirectionDeg === null ? null : (
					// The arrow points downwind, where the spray drifts.
					<View style={{ transform: [{ rotate: `${hour.windDirectionDeg + 180}deg` }] }}>
						<Icon name="navigation" size={13} color={colors.textSecondary} />
					</View>
				)}
				<AppText variant="strong">{formatWindValue(hour.windMph, units)}</AppText>
			</View>
			<RatingCell rating={hour.spray.rating} style={styles.rating} />
		</Touchable>
	);
});

const styles = StyleSheet.create({
	column: {
		width: HOUR_WIDTH,
		alignItems: "center",
		gap: spacing.xs,
		paddingTop: 6,
		paddingBottom: 3,
		borderRadius: radii.badge,
	},
	selectedColumn: { backgroundColor: colors.inset },
	temperature: { position: "absolute", left: 0, right: 0 },
	measure: { flexDirection: "row", alignItems: "center", gap: 1 },
	rainChance: { letterSpacing: -0.6, fontWeight: "700" },
	rating: { width: HOUR_WIDTH - 6, marginTop: 2 },
});
