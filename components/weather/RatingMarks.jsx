import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../constants/tokens";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { ACTIVITIES, RATINGS } from "./ratings";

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

function ActivityText({ color, children }) {
	return (
		<AppText variant="label" color={color} style={styles.activityText}>
			{children}
		</AppText>
	);
}

/** The four `badges` of a day, in one row. */
export function ActivityBadges({ badges }) {
	const renderBadge = ({ key, label }) => {
		const { rating } = badges[key];
		return (
			<View key={key} style={[styles.activity, { backgroundColor: tones[rating].fill }]}>
				<ActivityText>{label}</ActivityText>
				<View style={styles.rating}>
					<RatingIcon rating={rating} size={12} />
					<ActivityText color={tones[rating].text}>{RATINGS[rating].label}</ActivityText>
				</View>
			</View>
		);
	};
	return <View style={styles.activities}>{ACTIVITIES.map(renderBadge)}</View>;
}

const styles = StyleSheet.create({
	cell: { height: 30, alignItems: "center", justifyContent: "center", borderRadius: 10 },
	activities: { flexDirection: "row", gap: 3 },
	activity: {
		flex: 1,
		alignItems: "center",
		gap: 1,
		paddingVertical: 6,
		borderRadius: radii.badge,
	},
	activityText: { letterSpacing: -0.45 },
	rating: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "center",
		columnGap: 2,
	},
});
