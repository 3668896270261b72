import { useNavigation } from "@react-navigation/native";
import { useServices } from "../../hooks/useServices";
import { openTab } from "../../utils/navigation";
import { EmptyState } from "../ui/EmptyState";
import { SourcePlaceholder } from "../ui/SourceStatus";
import { TextButton } from "../ui/TextButton";
import { ForecastSkeleton } from "./WeatherSkeleton";

/** Stands in for a forecast when there is no field, or the fields have not loaded. */
export function NoFieldsState({ fieldSource }) {
	const navigation = useNavigation();
	if (!fieldSource.hasCopy) {
		return <SourcePlaceholder source={fieldSource} skeleton={<ForecastSkeleton />} />;
	}
	return (
		<EmptyState
			icon="weather-partly-cloudy"
			title="No fields yet"
			message="Add a field to see its forecast and the best hours to spray it."
			actionLabel="Go to Farms"
			actionIcon="sprout"
			onAction={() => openTab(navigation, "Farms")}
		/>
	);
}

/** Stands in for a forecast that `problem` keeps from loading, and offers its remedy. */
export function ProblemState({ problem, onRetry, onSetLocation }) {
	const { openSystemSettings } = useServices();
	const { icon, tone, title, message, remedy } = problem;
	const stateProps = { icon, tone, title, message };

	if (remedy !== "setLocation") {
		return <EmptyState {...stateProps} actionLabel={remedy && "Retry"} onAction={onRetry} />;
	}
	return (
		<EmptyState
			{...stateProps}
			actionLabel="Set field location"
			actionIcon="map-marker-plus-outline"
			onAction={onSetLocation}
		>
			{problem.isPermissionDenied ? (
				<TextButton label="Allow location in Settings" onPress={() => openSystemSettings()} />
			) : (
				<TextButton label="Retry" onPress={onRetry} />
			)}
		</EmptyState>
	);
}
