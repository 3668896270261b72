import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { GradientCard } from "../ui/GradientCard";
import { Icon } from "../ui/Icon";
import { describeQuote, formatContractMonth } from "./marketFormat";
import { QuoteFigure } from "./QuoteFigure";
import { Sparkline } from "./Sparkline";

/** The nearest contract that has a quote, at the top of Markets. */
export function FeaturedContractCard({ contract, isFrontMonth, nowMs, onPress }) {
	const { contractMonth, quotes, latestQuote } = contract;
	return (
		<GradientCard aria-label={describeQuote(latestQuote, nowMs)} onPress={onPress}>
			<View style={styles.header}>
				<AppText variant="overline" color={colors.onDarkSecondary} style={styles.title}>
					{formatContractMonth(contractMonth)}
					{isFrontMonth ? " · front month" : ""}
				</AppText>
				<Icon name="chevron-right" color={colors.onDarkSecondary} />
			</View>
			<QuoteFigure quote={latestQuote} nowMs={nowMs} isOnDark />
			<Sparkline quotes={quotes} height={64} isOnDark style={styles.sparkline} />
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center" },
	title: { flex: 1 },
	sparkline: { marginTop: spacing.md },
});
