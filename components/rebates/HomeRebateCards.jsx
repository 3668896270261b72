import { REBATE_DEADLINE_NOTICE_DAYS } from "@levee/domain";
import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { spacing } from "../../constants/tokens";
import { useCollections } from "../../hooks/useCollections";
import { useToday } from "../../hooks/useNow";
import { useServerNow } from "../../hooks/useServerNow";
import { REBATE_COLLECTIONS, selectRebatesNearDeadline } from "../../store/rebates/rebateSelectors";
import { Card } from "../ui/Card";
import { CardStatus } from "../ui/CardStatus";
import { Divider } from "../ui/Divider";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { SkeletonGroup, SkeletonRow } from "../ui/Skeleton";
import { describeDeadlineRow } from "./deadlineRow";

const NO_DEADLINES_ROW = {
	leading: <IconTile icon="tag-check-outline" tone="good" />,
	title: "No rebate deadlines",
	subtitle: `None in the next ${REBATE_DEADLINE_NOTICE_DAYS} days`,
};
const NO_COPY_ROW = {
	leading: <IconTile icon="tag-outline" />,
	title: "Rebate deadlines",
	subtitle: `The next ${REBATE_DEADLINE_NOTICE_DAYS} days`,
};

function DeadlineRow({ summary }) {
	const navigation = useNavigation();
	const today = useToday();
	const { title, subtitle, icon, tone } = describeDeadlineRow(summary, today);
	return (
		<ListRow
			leading={<IconTile icon={icon} tone={tone} />}
			title={title}
			subtitle={subtitle}
			onPress={() => navigation.navigate("ProgramDetail", { programId: summary.program.id })}
		/>
	);
}

/** The rebates whose deadline is near, for Home. */
export function HomeRebateCards() {
	const navigation = useNavigation();
	const source = useCollections(REBATE_COLLECTIONS);
	const nowMs = useServerNow();
	const summaries = useSelector((state) => selectRebatesNearDeadline(state, nowMs));

	if (source.isLoading) {
		return (
			<Card>
				<SkeletonGroup>
					<SkeletonRow />
				</SkeletonGroup>
			</Card>
		);
	}

	return (
		<Card style={styles.card}>
			{source.hasCopy && summaries.length > 0 ? (
				summaries.map((summary, index) => (
					<Fragment key={summary.program.id}>
						{index > 0 ? <Divider /> : null}
						<DeadlineRow summary={summary} />
					</Fragment>
				))
			) : (
				<ListRow
					{...(source.hasCopy ? NO_DEADLINES_ROW : NO_COPY_ROW)}
					onPress={() => navigation.navigate("Rebates")}
				/>
			)}
			<CardStatus source={source} subject="rebates" />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingVertical: spacing.xs },
});
