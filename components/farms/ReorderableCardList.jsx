import { cloneElement, useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { spacing } from "../../constants/tokens";

/** The `delayLongPress` of a row that starts a drag. */
export const DRAG_DELAY_MS = 350;

/**
 * The `List` of a ListPage whose rows can be dragged. The library's drop positions ignore a gap
 * between rows, so each row supplies its own bottom spacing.
 */
export function ReorderableCardList({ contentContainerStyle, refreshControl, ...listProps }) {
	const [isDragging, setIsDragging] = useState(false);
	// A pan that activates before the long press would block scrolling to refresh on Android.
	const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);

	const handleDragStart = useCallback(() => {
		"worklet";
		scheduleOnRN(setIsDragging, true);
	}, []);
	const handleDragEnd = useCallback(() => {
		"worklet";
		scheduleOnRN(setIsDragging, false);
	}, []);

	return (
		<ReorderableList
			{...listProps}
			panGesture={panGesture}
			onDragStart={handleDragStart}
			onDragEnd={handleDragEnd}
			// On Android, dragging a row down would also pull the refresh indicator.
			refreshControl={cloneElement(refreshControl, { enabled: !isDragging })}
			contentContainerStyle={[contentContainerStyle, styles.content]}
			ListHeaderComponentStyle={styles.header}
		/>
	);
}

const styles = StyleSheet.create({
	content: { gap: 0 },
	header: { marginBottom: spacing.md },
});
