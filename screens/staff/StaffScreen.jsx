import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { ClaimQueueHero } from "../../components/rebates/ClaimQueueHero";
import { ClaimRow } from "../../components/rebates/ClaimRow";
import { useClaimQueue } from "../../components/rebates/useClaimQueue";
import { AppText } from "../../components/ui/AppText";
import { Card } from "../../components/ui/Card";
import { IconTile } from "../../components/ui/IconTile";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { ScrollPage } from "../../components/ui/ScrollPage";
import { SectionHeading } from "../../components/ui/SectionHeading";
import { spacing } from "../../constants/tokens";
import { useToday } from "../../hooks/useNow";
import { selectProfile } from "../../store/account/accountSelectors";

const PREVIEW_CLAIM_COUNT = 3;

// prettier-ignore
const TOOLS = [
	{ route: "StaffInvoices", label: "Invoices", caption: "Bill a grower", icon: "receipt-text-outline", tone: "info" },
	{ route: "StaffProducts", label: "Products", caption: "Edit the catalog", icon: "leaf", tone: "good" },
	{ route: "StaffPrograms", label: "Programs", caption: "Offer a rebate", icon: "tag-outline", tone: "caution" },
	{ route: "StaffClaims", label: "Claims", caption: "Decide and pay", icon: "clipboard-check-outline", tone: "caution" },
	{ route: "StaffQuoteEntry", label: "Futures", caption: "Post a quote", icon: "chart-line", tone: "brand" },
	{ route: "StaffCashBidEntry", label: "Cash bids", caption: "Post a local bid", icon: "cash-multiple", tone: "brand" },
];

export function StaffScreen({ navigation }) {
	const profile = useSelector(selectProfile);
	const queue = useClaimQueue("submitted");
	const today = useToday();
	const previewClaims = queue.records.slice(0, PREVIEW_CLAIM_COUNT);
	// The tools stay usable without the queue, whose own card reports a first load that failed.
	const source = { ...queue, hasCopy: true, errorCode: queue.hasCopy ? queue.errorCode : null };

	return (
		<Screen>
			<ScreenHeader title="Staff" subtitle={profile.businessName} leading="menu" />
			<ScrollPage source={source} offlineMessage="Staff actions need a connection.">
				<ClaimQueueHero queue={queue} />
				<View style={styles.tools}>
					{TOOLS.map(({ route, label, caption, icon, tone }) => (
						<Card
							key={route}
							aria-label={label}
							accessibilityHint={caption}
							onPress={() => navigation.navigate(route)}
							style={styles.tool}
						>
							<IconTile icon={icon} tone={tone} size={40} />
							<View>
								<AppText variant="heading">{label}</AppText>
								<AppText variant="secondary">{caption}</AppText>
							</View>
						</Card>
					))}
				</View>
				{previewClaims.length > 0 ? <SectionHeading title="Waiting longest" /> : null}
				{previewClaims.map((claim) => (
					<ClaimRow key={claim.id} claim={claim} today={today} />
				))}
			</ScrollPage>
		</Screen>
	);
}

const styles = StyleSheet.create({
	tools: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
	tool: { flexGrow: 1, flexBasis: "40%", gap: spacing.sm, padding: 14 },
});
