import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { LeveeMark } from "../ui/LeveeMark";

/** Levee's mark and name above `children`, centered in the free space of a NavyScreen. */
export function BrandLockup({ markSize = 96, children }) {
	return (
		<View style={styles.lockup}>
			<LeveeMark size={markSize} />
			<AppText variant="figure" role="heading" color={colors.onDark}>
				Levee
			</AppText>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	lockup: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs },
});
