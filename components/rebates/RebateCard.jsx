import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { formatMoney } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { SkeletonBlock, SkeletonGroup } from "../ui/Skeleton";
import { Touchable } from "../ui/Touchable";
import { RebateProgress } from "./RebateProgress";
import {
	describeNextStep,
	describeReward,
	getClaimActionLabel,
	getRebateBadge,
	getRebateFigures,
} from "./rebateText";
import { TitleWithBadge } from "./TitleWithBadge";

function describeEarnings(summary) {
	const { terms, amount, isEstimate } = getRebateFigures(summary);
	const reward = describeReward(terms);
	if (summary.status === "running" && amount > 0) {
		return `${reward} · ${formatMoney(amount)} so far`;
	}
	if (!isEstimate) return `${reward} · ${formatMoney(amount)}`;
	const isExpected = summary.canSubmit || summary.status === "submitted";
	return isExpected ? `${reward} · about ${formatMoney(amount)}` : reward;
}

export const RebateCard = memo(function RebateCard({ summary, today }) {
	const navigation = useNavigation();
	const { program, status, canSubmit } = summary;
	const { terms, progress } = getRebateFigures(summary);
	const params = { programId: program.id };
	const nextStep = (
		<AppText variant="secondary" style={styles.nextStep}>
			{describeNextStep(summary, today)}
		</AppText>
	);

	return (
		<Card style={styles.card}>
			<Touchable onPress={() => navigation.navigate("ProgramDetail", params)} style={styles.body}>
				<TitleWithBadge
					title={program.name}
					subtitle={describeEarnings(summary)}
					badge={getRebateBadge(summary)}
				/>
				<RebateProgress terms={terms} progress={progress} isInactive={status === "closed"} />
				{canSubmit ? null : nextStep}
			</Touchable>
			{canSubmit ? (
				<View style={styles.actionRow}>
					{nextStep}
					<Button
						isCompact
						label={getClaimActionLabel(summary)}
						aria-label={`${getClaimActionLabel(summary)}: ${program.name}`}
						onPress={() => navigation.navigate("ClaimEditor", params)}
						style={styles.button}
					/>
				</View>
			) : null}
		</Card>
	);
});

/** `children` go above the cards. */
export function RebateCardSkeleton({ cardCount, children }) {
	return (
		<SkeletonGroup>
			{children}
			{Array.from({ length: cardCount }, (unused, index) => (
				<Card key={index} style={styles.skeleton}>
					<SkeletonBlock width="60%" height={16} />
					<SkeletonBlock width="40%" height={12} />
					<SkeletonBlock width="30%" height={22} />
					<SkeletonBlock height={8} />
					<SkeletonBlock width="50%" height={12} />
				</Card>
			))}
		</SkeletonGroup>
	);
}

const styles = StyleSheet.create({
	card: { padding: 0 },
	body: { gap: spacing.md, padding: spacing.lg },
	// The text takes the spare width, so the button grows only when it wraps to its own line.
	nextStep: { flexGrow: 1000 },
	button: { flexGrow: 1 },
	actionRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: spacing.sm,
		marginTop: -spacing.xs,
		paddingHorizontal: spacing.lg,
		paddingBottom: spacing.lg,
	},
	skeleton: { gap: spacing.md },
});
