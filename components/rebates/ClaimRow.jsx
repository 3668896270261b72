import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { colors, spacing } from "../../constants/tokens";
import { selectRecord } from "../../store/records/recordsSelectors";
import { formatMoney } from "../../utils/numberFormat";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { describeClaimStatus, REBATE_STATUS_BADGES } from "./rebateText";

/** A claim in a staff list. The screen loads `rebatePrograms`, which supplies the program's name. */
export const ClaimRow = memo(function ClaimRow({ claim, today }) {
	const navigation = useNavigation();
	const program = useSelector((state) => selectRecord(state, "rebatePrograms", claim.programId));
	return (
		<Card
			onPress={() => navigation.navigate("ClaimReview", { claimId: claim.id })}
			style={styles.card}
		>
			<View style={styles.texts}>
				<View style={styles.titleRow}>
					<AppText variant="heading" style={styles.title}>
						{claim.businessName}
					</AppText>
					<AppText variant="heading">
						{formatMoney(claim.amountApproved ?? claim.amountEstimated)}
					</AppText>
				</View>
				<AppText variant="secondary" numberOfLines={2}>
					{program?.name ?? "Rebate program"}
				</AppText>
				<View style={styles.badges}>
					<Badge
						label={describeClaimStatus(claim, today)}
						tone={REBATE_STATUS_BADGES[claim.status].tone}
					/>
					{claim.hasVoidedInvoice ? <Badge label="Void invoice" tone="poor" icon="flag" /> : null}
				</View>
			</View>
			<Icon name="chevron-right" color={colors.textSecondary} />
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingRight: spacing.sm },
	texts: { flex: 1, gap: 2 },
	titleRow: { flexDirection: "row", gap: spacing.sm },
	title: { flex: 1 },
	badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
});
