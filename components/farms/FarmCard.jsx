import { sumAcres } from "@levee/domain";
import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { sizes, spacing } from "../../constants/tokens";
import { playSelectionHaptic } from "../../utils/haptics";
import { SyncMarker } from "../sync/SyncMarker";
import { ActionSheet } from "../ui/ActionSheet";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { CropMix } from "./CropMix";
import { formatArea, formatFieldCount } from "./farmFormat";
import { OutlineTile } from "./OutlineTile";
import { DRAG_DELAY_MS } from "./ReorderableCardList";
import { useFarmActions } from "./useFarmActions";

// More shapes than this are indistinguishable in the tile.
const MAX_OUTLINE_COUNT = 30;

/** A row of ReorderableCardList. `group` is `{ farm, fields }`. */
export const FarmCard = memo(function FarmCard({ group, index, farmCount, units }) {
	const navigation = useNavigation();
	const startDrag = useReorderableDrag();
	const { getMoveActions, getEditActions } = useFarmActions();
	const [isMenuOpen, setIsMenuOpen] = useState(false);

	const { farm, fields } = group;
	const moveActions = getMoveActions(farm, index, farmCount);
	const boundaries = fields.map((field) => field.boundary).filter(Boolean);
	const summary =
		fields.length > 0
			? `${formatFieldCount(fields.length)} · ${formatArea(sumAcres(fields), units)}`
			: "No fields yet";

	function handleLongPress() {
		playSelectionHaptic();
		startDrag();
	}

	function handleAccessibilityAction({ nativeEvent }) {
		moveActions.find(({ label }) => label === nativeEvent.actionName)?.onPress();
	}

	return (
		<View style={styles.cell}>
			<Card
				accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
				onAccessibilityAction={handleAccessibilityAction}
				delayLongPress={DRAG_DELAY_MS}
				onLongPress={handleLongPress}
				onPress={() => navigation.navigate("FarmDetail", { farmId: farm.id })}
				style={styles.card}
			>
				<View style={styles.row}>
					<OutlineTile
						boundaries={boundaries.slice(0, MAX_OUTLINE_COUNT)}
						size={60}
						padding={7}
						strokeWidth={1}
						icon="barn"
					/>
					<View style={styles.texts}>
						<AppText testID="farm-name" variant="heading">
							{farm.name}
						</AppText>
						<AppText variant="secondary">{summary}</AppText>
						<SyncMarker syncStatus={farm.syncStatus} />
					</View>
				</View>
				{fields.length > 0 ? <CropMix fields={fields} units={units} /> : null}
			</Card>
			<IconButton
				icon="dots-vertical"
				label={`Options for ${farm.name}`}
				variant="plain"
				onPress={() => setIsMenuOpen(true)}
				style={styles.menuButton}
			/>
			{isMenuOpen ? (
				<ActionSheet
					title={farm.name}
					subtitle={summary}
					actions={[...moveActions, ...getEditActions(group)]}
					onClose={() => setIsMenuOpen(false)}
				/>
			) : null}
		</View>
	);
});

const styles = StyleSheet.create({
	cell: { paddingBottom: spacing.md },
	card: { gap: spacing.md, padding: 14 },
	row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	texts: { flex: 1, gap: 1, marginRight: sizes.touchTarget - spacing.lg },
	menuButton: { position: "absolute", top: 23, right: 2 },
});
