import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/tokens";
import { formatShortDate } from "../../utils/dateFormat";
import { formatCount } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { Icon } from "../ui/Icon";
import { describeProgramDates, describeReward, describeThreshold } from "./rebateText";
import { TitleWithBadge } from "./TitleWithBadge";

const PHASE_BADGES = {
	upcoming: { label: "Coming up", tone: "info" },
	running: { label: "Running", tone: "good" },
	ended: { label: "Taking claims", tone: "caution" },
	closed: { label: "Closed", tone: "unknown" },
};

function Fact({ icon, text }) {
	return (
		<View style={styles.fact}>
			<Icon name={icon} size={16} color={colors.textSecondary} />
			<AppText variant="secondary" style={styles.factText}>
				{text}
			</AppText>
		</View>
	);
}

/** `phase` is a result of getProgramPhase. */
export const StaffProgramCard = memo(function StaffProgramCard({ program, phase, today }) {
	const navigation = useNavigation();
	return (
		<Card
			onPress={() => navigation.navigate("ProgramEditor", { programId: program.id })}
			style={styles.card}
		>
			<TitleWithBadge
				title={program.name}
				subtitle={`${describeThreshold(program)}, get ${describeReward(program)}`}
				badge={PHASE_BADGES[phase]}
			/>
			<Divider />
			<View style={styles.facts}>
				<Fact icon="calendar-range" text={describeProgramDates(program, today)} />
				<View style={styles.factRow}>
					<Fact
						icon="clock-outline"
						text={`Claim by ${formatShortDate(program.claimDeadline, today)}`}
					/>
					<Fact icon="leaf" text={formatCount(program.productIds.length, "product")} />
				</View>
			</View>
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { gap: spacing.md },
	facts: { gap: 6 },
	factRow: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, rowGap: 6 },
	fact: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
	factText: { flexShrink: 1 },
});
