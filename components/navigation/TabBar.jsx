import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/tokens";
import { playSelectionHaptic } from "../../utils/haptics";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

/** The `tabBar` of the tab navigator. Each tab's options hold `title` and `iconName`. */
export function TabBar({ state, descriptors, navigation, insets }) {
	function selectTab(route, isSelected) {
		// A tab's stack listens for this event, to return to its first screen on a second press.
		navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
		if (isSelected) return;
		playSelectionHaptic();
		navigation.navigate(route.name);
	}

	return (
		<View
			role="tablist"
			style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
		>
			{state.routes.map((route, index) => {
				const { title, iconName } = descriptors[route.key].options;
				const isSelected = index === state.index;
				return (
					<Touchable
						key={route.key}
						role="tab"
						aria-label={title}
						aria-selected={isSelected}
						onPress={() => selectTab(route, isSelected)}
						style={styles.tab}
					>
						<View style={[styles.pill, isSelected && styles.selectedPill]}>
							<Icon name={iconName} color={isSelected ? colors.accent : colors.onDarkMuted} />
						</View>
						<AppText
							variant="label"
							color={isSelected ? colors.onDark : colors.onDarkMuted}
							maxFontSizeMultiplier={1}
							numberOfLines={1}
							style={styles.label}
						>
							{title}
						</AppText>
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		paddingHorizontal: spacing.xs,
		paddingTop: spacing.sm,
		backgroundColor: colors.navy,
	},
	// Sized by content, so that six tabs fit 320 points without truncating "Purchases".
	tab: { flexGrow: 1, alignItems: "center", gap: 3 },
	pill: {
		width: 40,
		height: 30,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.round,
	},
	label: { letterSpacing: -0.4 },
	selectedPill: { width: 46, marginHorizontal: -3, backgroundColor: colors.onDarkFill },
});
