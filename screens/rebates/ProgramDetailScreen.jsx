import { isClaimFrozen } from "@levee/domain";
import { useSelector } from "react-redux";
import { ClaimTimeline } from "../../components/rebates/ClaimTimeline";
import { EvidencePage } from "../../components/rebates/EvidencePage";
import { ProgramTermsCard } from "../../components/rebates/ProgramTermsCard";
import { RebateHero } from "../../components/rebates/RebateHero";
import { RebateProgress } from "../../components/rebates/RebateProgress";
import {
	describeNextStep,
	getClaimActionLabel,
	getRebateFigures,
} from "../../components/rebates/rebateText";
import { RejectionBanner } from "../../components/rebates/RejectionBanner";
import { AppText } from "../../components/ui/AppText";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { FormCard } from "../../components/ui/FormCard";
import { MissingRecordState } from "../../components/ui/MissingRecordState";
import { Screen } from "../../components/ui/Screen";
import { ScreenHeader } from "../../components/ui/ScreenHeader";
import { useCollections } from "../../hooks/useCollections";
import { useToday } from "../../hooks/useNow";
import { useServerNow } from "../../hooks/useServerNow";
import { selectInvoices } from "../../store/purchases/purchaseSelectors";
import { REBATE_COLLECTIONS, selectRebateSummary } from "../../store/rebates/rebateSelectors";

function ProgramOverview({ summary }) {
	const today = useToday();
	const { program, claim, status } = summary;
	const { terms, progress } = getRebateFigures(summary);
	return (
		<>
			<RebateHero summary={summary} />
			<RejectionBanner claim={claim} />
			<FormCard>
				<RebateProgress terms={terms} progress={progress} isInactive={status === "closed"} />
				<AppText variant="secondary">{describeNextStep(summary, today)}</AppText>
			</FormCard>
			{claim && status !== "closed" ? <ClaimTimeline claim={claim} today={today} /> : null}
			<ProgramTermsCard program={program} today={today} />
		</>
	);
}

function NoInvoicesBanner() {
	return (
		<Banner
			tone="unknown"
			icon="receipt-text-outline"
			title="No qualifying invoices"
			message="Purchases of these products between the program's dates appear here."
		/>
	);
}

function MissingProgramState() {
	return (
		<MissingRecordState
			icon="tag-off-outline"
			title="Program not found"
			message="This rebate program is not on this phone. Pull down to check again."
		/>
	);
}

export function ProgramDetailScreen({ navigation, route }) {
	const { programId } = route.params;
	const source = useCollections(REBATE_COLLECTIONS);
	// Products supply only names here, so the page does not wait for them.
	useCollections(["products"]);
	const nowMs = useServerNow();
	const summary = useSelector((state) => selectRebateSummary(state, nowMs, programId));
	const invoices = useSelector(selectInvoices);

	const claimButton =
		source.hasCopy && summary?.canSubmit ? (
			<Button
				label={getClaimActionLabel(summary)}
				onPress={() => navigation.navigate("ClaimEditor", { programId })}
			/>
		) : null;

	return (
		<Screen footer={claimButton}>
			<ScreenHeader title="Rebate program" />
			<EvidencePage
				source={source}
				program={summary?.program}
				invoices={invoices}
				claim={isClaimFrozen(summary?.claim) ? summary.claim : null}
				invoiceRoute="InvoiceDetail"
				header={summary ? <ProgramOverview summary={summary} /> : null}
				empty={summary ? <NoInvoicesBanner /> : <MissingProgramState />}
			/>
		</Screen>
	);
}
