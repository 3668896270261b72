import { useToday } from "../../hooks/useNow";
import { formatMoney } from "../../utils/numberFormat";
import { GrowerIdentity } from "../growers/GrowerIdentity";
import { useGrowerContacts } from "../growers/useGrowerContacts";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { FormCard } from "../ui/FormCard";
import { ClaimTimeline } from "./ClaimTimeline";
import { FigureHero } from "./FigureHero";
import { RebateProgress } from "./RebateProgress";
import { describeReward, describeThreshold, REBATE_STATUS_BADGES } from "./rebateText";

/** Says how `progress`, measured now, differs from what a claim that awaits a decision froze. */
function ChangeBanner({ claim, progress }) {
	if (claim.status !== "submitted") return null;
	if (!progress.isThresholdMet) {
		return (
			<Banner
				tone="poor"
				title="Below the threshold now"
				message="This claim cannot be approved unless more invoices qualify."
			/>
		);
	}
	if (progress.estimatedAmount === claim.amountEstimated) return null;
	return (
		<Banner
			tone="caution"
			title="Changed since it was submitted"
			message={`Today's invoices and terms would earn ${formatMoney(progress.estimatedAmount)}.`}
		/>
	);
}

function ClaimantCard({ grower }) {
	const { contacts } = useGrowerContacts([grower.id]);
	return (
		<Card>
			<GrowerIdentity grower={contacts.get(grower.id) ?? grower} />
		</Card>
	);
}

/** What staff read above the invoices of a claim. `progress` is measured from today's invoices. */
export function ClaimReviewHeader({ evidence: { claim, program, grower }, progress }) {
	const today = useToday();
	return (
		<>
			<FigureHero
				label={claim.amountApproved === null ? "Amount claimed" : "Amount approved"}
				badge={REBATE_STATUS_BADGES[claim.status]}
				figure={formatMoney(claim.amountApproved ?? claim.amountEstimated)}
				title={program.name}
				caption={`${describeThreshold(claim.terms)}, get ${describeReward(claim.terms)}`}
			/>
			{claim.hasVoidedInvoice ? (
				<Banner tone="caution" icon="flag" message="An invoice on this claim has been voided." />
			) : null}
			<ChangeBanner claim={claim} progress={progress} />
			{grower ? <ClaimantCard grower={grower} /> : null}
			<FormCard title="Qualifies today">
				<RebateProgress terms={program} progress={progress.progress} />
			</FormCard>
			<ClaimTimeline claim={claim} today={today} />
		</>
	);
}
