import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { AppText } from "../../components/ui/AppText";
import { Banner } from "../../components/ui/Banner";
import { Attribution } from "../../components/weather/Attribution";
import { CurrentConditions } from "../../components/weather/CurrentConditions";
import { DailyCard } from "../../components/weather/DailyCard";
import { DayDetailSheet } from "../../components/weather/DayDetailSheet";
import { FieldBar } from "../../components/weather/FieldBar";
import { FieldPickerSheet } from "../../components/weather/FieldPickerSheet";
import { ForecastBanner } from "../../components/weather/ForecastBanner";
import { HourlyCard } from "../../components/weather/HourlyCard";
import { getSkyGradient } from "../../components/weather/skies";
import { SkyPage } from "../../components/weather/SkyPage";
import { SprayWindowButton } from "../../components/weather/SprayWindowButton";
import { useSelectedWeather } from "../../components/weather/useSelectedWeather";
import { NoFieldsState, ProblemState } from "../../components/weather/WeatherPlaceholders";
import { ConditionsSkeleton, ForecastSkeleton } from "../../components/weather/WeatherSkeleton";
import { spacing } from "../../constants/tokens";
import { selectUnits } from "../../store/account/accountSelectors";

export function WeatherScreen({ navigation }) {
	const units = useSelector(selectUnits);
	const { field, fieldSource, forecast, problem, isPending, isRefreshing, refresh } =
		useSelectedWeather({ shouldPrompt: true });
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const [openDate, setOpenDate] = useState(null);
	const openDay = forecast?.daily.find((day) => day.date === openDate);
	const editField = () => navigation.navigate("FieldEditor", { fieldId: field.id });

	function renderHero() {
		const isLoading = field ? !problem : fieldSource.isLoading;
		if (!forecast) return isLoading ? <ConditionsSkeleton /> : null;
		return (
			<>
				<CurrentConditions forecast={forecast} units={units} />
				<SprayWindowButton forecast={forecast} onOpenDay={setOpenDate} />
			</>
		);
	}

	function renderBody() {
		if (!field) return <NoFieldsState fieldSource={fieldSource} />;
		if (!forecast && !problem) return <ForecastSkeleton />;
		if (!forecast) {
			return <ProblemState problem={problem} onRetry={refresh} onSetLocation={editField} />;
		}
		return (
			<>
				<ForecastBanner
					problem={problem}
					fetchedAt={forecast.fetchedAt}
					nowMs={forecast.nowMs}
					isPending={isPending}
					onRetry={refresh}
				/>
				{forecast.location.isDeviceLocation ? (
					<Banner
						tone="info"
						icon="crosshairs-gps"
						title="At this phone’s location"
						message="This field has none of its own."
						actionLabel="Set location"
						onAction={editField}
					/>
				) : null}
				{forecast.hourly.length > 0 ? (
					<HourlyCard key={field.id} forecast={forecast} units={units} />
				) : null}
				<DailyCard forecast={forecast} units={units} onOpenDay={setOpenDate} />
				<View style={styles.footer}>
					<AppText variant="secondary" isCentered>
						Always follow the label and check the wind.
					</AppText>
					<Attribution attribution={forecast.attribution} />
				</View>
			</>
		);
	}

	const bar = (
		<FieldBar
			field={field}
			forecast={forecast}
			onChooseField={() => setIsPickerOpen(true)}
			onOpenAllFields={() => navigation.navigate("AllFields")}
		/>
	);
	return (
		<SkyPage
			gradientName={getSkyGradient(forecast)}
			bar={bar}
			hero={renderHero()}
			isRefreshing={isRefreshing}
			onRefresh={refresh}
		>
			{renderBody()}
			{isPickerOpen ? (
				<FieldPickerSheet selectedFieldId={field?.id} onClose={() => setIsPickerOpen(false)} />
			) : null}
			{openDay ? (
				<DayDetailSheet
					day={openDay}
					forecast={forecast}
					units={units}
					onClose={() => setOpenDate(null)}
				/>
			) : null}
		</SkyPage>
	);
}

const styles = StyleSheet.create({
	footer: { alignItems: "center", gap: spacing.xs },
});
