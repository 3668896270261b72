import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { GradientFill } from "../ui/GradientFill";
import { LeveeMark } from "../ui/LeveeMark";
import { Screen } from "../ui/Screen";

export function AccountLoading() {
	return (
		<Screen hasDarkTop>
			<GradientFill />
			<View style={styles.content}>
				<LeveeMark size={96} />
				<AppText variant="figure" color={colors.onDark}>
					Levee
				</AppText>
				<View accessible aria-busy style={styles.progress}>
					<ActivityIndicator color={colors.accent} />
					<AppText color={colors.onDarkSecondary}>Opening your account…</AppText>
				</View>
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
	progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginTop: spacing.xl },
});
