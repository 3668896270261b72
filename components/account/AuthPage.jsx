import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { LeveeWordmark } from "../ui/LeveeWordmark";
import { ScrollPage } from "../ui/ScrollPage";
import { NavyScreen } from "./NavyScreen";

/** A step of signing in or up. It has a back button when `onBack` is given. */
export function AuthPage({ title, subtitle, onBack, footer, children }) {
	const { top } = useSafeAreaInsets();
	return (
		<NavyScreen footer={footer}>
			<View style={[styles.bar, { marginTop: top + spacing.sm }]}>
				{onBack ? (
					<IconButton icon="chevron-left" label="Back" variant="onDark" onPress={onBack} />
				) : null}
				<LeveeWordmark />
			</View>
			<ScrollPage>
				<View style={styles.titles}>
					<AppText variant="title" role="heading" color={colors.onDark}>
						{title}
					</AppText>
					<AppText color={colors.onDarkSecondary}>{subtitle}</AppText>
				</View>
				{children}
			</ScrollPage>
		</NavyScreen>
	);
}

const styles = StyleSheet.create({
	bar: {
		minHeight: sizes.touchTarget,
		flexDirection: "row",
		justifyContent: "space-between",
		marginBottom: spacing.sm,
		paddingHorizontal: spacing.lg,
	},
	titles: { gap: spacing.xs, paddingVertical: spacing.sm },
});
