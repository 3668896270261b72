import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, spacing } from "../../constants/tokens";
import { selectUnits } from "../../store/account/accountSelectors";
import { openTab } from "../../utils/navigation";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { GradientCard } from "../ui/GradientCard";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Attribution } from "./Attribution";
import { getCurrentConditions } from "./CurrentConditions";
import { findForecastProblem, OFFLINE_PROBLEM } from "./forecastProblems";
import { ActivityBadges } from "./RatingMarks";
import { getSky, getSkyGradient } from "./skies";
import { SkyIcon } from "./SkyIcon";
import { SourceLine } from "./SourceLine";
import { describeSprayOutlook } from "./sprayWindowText";
import { useSelectedWeather } from "./useSelectedWeather";
import { formatAge, formatHighAndLow, formatTemperature, preventLineBreaks } from "./weatherFormat";
import { ConditionsSkeleton } from "./WeatherSkeleton";

const NO_FIELDS_NOTICE = {
	icon: "weather-partly-cloudy",
	title: "No field weather yet",
	message: "Add a field to see its forecast and the best hours to spray it.",
};

function Notice({ notice: { icon, title, message }, actionLabel, onAction }) {
	return (
		<>
			<View style={styles.row}>
				<Icon name={icon} size={32} color={colors.accent} />
				<View style={styles.texts}>
					<AppText variant="heading" color={colors.onDark}>
						{title}
					</AppText>
					<AppText variant="secondary" color={colors.onDarkSecondary}>
						{message}
					</AppText>
				</View>
			</View>
			<Button isCompact variant="onDark" label={actionLabel} onPress={onAction} />
		</>
	);
}

function TodaySummary({ field, forecast, problem, onPress }) {
	const units = useSelector(selectUnits);
	const { temperatureF, weatherCode, isDaylight } = getCurrentConditions(forecast);
	const age = formatAge(forecast.fetchedAt, forecast.nowMs);
	return (
		<>
			<Touchable
				testID="home-weather"
				accessibilityHint="Opens Weather"
				onPress={onPress}
				style={styles.summary}
			>
				<SourceLine name={field.name} forecast={forecast} />
				<View style={[styles.row, styles.conditions]}>
					{temperatureF === null ? null : (
						<AppText variant="figure" color={colors.onDark} style={styles.temperature}>
							{formatTemperature(temperatureF, units)}
						</AppText>
					)}
					<View style={styles.texts}>
						<AppText variant="heading" color={colors.onDark}>
							{getSky(weatherCode).label}
						</AppText>
						{temperatureF === null ? (
							<AppText variant="secondary" color={colors.onDarkSecondary}>
								{formatHighAndLow(forecast.daily[0], units)}
							</AppText>
						) : null}
						<AppText variant="secondary" color={colors.onDarkSecondary}>
							{preventLineBreaks(describeSprayOutlook(forecast).shortTitle)}
						</AppText>
					</View>
					<SkyIcon weatherCode={weatherCode} isDaylight={isDaylight} size={48} isOnDark />
				</View>
				<ActivityBadges badges={forecast.daily[0].badges} />
			</Touchable>
			{forecast.location.isDeviceLocation ? <Footnote text="At this phone’s location" /> : null}
			{/* Home has its own Offline banner. */}
			{problem && problem !== OFFLINE_PROBLEM ? <Footnote text={problem.title} /> : null}
			<View style={styles.footer}>
				<Attribution attribution={forecast.attribution} color={colors.onDarkSecondary} />
				{forecast.isStale ? <Badge tone="caution" label={`Stale · ${age} old`} /> : null}
			</View>
		</>
	);
}

function Footnote({ text }) {
	return (
		<AppText variant="secondary" color={colors.onDark}>
			{text}
		</AppText>
	);
}

function CardContent({ weather: { field, fieldSource, forecast, problem, refresh } }) {
	const navigation = useNavigation();
	const openWeather = () => openTab(navigation, "Weather");

	if (forecast) {
		return (
			<TodaySummary field={field} forecast={forecast} problem={problem} onPress={openWeather} />
		);
	}
	if (!field && fieldSource.hasCopy) {
		const openFarms = () => openTab(navigation, "Farms");
		return <Notice notice={NO_FIELDS_NOTICE} actionLabel="Add a field" onAction={openFarms} />;
	}

	const { isOnline, errorCode } = fieldSource;
	const notice = field
		? problem
		: findForecastProblem({ isOnline, error: errorCode && { code: errorCode } });
	return (
		<>
			{field ? <SourceLine name={field.name} forecast={null} /> : null}
			{notice ? null : <ConditionsSkeleton hasBadges />}
			{notice?.remedy === "retry" ? (
				<Notice notice={notice} actionLabel="Retry weather" onAction={refresh} />
			) : (
				notice && <Notice notice={notice} actionLabel="Open Weather" onAction={openWeather} />
			)}
		</>
	);
}

/** Today's weather and badges for the selected field. It never asks for the location permission. */
export function HomeWeatherCard() {
	const weather = useSelectedWeather({ shouldPrompt: false });
	return (
		<GradientCard gradient={getSkyGradient(weather.forecast)} style={styles.card}>
			<CardContent weather={weather} />
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { gap: 10 },
	summary: { gap: spacing.xs },
	row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	conditions: { marginBottom: spacing.sm },
	temperature: { fontSize: 44, letterSpacing: -1.5 },
	texts: { flex: 1 },
	footer: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: spacing.xs,
	},
});
