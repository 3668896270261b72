import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "../../constants/tokens";
import { Card } from "../ui/Card";
import { SkeletonBlock, SkeletonGroup } from "../ui/Skeleton";

/** The shape of `rowCount` rows that have two lines of text and an amount. */
export function InvoiceRowsSkeleton({ rowCount }) {
	return Array.from({ length: rowCount }, (unused, index) => (
		<View key={index} style={styles.row}>
			<View style={styles.lines}>
				<SkeletonBlock width="50%" />
				<SkeletonBlock width="75%" height={12} />
			</View>
			<SkeletonBlock width={76} height={20} />
		</View>
	));
}

export function PurchasesSkeleton() {
	return (
		<SkeletonGroup>
			<SkeletonBlock height={116} style={styles.card} />
			<SkeletonBlock height={sizes.input} style={styles.control} />
			{Array.from({ length: 5 }, (unused, index) => (
				<Card key={index}>
					<InvoiceRowsSkeleton rowCount={1} />
				</Card>
			))}
		</SkeletonGroup>
	);
}

export function InvoiceDetailSkeleton() {
	return (
		<SkeletonGroup>
			<Card style={styles.lines}>
				<SkeletonBlock width="25%" height={12} />
				<SkeletonBlock width="60%" height={34} />
				<SkeletonBlock height={96} />
			</Card>
			<Card>
				<InvoiceRowsSkeleton rowCount={4} />
			</Card>
		</SkeletonGroup>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
	lines: { flexGrow: 1, gap: spacing.sm },
	card: { borderRadius: radii.card },
	control: { borderRadius: radii.control },
});
