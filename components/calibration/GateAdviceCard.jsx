import { compareSeedingRate, RATE_TOLERANCE_PERCENT } from "@levee/domain";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { formatNumber } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { GradientCard } from "../ui/GradientCard";
import { IconTile } from "../ui/IconTile";

function getGateAdvice({ isWithinTarget, gateChangePercent }) {
	if (isWithinTarget) {
		return {
			icon: "check-bold",
			title: "Keep this gate setting",
			message: `The rate is within ${RATE_TOLERANCE_PERCENT}% of your target.`,
		};
	}
	const shouldOpen = gateChangePercent > 0;
	const percent = formatNumber(Math.abs(gateChangePercent));
	return {
		icon: shouldOpen ? "arrow-expand-horizontal" : "arrow-collapse-horizontal",
		title: `${shouldOpen ? "Open" : "Close"} the gate about ${percent}%`,
		message: "Then run it again to check.",
	};
}

export function GateAdviceCard({ run }) {
	const { icon, title, message } = getGateAdvice(compareSeedingRate(run));
	return (
		<GradientCard accessible style={styles.card}>
			<IconTile icon={icon} tone="accent" />
			<View style={styles.texts}>
				<AppText variant="heading" color={colors.onDark}>
					{title}
				</AppText>
				<AppText variant="secondary" color={colors.onDarkSecondary}>
					{message}
				</AppText>
			</View>
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	texts: { flex: 1, gap: 1 },
});
