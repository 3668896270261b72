import { useMemo } from "react";
import { useToday } from "../../hooks/useNow";
import { ListPage } from "../ui/ListPage";
import { EvidenceItem } from "./EvidenceItem";
import { listEvidenceItems } from "./evidenceItems";
import { FigureHeroSkeleton } from "./FigureHero";
import { RebateCardSkeleton } from "./RebateCard";

/**
 * A ListPage of the invoices behind a rebate: those of `claim` when one is given, and otherwise
 * those that qualify now. `program` is absent until `source` has loaded it.
 */
export function EvidencePage({ program, invoices, claim, invoiceRoute, ...pageProps }) {
	const today = useToday();
	const items = useMemo(
		() => (program ? listEvidenceItems(program, invoices, claim) : []),
		[program, invoices, claim],
	);
	return (
		<ListPage
			data={items}
			initialNumToRender={5}
			renderItem={({ item }) => (
				<EvidenceItem item={item} program={program} invoiceRoute={invoiceRoute} today={today} />
			)}
			skeleton={
				<RebateCardSkeleton cardCount={2}>
					<FigureHeroSkeleton />
				</RebateCardSkeleton>
			}
			{...pageProps}
		/>
	);
}
