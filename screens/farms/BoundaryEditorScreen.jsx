import { mergeRepeatedPoints, MIN_BOUNDARY_POINT_COUNT } from "@levee/domain";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { BoundaryMapControls } from "../../components/farms/BoundaryMapControls";
import { BoundaryMapHeader } from "../../components/farms/BoundaryMapHeader";
import { BoundaryPanel } from "../../components/farms/BoundaryPanel";
import { getBoundaryStatus } from "../../components/farms/boundaryStatus";
import { LocateErrorBanner } from "../../components/farms/LocateErrorBanner";
import { useBoundaryDraft } from "../../components/farms/useBoundaryDraft";
import { useLocateAction } from "../../components/farms/useLocateAction";
import { useMapCamera } from "../../components/farms/useMapCamera";
import { Banner } from "../../components/ui/Banner";
import { Screen } from "../../components/ui/Screen";
import { colors, radii } from "../../constants/tokens";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useServices } from "../../hooks/useServices";
import { selectUnits } from "../../store/account/accountSelectors";
import { selectActiveFields } from "../../store/farms/farmSelectors";
import { selectIsOnline } from "../../store/sync/syncSlice";
import { playSelectionHaptic } from "../../utils/haptics";

/** Returns what the map first shows: the field, or else the mapped fields of its farm. */
function getInitialPoints({ boundary, location, farmId }, neighbors) {
	if (boundary) return boundary;
	if (location) return [location];
	return neighbors.filter((field) => field.farmId === farmId).flatMap((field) => field.boundary);
}

function getHint(cornerCount) {
	if (cornerCount < MIN_BOUNDARY_POINT_COUNT) return "Tap each corner in order.";
	return "Tap to add. Hold a corner to drag it.";
}

/**
 * Edits `route.params.boundary` for the field editor below it. The other params describe the field:
 * `fieldId`, `farmId`, `fieldName` and `location`.
 */
export function BoundaryEditorScreen({ navigation, route }) {
	const { fieldId, fieldName, boundary } = route.params;
	const { BoundaryMap } = useServices().views;
	const units = useSelector(selectUnits);
	const isOnline = useSelector(selectIsOnline);
	const activeFields = useSelector(selectActiveFields);
	const neighbors = useMemo(
		() => activeFields.filter((field) => field.boundary && field.id !== fieldId),
		[activeFields, fieldId],
	);
	const initialPoints = useMemo(
		() => getInitialPoints(route.params, neighbors),
		[route.params, neighbors],
	);

	const { draft, outline, edits } = useBoundaryDraft(boundary);
	const status = useMemo(() => getBoundaryStatus(outline, units), [outline, units]);
	const { camera, isPositionShown, showPosition } = useMapCamera(
		initialPoints,
		draft.corners.length > 0,
	);
	const [areRoadsShown, setAreRoadsShown] = useState(false);
	const allowLeaving = useDiscardGuard(draft.history.length > 0);

	const locate = useLocateAction((position, { shouldAddCorner }) => {
		showPosition(position);
		if (shouldAddCorner) edits.appendCorner(position);
	});

	function handleTap(point, viewport) {
		playSelectionHaptic();
		edits.tapMap(point, viewport);
	}

	function returnBoundary() {
		allowLeaving();
		navigation.popTo(
			"FieldEditor",
			{ drawnBoundary: mergeRepeatedPoints(draft.corners) },
			{ merge: true },
		);
	}

	return (
		<Screen hasDarkTop style={styles.screen}>
			<View style={styles.mapArea}>
				<BoundaryMap
					camera={camera}
					corners={draft.corners}
					outline={outline}
					selectedIndex={draft.selectedIndex}
					crossingEdges={status.crossingEdges}
					isInvalid={status.errorMessage !== null}
					neighbors={neighbors}
					areRoadsShown={areRoadsShown}
					isPositionShown={isPositionShown}
					bottomOverlap={radii.sheet}
					onTap={handleTap}
					onCornerPress={edits.selectCorner}
					onCornerDrag={edits.dragCorner}
					onCornerDrop={edits.dropCorner}
				/>
				<BoundaryMapHeader hint={getHint(draft.corners.length)} errorMessage={status.errorMessage}>
					{isOnline ? null : (
						<Banner
							tone="offline"
							message="Offline, so the map may be blank. You can drive to each corner and tap the pin button."
						/>
					)}
					<LocateErrorBanner action={locate} />
				</BoundaryMapHeader>
				<BoundaryMapControls
					areRoadsShown={areRoadsShown}
					isLocating={locate.isRunning}
					onToggleRoads={() => setAreRoadsShown(!areRoadsShown)}
					onAddCornerHere={() => locate.run({ shouldAddCorner: true })}
					onShowPosition={() => locate.run({ shouldAddCorner: false })}
					onRemoveCorner={draft.selectedIndex === null ? null : edits.removeSelectedCorner}
				/>
			</View>
			<BoundaryPanel
				fieldName={fieldName}
				draft={draft}
				status={status}
				units={units}
				edits={edits}
				onUse={returnBoundary}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	screen: { backgroundColor: colors.navy },
	mapArea: { flex: 1 },
});
