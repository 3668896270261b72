import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { getSky } from "./skies";
import { SkyIcon } from "./SkyIcon";
import {
	formatCompassPoint,
	formatHighAndLow,
	formatTemperature,
	formatWind,
	preventLineBreaks,
} from "./weatherFormat";

const SKY_ICON_SIZE = 64;

function describeCurrentWind(hour, units) {
	if (!hour) return "No hourly data left";
	if (hour.windMph === null) return "No wind data";
	const speed = formatWind(hour.windMph, units);
	if (hour.windDirectionDeg === null) return `Wind ${speed}`;
	return `Wind from ${formatCompassPoint(hour.windDirectionDeg)}, ${speed}`;
}

/** Returns what to show for now: the current hour or, once the hours have run out, the day's sky. */
export function getCurrentConditions({ hourly, daily }) {
	return hourly[0] ?? { temperatureF: null, isDaylight: true, weatherCode: daily[0].weatherCode };
}

export function CurrentConditions({ forecast, units }) {
	const { temperatureF, weatherCode, isDaylight } = getCurrentConditions(forecast);
	return (
		<View accessible style={styles.row}>
			{temperatureF === null ? null : (
				<AppText
					variant="display"
					color={colors.onDark}
					maxFontSizeMultiplier={1}
					style={styles.temperature}
				>
					{formatTemperature(temperatureF, units)}
				</AppText>
			)}
			<View style={styles.texts}>
				<AppText variant="heading" color={colors.onDark}>
					{getSky(weatherCode).label}
				</AppText>
				<AppText variant="secondary" color={colors.onDarkSecondary}>
					{formatHighAndLow(forecast.daily[0], units)}
				</AppText>
				<AppText variant="secondary" color={colors.onDarkSecondary}>
					{preventLineBreaks(describeCurrentWind(forecast.hourly[0], units))}
				</AppText>
			</View>
			<View style={styles.skySlot}>
				<View style={styles.sky}>
					<SkyIcon weatherCode={weatherCode} isDaylight={isDaylight} size="100%" isOnDark />
				</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.xs },
	temperature: { marginRight: spacing.md },
	texts: { flexShrink: 1 },
	// The sky icon takes the width that the text leaves.
	skySlot: { flex: 1, minWidth: SKY_ICON_SIZE / 2, alignItems: "flex-end" },
	sky: { width: "90%", maxWidth: SKY_ICON_SIZE, height: SKY_ICON_SIZE },
});
