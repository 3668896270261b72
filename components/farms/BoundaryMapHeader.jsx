import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing, tones } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";

/** The close button and `hint` over the map. `errorMessage` replaces the hint; `children` go below. */
export function BoundaryMapHeader({ hint, errorMessage, children }) {
	const navigation = useNavigation();
	const { top } = useSafeAreaInsets();

	useEffect(() => {
		if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
	}, [errorMessage]);

	return (
		<View style={[styles.header, { top: top + spacing.sm }]}>
			<View style={styles.row}>
				<IconButton
					icon="close"
					label="Close map"
					variant="onMap"
					onPress={() => navigation.goBack()}
				/>
				<View style={[styles.pill, errorMessage && styles.errorPill]}>
					{errorMessage ? <Icon name="alert-octagon" size={18} color={colors.onDark} /> : null}
					<AppText variant="strong" color={colors.onDark} isCentered style={styles.message}>
						{errorMessage ?? hint}
					</AppText>
				</View>
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		position: "absolute",
		left: spacing.lg,
		right: spacing.lg,
		gap: spacing.sm,
		pointerEvents: "box-none",
	},
	row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
	pill: {
		flex: 1,
		minHeight: sizes.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: spacing.md,
		paddingVertical: spacing.xs,
		borderRadius: radii.card,
		backgroundColor: colors.mapControl,
	},
	errorPill: { backgroundColor: tones.poor.text },
	message: { flexShrink: 1 },
});
