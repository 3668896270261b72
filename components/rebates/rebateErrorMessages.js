// The user's words for each refusal of the rebate functions, as useAction takes them.

export const GROWER_CLAIM_MESSAGES = {
	offline: "Claims need a connection. Your note is still here for when you have signal.",
	belowThreshold: "Your purchases do not reach the amount that this program needs.",
	deadlinePassed: "The deadline for this program has passed.",
	illegalTransition: "This claim has already been submitted, so it cannot be changed.",
	programNotFound: "This program is no longer offered.",
};

export const STAFF_CLAIM_MESSAGES = {
	belowThreshold: "This grower's invoices no longer reach the threshold. Reject the claim instead.",
	claimNotFound: "This claim no longer exists.",
	claimResubmitted: "The grower has resubmitted this claim. Go back and review it again.",
	illegalTransition: "Someone else has already decided this claim. Go back to see the decision.",
	ownClaim: "This is your own claim. Ask another staff member to handle it.",
};

export const PROGRAM_MESSAGES = {
	productNotFound: "One of these products no longer exists. Remove it and try again.",
};
