import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { ACTIVITIES, RATINGS } from "./ratings";

const ACTIVITY_PAIRS = [ACTIVITIES.slice(0, 2), ACTIVITIES.slice(2)];
const WIDEST_LABEL = "Fieldwork";

export function RatingIcon({ rating, size }) {
	return <Icon name={RATINGS[rating].icon} size={size} color={tones[rating].text} />;
}

/** A rating as its shape on its color. The parent's label says it for a screen reader. */
export function RatingCell({ rating, style }) {
	return (
		<View style={[styles.cell, { backgroundColor: tones[rating].fill }, style]}>
			<RatingIcon rating={rating} size={18} />
		</View>
	);
}

export function RatingBadge({ rating }) {
	return <Badge tone={rating} icon={RATINGS[rating].icon} label={RATINGS[rating].label} />;
}

function ActivityBadge({ label, rating }) {
	return (
		<View style={[styles.activity, { backgroundColor: tones[rating].fill }]}>
			<AppText variant="label" style={styles.text}>
				{label}
			</AppText>
			<View style={styles.rating}>
				<RatingIcon rating={rating} size={12} />
				<AppText variant="label" color={tones[rating].text} style={styles.text}>
					{RATINGS[rating].label}
				</AppText>
			</View>
			{/* Takes no height, and gives every badge the same natural width at any text size. */}
			<View aria-hidden style={styles.sizer}>
				<AppText variant="label" style={styles.text}>
					{WIDEST_LABEL}
				</AppText>
			</View>
		</View>
	);
}

/** The four `badges` of a day: one row, or two where a small phone or large text does not fit one. */
export function ActivityBadges({ badges }) {
	return (
		<View style={styles.activities}>
			{ACTIVITY_PAIRS.map((pair) => (
				<View key={pair[0].key} style={styles.pair}>
					{pair.map(({ key, label }) => (
						<ActivityBadge key={key} label={label} rating={badges[key].rating} />
					))}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	cell: { height: 30, alignItems: "center", justifyContent: "center", borderRadius: 10 },
	activities: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
	pair: { flexGrow: 1, flexDirection: "row", gap: spacing.xs },
	activity: { flexGrow: 1, alignItems: "center", paddingVertical: 6, borderRadius: radii.badge },
	text: { letterSpacing: -0.45 },
	rating: { flexDirection: "row", alignItems: "center", gap: 2, marginTop: 1 },
	sizer: { height: 0, paddingHorizontal: 5, overflow: "hidden" },
});
