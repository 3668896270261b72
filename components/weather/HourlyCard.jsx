import { getCalendarDate } from "@levee/domain";
import { useCallback, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../../constants/tokens";
import { playSelectionHaptic } from "../../utils/haptics";
import { formatCount } from "../../utils/numberFormat";
import { getUnitLabel } from "../../utils/units";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { HourColumn } from "./HourColumn";
import { RATINGS } from "./ratings";
import { describeHourReason } from "./reasonText";
import { buildTemperatureCurve, HOUR_WIDTH } from "./temperatureCurve";
import { formatCompassPoint, formatDayName, formatGust, formatHour } from "./weatherFormat";

function getColumnLayout(hours, index) {
	return { index, length: HOUR_WIDTH, offset: index * HOUR_WIDTH };
}

function describeWindDetail({ windDirectionDeg, gustMph }, units) {
	const parts = [
		windDirectionDeg === null ? null : `from ${formatCompassPoint(windDirectionDeg)}`,
		gustMph === null ? null : `gusts ${formatGust(gustMph, units)}`,
	];
	return parts.filter(Boolean).join(", ");
}

function HourReason({ hour, forecast: { hourly, timeZone, today }, units }) {
	const { rating, reason } = hour.spray;
	const dayName = formatDayName(getCalendarDate(hour.startsAt, timeZone), today);
	const time = hour === hourly[0] ? "Now" : `${dayName} ${formatHour(hour.startsAt, timeZone)}`;
	return (
		<View accessible aria-live="polite" style={styles.reason}>
			<View style={styles.reasonHeader}>
				<AppText variant="strong" color={tones[rating].text}>
					{time}: {RATINGS[rating].label}
				</AppText>
				<AppText variant="secondary">{describeWindDetail(hour, units)}</AppText>
			</View>
			<AppText variant="secondary" color={colors.text}>
				{describeHourReason(reason, units)}
			</AppText>
		</View>
	);
}

/** The strip of hours. Tapping one gives the reason for its spray rating. */
export function HourlyCard({ forecast, units }) {
	const { hourly, timeZone } = forecast;
	const [selectedStartsAt, setSelectedStartsAt] = useState(null);
	const selectedHour = hourly.find((hour) => hour.startsAt === selectedStartsAt) ?? hourly[0];
	const curve = useMemo(() => buildTemperatureCurve(hourly), [hourly]);

	const selectHour = useCallback((startsAt) => {
		playSelectionHaptic();
		setSelectedStartsAt(startsAt);
	}, []);

	return (
		<Card style={styles.card}>
			<CardHeader
				title={`Next ${formatCount(hourly.length, "hour")}`}
				caption={`Rain · wind ${getUnitLabel("wind", units)} · spray`}
				style={styles.header}
			/>
			<FlatList
				horizontal
				data={hourly}
				extraData={selectedHour}
				keyExtractor={(hour) => String(hour.startsAt)}
				getItemLayout={getColumnLayout}
				initialNumToRender={8}
				windowSize={5}
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.strip}
				renderItem={({ item, index }) => (
					<HourColumn
						hour={item}
						index={index}
						curve={curve}
						timeZone={timeZone}
						units={units}
						isSelected={item === selectedHour}
						onSelect={selectHour}
					/>
				)}
			/>
			<HourReason hour={selectedHour} forecast={forecast} units={units} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.sm, paddingHorizontal: 0, paddingBottom: 10 },
	header: { paddingHorizontal: spacing.lg },
	strip: { paddingHorizontal: 10 },
	reason: {
		gap: 1,
		marginHorizontal: 10,
		paddingHorizontal: spacing.md,
		paddingVertical: spacing.sm,
		borderRadius: radii.badge,
		backgroundColor: colors.inset,
	},
	reasonHeader: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.sm,
	},
});
