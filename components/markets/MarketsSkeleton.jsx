import { StyleSheet } from "react-native";
import { spacing } from "../../constants/tokens";
import { Card } from "../ui/Card";
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from "../ui/Skeleton";

/** The shape of a price with its chart, above a card of rows. */
export function MarketsSkeleton() {
	return (
		<SkeletonGroup>
			<Card style={styles.card}>
				<SkeletonBlock width="45%" height={12} />
				<SkeletonBlock width="60%" height={34} />
				<SkeletonBlock height={72} />
			</Card>
			<Card style={styles.card}>
				<SkeletonRow />
				<SkeletonRow />
				<SkeletonRow />
				<SkeletonRow />
			</Card>
		</SkeletonGroup>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.lg },
});
