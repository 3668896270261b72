import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import { colors, sizes, spacing } from "../../constants/tokens";
import { selectRecord } from "../../store/records/recordsSelectors";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { MenuButton } from "../ui/ScreenHeader";
import { Touchable } from "../ui/Touchable";
import { SourceLine } from "./SourceLine";

/** The pinned top of Weather: the menu, the selected field, and All fields. */
export function FieldBar({ field, forecast, onChooseField, onOpenAllFields }) {
	const { top } = useSafeAreaInsets();
	const farm = useSelector((state) => field && selectRecord(state, "farms", field.farmId));
	return (
		<View style={[styles.bar, { paddingTop: top + spacing.sm }]}>
			<MenuButton variant="onDark" />
			{field ? (
				<>
					<Touchable
						accessibilityHint="Chooses another field"
						testID="field-picker"
						onPress={onChooseField}
						style={styles.picker}
					>
						<View style={styles.nameRow}>
							<AppText variant="title" color={colors.onDark} numberOfLines={1} style={styles.name}>
								{field.name}
							</AppText>
							<Icon name="chevron-down" color={colors.onDark} />
						</View>
						<SourceLine name={farm.name} forecast={forecast} />
					</Touchable>
					<IconButton
						icon="view-grid-outline"
						label="All fields"
						variant="onDark"
						onPress={onOpenAllFields}
					/>
				</>
			) : (
				<AppText variant="title" role="heading" color={colors.onDark}>
					Weather
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.md,
		paddingHorizontal: spacing.lg,
		paddingBottom: spacing.sm,
	},
	picker: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
	nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
	name: { flexShrink: 1 },
});
