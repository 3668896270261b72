import { useSelector } from "react-redux";
import { RebateCard, RebateCardSkeleton } from "../../components/rebates/RebateCard";
import { formatDollars } from "../../components/rebates/rebateText";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListPage } from "../../components/ui/ListPage";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { SectionHeading } from "../../components/ui/SectionHeading";
import { StatTiles } from "../../components/ui/StatTiles";
import { useCollections } from "../../hooks/useCollections";
import { useToday } from "../../hooks/useNow";
import { useServerNow } from "../../hooks/useServerNow";
import {
	isPastRebate,
	REBATE_COLLECTIONS,
	selectRebateSummaries,
	selectRebateTotals,
} from "../../store/rebates/rebateSelectors";
import { formatCount } from "../../utils/numberFormat";

const PAST_HEADING = { key: "past-programs" };

function listItems(summaries) {
	const items = summaries.map((summary) => ({ key: summary.program.id, summary }));
	const firstPastIndex = summaries.findIndex(isPastRebate);
	if (firstPastIndex >= 0) items.splice(firstPastIndex, 0, PAST_HEADING);
	return items;
}

export function RebatesScreen({ navigation }) {
	const source = useCollections(REBATE_COLLECTIONS);
	const nowMs = useServerNow();
	const today = useToday();
	const summaries = useSelector((state) => selectRebateSummaries(state, nowMs));
	const totals = useSelector((state) => selectRebateTotals(state, nowMs));
	const hasPrograms = source.hasCopy && summaries.length > 0;
	const stats = [
		{ label: "To claim", value: formatDollars(totals.claimable) },
		{ label: "In review", value: formatDollars(totals.submitted) },
		{ label: "Approved", value: formatDollars(totals.approved) },
	];

	return (
		<Screen>
			<ScreenHeader
				title="Rebates"
				subtitle={hasPrograms ? formatCount(summaries.length, "program") : undefined}
			/>
			<ListPage
				source={source}
				data={listItems(summaries)}
				renderItem={({ item }) =>
					item === PAST_HEADING ? (
						<SectionHeading title="Past programs" />
					) : (
						<RebateCard summary={item.summary} today={today} />
					)
				}
				header={hasPrograms ? <StatTiles stats={stats} /> : null}
				skeleton={<RebateCardSkeleton cardCount={4} />}
				empty={
					<EmptyState
						icon="tag-outline"
						title="No rebates yet"
						message="When your supplier offers a rebate, your purchases count toward it here."
						actionLabel="Browse products"
						onAction={() => navigation.navigate("Products")}
					/>
				}
			/>
		</Screen>
	);
}
