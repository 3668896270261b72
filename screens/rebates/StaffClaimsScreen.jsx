import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ClaimRow } from "../../components/rebates/ClaimRow";
import { useClaimQueue } from "../../components/rebates/useClaimQueue";
import { ChipRow } from "../../components/ui/ChipRow";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListPage } from "../../components/ui/ListPage";
import { LoadMoreButton } from "../../components/ui/LoadMoreButton";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { spacing } from "../../constants/tokens";
import { useToday } from "../../hooks/useNow";

const QUEUES = [
	{
		value: "submitted",
		label: "To decide",
		subtitle: "Longest wait first",
		emptyMessage: "Claims that growers submit wait here for a decision.",
	},
	{
		value: "approved",
		label: "To pay",
		subtitle: "Longest wait first",
		emptyMessage: "Approved claims wait here until you mark them paid.",
	},
	{
		value: "flagged",
		label: "Flagged",
		subtitle: "An invoice was voided",
		emptyMessage: "A claim is flagged when one of its invoices is voided.",
	},
	{
		value: "rejected",
		label: "Rejected",
		subtitle: "Newest first",
		emptyMessage: "Rejected claims stay here until the grower edits them.",
	},
	{
		value: "paid",
		label: "Paid",
		subtitle: "Newest first",
		emptyMessage: "Claims that you mark paid are kept here.",
	},
];

export function StaffClaimsScreen() {
	const [queueName, setQueueName] = useState("submitted");
	const source = useClaimQueue(queueName);
	const today = useToday();
	const { subtitle, emptyMessage } = QUEUES.find(({ value }) => value === queueName);

	return (
		<Screen>
			<ScreenHeader title="Claims" subtitle={subtitle} />
			<View style={styles.chips}>
				<ChipRow label="Claim status" options={QUEUES} value={queueName} onChange={setQueueName} />
			</View>
			<ListPage
				source={source}
				offlineMessage="This list may be out of date. Decisions need a connection."
				data={source.records}
				renderItem={({ item }) => <ClaimRow claim={item} today={today} />}
				footer={<LoadMoreButton source={source} />}
				empty={
					<EmptyState icon="tag-check-outline" title="No claims here" message={emptyMessage} />
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	chips: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
