import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../../constants/tokens";
import { formatShortDate, formatTime, getPhoneDate } from "../../utils/dateFormat";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { Icon } from "../ui/Icon";

const MARKER_SIZE = 28;

const EVENT_STEPS = {
	draft: { title: "Draft saved", icon: "pencil", tone: "unknown" },
	submitted: { title: "Claim submitted", icon: "send", tone: "info" },
	approved: { title: "Claim approved", icon: "check-bold", tone: "good" },
	rejected: { title: "Claim rejected", icon: "close-thick", tone: "poor" },
	paid: { title: "Rebate paid", icon: "currency-usd", tone: "good" },
};

const REMAINING_STEP_TITLES = {
	draft: ["Submit", "Review", "Payment"],
	submitted: ["Review", "Payment"],
	approved: ["Payment"],
	rejected: [],
	paid: [],
};

function listSteps(claim, today) {
	const pastSteps = claim.history.map(({ status, at, note }) => ({
		...EVENT_STEPS[status],
		caption: `${formatShortDate(getPhoneDate(at), today)}, ${formatTime(at)}`,
		note,
	}));
	const remainingSteps = REMAINING_STEP_TITLES[claim.status].map((title, index) => ({
		title,
		caption: index === 0 ? "Next" : "Later",
	}));
	return [...pastSteps, ...remainingSteps];
}

/** Every status that `claim` has had, with its note, and then the steps that remain. */
export function ClaimTimeline({ claim, today }) {
	const steps = listSteps(claim, today);
	return (
		<Card>
			<CardHeader title="Claim timeline" style={styles.header} />
			{steps.map((step, index) => (
				<TimelineStep key={index} {...step} isLast={index === steps.length - 1} />
			))}
		</Card>
	);
}

function TimelineStep({ title, caption, note, icon, tone, isLast }) {
	const markerStyle = icon ? { backgroundColor: tones[tone].fill } : styles.remainingMarker;
	return (
		<View accessible style={styles.step}>
			<View style={styles.rail}>
				<View style={[styles.marker, markerStyle]}>
					{icon ? <Icon name={icon} size={15} color={tones[tone].text} /> : null}
				</View>
				{isLast ? null : <View style={styles.connector} />}
			</View>
			<View style={[styles.texts, !isLast && styles.spacedTexts]}>
				<View style={styles.titleRow}>
					<AppText variant="strong" color={icon ? colors.text : colors.textSecondary}>
						{title}
					</AppText>
					<AppText variant="secondary">{caption}</AppText>
				</View>
				{note ? <AppText style={styles.note}>{note}</AppText> : null}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { marginBottom: spacing.md },
	step: { flexDirection: "row", gap: spacing.md },
	rail: { alignItems: "center" },
	marker: {
		width: MARKER_SIZE,
		height: MARKER_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.round,
	},
	remainingMarker: { borderWidth: 2, borderStyle: "dashed", borderColor: colors.border },
	connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.hairline },
	texts: { flex: 1, gap: spacing.xs },
	spacedTexts: { paddingBottom: spacing.lg },
	titleRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.sm,
		paddingVertical: 5,
	},
	note: { padding: spacing.md, borderRadius: radii.badge, backgroundColor: colors.inset },
});
