import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { ProgressBar } from "../ui/ProgressBar";
import { formatProgress } from "./rebateText";

/** "$5,200 of $5,000" above a bar. `isInactive` grays the bar of a program that has closed. */
export function RebateProgress({ terms, progress, isInactive = false }) {
	const progressText = formatProgress(terms, progress);
	const thresholdText = `of ${formatProgress(terms, terms.threshold)}`;
	const activeTone = progress >= terms.threshold ? "good" : "info";
	return (
		<View style={styles.progress}>
			<View style={styles.figures}>
				<AppText variant="stat">{progressText}</AppText>
				<AppText variant="secondary">{thresholdText}</AppText>
			</View>
			<ProgressBar
				label={`${progressText} ${thresholdText}`}
				fraction={progress / terms.threshold}
				tone={isInactive ? "unknown" : activeTone}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	progress: { gap: 6 },
	figures: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		columnGap: spacing.xs,
	},
});
