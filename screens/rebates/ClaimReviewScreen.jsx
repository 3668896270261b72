import { calculateRebateProgress } from "@levee/domain";
import { DecisionButtons, MarkPaidButton } from "../../components/rebates/ClaimReviewActions";
import { ClaimReviewHeader } from "../../components/rebates/ClaimReviewHeader";
import { EvidencePage } from "../../components/rebates/EvidencePage";
import { useClaimEvidence } from "../../components/rebates/useClaimEvidence";
import { MissingRecordState } from "../../components/ui/MissingRecordState";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";

export function ClaimReviewScreen({ route }) {
	const source = useClaimEvidence(route.params.claimId);
	const { evidence } = source;
	const { claim, program, invoices } = evidence ?? {};
	const progress = evidence && calculateRebateProgress(program, invoices);

	function renderFooter() {
		if (claim?.status === "submitted") {
			return <DecisionButtons claim={claim} program={program} progress={progress} />;
		}
		if (claim?.status === "approved") {
			return <MarkPaidButton claim={claim} onPaid={source.reload} />;
		}
		return null;
	}

	const missingState = (
		<MissingRecordState
			icon="tag-off-outline"
			title="Claim not found"
			message="The grower has deleted their account, and this claim with it."
		/>
	);

	return (
		<Screen footer={renderFooter()}>
			<ScreenHeader title="Claim" subtitle={claim?.businessName} />
			<EvidencePage
				source={source}
				offlineMessage="This may be out of date. Decisions need a connection."
				program={program}
				invoices={invoices}
				claim={claim}
				invoiceRoute="StaffInvoiceDetail"
				header={evidence ? <ClaimReviewHeader evidence={evidence} progress={progress} /> : null}
				empty={evidence ? null : missingState}
			/>
		</Screen>
	);
}
