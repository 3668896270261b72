import { DrawerActions, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../constants/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export function MenuButton({ variant }) {
	const navigation = useNavigation();
	const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
	return <IconButton icon="menu" label="Open menu" variant={variant} onPress={openDrawer} />;
}

/** `leading` is "back", "close" or, on a tab's first screen, "menu". `children` go at the right. */
export function ScreenHeader({ title, subtitle, leading = "back", onBack, children }) {
	const navigation = useNavigation();
	const { top } = useSafeAreaInsets();
	const goBack = onBack ?? (() => navigation.goBack());
	return (
		<View style={[styles.header, { paddingTop: top + spacing.sm }]}>
			{leading === "menu" ? <MenuButton /> : null}
			{leading === "back" ? <IconButton icon="chevron-left" label="Back" onPress={goBack} /> : null}
			{leading === "close" ? <IconButton icon="close" label="Close" onPress={goBack} /> : null}
			<View style={styles.titles}>
				<AppText variant="title" role="heading" numberOfLines={1}>
					{title}
				</AppText>
				{subtitle ? (
					<AppText variant="secondary" numberOfLines={1}>
						{subtitle}
					</AppText>
				) : null}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.md,
		paddingHorizontal: spacing.lg,
		paddingBottom: spacing.sm,
	},
	titles: { flex: 1 },
});
