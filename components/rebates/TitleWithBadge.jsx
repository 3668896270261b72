import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";

/** The top of a program's card. `badge` holds the props of a Badge. */
export function TitleWithBadge({ title, subtitle, badge }) {
	return (
		<View>
			<View style={styles.row}>
				<AppText variant="heading" style={styles.title}>
					{title}
				</AppText>
				<Badge {...badge} />
			</View>
			<AppText variant="secondary">{subtitle}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
	title: { flex: 1, paddingTop: 2 },
});
