import { findClaimEvent, isClaimFrozen } from "@levee/domain";
import { Banner } from "../ui/Banner";

/** The reason for the latest rejection of `claim`, until it is submitted again. */
export function RejectionBanner({ claim }) {
	const rejection = findClaimEvent(claim, "rejected");
	if (!rejection || isClaimFrozen(claim)) return null;
	return <Banner tone="poor" title="Why it was rejected" message={rejection.note} />;
}
