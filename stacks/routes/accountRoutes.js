import { ScaffoldScreen } from "../../screens/ScaffoldScreen";

export const accountRoutes = {
	signedOut: { SignIn: ScaffoldScreen },
	setup: { AccountSetup: ScaffoldScreen },
	root: { Profile: ScaffoldScreen },
};
