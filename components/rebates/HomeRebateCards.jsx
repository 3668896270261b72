import { REBATE_DEADLINE_NOTICE_DAYS } from "@levee/domain";
import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { useCollections } from "../../hooks/useCollections";
import { useNow } from "../../hooks/useNow";
import { REBATE_COLLECTIONS, selectRebatesNearDeadline } from "../../store/rebates/rebateSelectors";
import { formatMoney } from "../../utils/numberFormat";
import { Card } from "../ui/Card";
import { CardStatus } from "../ui/CardStatus";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowCard } from "../ui/RowCard";
import { SkeletonGroup, SkeletonRow } from "../ui/Skeleton";
import { describeDaysLeft, describeRemainder, getRebateFigures } from "./rebateText";

function describeRow(summary) {
	const { status, canSubmit } = summary;
	const amount = formatMoney(getRebateFigures(summary).amount);
	if (canSubmit && status === "rejected") {
		return { title: `Resubmit for about ${amount}`, icon: "tag-outline", tone: "poor" };
	}
	if (canSubmit) return { title: `Claim about ${amount}`, icon: "tag-outline", tone: "caution" };
	switch (status) {
		case "submitted":
			return { title: `${amount} in review`, icon: "timer-sand", tone: "info" };
		case "approved":
		case "paid":
			return { title: `${amount} ${status}`, icon: "check-circle-outline", tone: "good" };
		case "upcoming":
		case "running":
			return { title: `${describeRemainder(summary)} to go`, icon: "tag-outline", tone: "info" };
		default:
			return { title: `${describeRemainder(summary)} short`, icon: "tag-outline", tone: "unknown" };
	}
}

function DeadlineRow({ summary }) {
	const navigation = useNavigation();
	const { program, daysLeft, isClaimOpen } = summary;
	const { title, icon, tone } = describeRow(summary);
	return (
		<ListRow
			leading={<IconTile icon={icon} tone={tone} />}
			title={title}
			subtitle={isClaimOpen ? `${program.name} · ${describeDaysLeft(daysLeft)}` : program.name}
			onPress={() => navigation.navigate("ProgramDetail", { programId: program.id })}
		/>
	);
}

/** The rebates whose deadline is near, for Home. */
export function HomeRebateCards() {
	const navigation = useNavigation();
	const source = useCollections(REBATE_COLLECTIONS);
	const nowMs = useNow();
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
	const status = <CardStatus source={source} subject="rebates" />;
	if (!source.hasCopy) return <RowCard>{status}</RowCard>;

	return (
		<RowCard>
			{source.isOnline && source.errorCode ? status : null}
			{summaries.map((summary) => (
				<DeadlineRow key={summary.program.id} summary={summary} />
			))}
			{summaries.length === 0 ? (
				<ListRow
					leading={<IconTile icon="tag-check-outline" tone="good" />}
					title="No rebate deadlines"
					subtitle={`None in the next ${REBATE_DEADLINE_NOTICE_DAYS} days`}
					onPress={() => navigation.navigate("Rebates")}
				/>
			) : null}
		</RowCard>
	);
}
