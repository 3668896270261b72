import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, spacing } from "../../constants/tokens";
import { formatCount } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { AREA_UNIT_NAMES, formatAreaValue } from "./farmFormat";

/** The live area of `draft` and its actions. Its height is constant, so the map above never shifts. */
export function BoundaryPanel({ fieldName, draft, status, units, edits, onUse }) {
	const { bottom } = useSafeAreaInsets();
	const cornerCount = formatCount(draft.corners.length, "corner");
	return (
		<View style={[styles.panel, { paddingBottom: bottom + spacing.md }]}>
			<View style={styles.summary}>
				<View accessible aria-live="polite" style={styles.texts}>
					<View style={styles.line}>
						<AppText variant="overline" numberOfLines={1} style={styles.name}>
							{fieldName}
						</AppText>
						<AppText variant="overline">·</AppText>
						<AppText variant="overline" style={styles.count}>
							{cornerCount}
						</AppText>
					</View>
					<AppText
						variant="figure"
						color={status.isUsable ? colors.text : colors.placeholder}
						numberOfLines={1}
						adjustsFontSizeToFit
					>
						{status.acres === null ? "–" : formatAreaValue(status.acres, units)}
						<AppText variant="input" color={colors.textSecondary} style={styles.unit}>
							{` ${AREA_UNIT_NAMES[units].noun}`}
						</AppText>
					</AppText>
				</View>
				<IconButton
					icon="undo"
					label="Undo"
					disabled={draft.history.length === 0}
					onPress={edits.undo}
				/>
				<IconButton
					icon="trash-can-outline"
					label="Clear corners"
					disabled={draft.corners.length === 0}
					onPress={edits.clear}
				/>
			</View>
			<Button label="Use this boundary" disabled={!status.isUsable} onPress={onUse} />
		</View>
	);
}

const styles = StyleSheet.create({
	panel: {
		gap: spacing.md,
		paddingHorizontal: spacing.lg,
		paddingTop: 20,
		borderTopLeftRadius: radii.sheet,
		borderTopRightRadius: radii.sheet,
		backgroundColor: colors.sheet,
	},
	summary: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.xs,
	},
	texts: { flex: 1 },
	line: { flexDirection: "row", gap: spacing.xs },
	name: { flexShrink: 1 },
	count: { flexShrink: 0 },
	unit: { letterSpacing: 0 },
});
