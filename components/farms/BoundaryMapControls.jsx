import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/tokens";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";

/** The buttons at the bottom of the map. `onRemoveCorner` is null while no corner is selected. */
export function BoundaryMapControls({
	areRoadsShown,
	isLocating,
	onToggleRoads,
	onAddCornerHere,
	onShowPosition,
	onRemoveCorner,
}) {
	return (
		<>
			{onRemoveCorner ? (
				<Button
					label="Remove corner"
					icon="close-circle-outline"
					variant="dangerSecondary"
					isCompact
					onPress={onRemoveCorner}
					style={styles.removeButton}
				/>
			) : null}
			<View style={styles.column}>
				<IconButton
					icon={areRoadsShown ? "layers" : "layers-outline"}
					label={areRoadsShown ? "Hide road names" : "Show road names"}
					variant="onMap"
					onPress={onToggleRoads}
				/>
				<IconButton
					icon="map-marker-plus-outline"
					label="Add a corner where I am"
					variant="onMap"
					disabled={isLocating}
					onPress={onAddCornerHere}
				/>
				{isLocating ? (
					<ActivityIndicator
						aria-label="Finding your position"
						color={colors.onDark}
						style={styles.progress}
					/>
				) : (
					<IconButton
						icon="crosshairs-gps"
						label="Go to my location"
						variant="onMap"
						onPress={onShowPosition}
					/>
				)}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	// The offset leaves the map provider's logo and legal link visible.
	removeButton: { position: "absolute", left: spacing.lg, bottom: 36 },
	column: { position: "absolute", right: spacing.lg, bottom: 36, gap: 10 },
	progress: {
		width: sizes.touchTarget,
		height: sizes.touchTarget,
		borderRadius: radii.round,
		backgroundColor: colors.mapControl,
	},
});
