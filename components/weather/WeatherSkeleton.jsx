import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/tokens";
import { Card } from "../ui/Card";
import { EqualRow } from "../ui/EqualRow";
import { SkeletonBlock, SkeletonGroup } from "../ui/Skeleton";

function BlockRow({ count, height, isOnDark }) {
	return (
		<EqualRow>
			{Array.from({ length: count }, (unused, index) => (
				<SkeletonBlock key={index} height={height} isOnDark={isOnDark} />
			))}
		</EqualRow>
	);
}

/** The shape of the current conditions, above the spray window or, with `hasBadges`, the badges. */
export function ConditionsSkeleton({ hasBadges = false }) {
	return (
		<SkeletonGroup>
			<View style={styles.conditions}>
				<SkeletonBlock isOnDark width={88} height={hasBadges ? 48 : 70} />
				<View style={styles.lines}>
					<SkeletonBlock isOnDark width="45%" />
					<SkeletonBlock isOnDark width="70%" height={12} />
				</View>
			</View>
			{hasBadges ? (
				<BlockRow isOnDark count={4} height={42} />
			) : (
				<SkeletonBlock isOnDark height={70} style={styles.window} />
			)}
		</SkeletonGroup>
	);
}

export function ForecastSkeleton() {
	return (
		<SkeletonGroup>
			<Card style={styles.card}>
				<SkeletonBlock width="40%" height={16} />
				<BlockRow count={6} height={124} />
				<BlockRow count={6} height={30} />
			</Card>
			<Card style={styles.card}>
				<SkeletonBlock width="25%" height={16} />
				<SkeletonBlock />
				<BlockRow count={4} height={42} />
				<SkeletonBlock />
				<BlockRow count={4} height={42} />
			</Card>
		</SkeletonGroup>
	);
}

const styles = StyleSheet.create({
	conditions: { flexDirection: "row", alignItems: "center", gap: spacing.md },
	lines: { flex: 1, gap: spacing.sm },
	window: { borderRadius: radii.control },
	card: { gap: spacing.md },
});
