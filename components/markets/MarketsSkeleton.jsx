import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/tokens";
import { Card } from "../ui/Card";
import { GradientCard } from "../ui/GradientCard";
import { SkeletonBlock, SkeletonGroup } from "../ui/Skeleton";

const ROW_COUNT = 4;

/** The shape of a price with its chart, above a card of contract rows. */
export function MarketsSkeleton() {
	return (
		<SkeletonGroup>
			<GradientCard style={styles.card}>
				<SkeletonBlock isOnDark width="45%" height={12} />
				<SkeletonBlock isOnDark width="60%" height={34} />
				<SkeletonBlock isOnDark height={72} />
			</GradientCard>
			<Card style={styles.card}>
				{Array.from({ length: ROW_COUNT }, (unused, index) => (
					<View key={index} style={styles.row}>
						<SkeletonBlock width="45%" height={40} />
						<SkeletonBlock width="25%" height={40} />
					</View>
				))}
			</Card>
		</SkeletonGroup>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.lg },
	row: { flexDirection: "row", justifyContent: "space-between" },
});
