import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "./AppText";
import { LeveeMark } from "./LeveeMark";

/** The mark beside the name, for a navy background. */
export function LeveeWordmark({ style }) {
	return (
		<View style={[styles.row, style]}>
			<LeveeMark size={30} />
			<AppText variant="stat" color={colors.onDark}>
				Levee
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
