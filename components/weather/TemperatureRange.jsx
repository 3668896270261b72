import { useId } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { colors } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { formatTemperature } from "./weatherFormat";

const BAR_WIDTH = 40;
const COMPACT_BAR_WIDTH = 20;
// In points at the default text size.
const COMPACT_SCREEN_WIDTH = 370;
const BAR_HEIGHT = 6;

/** Returns the lowest and highest known temperature of `days`. */
export function findTemperatureScale(days) {
	const knownDays = days.filter((day) => day.minTemperatureF !== null);
	return {
		min: Math.min(...knownDays.map((day) => day.minTemperatureF)),
		max: Math.max(...knownDays.map((day) => day.maxTemperatureF)),
	};
}

/** A day's low and high, with a bar that places them on the week's `scale`. */
export function TemperatureRange({ day: { minTemperatureF, maxTemperatureF }, scale, units }) {
	const gradientId = useId();
	const { width, fontScale } = useWindowDimensions();
	const barWidth = width / fontScale < COMPACT_SCREEN_WIDTH ? COMPACT_BAR_WIDTH : BAR_WIDTH;
	const getX = (value) =>
		((value - scale.min) / Math.max(scale.max - scale.min, 1)) * (barWidth - BAR_HEIGHT);
	const barProps = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
	return (
		<View style={styles.range}>
			<AppText color={colors.textSecondary}>{formatTemperature(minTemperatureF, units)}</AppText>
			<Svg aria-hidden width={barWidth} height={BAR_HEIGHT}>
				<Defs>
					<LinearGradient id={gradientId}>
						<Stop offset={0} stopColor={colors.temperatureLow} />
						<Stop offset={1} stopColor={colors.temperatureHigh} />
					</LinearGradient>
				</Defs>
				<Rect {...barProps} width={barWidth} fill={colors.hairline} />
				{minTemperatureF === null ? null : (
					<Rect
						{...barProps}
						x={getX(minTemperatureF)}
						width={getX(maxTemperatureF) - getX(minTemperatureF) + BAR_HEIGHT}
						fill={`url(#${gradientId})`}
					/>
				)}
			</Svg>
			<AppText variant="strong" style={styles.high}>
				{formatTemperature(maxTemperatureF, units)}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	range: { flexDirection: "row", alignItems: "center", gap: 5 },
	high: { minWidth: 26, textAlign: "right" },
});
