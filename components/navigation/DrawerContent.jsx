import { useDrawerStatus } from "@react-navigation/drawer";
import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import { colors, radii, sizes, spacing } from "../../constants/tokens";
import { selectProfile } from "../../store/account/accountSelectors";
import { useSyncSummary } from "../sync/useSyncSummary";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { LeveeWordmark } from "../ui/LeveeWordmark";
import { Touchable } from "../ui/Touchable";

const DRAWER_ITEMS = [
	{ screen: "Products", label: "Products", icon: "leaf" },
	{ screen: "Calibration", label: "Drill Calibration", icon: "tune-vertical" },
	{ screen: "Rebates", label: "Rebates", icon: "tag-outline" },
	{ screen: "Profile", label: "Profile", icon: "account-outline" },
];

export function DrawerContent({ navigation }) {
	const { top, bottom } = useSafeAreaInsets();
	const isOpen = useDrawerStatus() === "open";
	const profile = useSelector(selectProfile);
	const syncSummary = useSyncSummary();

	function openScreen(screen) {
		navigation.closeDrawer();
		navigation.navigate(screen);
	}

	return (
		<ScrollView
			testID="drawer"
			aria-hidden={!isOpen}
			contentContainerStyle={[
				styles.content,
				{ paddingTop: top + spacing.xl, paddingBottom: bottom + spacing.lg },
			]}
		>
			{isOpen ? <StatusBar style="light" /> : null}
			<View style={styles.account}>
				<AppText variant="title" color={colors.onDark} numberOfLines={2}>
					{profile.name}
				</AppText>
				<AppText color={colors.onDarkSecondary} numberOfLines={2}>
					{profile.businessName}
				</AppText>
				<Touchable
					aria-label={`Sync: ${syncSummary.label}`}
					onPress={() => openScreen("Sync")}
					style={styles.sync}
				>
					<Badge {...syncSummary} />
					<Icon name="chevron-right" size={18} color={colors.onDarkMuted} />
				</Touchable>
			</View>
			{DRAWER_ITEMS.map(({ screen, label, icon }) => (
				<Touchable key={screen} onPress={() => openScreen(screen)} style={styles.item}>
					<View style={styles.iconTile}>
						<Icon name={icon} color={colors.accent} />
					</View>
					<AppText variant="heading" color={colors.onDark} style={styles.itemLabel}>
						{label}
					</AppText>
					<Icon name="chevron-right" size={20} color={colors.onDarkMuted} />
				</Touchable>
			))}
			<LeveeWordmark style={styles.brand} />
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: 20 },
	account: {
		gap: 2,
		marginBottom: spacing.sm,
		paddingBottom: spacing.sm,
		borderBottomWidth: 1,
		borderColor: colors.onDarkHairline,
	},
	sync: {
		minHeight: sizes.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
	},
	item: { minHeight: sizes.button, flexDirection: "row", alignItems: "center", gap: spacing.md },
	iconTile: { padding: 10, borderRadius: radii.tile, backgroundColor: colors.onDarkFill },
	itemLabel: { flex: 1 },
	brand: { marginTop: "auto", paddingTop: spacing.xl },
});
