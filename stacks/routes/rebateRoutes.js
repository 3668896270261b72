import { ClaimDecisionScreen } from "../../screens/rebates/ClaimDecisionScreen";
import { ClaimEditorScreen } from "../../screens/rebates/ClaimEditorScreen";
import { ClaimReviewScreen } from "../../screens/rebates/ClaimReviewScreen";
import { ProgramDetailScreen } from "../../screens/rebates/ProgramDetailScreen";
import { ProgramEditorScreen } from "../../screens/rebates/ProgramEditorScreen";
import { RebatesScreen } from "../../screens/rebates/RebatesScreen";
import { StaffClaimsScreen } from "../../screens/rebates/StaffClaimsScreen";
import { StaffProgramsScreen } from "../../screens/rebates/StaffProgramsScreen";

export const rebateRoutes = {
	root: {
		Rebates: RebatesScreen,
		ProgramDetail: ProgramDetailScreen,
		ClaimEditor: ClaimEditorScreen,
	},
	staff: {
		StaffPrograms: StaffProgramsScreen,
		ProgramEditor: ProgramEditorScreen,
		StaffClaims: StaffClaimsScreen,
		ClaimReview: ClaimReviewScreen,
		ClaimDecision: ClaimDecisionScreen,
	},
};
