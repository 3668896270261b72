import { countClaimDaysLeft, getRebateDate } from "@levee/domain";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { spacing } from "../../constants/tokens";
import { useCollections } from "../../hooks/useCollections";
import { useServerNow } from "../../hooks/useServerNow";
import { selectLinkedPrograms } from "../../store/products/productSelectors";
import { formatShortDate } from "../../utils/dateFormat";
import { describeReward } from "../rebates/rebateText";
import { CardHeader } from "../ui/CardHeader";
import { CardStatus } from "../ui/CardStatus";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowCard } from "../ui/RowCard";
import { SkeletonGroup, SkeletonRow } from "../ui/Skeleton";

/** The rebate programs that count purchases of `productId`. */
export function LinkedProgramsCard({ productId }) {
	const navigation = useNavigation();
	const source = useCollections(["rebatePrograms"]);
	const programs = useSelector((state) => selectLinkedPrograms(state, productId));
	const today = getRebateDate(useServerNow());

	const header = (
		<>
			<CardHeader title="Rebate programs" />
			<CardStatus source={source} subject="rebates" />
		</>
	);
	return (
		<RowCard header={header}>
			{source.isLoading ? (
				<SkeletonGroup style={styles.skeleton}>
					<SkeletonRow />
				</SkeletonGroup>
			) : null}
			{source.hasCopy && programs.length === 0 ? (
				<ListRow
					leading={<IconTile icon="tag-off-outline" tone="unknown" />}
					title="None right now"
					subtitle="No program counts this product."
				/>
			) : null}
			{programs.map((program) => {
				const isOpen = countClaimDaysLeft(program, today) >= 0;
				const deadline = formatShortDate(program.claimDeadline, today);
				return (
					<ListRow
						key={program.id}
						leading={<IconTile icon="tag-outline" tone={isOpen ? "caution" : "unknown"} />}
						title={program.name}
						subtitle={`${describeReward(program)} · ${isOpen ? "claim by" : "closed"} ${deadline}`}
						onPress={() => navigation.navigate("ProgramDetail", { programId: program.id })}
					/>
				);
			})}
		</RowCard>
	);
}

const styles = StyleSheet.create({
	skeleton: { paddingVertical: spacing.md },
});
