import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { radii, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { EqualRow } from "../ui/EqualRow";
import { IconTile } from "../ui/IconTile";

const SHORTCUTS = [
	{ screen: "Products", label: "Products", icon: "leaf" },
	{ screen: "Calibration", label: "Calibrate", icon: "tune-vertical" },
	{ screen: "Rebates", label: "Rebates", icon: "tag-outline" },
];

export function HomeShortcuts() {
	const navigation = useNavigation();
	return (
		<EqualRow>
			{SHORTCUTS.map(({ screen, label, icon }) => (
				<Card
					key={screen}
					aria-label={label}
					onPress={() => navigation.navigate(screen)}
					style={styles.shortcut}
				>
					<IconTile icon={icon} />
					<AppText variant="strong" numberOfLines={1}>
						{label}
					</AppText>
				</Card>
			))}
		</EqualRow>
	);
}

const styles = StyleSheet.create({
	shortcut: {
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: 0,
		paddingVertical: spacing.md,
		borderRadius: radii.control,
	},
});
