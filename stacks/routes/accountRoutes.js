import { AccountSetupScreen } from "../../screens/account/AccountSetupScreen";
import { ScaffoldScreen } from "../../screens/ScaffoldScreen";

export const accountRoutes = {
	signedOut: { SignIn: ScaffoldScreen },
	setup: { AccountSetup: AccountSetupScreen },
	root: { Profile: ScaffoldScreen },
};
