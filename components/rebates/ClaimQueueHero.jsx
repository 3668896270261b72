import { sumDecimals } from "@levee/domain";
import { useNavigation } from "@react-navigation/native";
import { formatCount, formatMoney } from "../../utils/numberFormat";
import { Button } from "../ui/Button";
import { CardStatus } from "../ui/CardStatus";
import { RowCard } from "../ui/RowCard";
import { SkeletonGroup } from "../ui/Skeleton";
import { FigureHero, FigureHeroSkeleton } from "./FigureHero";

/** The number and worth of the claims in `queue`, the submitted queue of useClaimQueue. */
export function ClaimQueueHero({ queue }) {
	const navigation = useNavigation();
	const { records: claims, hasMore } = queue;

	if (queue.isLoading) {
		return (
			<SkeletonGroup>
				<FigureHeroSkeleton />
			</SkeletonGroup>
		);
	}
	if (!queue.hasCopy) {
		return (
			<RowCard>
				<CardStatus source={queue} subject="claims" />
			</RowCard>
		);
	}
	if (claims.length === 0) {
		return (
			<FigureHero
				label="Rebate claims"
				figure="All caught up"
				title="No claims awaiting a decision"
				caption="New claims appear here as growers submit them."
			/>
		);
	}

	const total = formatMoney(sumDecimals(claims.map((claim) => claim.amountEstimated)));
	return (
		<FigureHero
			label="Rebate claims"
			figure={hasMore ? `${claims.length}+ claims` : formatCount(claims.length, "claim")}
			title="Awaiting a decision"
			caption={hasMore ? `At least ${total} claimed` : `${total} claimed`}
		>
			<Button
				isCompact
				label="Review claims"
				variant="accent"
				onPress={() => navigation.navigate("StaffClaims")}
			/>
		</FigureHero>
	);
}
