import { sumRebateLines } from "@levee/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing, tones } from "../../constants/tokens";
import { formatShortDate } from "../../utils/dateFormat";
import { formatCount } from "../../utils/numberFormat";
import { formatQuantity } from "../../utils/quantityFormat";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { SectionHeading } from "../ui/SectionHeading";
import { formatProgress } from "./rebateText";

const MAX_VISIBLE_LINES = 3;

/** One result of listEvidenceItems. An invoice opens the route `invoiceRoute`. */
export const EvidenceItem = memo(function EvidenceItem({ item, program, invoiceRoute, today }) {
	const navigation = useNavigation();
	if (item.type === "heading") return <SectionHeading title={item.title} caption={item.caption} />;

	const { invoice, lines } = item;
	const hiddenLineCount = lines.length - MAX_VISIBLE_LINES;
	return (
		<Card
			onPress={() => navigation.push(invoiceRoute, { invoiceId: invoice.id })}
			style={styles.card}
		>
			<View style={styles.texts}>
				<View style={styles.titleRow}>
					<AppText variant="heading" style={styles.number}>
						{invoice.number}
					</AppText>
					<Contribution item={item} program={program} />
				</View>
				<AppText variant="secondary">Issued {formatShortDate(invoice.issueDate, today)}</AppText>
				{lines.slice(0, MAX_VISIBLE_LINES).map((line, index) => (
					<AppText key={index} variant="secondary" numberOfLines={2}>
						{formatQuantity(line.qty, line.unit)} · {line.description}
					</AppText>
				))}
				{hiddenLineCount > 0 ? (
					<AppText variant="secondary">and {formatCount(hiddenLineCount, "more line")}</AppText>
				) : null}
				{item.type === "excludedLine" ? (
					<AppText variant="secondary" color={tones.caution.text}>
						Billed by the {lines[0].unit}, but this program counts by the {program.unit}.
					</AppText>
				) : null}
			</View>
			<Icon name="chevron-right" color={colors.textSecondary} />
		</Card>
	);
});

function Contribution({ item: { type, invoice, lines }, program }) {
	if (type === "excludedLine") return <Badge label="Other unit" tone="caution" />;
	if (invoice.status === "void") return <Badge label="Void" tone="poor" />;
	if (lines.length === 0) return <Badge label="No longer counts" tone="caution" />;
	return (
		<AppText variant="heading">{formatProgress(program, sumRebateLines(program, lines))}</AppText>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingRight: spacing.sm },
	texts: { flex: 1, gap: 2 },
	titleRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: spacing.sm,
	},
	number: { flexShrink: 1 },
});
