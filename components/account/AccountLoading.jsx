import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { BrandLockup } from "./BrandLockup";
import { NavyScreen } from "./NavyScreen";

export function AccountLoading({ message }) {
	return (
		<NavyScreen>
			<BrandLockup>
				<View accessible aria-busy style={styles.progress}>
					<ActivityIndicator color={colors.accent} />
					<AppText color={colors.onDarkSecondary}>{message}</AppText>
				</View>
			</BrandLockup>
		</NavyScreen>
	);
}

const styles = StyleSheet.create({
	progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginTop: spacing.xl },
});
