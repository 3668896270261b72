import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { formatCount } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { formatCoordinates } from "./farmFormat";
import { FieldOutline } from "./FieldOutline";
import { LocateErrorBanner } from "./LocateErrorBanner";

function getTitle(boundary, location) {
	if (boundary) return `Boundary with ${formatCount(boundary.length, "corner")}`;
	return location ? "Location set" : "No location yet";
}

/** Shows and changes `boundary` and `location` of the field form. `locate` is a useLocateAction. */
export function FieldLocationInput({ form, locate, onDrawBoundary }) {
	const [boundary, location] = useWatch({ control: form.control, name: ["boundary", "location"] });

	return (
		<View style={styles.input}>
			<View style={styles.summary}>
				<FieldOutline
					boundary={boundary}
					icon={location ? "map-marker" : "map-marker-question-outline"}
				/>
				<View aria-live="polite" style={styles.texts}>
					<AppText variant="strong">{getTitle(boundary, location)}</AppText>
					<AppText variant="secondary">
						{location ? formatCoordinates(location) : "Set one to get this field’s own forecast."}
					</AppText>
				</View>
				{boundary || location ? (
					<IconButton
						icon="trash-can-outline"
						label={boundary ? "Remove boundary" : "Remove location"}
						onPress={() =>
							form.setValue(boundary ? "boundary" : "location", null, { shouldDirty: true })
						}
					/>
				) : null}
			</View>
			<Button
				label={boundary ? "Edit boundary" : "Draw boundary"}
				icon="vector-polygon"
				variant="secondary"
				onPress={onDrawBoundary}
			/>
			{boundary ? null : (
				<>
					<Button
						label="Use my location"
						icon="crosshairs-gps"
						variant="secondary"
						isBusy={locate.isRunning}
						onPress={locate.run}
					/>
					<LocateErrorBanner action={locate} />
				</>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	input: { gap: spacing.sm },
	summary: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.md,
		marginBottom: spacing.xs,
	},
	texts: { flex: 1, gap: 1 },
});
