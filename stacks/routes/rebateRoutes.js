import { ScaffoldScreen } from "../../screens/ScaffoldScreen";

export const rebateRoutes = {
	root: { Rebates: ScaffoldScreen, ProgramDetail: ScaffoldScreen },
	staff: {},
};
